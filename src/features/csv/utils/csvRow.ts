import { SkippedRowError } from './csvErrors';

const UNKNOWN_MARKERS = new Set(['', '-', '?']);
const DECIMAL_NUMBER = /^-?\d+([.,]\d+)?(e[+-]?\d+)?$/i;
// No value in these formats has three decimals, so such a group is a thousands group.
const GROUPED_NUMBER = /^\d{1,2}[.,'’\s]\d{3}([.,]0+)?$/;
const FLAG_VALUES = new Map([
  ['1', true],
  ['true', true],
  ['0', false],
  ['false', false],
]);

function parseNumber(text: string): number | undefined {
  if (text.length > 4 && GROUPED_NUMBER.test(text)) {
    return Number(text.replace(/\D/, '').replace(',', '.'));
  }
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : undefined;
}

/** One data row. A getter throws `SkippedRowError` when its cell holds an invalid value. */
export class CsvRow {
  constructor(
    readonly line: number,
    private readonly cells: readonly string[],
    private readonly indexByColumn: ReadonlyMap<string, number>,
  ) {}

  getRawText(column: string): string {
    const index = this.indexByColumn.get(column);
    return index === undefined ? '' : (this.cells[index] ?? '');
  }

  /** Returns the trimmed cell, or an empty string for a marker of an unknown value. */
  getText(column: string): string {
    const text = this.getRawText(column).trim();
    return UNKNOWN_MARKERS.has(text) ? '' : text;
  }

  getNumber(column: string): number | null {
    const text = this.getText(column);
    if (text === '') {
      return null;
    }
    // NFKC converts the full-width digits of a Japanese keyboard.
    const value = parseNumber(text) ?? parseNumber(text.normalize('NFKC'));
    if (value === undefined) {
      throw this.createValueError(column);
    }
    return value;
  }

  getFlag(column: string): boolean {
    const text = this.getText(column).toLowerCase() || '0';
    const flag = FLAG_VALUES.get(text) ?? FLAG_VALUES.get(String(this.getNumber(column)));
    if (flag === undefined) {
      throw this.createValueError(column);
    }
    return flag;
  }

  createValueError(column: string): SkippedRowError {
    return new SkippedRowError({ code: 'invalid_value', column, value: this.getText(column) });
  }
}
