import type { FormApi } from 'final-form';
import {
  createCreatureValues,
  type CreatureErrors,
  type CreatureValues,
  type SpeciesReference,
  STAT_FIELDS,
  validateCreature,
} from '../../../../domain/src';

type StatField = (typeof STAT_FIELDS)[number];

/** Numbers stay text while they are typed. Empty text means unknown. */
export interface CreatureFormValues
  extends Record<StatField | 'nickname', string>, Omit<CreatureValues, StatField | 'nickname'> {}

const NO_SPECIES: SpeciesReference = { speciesId: '', form: '' };

const DECIMAL_NUMBER = /^\d+(\.\d*)?$/;

/** Returns null for blank `text` and NaN for anything but a decimal number. */
export function parseNumberText(text: string): number | null {
  // Japanese keyboards type full-width digits, and Spanish and Portuguese keypads a decimal comma.
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  if (normalizedText === '') {
    return null;
  }
  return DECIMAL_NUMBER.test(normalizedText) ? Number(normalizedText) : NaN;
}

function mapStatFields<Value>(getValue: (field: StatField) => Value): Record<StatField, Value> {
  const entries = STAT_FIELDS.map(field => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<StatField, Value>;
}

export function convertToFormValues(knownValues: Partial<CreatureValues> = {}): CreatureFormValues {
  const values = createCreatureValues({ ...NO_SPECIES, ...knownValues });
  return {
    ...values,
    ...mapStatFields(field => String(values[field] ?? '')),
    nickname: values.nickname ?? '',
  };
}

export function parseFormValues(values: CreatureFormValues): CreatureValues {
  return createCreatureValues({
    ...values,
    ...mapStatFields(field => parseNumberText(values[field])),
    nickname: values.nickname.trim(),
  });
}

export function validateFormValues(values: CreatureFormValues, today?: string): CreatureErrors {
  return validateCreature(parseFormValues(values), today);
}

export function setFormValues(
  form: FormApi<CreatureFormValues>,
  values: Partial<CreatureFormValues>,
): void {
  form.batch(() => {
    for (const [name, value] of Object.entries(values)) {
      form.change(name as keyof CreatureFormValues, value);
    }
  });
}

/** Returns the properties of `values` that differ from `initialValues`. */
export function findChanges<Values extends object>(
  initialValues: Values,
  values: Partial<Values>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
