import { useStore } from 'zustand';
import type { EventType } from '../../../../domain/src';
import { memoizeByServices, useServices } from '../../../services';
import { createPersistedStore } from '../../../storage/createPersistedStore';
import { useIsStoreLoaded } from '../../../hooks/useIsStoreLoaded';
import { useEvents } from '../../events';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '../utils/reminderSettings';
import { useNotificationAccess } from './useNotificationAccess';

const getReminderStore = memoizeByServices(services =>
  createPersistedStore(services, 'reminders', DEFAULT_REMINDER_SETTINGS),
);

export function useReminderSettings(): ReminderSettings {
  return useStore(getReminderStore(useServices()));
}

export function useAreReminderSettingsLoaded(): boolean {
  return useIsStoreLoaded(getReminderStore(useServices()));
}

/** An action that turns a reminder on asks for permission first, and changes nothing without it. */
export function useReminderActions() {
  const services = useServices();
  const store = getReminderStore(services);
  const events = useEvents().value ?? [];
  const { requestAccess } = useNotificationAccess();

  /** Resolves to the new settings, or to null when permission was refused. */
  async function updateSettings(
    needsPermission: boolean,
    getChanges: (settings: ReminderSettings) => Partial<ReminderSettings>,
  ): Promise<ReminderSettings | null> {
    if (needsPermission && !(await requestAccess())) {
      return null;
    }
    store.setState(getChanges);
    return store.getState();
  }

  return {
    setLeadMinutes: (leadMinutes: number) => store.setState({ leadMinutes }),

    setAllEnabled: (isEnabled: boolean) =>
      updateSettings(isEnabled, () => ({ notifyEventStart: isEnabled })),

    setTypeEnabled: (type: EventType, isEnabled: boolean) =>
      updateSettings(isEnabled, ({ types }) => {
        const otherTypes = types.filter(otherType => otherType !== type);
        return { types: isEnabled ? [...otherTypes, type] : otherTypes };
      }),

    /** Also drops the overrides of events that are no longer listed. */
    setEventEnabled: (eventId: string, isEnabled: boolean) =>
      updateSettings(isEnabled, ({ overrides }) => {
        const listedOverrides = Object.entries(overrides).filter(([id]) =>
          events.some(({ event }) => event.id === id),
        );
        const override = { isEnabled, updatedAtMs: services.clock.getNowMs() };
        return { overrides: Object.fromEntries([...listedOverrides, [eventId, override]]) };
      }),
  };
}
