import {
  CREATURE_STATUSES,
  MEGA_KINDS,
  type Creature,
  type CreatureStatus,
  type CreatureValues,
  type MegaForm,
  type MegaKind,
} from '../../../../../domain/src/index.ts';
import type { CsvRow } from '../csvRow';
import { assertValidRow, type CsvFormat, type RecordMetadata } from './csvFormat';

type Cell = string | number | null | undefined;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const ISO_INSTANT = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d+)?Z$/;

const MEGA_COLUMN_PREFIXES: Record<MegaKind, string> = {
  mega: 'Mega',
  mega_x: 'Mega X',
  mega_y: 'Mega Y',
  primal: 'Primal',
};
const getMegaLevelColumn = (kind: MegaKind) => `${MEGA_COLUMN_PREFIXES[kind]} Level`;
const getScreenshotColumn = (kind: MegaKind) => `${MEGA_COLUMN_PREFIXES[kind]} Screenshot`;
const findMegaForm = (creature: Creature, kind: MegaKind) =>
  creature.megaForms.find(megaForm => megaForm.kind === kind);

type ExportColumn = [name: string, getCell: (creature: Creature) => Cell];

export const EXPORT_COLUMNS: ExportColumn[] = [
  ['Species', creature => creature.speciesId],
  ['Form', creature => creature.form],
  ['Nickname', creature => creature.nickname],
  ['CP', creature => creature.cp],
  ['HP', creature => creature.hp],
  ['Level', creature => creature.level],
  ['Attack IV', creature => creature.ivAtk],
  ['Defense IV', creature => creature.ivDef],
  ['HP IV', creature => creature.ivSta],
  ['Fast Move', creature => creature.fast],
  ['Charged Moves', creature => creature.charged.join(' ')],
  ['Status', creature => creature.status.join(' ')],
  ['Caught Date', creature => creature.caughtDate],
  ['Buddy', creature => Number(creature.isBuddy)],
  ['Needs Details', creature => Number(creature.needsDetails)],
  ...MEGA_KINDS.flatMap((kind): ExportColumn[] => [
    [getMegaLevelColumn(kind), creature => findMegaForm(creature, kind)?.megaLevel],
    [getScreenshotColumn(kind), creature => findMegaForm(creature, kind)?.screenshotUri],
  ]),
  ['Dexday ID', creature => creature.id],
  ['Created At', creature => creature.createdAt],
  ['Updated At', creature => creature.updatedAt],
];

/**
 * Text that a spreadsheet would evaluate as a formula, convert to a number or trim. The writer
 * prefixes it with an apostrophe, which is why a leading apostrophe is itself in the pattern.
 */
export const TEXT_TO_ESCAPE = /^(?:[=+\-@'\s]|[\d.,/:% ]+$)/;

function readEscapedText(row: CsvRow, column: string): string | null {
  const text = row.getRawText(column);
  const unescapedText = text.startsWith("'") ? text.slice(1) : text.trimStart();
  return unescapedText || null;
}

function readWords(row: CsvRow, column: string): string[] {
  return row.getText(column).toLowerCase().split(/\s+/).filter(Boolean);
}

function readStatus(row: CsvRow): CreatureStatus[] {
  return readWords(row, 'Status').map(word => {
    const status = CREATURE_STATUSES.find(candidate => candidate === word);
    if (!status) {
      throw row.createValueError('Status');
    }
    return status;
  });
}

function readMegaForms(row: CsvRow): MegaForm[] {
  return MEGA_KINDS.flatMap(kind => {
    const megaLevel = row.getNumber(getMegaLevelColumn(kind));
    return megaLevel === null
      ? []
      : { kind, megaLevel, screenshotUri: readEscapedText(row, getScreenshotColumn(kind)) };
  });
}

function readInstant(row: CsvRow, column: string): string | null {
  const text = row.getText(column);
  if (text && (!ISO_INSTANT.test(text) || Number.isNaN(Date.parse(text)))) {
    throw row.createValueError(column);
  }
  return text || null;
}

/** A row that a player added in a spreadsheet has no id, and is matched like a scanned row. */
function readMetadata(row: CsvRow): RecordMetadata | undefined {
  const id = row.getText('Dexday ID').toLowerCase();
  if (!id) {
    return undefined;
  }
  if (!UUID.test(id)) {
    throw row.createValueError('Dexday ID');
  }
  return {
    id,
    needsDetails: row.getFlag('Needs Details'),
    createdAt: readInstant(row, 'Created At'),
    updatedAt: readInstant(row, 'Updated At'),
  };
}

export const DEXDAY_FORMAT: CsvFormat = {
  name: 'dexday',
  // A row replaces its saved creature, so an absent column would erase that field.
  requiredColumns: EXPORT_COLUMNS.map(([name]) => name),
  optionalColumns: [],
  columnByField: {
    speciesId: 'Species',
    form: 'Form',
    nickname: 'Nickname',
    cp: 'CP',
    hp: 'HP',
    level: 'Level',
    ivAtk: 'Attack IV',
    ivDef: 'Defense IV',
    ivSta: 'HP IV',
    fast: 'Fast Move',
    charged: 'Charged Moves',
    status: 'Status',
    caughtDate: 'Caught Date',
    megaForms: 'Mega Level',
  },

  // Ids are kept as written, because the export may come from a device with a newer catalog.
  readRow(row, context) {
    const values: CreatureValues = {
      speciesId: row.getText('Species').toLowerCase(),
      form: row.getText('Form').toLowerCase(),
      nickname: readEscapedText(row, 'Nickname'),
      cp: row.getNumber('CP'),
      hp: row.getNumber('HP'),
      level: row.getNumber('Level'),
      ivAtk: row.getNumber('Attack IV'),
      ivDef: row.getNumber('Defense IV'),
      ivSta: row.getNumber('HP IV'),
      fast: row.getText('Fast Move').toLowerCase() || null,
      charged: readWords(row, 'Charged Moves'),
      status: readStatus(row),
      caughtDate: context.readDate(row),
      isBuddy: row.getFlag('Buddy'),
      megaForms: readMegaForms(row),
    };
    assertValidRow(row, DEXDAY_FORMAT, values);
    return { line: row.line, values, metadata: readMetadata(row) };
  },
};
