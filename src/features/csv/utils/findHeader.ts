import Papa from 'papaparse';
import { normalizeSearchText } from '../../../../domain/src/index.ts';
import { CsvError } from './csvErrors';
import { CALCY_IV_FORMAT } from './formats/calcyIv';
import type { CsvFormat } from './formats/csvFormat';
import { DEXDAY_FORMAT } from './formats/dexday';
import { POKE_GENIE_FORMAT } from './formats/pokeGenie';

const FORMATS = [POKE_GENIE_FORMAT, CALCY_IV_FORMAT, DEXDAY_FORMAT];
const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_LINE = 30;
const MAX_HEADER_OFFSET = 32_000;
/** The formats share up to five column names, such as `CP`, so fewer matches identify none. */
const MIN_MATCHING_COLUMN_COUNT = 6;
const REPLACEMENT_CHARACTER = '\ufffd';

export interface CsvHeader {
  format: CsvFormat;
  delimiter: string;
  newline: '\n' | '\r';
  line: number;
  columnCount: number;
  indexByColumn: Map<string, number>;
  /** The offset in the text of the line after the header. */
  bodyOffset: number;
}

const listColumns = (format: CsvFormat) => [...format.requiredColumns, ...format.optionalColumns];

function findFormat(names: string[]): CsvFormat | undefined {
  const countMatches = (format: CsvFormat) =>
    listColumns(format).filter(column => names.includes(normalizeSearchText(column))).length;
  const matchCounts = FORMATS.map(countMatches);
  const highestCount = Math.max(...matchCounts);
  return highestCount >= MIN_MATCHING_COLUMN_COUNT
    ? FORMATS[matchCounts.indexOf(highestCount)]
    : undefined;
}

function indexColumns(format: CsvFormat, names: string[]): Map<string, number> {
  const indexByColumn = new Map<string, number>();
  for (const column of listColumns(format)) {
    const name = normalizeSearchText(column);
    if (names.indexOf(name) !== names.lastIndexOf(name)) {
      throw new CsvError({ code: 'duplicate_column', column });
    }
    if (names.includes(name)) {
      indexByColumn.set(column, names.indexOf(name));
    }
  }
  const missingColumns = format.requiredColumns.filter(column => !indexByColumn.has(column));
  if (missingColumns.length > 0) {
    throw new CsvError({ code: 'missing_columns', columns: missingColumns.join(', ') });
  }
  return indexByColumn;
}

/** Finds the header below any title rows. Case, spaces and punctuation in its names are ignored. */
export function findHeader(text: string): CsvHeader {
  const start = text.slice(0, MAX_HEADER_OFFSET);
  // UTF-16 or a binary file, decoded as UTF-8, contains NUL characters.
  if (start.includes('\0')) {
    throw new CsvError({ code: 'invalid_encoding' });
  }
  // With CRLF, the CR stays at the end of the last cell and is trimmed with it.
  const newline = start.includes('\n') ? '\n' : '\r';
  let bodyOffset = 0;
  for (const [index, lineText] of start.split(newline, MAX_HEADER_LINE).entries()) {
    bodyOffset += lineText.length + newline.length;
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(lineText.trimEnd(), { delimiter, newline }).data;
      const names = cells.map(normalizeSearchText);
      const format = findFormat(names);
      if (format) {
        if (lineText.includes(REPLACEMENT_CHARACTER)) {
          throw new CsvError({ code: 'invalid_encoding' });
        }
        const indexByColumn = indexColumns(format, names);
        const columnCount = names.length;
        return {
          format,
          delimiter,
          newline,
          line: index + 1,
          columnCount,
          indexByColumn,
          bodyOffset,
        };
      }
    }
  }
  throw new CsvError({ code: start.trim() === '' ? 'empty_file' : 'unknown_format' });
}
