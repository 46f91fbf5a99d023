export const WIDGET_SIZES = ['small', 'medium'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

// ios/DexdayWidgets/WidgetEntry.swift decodes these three types. All text is already localized.

export interface WidgetEvent {
  url: string;
  name: string;
  typeLabel: string;
  weekday: string;
  dayOfMonth: string;
  date: string;
  time: string;
  /** Set while the event runs. */
  liveLabel: string | null;
  /** Two `#RRGGBB` colours. */
  gradient: readonly [string, string];
}

/** The empty or the locked state. */
export interface WidgetNotice {
  url: string;
  title: string;
  message: string;
}

/** What the widgets show from `startMs` until the next entry: events, or else a notice. */
export interface WidgetEntry {
  startMs: number;
  events: WidgetEvent[];
  notice: WidgetNotice | null;
}

/** The home screen widgets. */
export interface Widgets {
  /** Stores `entries`, sorted by `startMs`. The widgets advance through them without the app. */
  setTimeline(entries: WidgetEntry[]): Promise<void>;
  /** True on Android. iOS has no way for an app to add a widget. */
  canRequestPin: boolean;
  /** Asks the launcher to add a widget. Resolves to false if the launcher does not support that. */
  requestPin(size: WidgetSize): Promise<boolean>;
}
