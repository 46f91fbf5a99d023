import {
  convertToWallClock,
  type EventFilter,
  getDaysInterval,
  getDayStart,
  getWeekendInterval,
  getWeekStart,
  type Interval,
  WEEK_MS,
} from '../../../../domain/src';

export const TICKET_OPTIONS = ['any', 'free', 'ticketed'] as const;
export const DATE_PRESETS = [
  'any',
  'today',
  'weekend',
  'thisWeek',
  'nextWeek',
  'next30Days',
] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** Whole local days from the wall clock value `firstDayMs`. */
export interface DayRange {
  firstDayMs: number;
  dayCount: number;
}

export interface EventFilters extends Omit<EventFilter, 'interval'> {
  dates: DatePreset | DayRange;
}

export const DEFAULT_FILTERS: EventFilters = { query: '', types: [], ticket: 'any', dates: 'any' };

export function hasActiveFilter({ query, types, ticket, dates }: EventFilters): boolean {
  return query.trim() !== '' || types.length > 0 || ticket !== 'any' || dates !== 'any';
}

export function getDatesInterval(
  dates: EventFilters['dates'],
  nowMs: number,
  timeZone: string,
): Interval | null {
  const todayMs = getDayStart(convertToWallClock(nowMs, timeZone));
  const weekStartMs = getWeekStart(todayMs);
  switch (dates) {
    case 'any':
      return null;
    case 'today':
      return getDaysInterval(todayMs, 1, timeZone);
    case 'weekend':
      return getWeekendInterval(weekStartMs, timeZone);
    case 'thisWeek':
      return getDaysInterval(weekStartMs, 7, timeZone);
    case 'nextWeek':
      return getDaysInterval(weekStartMs + WEEK_MS, 7, timeZone);
    case 'next30Days':
      return getDaysInterval(todayMs, 30, timeZone);
    default:
      return getDaysInterval(dates.firstDayMs, dates.dayCount, timeZone);
  }
}
