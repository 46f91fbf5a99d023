import { memoizeByServices } from '../../../services';
import type { PushAlert } from '../../../services/push';
import { REMINDER_ID_PREFIX } from './planReminders';

export interface ReminderNotification {
  id: string;
  timeMs: number;
  alert: PushAlert;
}

/** Makes the system's pending reminders equal to a plan. It leaves other notifications alone. */
export const getReminderScheduler = memoizeByServices(({ push, clock, crashReporter }) => {
  let appliedAlertsById = new Map<string, string>();
  let queue = Promise.resolve();

  async function applyPlan(plan: ReminderNotification[]) {
    const pendingIds = await push.listScheduledIds();
    // Cancelling first keeps the count under the limit throughout.
    for (const id of pendingIds) {
      if (id.startsWith(REMINDER_ID_PREFIX) && !plan.some(reminder => reminder.id === id)) {
        await push.cancel(id);
      }
    }
    const alertsById = new Map<string, string>();
    for (const { id, timeMs, alert } of plan) {
      const serializedAlert = JSON.stringify(alert);
      const isCurrent = pendingIds.includes(id) && appliedAlertsById.get(id) === serializedAlert;
      if (!isCurrent && timeMs > clock.getNowMs()) {
        await push.schedule(id, timeMs, alert);
      }
      alertsById.set(id, serializedAlert);
    }
    appliedAlertsById = alertsById;
  }

  return {
    /** Plans are applied in call order, so the latest one wins. */
    setPlan(plan: ReminderNotification[]): Promise<void> {
      queue = queue
        .then(() => applyPlan(plan))
        .catch(error => {
          appliedAlertsById.clear();
          crashReporter.reportError(error);
        });
      return queue;
    },
  };
});
