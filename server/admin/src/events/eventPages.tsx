import { Button } from '@mui/material';
import { Calendar, Plus, WandSparkles } from 'lucide-react';
import { useState } from 'react';
import { DataTable } from 'react-admin';
import { EVENT_TYPE_LABELS } from '../../../../domain/src/index.ts';
import type { AdminEvent } from '../api/types.ts';
import { formatScheduleTime } from '../components/formatTime.ts';
import { ItemLabel } from '../components/ItemLabel.tsx';
import { RecordCreate } from '../records/RecordCreate.tsx';
import { RecordEdit } from '../records/RecordEdit.tsx';
import { RecordLink } from '../records/RecordLink.tsx';
import { RecordList } from '../records/RecordList.tsx';
import type { RecordType } from '../records/recordType.ts';
import { useOpenDraft } from '../records/useOpenDraft.ts';
import { EventInputs } from './EventInputs.tsx';
import { BLANK_EVENT } from './eventTemplates.ts';
import { TemplateDialog } from './TemplateDialog.tsx';

const Column = DataTable.Col<AdminEvent>;

const EVENT_TYPE: RecordType<AdminEvent> = {
  noun: 'event',
  blankRecord: BLANK_EVENT,
  Inputs: EventInputs,
  getTitle: event => event.name.en ?? '',
  duplicateOverrides: { changeNote: null, previousSchedule: null },
};

function EventActions() {
  const openDraft = useOpenDraft();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button variant="outlined" startIcon={<Plus />} onClick={() => openDraft()}>
        New event
      </Button>
      <Button
        variant="contained"
        startIcon={<WandSparkles />}
        onClick={() => setIsDialogOpen(true)}
      >
        From template
      </Button>
      {isDialogOpen && <TemplateDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

function renderName({ name, type, featured }: AdminEvent) {
  return (
    <RecordLink>
      <ItemLabel
        title={name.en}
        caption={EVENT_TYPE_LABELS[type]}
        species={featured[0]}
        icon={Calendar}
      />
    </RecordLink>
  );
}

function EventList() {
  return (
    <RecordList
      title="Events"
      subtitle="Times without “local” are in your time zone."
      sortField="startUtc"
      actions={<EventActions />}
    >
      <Column source="type" label="Event" render={renderName} sx={{ width: '36%' }} />
      <Column
        source="startUtc"
        label="Start"
        render={event => formatScheduleTime(event.startUtc, event.localTime)}
      />
      <Column
        source="endUtc"
        label="End"
        render={event => formatScheduleTime(event.endUtc, event.localTime)}
      />
    </RecordList>
  );
}

export const eventPages = {
  list: EventList,
  create: <RecordCreate type={EVENT_TYPE} />,
  edit: <RecordEdit type={EVENT_TYPE} />,
};
