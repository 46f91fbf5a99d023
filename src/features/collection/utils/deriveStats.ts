import {
  type BaseStats,
  calculateCp,
  type CreatureValues,
  fillDerivedStats,
  getKnownIvs,
  hasCpMismatch,
  STAT_FIELDS,
  validateCreature,
} from '../../../../domain/src';
import { type CreatureFormValues, parseFormValues } from './formValues';

export const DERIVABLE_FIELDS = ['cp', 'hp', 'level'] as const;
export type DerivableField = (typeof DERIVABLE_FIELDS)[number];

interface DerivationInput {
  values: CreatureFormValues;
  initialValues: CreatureFormValues;
  /** The fields that the player has typed in. They are never replaced. */
  enteredFields: readonly DerivableField[];
}

function hasValidStats(values: CreatureValues): boolean {
  const errors = validateCreature(values);
  return STAT_FIELDS.every(field => errors[field] === undefined);
}

/** Returns the text of each field that is not entered: what follows, or else its initial text. */
export function deriveStatTexts(
  baseStats: BaseStats | undefined,
  { values, initialValues, enteredFields }: DerivationInput,
): Partial<CreatureFormValues> {
  const derivedFields = DERIVABLE_FIELDS.filter(field => !enteredFields.includes(field));
  const createTexts = (getText: (field: DerivableField) => string) =>
    Object.fromEntries(derivedFields.map(field => [field, getText(field)]));

  // A new CP or level is a power-up, which makes the other saved values obsolete.
  const isPowerUp = enteredFields.includes('cp') || enteredFields.includes('level');
  const knownValues = parseFormValues({
    ...values,
    ...createTexts(field => (isPowerUp ? '' : initialValues[field])),
  });
  const filledValues =
    baseStats && hasValidStats(knownValues)
      ? fillDerivedStats(baseStats, knownValues)
      : knownValues;
  return createTexts(field => String(filledValues[field] ?? initialValues[field]));
}

/** The "check values" rule, which is false for an unknown species and for invalid stats. */
export function needsValueCheck(baseStats: BaseStats | undefined, values: CreatureValues): boolean {
  return baseStats !== undefined && hasValidStats(values) && hasCpMismatch(baseStats, values);
}

/** Returns the CP of valid `values` by their level and IVs, or null where those are unknown. */
export function findExpectedCp(baseStats: BaseStats, values: CreatureValues): number | null {
  const ivs = getKnownIvs(values);
  return ivs && values.level !== null ? calculateCp(baseStats, ivs, values.level) : null;
}
