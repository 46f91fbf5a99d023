import { Box } from '@mui/material';
import type { ComponentType } from 'react';
import { NumberInput, TextInput, useRecordContext } from 'react-admin';
import {
  CREATURE_TYPES,
  type GuideKind,
  MAX_EGG_RARITY,
  RESEARCH_CATEGORY_LABELS,
  VILLAIN_RANK_LABELS,
} from '../../../../domain/src/index.ts';
import type { AdminGuide } from '../api/types.ts';
import { useCatalog } from '../catalog/CatalogProvider.tsx';
import { EDITOR_TIME_ZONE, formatZoneName } from '../components/formatTime.ts';
import { Columns } from '../components/Page.tsx';
import { Section } from '../components/Section.tsx';
import { CheckboxInput } from '../inputs/CheckboxInput.tsx';
import { ChoiceInput } from '../inputs/ChoiceInput.tsx';
import { EncounterListInput } from '../inputs/EncounterListInput.tsx';
import { ItemListInput } from '../inputs/ListInput.tsx';
import { LocalizedTextInput } from '../inputs/LocalizedTextInput.tsx';
import { TimeInput } from '../inputs/TimeInput.tsx';
import { EGG_SOURCE_LABELS } from './guideKinds.ts';

const RARITY_CHOICES = Array.from(
  { length: MAX_EGG_RARITY },
  (_, index) => [index + 1, `Tier ${index + 1}`] as const,
);

function ValidToInput() {
  const hint = `${formatZoneName(EDITOR_TIME_ZONE)} time. Leave empty for no end.`;
  return <TimeInput source="validTo" label="Valid until" timeZone={EDITOR_TIME_ZONE} hint={hint} />;
}

function EggInputs() {
  return (
    <>
      <Section title="Egg pool">
        <Columns>
          <NumberInput
            source="payload.distanceKm"
            label="Distance in km"
            helperText={false}
            min={1}
          />
          <ChoiceInput
            source="payload.source"
            label="Source"
            choices={Object.entries(EGG_SOURCE_LABELS)}
          />
          <ValidToInput />
        </Columns>
      </Section>
      <Section title="Hatches" hint="Tier 1 is the most common.">
        <EncounterListInput
          source="payload.entries"
          defaults={{ rarity: 1, isRegional: false }}
          renderInline={source => (
            <>
              <CheckboxInput source={`${source}.isRegional`} label="Regional" />
              <Box sx={{ width: 120 }}>
                <ChoiceInput source={`${source}.rarity`} label="Rarity" choices={RARITY_CHOICES} />
              </Box>
            </>
          )}
        />
      </Section>
    </>
  );
}

function ResearchInputs() {
  return (
    <>
      <Section title="Research task">
        <LocalizedTextInput source="payload.task" label="Task" />
        <Columns>
          <ChoiceInput
            source="payload.category"
            label="Category"
            choices={Object.entries(RESEARCH_CATEGORY_LABELS)}
          />
          <ValidToInput />
        </Columns>
      </Section>
      <Section title="Encounters">
        <EncounterListInput source="payload.encounters" />
      </Section>
      <Section title="Items">
        <ItemListInput
          source="payload.items"
          noun="item"
          newItem={{ name: { en: '' }, amount: 1 }}
          renderItem={source => (
            <>
              <LocalizedTextInput source={`${source}.name`} label="Item" />
              <NumberInput
                source={`${source}.amount`}
                label="Amount"
                helperText={false}
                min={1}
                sx={{ maxWidth: 160 }}
              />
            </>
          )}
        />
      </Section>
    </>
  );
}

function VillainInputs() {
  const { typeNames } = useCatalog();
  const typeChoices = CREATURE_TYPES.map(type => [type, typeNames[type].en] as const);
  return (
    <>
      <Section title="Villain lineup">
        <LocalizedTextInput source="payload.name" label="Name" />
        <LocalizedTextInput source="payload.quote" label="Quote" isOptional />
        <Columns>
          <ChoiceInput
            source="payload.rank"
            label="Rank"
            choices={Object.entries(VILLAIN_RANK_LABELS)}
          />
          <ChoiceInput
            source="payload.type"
            label="Type"
            choices={[[null, 'None'], ...typeChoices]}
          />
          <ValidToInput />
        </Columns>
      </Section>
      <Columns>
        {[0, 1, 2].map(index => (
          <Section key={index} title={`Slot ${index + 1}`} hint="One to three creatures.">
            <CheckboxInput source={`payload.slots.${index}.isCatchable`} label="Can be caught" />
            <EncounterListInput source={`payload.slots.${index}.options`} />
          </Section>
        ))}
      </Columns>
    </>
  );
}

function PromoInputs() {
  return (
    <Section title="Promo code">
      <Columns>
        <TextInput
          source="payload.code"
          label="Code"
          helperText={false}
          parse={code => code.replace(/\s/g, '')}
        />
        <ValidToInput />
      </Columns>
      <LocalizedTextInput source="payload.reward" label="Reward" />
    </Section>
  );
}

const INPUTS_BY_KIND: Record<GuideKind, ComponentType> = {
  egg: EggInputs,
  research: ResearchInputs,
  rocket: VillainInputs,
  promo: PromoInputs,
};

export function GuideInputs() {
  const Inputs = INPUTS_BY_KIND[useRecordContext<AdminGuide>()!.kind];
  return <Inputs />;
}
