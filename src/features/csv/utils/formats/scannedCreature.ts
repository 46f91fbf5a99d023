import {
  createCreatureValues,
  fillDerivedStats,
  getSpeciesReference,
  validateCreature,
  type CreatureValues,
} from '../../../../../domain/src/index.ts';
import type { SpeciesDescription } from '../catalogResolver';
import type { CsvRow } from '../csvRow';
import type { CsvFormat, ImportedCreature, RowContext } from './csvFormat';

/** A scan of a Mega form proves one Mega Evolution; the exports do not hold the Mega Level. */
const SCANNED_MEGA_LEVEL = 1;

export function assertValidRow(row: CsvRow, format: CsvFormat, values: CreatureValues): void {
  const [field] = Object.keys(validateCreature(values)) as (keyof CreatureValues)[];
  if (field) {
    throw row.createValueError(format.columnByField[field] ?? field);
  }
}

/** Builds the creature of a scanner app's row. A Mega scan yields its base form and base stats. */
export function createScannedCreature(
  row: CsvRow,
  format: CsvFormat,
  { resolver }: RowContext,
  description: SpeciesDescription,
  scannedValues: Partial<CreatureValues>,
): ImportedCreature {
  const forms = resolver.listForms(description);
  const values = createCreatureValues({ ...scannedValues, speciesId: forms[0]!.id, form: 'normal' });
  assertValidRow(row, format, values);

  const scannedForm = resolver.selectForm(forms, description.formText, values);
  const filledValues = fillDerivedStats(scannedForm, values);
  if (!scannedForm.mega) {
    return { line: row.line, values: { ...filledValues, form: scannedForm.form } };
  }

  const { kind, baseForm } = scannedForm.mega;
  const baseSpecies = forms.find(species => species.form === baseForm) ?? forms[0]!;
  const baseValues = fillDerivedStats(baseSpecies, {
    ...filledValues,
    ...getSpeciesReference(baseSpecies),
    cp: null,
    hp: baseSpecies.baseSta === scannedForm.baseSta ? values.hp : null,
    megaForms: [{ kind, megaLevel: SCANNED_MEGA_LEVEL, screenshotUri: null }],
  });
  return { line: row.line, values: baseValues, isMegaScan: true };
}
