import { DAY_MS, getWeekStart, HOUR_MS } from '../../../domain/src/index.ts';

/** Returns the ISO time at `hour` on the day that is `dayOffset` days after this week's Monday. */
export type GetSampleTime = (dayOffset: number, hour: number) => string;

export function createSampleTimeGetter(nowMs: number): GetSampleTime {
  const weekStartMs = getWeekStart(nowMs);
  return (dayOffset, hour) =>
    new Date(weekStartMs + dayOffset * DAY_MS + hour * HOUR_MS).toISOString();
}
