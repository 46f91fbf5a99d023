export type { DateOrder } from './csvDates';
export { CsvError } from './csvErrors';
export type { CsvProblem, IgnoredValue, SkippedRow, SkipReason } from './csvErrors';
export { assertCsvSize, MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from './csvLimits';
export type { CsvFormatName } from './formats/csvFormat';
export type { ImportPlan } from './planImport';
export { prepareImport } from './prepareImport';
export { readCsv } from './readCsv';
export { writeCsv } from './writeCsv';
