import type { Interval } from '../time/calendar.ts';
import { convertToInstant } from '../time/timeZone.ts';
import type { EventSchedule, GameEvent } from './gameEvent.ts';

/** Instants in milliseconds, null when unannounced. */
export interface ResolvedSchedule {
  startMs: number | null;
  endMs: number | null;
}

export interface ResolvedEvent extends ResolvedSchedule {
  event: GameEvent;
}

export type EventStatus = 'live' | 'upcoming' | 'ended' | 'unannounced';

export function resolveTime(timeUtc: string, localTime: boolean, timeZone: string): number {
  const timeMs = Date.parse(timeUtc);
  return localTime ? convertToInstant(timeMs, timeZone) : timeMs;
}

export function resolveSchedule(
  { startUtc, endUtc, localTime }: EventSchedule,
  timeZone: string,
): ResolvedSchedule {
  return {
    startMs: startUtc === null ? null : resolveTime(startUtc, localTime, timeZone),
    endMs: endUtc === null ? null : resolveTime(endUtc, localTime, timeZone),
  };
}

/** Returns `events` with their instants in `timeZone`, by start, with unannounced starts last. */
export function resolveEvents(events: readonly GameEvent[], timeZone: string): ResolvedEvent[] {
  const getSortKey = ({ startMs }: ResolvedEvent) => startMs ?? Number.MAX_SAFE_INTEGER;
  return events
    .map(event => {
      const { startMs, endMs } = resolveSchedule(event, timeZone);
      return { event, startMs, endMs };
    })
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

export function getEventStatus({ startMs, endMs }: ResolvedSchedule, nowMs: number): EventStatus {
  if (endMs !== null && nowMs >= endMs) {
    return 'ended';
  }
  if (startMs === null) {
    return 'unannounced';
  }
  return nowMs >= startMs ? 'live' : 'upcoming';
}

/** An event without a start overlaps nothing. One without an end continues indefinitely. */
export function overlapsInterval(
  { startMs, endMs }: ResolvedSchedule,
  interval: Interval,
): boolean {
  return (
    startMs !== null && startMs < interval.endMs && (endMs === null || endMs > interval.startMs)
  );
}
