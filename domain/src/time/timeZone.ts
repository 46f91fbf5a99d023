// A "wall clock" value is a local date and time, stored as the UTC timestamp with the same fields.
// Days and weeks have a fixed length in it, whatever daylight saving time does.
import { DAY_MS, SECOND_MS, WEEK_MS } from './durations.ts';

interface ZoneOffsets {
  formatter: Intl.DateTimeFormat;
  offsetsByWeekIndex: Map<number, number>;
}

const offsetsByZone = new Map<string, ZoneOffsets>();

function getZoneOffsets(timeZone: string): ZoneOffsets {
  let zone = offsetsByZone.get(timeZone);
  if (!zone) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    zone = { formatter, offsetsByWeekIndex: new Map() };
    offsetsByZone.set(timeZone, zone);
  }
  return zone;
}

function measureOffsetMs({ formatter }: ZoneOffsets, instantMs: number): number {
  const fields = formatter.format(instantMs).match(/\d+/g)!.map(Number);
  const [month = 1, day, year = 0, hour = 0, minute, second] = fields;
  // With `hour12: false`, some engines write midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClockMs - Math.floor(instantMs / SECOND_MS) * SECOND_MS;
}

function getWeekOffsetMs(zone: ZoneOffsets, weekIndex: number): number {
  let offsetMs = zone.offsetsByWeekIndex.get(weekIndex);
  if (offsetMs === undefined) {
    offsetMs = measureOffsetMs(zone, weekIndex * WEEK_MS);
    zone.offsetsByWeekIndex.set(weekIndex, offsetMs);
  }
  return offsetMs;
}

/** `Intl` is a slow native call on Hermes, so it runs per instant only in a week with a transition. */
function getOffsetMs(instantMs: number, timeZone: string): number {
  const zone = getZoneOffsets(timeZone);
  const weekIndex = Math.floor(instantMs / WEEK_MS);
  const offsetMs = getWeekOffsetMs(zone, weekIndex);
  return offsetMs === getWeekOffsetMs(zone, weekIndex + 1)
    ? offsetMs
    : measureOffsetMs(zone, instantMs);
}

export function convertToWallClock(instantMs: number, timeZone: string): number {
  return instantMs + getOffsetMs(instantMs, timeZone);
}

/** A repeated wall clock time gives its first instant; a skipped one moves forward by the gap. */
export function convertToInstant(wallClockMs: number, timeZone: string): number {
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const isAfterTransition =
    offsetBeforeMs !== offsetAfterMs &&
    getOffsetMs(wallClockMs - offsetBeforeMs, timeZone) !== offsetBeforeMs &&
    getOffsetMs(wallClockMs - offsetAfterMs, timeZone) === offsetAfterMs;
  return wallClockMs - (isAfterTransition ? offsetAfterMs : offsetBeforeMs);
}
