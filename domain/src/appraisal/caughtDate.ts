export type DateOrder = 'DMY' | 'MDY';

/** A date as the game prints it. `first` and `second` are the day and month in printed order. */
export interface PrintedDate {
  year: number;
  first: number;
  second: number;
  isYearFirst: boolean;
}

/** The first day on which a creature could be caught, in the earliest time zone. */
const GAME_RELEASE_DATE = '2016-07-05';
const MONTH_FIRST_REGIONS = ['US', 'AS', 'GU', 'MP', 'UM', 'VI'];
/** Regions that use both orders or print the year first, which says nothing about other dates. */
const INCONCLUSIVE_REGIONS = 'BZ CA CN FM HU IR JP KE KP KR LT MH MN PA PH PR PW SE TW ZA'.split(
  ' ',
);

/** Parses the date at the start of `text`, which has no white space. */
export function parsePrintedDate(text: string): PrintedDate | null {
  // OCR reads a slash as 7 or 1. In the zero-padded format, its position still identifies it.
  const yearFirst =
    /^(\d{4})[/.-](\d{1,2})[/.-](\d{1,2})(?!\d)/.exec(text) ??
    /^(20\d{2})[/71](\d{2})[/71](\d{2})(?!\d)/.exec(text);
  if (yearFirst) {
    const [year, first, second] = yearFirst.slice(1).map(Number);
    return { year: year!, first: first!, second: second!, isYearFirst: true };
  }
  const yearLast = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})(?!\d)/.exec(text);
  if (yearLast) {
    const [first, second, year] = yearLast.slice(1).map(Number);
    return { year: year!, first: first!, second: second!, isYearFirst: false };
  }
  return null;
}

function formatValidDate(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

function getRegionDateOrder(region: string): DateOrder | null {
  if (!/^[A-Z]{2}$/.test(region) || INCONCLUSIVE_REGIONS.includes(region)) {
    return null;
  }
  return MONTH_FIRST_REGIONS.includes(region) ? 'MDY' : 'DMY';
}

/**
 * Returns the order of a batch's dates, or null when it is not certain. A date with a day above
 * 12 proves its order and outranks `region`, an ISO 3166 code. A batch that proves both is mixed.
 */
export function inferDateOrder(dates: (PrintedDate | null)[], region: string): DateOrder | null {
  const yearLastDates = dates.flatMap(date => (date && !date.isYearFirst ? [date] : []));
  const hasDayFirst = yearLastDates.some(({ first, second }) => first > 12 && second <= 12);
  const hasMonthFirst = yearLastDates.some(({ first, second }) => second > 12 && first <= 12);
  if (hasDayFirst !== hasMonthFirst) {
    return hasDayFirst ? 'DMY' : 'MDY';
  }
  return hasDayFirst ? null : getRegionDateOrder(region.toUpperCase());
}

/** Returns the `YYYY-MM-DD` values that `date` can mean, between the game's release and `today`. */
export function listPossibleDates(date: PrintedDate, today: string): string[] {
  const monthFirst = formatValidDate(date.year, date.first, date.second);
  const dayFirst = date.isYearFirst ? null : formatValidDate(date.year, date.second, date.first);
  return [...new Set([monthFirst, dayFirst])].filter(
    (value): value is string => value !== null && value >= GAME_RELEASE_DATE && value <= today,
  );
}

/** Returns `date` as `YYYY-MM-DD`, or null when it is impossible or ambiguous without `order`. */
export function resolveCaughtDate(
  date: PrintedDate,
  order: DateOrder | null,
  today: string,
): string | null {
  const [monthFirst = null, dayFirst] = listPossibleDates(date, today);
  if (dayFirst === undefined) {
    return monthFirst;
  }
  return order && (order === 'MDY' ? monthFirst : dayFirst);
}
