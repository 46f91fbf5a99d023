import type { Catalog } from '../../../../domain/src';
import { DERIVABLE_FIELDS, deriveStatTexts } from './deriveStats';
import type { CreatureFormValues } from './formValues';

/** The fields that the player has set, without those that the form filled in. */
export type FormEdits = Partial<CreatureFormValues>;

/** Returns `savedValues` with `edits` and the stats that follow from them. */
export function applyEdits(
  catalog: Catalog,
  savedValues: CreatureFormValues,
  edits: FormEdits,
): CreatureFormValues {
  const values = { ...savedValues, ...edits };
  const derivedTexts = deriveStatTexts(catalog.findSpecies(values), {
    values,
    initialValues: savedValues,
    enteredFields: DERIVABLE_FIELDS.filter(field => field in edits),
  });
  return { ...values, ...derivedTexts };
}
