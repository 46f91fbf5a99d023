import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CalendarEntry } from '../../src/services/calendar';
import type { LocaleSettings } from '../../src/services/locale';
import type { PermissionName } from '../../src/services/permissions';
import { INITIAL_PUSH_STATE, type PushState } from './push';

/** The simulated phone: what its owner can set, and what the app has done to it. */
export interface DeviceState extends PushState {
  isOnline: boolean;
  locale: LocaleSettings;
  /** Added to the real time. */
  clockOffsetMs: number;
  deniedPermissions: PermissionName[];
  isCalendarFailing: boolean;
  isStorageFull: boolean;
  textScale: number;
  token: string | null;
  calendarEntries: Record<string, CalendarEntry>;
  /** The data URI of each permanent image, by file URI. */
  imageFiles: Record<string, string>;
  textFiles: Record<string, string>;
  clipboardText: string;
  openedUrls: string[];
  sharedTexts: string[];
}

export type Device = StoreApi<DeviceState>;

export function createDevice(state: Partial<DeviceState> = {}): Device {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    locale: { languageTags: ['en-US'], region: 'US', timeZone: 'UTC', uses24HourClock: false },
    clockOffsetMs: 0,
    deniedPermissions: [],
    isCalendarFailing: false,
    isStorageFull: false,
    textScale: 1,
    token: null,
    calendarEntries: {},
    imageFiles: {},
    textFiles: {},
    clipboardText: '',
    openedUrls: [],
    sharedTexts: [],
    ...INITIAL_PUSH_STATE,
    ...state,
  }));
}
