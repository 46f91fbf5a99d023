import { getEventStatus } from '../../../../domain/src';
import { useNow } from '../../../hooks/useNow';
import { useEvents } from '../../events';
import { hasReminder } from '../utils/reminderSettings';
import { useNotificationAccess } from './useNotificationAccess';
import { useAreReminderSettingsLoaded, useReminderSettings } from './useReminderSettings';

/** Returns the future events that have a reminder. The list is empty until `isLoaded`. */
export function useRemindedEvents() {
  const settings = useReminderSettings();
  const areSettingsLoaded = useAreReminderSettingsLoaded();
  const content = useEvents();
  const nowMs = useNow();
  const { isGranted } = useNotificationAccess();
  const events = (content.value ?? []).filter(
    resolved =>
      hasReminder(settings, resolved.event) &&
      ['upcoming', 'unannounced'].includes(getEventStatus(resolved, nowMs)),
  );
  return {
    events,
    content,
    isLoaded: areSettingsLoaded && content.value !== undefined,
    /** Whether the system blocks the reminders of `events`. */
    isBlocked: isGranted === false && events.length > 0,
  };
}
