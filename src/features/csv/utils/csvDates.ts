import { CsvError } from './csvErrors';
import type { CsvRow } from './csvRow';
import { visitInSlices, type TaskOptions } from './taskRunner';

export type DateOrder = 'month_first' | 'day_first';

const MONTH_COUNT = 12;
// prettier-ignore
const MONTH_NAMES = [
  'jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec',
];
const YEAR_FIRST_DATE = /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})(?:$|[T\s日])/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})(?:$|[\s,])/;
const DAY_MONTH_NAME_DATE = /^(\d{1,2})[-\s]([a-z]{3})[a-z]*\.?[-\s,]+(\d{4}|\d{2})(?:$|[\s,])/i;
const MONTH_NAME_DAY_DATE = /^([a-z]{3})[a-z]*\.?\s(\d{1,2}),?\s(\d{4})(?:$|[\s,])/i;

// A spreadsheet cell without a date format shows the days since 1899-12-30.
const SERIAL_DATE = /^\d{5}(?=$|[.,]\d+$)/;

function formatSerialDate(dayCount: number): string {
  return new Date(Date.UTC(1899, 11, 30 + dayCount)).toISOString().slice(0, 10);
}

function formatDate(year = '', month = '', day = ''): string {
  return `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function getMonthNumber(name = ''): string {
  return String(MONTH_NAMES.indexOf(name.toLowerCase()) + 1);
}

/**
 * Converts `text` to `YYYY-MM-DD`, or to null for an unknown date such as Calcy IV's `2026-?-?`.
 * Text in no known layout is returned as it is, so that `validateCreature` rejects it.
 */
export function parseDate(text: string, dateOrder: DateOrder): string | null {
  if (text === '' || text.includes('?')) {
    return null;
  }
  const yearLast = YEAR_LAST_DATE.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return dateOrder === 'day_first'
      ? formatDate(year, second, first)
      : formatDate(year, first, second);
  }
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) {
    return formatDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const serial = SERIAL_DATE.exec(text);
  if (serial) {
    return formatSerialDate(Number(serial[0]));
  }
  const dayFirst = DAY_MONTH_NAME_DATE.exec(text);
  if (dayFirst) {
    return formatDate(dayFirst[3], getMonthNumber(dayFirst[2]), dayFirst[1]);
  }
  const monthFirst = MONTH_NAME_DAY_DATE.exec(text);
  return monthFirst
    ? formatDate(monthFirst[3], getMonthNumber(monthFirst[1]), monthFirst[2])
    : text;
}

/** Infers the order from dates with a day above 12, and throws where the file does not settle it. */
export async function detectDateOrder(
  rows: readonly CsvRow[],
  column: string,
  options: TaskOptions,
): Promise<DateOrder> {
  const firstRows: Partial<Record<DateOrder | 'ambiguous', CsvRow>> = {};
  await visitInSlices(rows, options, row => {
    const match = YEAR_LAST_DATE.exec(row.getText(column));
    const first = Number(match?.[1]);
    const second = Number(match?.[2]);
    if (first > MONTH_COUNT && second <= MONTH_COUNT) {
      firstRows.day_first ??= row;
    } else if (second > MONTH_COUNT && first <= MONTH_COUNT) {
      firstRows.month_first ??= row;
    } else if (first <= MONTH_COUNT && first !== second) {
      firstRows.ambiguous ??= row;
    }
  });

  const { day_first: dayFirstRow, month_first: monthFirstRow, ambiguous } = firstRows;
  if (dayFirstRow && monthFirstRow) {
    const lines = { dayFirstLine: dayFirstRow.line, monthFirstLine: monthFirstRow.line };
    throw new CsvError({ code: 'mixed_date_orders', ...lines });
  }
  if (ambiguous && !dayFirstRow && !monthFirstRow) {
    const value = ambiguous.getText(column);
    throw new CsvError({ code: 'ambiguous_dates', line: ambiguous.line, value });
  }
  return dayFirstRow ? 'day_first' : 'month_first';
}
