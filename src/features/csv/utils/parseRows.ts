import Papa from 'papaparse';
import { CsvError, type SkippedRow } from './csvErrors';
import { CsvRow } from './csvRow';
import type { CsvHeader } from './findHeader';
import { yieldToEventLoop, type TaskOptions } from './taskRunner';

/** About 150 rows of a Poke Genie export, which Hermes parses within a frame. */
const CHUNK_LENGTH = 32_000;

export interface ParsedRows {
  rows: CsvRow[];
  skipped: SkippedRow[];
}

/** Splits `body` into rows, chunk by chunk, and keeps only the columns that the format reads. */
export function parseRows(
  body: string,
  header: CsvHeader,
  options: TaskOptions,
): Promise<ParsedRows> {
  const { delimiter, newline, columnCount } = header;
  const sourceIndexes = [...header.indexByColumn.values()];
  const minCellCount = Math.max(...sourceIndexes) + 1;
  const indexByColumn = new Map(
    [...header.indexByColumn.keys()].map((column, index) => [column, index]),
  );
  const parsed: ParsedRows = { rows: [], skipped: [] };
  let nextLine = header.line + 1;

  function addRow(cells: string[]): void {
    const line = nextLine;
    const content = cells.join('');
    nextLine += content.includes(newline) ? content.split(newline).length : 1;
    if (content.trim() === '') {
      return;
    }
    // A surplus cell means an unquoted delimiter, which moves values into the wrong columns.
    if (cells.length < minCellCount || cells.slice(columnCount).join('').trim() !== '') {
      const counts = { expectedCount: columnCount, actualCount: cells.length };
      parsed.skipped.push({ line, code: 'column_count', ...counts });
      return;
    }
    const keptCells = sourceIndexes.map(index => cells[index]!);
    parsed.rows.push(new CsvRow(line, keptCells, indexByColumn));
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(body, {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk: ({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        // An error past `data` belongs to the incomplete last row, which the next chunk repeats.
        const errorIndex = errors[0]?.row ?? data.length;
        data.slice(0, errorIndex).forEach(addRow);
        if (errorIndex < data.length) {
          reject(new CsvError({ code: 'invalid_quotes', line: nextLine }));
          return;
        }
        yieldToEventLoop(options, meta.cursor / Math.max(body.length, 1))
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(parsed),
    });
  });
}
