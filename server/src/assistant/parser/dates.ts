import type { ParsedComponents, ParsedResult } from 'chrono-node';
import { DAY_MS, getWeekStart, WEEK_MS } from '../../../../domain/src/index.ts';
import { DATE_CONCEPTS, type Lexicon, WEEKDAYS } from '../lexicons/lexicon.ts';
import { type DayRange, hasAnyTag, type Match, startsClause, type Token } from './token.ts';
import type { Unit } from './units.ts';

const DEFAULT_NEXT_DAY_COUNT = 7;
const MAX_DAY_COUNT = 366;
const SATURDAY_OFFSET_MS = 5 * DAY_MS;
const DASH = /[-–~〜]/;

function createRange(firstDayMs: number, dayCount = 1): DayRange {
  return { firstDayMs, dayCount };
}

function createMonthRange(year: number, monthIndex: number): DayRange {
  const firstDayMs = Date.UTC(year, monthIndex);
  return createRange(firstDayMs, (Date.UTC(year, monthIndex + 1) - firstDayMs) / DAY_MS);
}

function getDay(components: ParsedComponents): number {
  return Date.UTC(components.get('year')!, components.get('month')! - 1, components.get('day')!);
}

function convertCalendarDate({ text, start, end }: ParsedResult): DayRange | undefined {
  if (!start.isCertain('month') || start.isCertain('hour')) {
    return undefined;
  }
  if (!start.isCertain('day')) {
    return createMonthRange(start.get('year')!, start.get('month')! - 1);
  }
  // The lexicons have the dates without digits, since chrono-node misses many outside English.
  return /\d/.test(text)
    ? createRange(getDay(start), (getDay(end ?? start) - getDay(start)) / DAY_MS + 1)
    : undefined;
}

/** Finds calendar dates such as "20 de enero". `todayMs` is the wall clock of local midnight. */
export function listCalendarDates(
  text: string,
  units: Unit[],
  lexicon: Lexicon,
  todayMs: number,
): Match[] {
  const reference = { instant: new Date(todayMs + DAY_MS / 2), timezone: 0 };
  return lexicon.parseDates(text, reference).flatMap(result => {
    const days = convertCalendarDate(result);
    const startIndex = units.findIndex(unit => unit.start >= result.index);
    const endIndex = units.findLastIndex(unit => unit.end <= result.index + result.text.length) + 1;
    return days && startIndex >= 0 && endIndex > startIndex
      ? { startIndex, endIndex, meaning: { tags: ['range' as const], days } }
      : [];
  });
}

function resolveRelativeDate({ tags, value }: Token, todayMs: number): DayRange | undefined {
  const today = new Date(todayMs);
  const [year, monthIndex] = [today.getUTCFullYear(), today.getUTCMonth()];
  const weekStartMs = getWeekStart(todayMs);
  const count = value ?? DEFAULT_NEXT_DAY_COUNT;
  switch (tags[0]) {
    case 'today':
      return createRange(todayMs);
    case 'tomorrow':
      return createRange(todayMs + DAY_MS);
    case 'dayAfterTomorrow':
      return createRange(todayMs + 2 * DAY_MS);
    case 'yesterday':
      return createRange(todayMs - DAY_MS);
    case 'weekend':
      return createRange(weekStartMs + SATURDAY_OFFSET_MS, 2);
    case 'nextWeekend':
      return createRange(weekStartMs + WEEK_MS + SATURDAY_OFFSET_MS, 2);
    case 'thisWeek':
      return createRange(weekStartMs, 7);
    case 'nextWeek':
      return createRange(weekStartMs + WEEK_MS, 7);
    case 'lastWeek':
      return createRange(weekStartMs - WEEK_MS, 7);
    case 'thisMonth':
      return createMonthRange(year, monthIndex);
    case 'nextMonth':
      return createMonthRange(year, monthIndex + 1);
    case 'nextDays':
      return count <= MAX_DAY_COUNT ? createRange(todayMs, Math.floor(count) + 1) : undefined;
    case 'inDays':
      return count <= MAX_DAY_COUNT ? createRange(todayMs + Math.floor(count) * DAY_MS) : undefined;
    case 'monthOfYear':
      return count >= 1 && count <= 12
        ? createMonthRange(count > monthIndex ? year : year + 1, count - 1)
        : undefined;
    default: {
      const dayMs = Date.UTC(year, count < today.getUTCDate() ? monthIndex + 1 : monthIndex, count);
      return new Date(dayMs).getUTCDate() === count ? createRange(dayMs) : undefined;
    }
  }
}

/** Returns the first such weekday from `fromMs`. */
function resolveWeekday(token: Token, fromMs: number): DayRange {
  const dayMs =
    getWeekStart(fromMs) + WEEKDAYS.findIndex(weekday => hasAnyTag(token, weekday)) * DAY_MS;
  return createRange(dayMs < fromMs ? dayMs + WEEK_MS : dayMs);
}

function joinRanges(ranges: DayRange[]): DayRange {
  const firstDayMs = Math.min(...ranges.map(range => range.firstDayMs));
  const endMs = Math.max(...ranges.map(range => range.firstDayMs + range.dayCount * DAY_MS));
  return createRange(firstDayMs, (endMs - firstDayMs) / DAY_MS);
}

export function isDateToken(token: Token): boolean {
  return hasAnyTag(token, 'range', ...DATE_CONCEPTS);
}

/**
 * Joins "Monday to Friday", and a list without a gap such as "today and tomorrow". One range would
 * misstate "Monday and Friday" or "the weekend of the 23rd", so these give undefined.
 */
function joinDates(ranges: DayRange[], tokens: Token[]): DayRange | undefined {
  const span = joinRanges(ranges);
  const joiners = tokens.slice(
    tokens.findIndex(isDateToken) + 1,
    tokens.findLastIndex(isDateToken) + 1,
  );
  const isSpan =
    tokens.some(({ hints }) => hints.includes('between')) ||
    joiners.some(({ hints, separator }) => hints.includes('span') || DASH.test(separator));
  const isList = joiners.some(
    token => hasAnyTag(token, 'conjunction', 'alternative') || startsClause(token),
  );
  const dayCounts = ranges.map(range => range.dayCount);
  const namedDayCount = isList
    ? dayCounts.reduce((sum, count) => sum + count)
    : Math.max(...dayCounts);
  return isSpan || namedDayCount >= span.dayCount ? span : undefined;
}

function resolveSpan(tokens: Token[], todayMs: number): DayRange | undefined {
  const dateTokens = tokens.filter(isDateToken);
  const weekdays = dateTokens.filter(token => hasAnyTag(token, ...WEEKDAYS));
  const ranges = dateTokens
    .filter(token => !weekdays.includes(token))
    .map(token => token.days ?? resolveRelativeDate(token, todayMs));
  if (!ranges.every(range => range !== undefined)) {
    return undefined;
  }
  if (weekdays.length === 0) {
    return joinDates(ranges, tokens);
  }
  // A weekday is counted from the other date: "Tuesday next week", "Saturday the 23rd".
  const isNext = tokens.some(token => hasAnyTag(token, 'next'));
  const fromMs = ranges[0]?.firstDayMs ?? (isNext ? todayMs + DAY_MS : todayMs);
  const first = resolveWeekday(weekdays[0]!, fromMs);
  const others = weekdays.slice(1).map(token => resolveWeekday(token, first.firstDayMs));
  return joinDates([first, ...others, ...ranges.filter(range => range.dayCount === 1)], tokens);
}

/** Returns the days that the date tokens span, or undefined if they are not one valid range. */
export function resolveDays(tokens: Token[], todayMs: number): DayRange | undefined {
  const days = resolveSpan(tokens, todayMs);
  const isDeadline = days?.dayCount === 1 && tokens.some(token => hasAnyTag(token, 'until'));
  return isDeadline ? joinRanges([createRange(todayMs), days]) : days;
}
