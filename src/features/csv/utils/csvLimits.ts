import { CsvError } from './csvErrors';

export const MAX_CSV_ROW_COUNT = 50_000;
export const MAX_CSV_MEGABYTES = 25;

/** Call this with the file's size before reading it into memory. */
export function assertCsvSize(byteCount: number): void {
  if (byteCount > MAX_CSV_MEGABYTES * 1024 * 1024) {
    throw new CsvError({ code: 'file_too_large', maxMegabytes: MAX_CSV_MEGABYTES });
  }
}

/** Counts the lines of `body` that hold a value, without parsing them. */
export function assertRowCount(body: string, newline: string): void {
  const valueCharacter = /[^\s,;"]/g;
  for (let rowCount = 1; valueCharacter.test(body); rowCount++) {
    if (rowCount > MAX_CSV_ROW_COUNT) {
      throw new CsvError({ code: 'too_many_rows', maxRowCount: MAX_CSV_ROW_COUNT });
    }
    const lineEnd = body.indexOf(newline, valueCharacter.lastIndex);
    valueCharacter.lastIndex = lineEnd === -1 ? body.length : lineEnd;
  }
}
