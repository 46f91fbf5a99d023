import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { HOUR_MS } from '../../../../domain/src';
import { useNow } from '../../../hooks/useNow';
import { formatDuration, useFormat } from '../../../i18n';
import { useServices } from '../../../services';
import { useEvents, useEventTexts } from '../../events';
import { planReminders, type Reminder } from '../utils/planReminders';
import { getReminderScheduler, type ReminderNotification } from '../utils/reminderScheduler';
import { useNotificationAccess } from './useNotificationAccess';
import { useAreReminderSettingsLoaded, useReminderSettings } from './useReminderSettings';

/** Keeps the pending reminders in step with the events, settings, time zone and language. */
export function useReminderScheduling(): void {
  const services = useServices();
  const { t, i18n } = useTranslation('reminders');
  const { localize } = useFormat();
  const { describeFullSchedule } = useEventTexts();
  const events = useEvents().value;
  const settings = useReminderSettings();
  const isLoaded = useAreReminderSettingsLoaded();
  const { isGranted } = useNotificationAccess();
  // Each update makes room for the reminders that were beyond the limit.
  const refreshedAtMs = useNow(HOUR_MS);

  useEffect(() => {
    function createNotification({ id, timeMs, resolved }: Reminder): ReminderNotification {
      const leadMs = resolved.startMs! - timeMs;
      const start =
        leadMs === 0 ? t('startsNow') : t('startsIn', { duration: formatDuration(leadMs, i18n.t) });
      const alert = {
        channel: 'reminders' as const,
        title: localize(resolved.event.name),
        body: `${start} · ${describeFullSchedule(resolved)}`,
        path: `/events/${resolved.event.id}`,
      };
      return { id, timeMs, alert };
    }

    // Until all three are known, an empty plan would cancel the reminders of the previous launch.
    if (events && isLoaded && isGranted !== undefined) {
      const plan = isGranted ? planReminders(events, settings, services.clock.getNowMs()) : [];
      void getReminderScheduler(services).setPlan(plan.map(createNotification));
    }
  }, [
    services,
    events,
    settings,
    isLoaded,
    isGranted,
    refreshedAtMs,
    t,
    i18n,
    localize,
    describeFullSchedule,
  ]);
}
