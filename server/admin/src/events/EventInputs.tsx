import { Box } from '@mui/material';
import { useRecordContext } from 'react-admin';
import { EVENT_TYPE_LABELS } from '../../../../domain/src/index.ts';
import type { AdminEvent } from '../api/types.ts';
import { Columns } from '../components/Page.tsx';
import { Section } from '../components/Section.tsx';
import { CheckboxInput } from '../inputs/CheckboxInput.tsx';
import { ChoiceInput } from '../inputs/ChoiceInput.tsx';
import { EncounterListInput } from '../inputs/EncounterListInput.tsx';
import { LinksInput } from '../inputs/LinksInput.tsx';
import { ItemListInput } from '../inputs/ListInput.tsx';
import { LocalizedTextInput } from '../inputs/LocalizedTextInput.tsx';
import { MoveInput } from '../inputs/MoveInput.tsx';
import { ScheduleSection } from '../inputs/ScheduleSection.tsx';
import { TimeInput } from '../inputs/TimeInput.tsx';

function KeyTimesInput({ timeZone }: { timeZone: string }) {
  return (
    <ItemListInput
      source="keyTimes"
      noun="key time"
      newItem={{ label: { en: '' }, timeUtc: null }}
      renderItem={source => (
        <>
          <Box sx={{ maxWidth: 280 }}>
            <TimeInput source={`${source}.timeUtc`} label="Key time" timeZone={timeZone} />
          </Box>
          <LocalizedTextInput source={`${source}.label`} label="Label" />
        </>
      )}
    />
  );
}

function FeaturedInput() {
  return (
    <EncounterListInput
      source="featured"
      defaults={{ note: null, exclusiveMove: null }}
      renderInline={(source, species) => (
        <Box sx={{ width: 240 }}>
          <MoveInput source={`${source}.exclusiveMove`} label="Exclusive move" species={species} />
        </Box>
      )}
      renderBelow={source => (
        <LocalizedTextInput source={`${source}.note`} label="Note" isOptional />
      )}
    />
  );
}

export function EventInputs() {
  const event = useRecordContext<AdminEvent>();
  const scheduleHint = event?.isPublished
    ? 'A new time needs a change note, and appears in the Weekly Brief.'
    : 'Leave a time empty if it is not announced.';

  return (
    <>
      <Section title="Event">
        <LocalizedTextInput source="name" label="Name" />
        <Columns>
          <ChoiceInput source="type" label="Type" choices={Object.entries(EVENT_TYPE_LABELS)} />
          <LinksInput source="links" label="Official announcements" />
        </Columns>
      </Section>
      <ScheduleSection startSource="startUtc" endSource="endUtc" hint={scheduleHint}>
        {timeZone => (
          <>
            {(event?.isPublished || event?.changeNote) && (
              <LocalizedTextInput source="changeNote" label="Change note" isOptional />
            )}
            <KeyTimesInput timeZone={timeZone} />
          </>
        )}
      </ScheduleSection>
      <Section title="Featured creatures" hint="The first one is the event’s picture.">
        <FeaturedInput />
      </Section>
      <Section title="Bonuses">
        <ItemListInput
          source="bonuses"
          noun="bonus"
          newItem={{ en: '' }}
          renderItem={source => <LocalizedTextInput source={source} label="Bonus" />}
        />
      </Section>
      <Section title="Ticket">
        <CheckboxInput source="ticketed" label="A ticket is needed to take part" />
        <LocalizedTextInput source="ticketText" label="Price" isOptional />
      </Section>
    </>
  );
}
