import { useController } from 'react-hook-form';
import { useCatalog } from '../catalog/CatalogProvider.tsx';
import { Columns, Row } from '../components/Page.tsx';
import { Section } from '../components/Section.tsx';
import { CheckboxInput } from '../inputs/CheckboxInput.tsx';
import { ChoiceInput } from '../inputs/ChoiceInput.tsx';
import { MoveInput } from '../inputs/MoveInput.tsx';
import { ScheduleSection } from '../inputs/ScheduleSection.tsx';
import { SpeciesPicker } from '../inputs/SpeciesPicker.tsx';
import { CounterReview } from './CounterReview.tsx';
import { TIER_LABELS } from './tierLabels.ts';

export function BossInputs() {
  const catalog = useCatalog();
  const { field: speciesId, fieldState } = useController({ name: 'speciesId' });
  const { field: form } = useController({ name: 'form' });
  const { field: moves } = useController({ name: 'moves' });
  const reference = { speciesId: speciesId.value, form: form.value };

  return (
    <>
      <Section title="Boss" hint="Without chosen moves, the boss has all the moves of its species.">
        <Columns>
          <SpeciesPicker
            label="Creature"
            value={catalog.findSpecies(reference) ?? null}
            errorMessage={fieldState.error?.message}
            onChange={species => {
              speciesId.onChange(species.id);
              form.onChange(species.form);
              moves.onChange([]);
            }}
          />
          <ChoiceInput source="tier" label="Tier" choices={Object.entries(TIER_LABELS)} />
          <Row>
            <CheckboxInput source="shiny" label="Shiny" />
            <CheckboxInput source="shadow" label="Shadow" />
          </Row>
        </Columns>
        <MoveInput source="moves" label="Moves" species={reference} isMultiple />
      </Section>
      <ScheduleSection startSource="activeFrom" endSource="activeTo" />
      <Section
        title="Counters"
        hint="Computed at level 40 without weather. Players see whether you verified them."
      >
        <CounterReview />
      </Section>
    </>
  );
}
