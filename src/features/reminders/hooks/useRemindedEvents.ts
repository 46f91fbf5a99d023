import { getEventStatus } from '../../../../domain/src';
import { useNow } from '../../../hooks/useNow';
import { useEvents } from '../../events';
import { hasReminder } from '../utils/reminderSettings';
import { useNotificationAccess } from './useNotificationAccess';
import { useReminderSettings } from './useReminderSettings';

/** Returns the future events that have a reminder, and whether the system blocks those reminders. */
export function useRemindedEvents() {
  const settings = useReminderSettings();
  const nowMs = useNow();
  const { isGranted } = useNotificationAccess();
  const events = (useEvents().value ?? []).filter(
    resolved =>
      hasReminder(settings, resolved.event) &&
      ['upcoming', 'unannounced'].includes(getEventStatus(resolved, nowMs)),
  );
  return { events, isBlocked: isGranted === false && events.length > 0 };
}
