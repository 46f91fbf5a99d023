import {
  createCreatureValues,
  fillDerivedStats,
  hasCpMismatch,
  SCANNED_MEGA_LEVEL,
  type CreatureValues,
  type MegaData,
  type Move,
  type Species,
} from '../../../../../domain/src/index.ts';
import type { SpeciesDescription } from '../catalogResolver';
import { SkippedRowError } from '../csvErrors';
import type { CsvRow } from '../csvRow';
import {
  assertValidRow,
  type CsvFormat,
  type ImportedCreature,
  type RowContext,
} from './csvFormat';

/** The export of a scanner app, which names species and moves and has no record ids. */
export interface ScannerFormat extends CsvFormat {
  moveColumns: Record<Move['kind'], string[]>;
}

function readMoves(row: CsvRow, format: ScannerFormat, context: RowContext, species: Species) {
  const moveIds: Record<Move['kind'], string[]> = { fast: [], charged: [] };
  for (const kind of ['fast', 'charged'] as const) {
    for (const column of format.moveColumns[kind]) {
      const name = row.getText(column);
      const move = name ? context.resolver.findMove(name, species) : undefined;
      if (move?.kind === kind && !moveIds[kind].includes(move.id)) {
        moveIds[kind].push(move.id);
      } else if (name) {
        context.reportIgnoredValue(row, column);
      }
    }
  }
  return { fast: moveIds.fast[0] ?? null, charged: moveIds.charged };
}

function convertToBaseForm(
  values: CreatureValues,
  forms: readonly Species[],
  megaSpecies: Species,
  { kind, baseForm }: MegaData,
): CreatureValues {
  const baseSpecies = forms.find(species => species.form === baseForm) ?? forms[0]!;
  return fillDerivedStats(baseSpecies, {
    ...values,
    form: baseSpecies.form,
    cp: null,
    hp: baseSpecies.baseSta === megaSpecies.baseSta ? values.hp : null,
    megaForms: [{ kind, megaLevel: SCANNED_MEGA_LEVEL, screenshotUri: null }],
  });
}

/** Builds the creature of a scanner app's row. A Mega scan yields its base form and base stats. */
export function createScannedCreature(
  row: CsvRow,
  format: ScannerFormat,
  context: RowContext,
  description: SpeciesDescription,
  scannedValues: Partial<CreatureValues>,
): ImportedCreature {
  const forms = context.resolver.listForms(description);
  const defaultForm = forms[0]!;
  const values = createCreatureValues({
    ...scannedValues,
    speciesId: defaultForm.id,
    form: defaultForm.form,
  });
  assertValidRow(row, format, values);

  let species = context.resolver.findForm(forms, description.formText, values);
  if (!species) {
    // A costume or colour that the catalog omits has the CP of the default form.
    if (hasCpMismatch(defaultForm, values)) {
      throw new SkippedRowError({ code: 'unknown_form', value: description.formText });
    }
    context.reportIgnoredValue(row, format.columnByField.form);
    species = defaultForm;
  }
  Object.assign(values, { form: species.form }, readMoves(row, format, context, species));
  const filledValues = fillDerivedStats(species, values);
  return {
    line: row.line,
    values: species.mega
      ? convertToBaseForm(filledValues, forms, species, species.mega)
      : filledValues,
    isMegaScan: species.mega !== undefined,
  };
}
