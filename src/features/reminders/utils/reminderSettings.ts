import type { EventType, GameEvent } from '../../../../domain/src';

export const LEAD_MINUTES_OPTIONS = [0, 5, 15, 30, 60, 24 * 60];

export interface EventOverride {
  isEnabled: boolean;
  updatedAtMs: number;
}

export interface ReminderSettings {
  /** Covers every event, whatever `types` holds. */
  notifyEventStart: boolean;
  types: EventType[];
  /** What the player set with an event's bell, by event id. It wins over the two rules above. */
  overrides: Record<string, EventOverride>;
  leadMinutes: number;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  notifyEventStart: false,
  types: [],
  overrides: {},
  leadMinutes: 15,
};

export function getOverride({ overrides }: ReminderSettings, eventId: string) {
  // An editor chooses the id, which could be "constructor".
  return Object.hasOwn(overrides, eventId) ? overrides[eventId] : undefined;
}

export function hasReminder(settings: ReminderSettings, { id, type }: GameEvent): boolean {
  const matchesRule = settings.notifyEventStart || settings.types.includes(type);
  return getOverride(settings, id)?.isEnabled ?? matchesRule;
}
