import {
  validateCreature,
  type Creature,
  type CreatureValues,
} from '../../../../../domain/src/index.ts';
import type { CatalogResolver } from '../catalogResolver';
import type { CsvRow } from '../csvRow';

export type CsvFormatName = 'poke_genie' | 'calcy_iv' | 'dexday';

/** The fields of a saved creature that only a Dexday export carries. */
export interface RecordMetadata extends Pick<Creature, 'id' | 'needsDetails'> {
  createdAt: string | null;
  updatedAt: string | null;
}

export interface ImportedCreature {
  line: number;
  values: CreatureValues;
  metadata?: RecordMetadata;
  /** True when the row describes a Mega form, and so may repeat the creature of another row. */
  isMegaScan?: boolean;
}

export interface RowContext {
  resolver: CatalogResolver;
  reportIgnoredValue(row: CsvRow, column: string): void;
  readDate(row: CsvRow): string | null;
}

export interface CsvFormat {
  name: CsvFormatName;
  requiredColumns: readonly string[];
  optionalColumns: readonly string[];
  /** The column to name when a field fails validation. */
  columnByField: Partial<Record<keyof CreatureValues, string>> &
    Record<'form' | 'caughtDate', string>;
  readRow(row: CsvRow, context: RowContext): ImportedCreature;
}

export function assertValidRow(row: CsvRow, format: CsvFormat, values: CreatureValues): void {
  const [field] = Object.keys(validateCreature(values)) as (keyof CreatureValues)[];
  if (field) {
    throw row.createValueError(format.columnByField[field] ?? field);
  }
}
