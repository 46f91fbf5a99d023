/** Why a whole file was not read. The UI translates `code` and interpolates the other fields. */
export type CsvProblem =
  | { code: 'file_too_large'; maxMegabytes: number }
  | { code: 'too_many_rows'; maxRowCount: number }
  | { code: 'empty_file' }
  | { code: 'invalid_encoding' }
  | { code: 'unknown_format' }
  | { code: 'missing_columns'; columns: string }
  | { code: 'duplicate_column'; column: string }
  | { code: 'invalid_quotes'; line: number }
  /** Ask the player for the date order, then read the file again with `dateOrder`. */
  | { code: 'ambiguous_dates'; line: number; value: string }
  | { code: 'mixed_date_orders'; dayFirstLine: number; monthFirstLine: number }
  | { code: 'cancelled' };

export class CsvError extends Error {
  constructor(readonly problem: CsvProblem) {
    super(`CSV import stopped: ${JSON.stringify(problem)}`);
    this.name = 'CsvError';
  }
}

/** Why one row was not imported. */
export type SkipReason =
  | { code: 'earlier_scan' }
  | { code: 'column_count'; expectedCount: number; actualCount: number }
  | { code: 'unknown_species'; value: string }
  | { code: 'unknown_form'; value: string }
  | { code: 'invalid_value'; column: string; value: string }
  | { code: 'duplicate_id' }
  | { code: 'saved_is_newer' };

export type SkippedRow = SkipReason & { line: number };

/** A value that was imported as unknown, such as a move that the catalog lacks. */
export interface IgnoredValue {
  line: number;
  column: string;
  value: string;
}

export class SkippedRowError extends Error {
  constructor(readonly reason: SkipReason) {
    super(`CSV row skipped: ${reason.code}`);
    this.name = 'SkippedRowError';
  }
}
