import { getDaysInterval, getWeekStart } from '../time/calendar.ts';
import { DAY_MS, WEEK_MS } from '../time/durations.ts';
import { convertToWallClock } from '../time/timeZone.ts';
import { getEventStatus, type ResolvedEvent, type ResolvedSchedule } from './resolveEvent.ts';

export const EVENT_GROUPS = [
  'live',
  'thisWeek',
  'nextWeek',
  'later',
  'ongoing',
  'unannounced',
  'ended',
] as const;
export type EventGroup = (typeof EVENT_GROUPS)[number];

const MAX_SHORT_EVENT_MS = DAY_MS;
const MAX_HIGHLIGHT_COUNT = 5;

/** A short event lasts a day at most, so a player plans to be out for it. */
export function isShortEvent({ startMs, endMs }: ResolvedSchedule): boolean {
  return startMs !== null && endMs !== null && endMs - startMs <= MAX_SHORT_EVENT_MS;
}

/** Groups `events` for the list. Live events with over a week left are `ongoing`, below the rest. */
export function groupEvents(
  events: readonly ResolvedEvent[],
  nowMs: number,
  timeZone: string,
): Record<EventGroup, ResolvedEvent[]> {
  const nextWeekStartMs = getWeekStart(convertToWallClock(nowMs, timeZone)) + WEEK_MS;
  const nextWeek = getDaysInterval(nextWeekStartMs, 7, timeZone);

  function getGroup(resolved: ResolvedEvent): EventGroup {
    const status = getEventStatus(resolved, nowMs);
    if (status === 'live') {
      return (resolved.endMs ?? Infinity) - nowMs > WEEK_MS ? 'ongoing' : 'live';
    }
    if (status !== 'upcoming') {
      return status;
    }
    if (resolved.startMs! < nextWeek.startMs) {
      return 'thisWeek';
    }
    return resolved.startMs! < nextWeek.endMs ? 'nextWeek' : 'later';
  }

  const groups: Record<EventGroup, ResolvedEvent[]> = {
    live: [],
    thisWeek: [],
    nextWeek: [],
    later: [],
    ongoing: [],
    unannounced: [],
    ended: [],
  };
  for (const resolved of events) {
    groups[getGroup(resolved)].push(resolved);
  }
  groups.live.sort((first, second) => first.endMs! - second.endMs!);
  return groups;
}

/** Returns the next short events that feature a creature, starting with any that is live. */
export function selectHighlights(events: readonly ResolvedEvent[], nowMs: number): ResolvedEvent[] {
  return events
    .filter(
      resolved =>
        isShortEvent(resolved) && resolved.endMs! > nowMs && resolved.event.featured.length > 0,
    )
    .slice(0, MAX_HIGHLIGHT_COUNT);
}
