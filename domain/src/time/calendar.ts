import { DAY_MS, HOUR_MS } from './durations.ts';
import { convertToInstant } from './timeZone.ts';

/** From `startMs` up to, but not including, `endMs`. */
export interface Interval {
  startMs: number;
  endMs: number;
}

const WEEKEND_START_OFFSET_MS = 4 * DAY_MS + 18 * HOUR_MS;
const EPOCH_WEEKDAY_INDEX = 3;

export function getDayStart(wallClockMs: number): number {
  return Math.floor(wallClockMs / DAY_MS) * DAY_MS;
}

export function getDayOfMonth(wallClockMs: number): number {
  return new Date(wallClockMs).getUTCDate();
}

/** Returns the wall clock of Monday 00:00 in the ISO week of `wallClockMs`. */
export function getWeekStart(wallClockMs: number): number {
  const dayStartMs = getDayStart(wallClockMs);
  return dayStartMs - ((dayStartMs / DAY_MS + EPOCH_WEEKDAY_INDEX) % 7) * DAY_MS;
}

/** Returns the instants that `dayCount` local days span from the wall clock `dayStartMs`. */
export function getDaysInterval(dayStartMs: number, dayCount: number, timeZone: string): Interval {
  return {
    startMs: convertToInstant(dayStartMs, timeZone),
    endMs: convertToInstant(dayStartMs + dayCount * DAY_MS, timeZone),
  };
}

/** Returns the instants from Friday 18:00 to the end of Sunday. */
export function getWeekendInterval(weekStartMs: number, timeZone: string): Interval {
  return {
    startMs: convertToInstant(weekStartMs + WEEKEND_START_OFFSET_MS, timeZone),
    endMs: convertToInstant(weekStartMs + 7 * DAY_MS, timeZone),
  };
}

/** Returns the `YYYY-MM-DD` date of `wallClockMs`. */
export function formatIsoDate(wallClockMs: number): string {
  return new Date(wallClockMs).toISOString().slice(0, 10);
}
