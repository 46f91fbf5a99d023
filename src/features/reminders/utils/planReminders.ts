import { HOUR_MS, MINUTE_MS, type ResolvedEvent } from '../../../../domain/src';
import { getOverride, hasReminder, type ReminderSettings } from './reminderSettings';

/** iOS keeps 64 pending notifications, and a raid queue needs a few of them. */
const MAX_REMINDER_COUNT = 60;
export const REMINDER_ID_PREFIX = 'reminder:';
/** Android can deliver an inexact alarm this late, so a due reminder stays in the plan meanwhile. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

export interface Reminder {
  /** Includes `timeMs`, so that a moved event's previous reminder is never taken for a due one. */
  id: string;
  timeMs: number;
  resolved: ResolvedEvent;
}

/** A bell that is set after the lead time has passed reminds at the start. */
export function getReminderTime(settings: ReminderSettings, eventId: string, startMs: number) {
  const leadTimeMs = startMs - settings.leadMinutes * MINUTE_MS;
  const enabledAtMs = getOverride(settings, eventId)?.updatedAtMs ?? -Infinity;
  return leadTimeMs > enabledAtMs ? leadTimeMs : startMs;
}

/** Returns the earliest reminders that `settings` ask for, one for each event. */
export function planReminders(
  events: readonly ResolvedEvent[],
  settings: ReminderSettings,
  nowMs: number,
): Reminder[] {
  return events
    .filter(({ event, startMs }) => startMs !== null && hasReminder(settings, event))
    .map(resolved => {
      const timeMs = getReminderTime(settings, resolved.event.id, resolved.startMs!);
      return { id: `${REMINDER_ID_PREFIX}${resolved.event.id}:${timeMs}`, timeMs, resolved };
    })
    .filter(({ timeMs }) => timeMs > nowMs - MAX_DELIVERY_DELAY_MS)
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_REMINDER_COUNT);
}
