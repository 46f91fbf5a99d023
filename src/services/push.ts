/** Android lists each channel in the system settings, where the player can mute it. */
export type PushChannel = 'reminders' | 'raids' | 'queue';

export interface PushMessage {
  title: string;
  body: string;
  /** The deep link that a tap opens, without a scheme: `/events/<eventId>`. */
  path: string;
}

export interface PushAlert extends PushMessage {
  channel: Exclude<PushChannel, 'queue'>;
}

/**
 * Local notifications. There is no push vendor, so the server cannot wake the app.
 * An `id` names one notification: using it again replaces that notification.
 * The app already opens the `path` of every tapped notification and names the channels.
 */
export interface Push {
  /** Shows the permission prompt if the system still allows one. Resolves to whether it is granted. */
  register(): Promise<boolean>;
  /** Calls `listener` for each tap on a notification, including the tap that launched the app. */
  onMessage(listener: (message: Pick<PushMessage, 'path'>) => void): () => void;
  /**
   * Shows `alert` at `timeMs`, also while the app is closed. Rejects for a past `timeMs`.
   * iOS keeps 64 pending notifications. Android may be late unless `hasExactTiming` is true.
   */
  schedule(id: string, timeMs: number, alert: PushAlert): Promise<void>;
  /** Shows `alert` now, also in the foreground. Without permission nothing appears. */
  show(id: string, alert: PushAlert): Promise<void>;
  /** Removes the notification, whether pending or shown. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  setChannelNames(names: Record<PushChannel, string>): Promise<void>;

  /** False on Android 12 and later while "Alarms & reminders" is off, the default since 14. */
  hasExactTiming(): Promise<boolean>;
  openExactTimingSettings(): Promise<void>;

  /**
   * True on Android. False on iOS, which suspends the app seconds after the player leaves it:
   * there, only a notification scheduled beforehand can appear.
   */
  canRunInBackground: boolean;
  /**
   * Android: starts a foreground service with `status` as its silent, ongoing notification, so that
   * timers and requests continue while the player is in the game. The first call must come from
   * the foreground; a later one updates `status`. iOS: does nothing.
   */
  startBackgroundRun(status: PushMessage): Promise<void>;
  stopBackgroundRun(): Promise<void>;
}
