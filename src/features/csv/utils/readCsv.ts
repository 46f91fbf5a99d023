import type { Catalog } from '../../../../domain/src/index.ts';
import { attachMegaScans } from './attachMegaScans';
import { createCatalogResolver } from './catalogResolver';
import { detectDateOrder, parseDate, type DateOrder } from './csvDates';
import { CsvError, SkippedRowError, type IgnoredValue, type SkippedRow } from './csvErrors';
import { assertCsvSize, assertRowCount } from './csvLimits';
import { findHeader } from './findHeader';
import type { CsvFormatName, ImportedCreature, RowContext } from './formats/csvFormat';
import { memoize } from './memoize';
import { parseRows } from './parseRows';
import { scaleProgress, visitInSlices, type TaskOptions } from './taskRunner';

export interface ReadOptions extends TaskOptions {
  /** The player's answer to `ambiguous_dates`. Without it, the order is inferred from the file. */
  dateOrder?: DateOrder;
}

export interface CsvContents {
  format: CsvFormatName;
  creatures: ImportedCreature[];
  /** The number of Mega rows that were merged into the row of their base creature. */
  mergedRowCount: number;
  skipped: SkippedRow[];
  ignoredValues: IgnoredValue[];
}

function createRowContext(
  catalog: Catalog,
  dateColumn: string,
  dateOrder: DateOrder,
  ignoredValues: IgnoredValue[],
): RowContext {
  const convertDate = memoize((text: string) => parseDate(text, dateOrder));
  return {
    resolver: createCatalogResolver(catalog),
    readDate: row => convertDate(row.getText(dateColumn)),
    reportIgnoredValue: (row, column) =>
      ignoredValues.push({ line: row.line, column, value: row.getText(column) }),
  };
}

/** Reads a Poke Genie, Calcy IV or Dexday export. Rejects with `CsvError` for an unusable file. */
export async function readCsv(
  text: string,
  catalog: Catalog,
  options: ReadOptions = {},
): Promise<CsvContents> {
  // UTF-8 needs at least one byte per code unit.
  assertCsvSize(text.length);
  const header = findHeader(text);
  const body = text.slice(header.bodyOffset);
  assertRowCount(body, header.newline);

  const { format } = header;
  const { rows, skipped } = await parseRows(body, header, scaleProgress(options, 0, 0.3));
  if (rows.length === 0 && skipped.length === 0) {
    throw new CsvError({ code: 'empty_file' });
  }
  const dateColumn = format.columnByField.caughtDate;
  const dateOrder =
    options.dateOrder ??
    (await detectDateOrder(rows, dateColumn, scaleProgress(options, 0.3, 0.35)));

  const ignoredValues: IgnoredValue[] = [];
  const context = createRowContext(catalog, dateColumn, dateOrder, ignoredValues);
  const rowCreatures: ImportedCreature[] = [];
  await visitInSlices(rows, scaleProgress(options, 0.35, 0.95), row => {
    try {
      rowCreatures.push(format.readRow(row, context));
    } catch (error) {
      if (!(error instanceof SkippedRowError)) {
        throw error;
      }
      skipped.push({ line: row.line, ...error.reason });
    }
  });

  const creatures = await attachMegaScans(rowCreatures, scaleProgress(options, 0.95, 1));
  return {
    format: format.name,
    creatures,
    mergedRowCount: rowCreatures.length - creatures.length,
    skipped: skipped.sort((first, second) => first.line - second.line),
    ignoredValues,
  };
}
