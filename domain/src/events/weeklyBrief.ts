import { getDaysInterval, getDayStart } from '../time/calendar.ts';
import { convertToWallClock } from '../time/timeZone.ts';
import { isShortEvent } from './groupEvents.ts';
import { type ResolvedEvent, type ResolvedSchedule, resolveSchedule } from './resolveEvent.ts';

/** `changed` is a change of times; `updated` is any other edit. */
export type BriefEntryKind = 'new' | 'changed' | 'updated' | 'ended';

export interface BriefEntry extends ResolvedEvent {
  kind: BriefEntryKind;
  /** The instant that the entry is listed under. */
  timeMs: number;
  /** The times before the change, for a `changed` entry. */
  previous: ResolvedSchedule | null;
}

export interface WeeklyBrief {
  /** The days that have entries. `dayStartMs` is a wall clock value. */
  days: { dayStartMs: number; entries: BriefEntry[] }[];
  counts: Record<BriefEntryKind, number>;
}

/** Lists the events whose start, end or last edit is in the week from the wall clock `weekStartMs`. */
export function buildWeeklyBrief(
  events: readonly ResolvedEvent[],
  weekStartMs: number,
  timeZone: string,
): WeeklyBrief {
  const week = getDaysInterval(weekStartMs, 7, timeZone);
  const isInWeek = (timeMs: number | null): timeMs is number =>
    timeMs !== null && timeMs >= week.startMs && timeMs < week.endMs;

  function findTimeChange(resolved: ResolvedEvent): BriefEntry | undefined {
    const { previousSchedule } = resolved.event;
    if (!previousSchedule) {
      return undefined;
    }
    const previous = resolveSchedule(previousSchedule, timeZone);
    const movedTimes =
      previous.startMs === resolved.startMs
        ? [resolved.endMs, previous.endMs]
        : [resolved.startMs, previous.startMs];
    const timeMs = [...movedTimes, Date.parse(previousSchedule.changedAt)].find(isInWeek);
    return timeMs === undefined ? undefined : { ...resolved, kind: 'changed', timeMs, previous };
  }

  function listEntries(resolved: ResolvedEvent): BriefEntry[] {
    const { startMs, endMs, event } = resolved;
    const change = findTimeChange(resolved);
    const entries = change ? [change] : [];
    const addEntry = (kind: BriefEntryKind, timeMs: number | null) => {
      if (isInWeek(timeMs) && timeMs !== change?.timeMs) {
        entries.push({ ...resolved, kind, timeMs, previous: null });
      }
    };

    // A short event is one entry, which shows both of its times.
    const isShort = isShortEvent(resolved);
    if (!(isShort && change)) {
      addEntry('new', startMs);
    }
    if (!(isShort && entries.length > 0)) {
      // An end at midnight belongs to the day before it.
      addEntry('ended', endMs === null || endMs === change?.timeMs ? null : endMs - 1);
    }
    if (entries.length === 0) {
      addEntry('updated', Date.parse(event.updatedAt));
    }
    return entries;
  }

  const brief: WeeklyBrief = { days: [], counts: { new: 0, changed: 0, updated: 0, ended: 0 } };
  for (const entry of events
    .flatMap(listEntries)
    .sort((first, second) => first.timeMs - second.timeMs)) {
    const dayStartMs = getDayStart(convertToWallClock(entry.timeMs, timeZone));
    const lastDay = brief.days[brief.days.length - 1];
    if (lastDay?.dayStartMs === dayStartMs) {
      lastDay.entries.push(entry);
    } else {
      brief.days.push({ dayStartMs, entries: [entry] });
    }
    brief.counts[entry.kind]++;
  }
  return brief;
}
