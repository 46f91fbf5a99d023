import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CalendarEntry } from '../../src/services/calendar';
import type { PickedDocument } from '../../src/services/documentPicker';
import type { LocaleSettings } from '../../src/services/locale';
import type { PermissionName } from '../../src/services/permissions';
import type { SharedFile } from '../../src/services/sharing';
import type { ThemeName } from '../../src/theme';
import type { FakeSubscription, StoreMode } from './billing';
import { INITIAL_PUSH_STATE, type PushState } from './push';
import { INITIAL_WIDGETS_STATE, type WidgetsState } from './widgets';

/** The simulated phone: what its owner can set, and what the app has done to it. */
export interface DeviceState extends PushState, WidgetsState {
  isOnline: boolean;
  locale: LocaleSettings;
  /** Added to the real time. */
  clockOffsetMs: number;
  deniedPermissions: PermissionName[];
  isCalendarFailing: boolean;
  isStorageFull: boolean;
  textScale: number;
  /** Shows every screen in this theme, also the screens that a subscriber never sees. */
  themeName?: ThemeName;
  token: string | null;
  unrevokedTokens: string[];
  storeMode: StoreMode;
  storeSubscription: FakeSubscription | null;
  finishedTransactionId: string | null;
  calendarEntries: Record<string, CalendarEntry>;
  /** The data URI of each permanent image, by file URI. */
  imageFiles: Record<string, string>;
  textFiles: Record<string, string>;
  clipboardText: string;
  openedUrls: string[];
  /** What the owner chooses in each picker. Null or an empty array cancels it. */
  pickedDate: string | null;
  pickedDocument: PickedDocument | null;
  pickedImageUris: string[];
  sharedFiles: SharedFile[];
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
    unrevokedTokens: [],
    storeMode: 'available',
    storeSubscription: null,
    finishedTransactionId: null,
    calendarEntries: {},
    imageFiles: {},
    textFiles: {},
    clipboardText: '',
    openedUrls: [],
    pickedDate: null,
    pickedDocument: null,
    pickedImageUris: [],
    sharedFiles: [],
    sharedTexts: [],
    ...INITIAL_PUSH_STATE,
    ...INITIAL_WIDGETS_STATE,
    ...state,
  }));
}
