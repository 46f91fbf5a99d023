import type { Push, PushAlert, PushMessage } from '../../src/services/push';
import type { Device } from './device';

const MAX_PENDING_COUNT = 64;

export interface PushState {
  /** The name of each `Push` method that changed something, in call order. */
  pushCalls: string[];
  scheduledNotifications: Record<string, PushAlert & { timeMs: number }>;
  shownNotifications: Record<string, PushAlert>;
  /** The ongoing notification while the foreground service runs. */
  backgroundStatus: PushMessage | null;
  /** Setting a path simulates a tap, also before launch. It is cleared on delivery. */
  tappedNotificationPath: string | null;
  /** True simulates Android, and false iOS. Read at launch. */
  canRunInBackground: boolean;
  hasExactTiming: boolean;
}

export const INITIAL_PUSH_STATE: PushState = {
  pushCalls: [],
  scheduledNotifications: {},
  shownNotifications: {},
  backgroundStatus: null,
  tappedNotificationPath: null,
  canRunInBackground: true,
  hasExactTiming: true,
};

function omitId<Value>(values: Record<string, Value>, id: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => key !== id));
}

export function createFakePush({ getState, setState, subscribe }: Device): Push {
  const { canRunInBackground } = getState();
  const isGranted = () => !getState().deniedPermissions.includes('notifications');
  async function recordCall(name: keyof Push, changes: Partial<PushState> = {}) {
    setState({ ...changes, pushCalls: [...getState().pushCalls, name] });
  }

  return {
    canRunInBackground,
    register: () => recordCall('register').then(isGranted),
    onMessage(listener) {
      function deliverTap() {
        const path = getState().tappedNotificationPath;
        if (path) {
          setState({ tappedNotificationPath: null });
          listener({ path });
        }
      }
      deliverTap();
      return subscribe(deliverTap);
    },
    async schedule(id, timeMs, alert) {
      const others = omitId(getState().scheduledNotifications, id);
      if (timeMs <= Date.now() + getState().clockOffsetMs) {
        throw new RangeError(`timeMs must be in the future, received ${timeMs}.`);
      }
      if (Object.keys(others).length >= MAX_PENDING_COUNT) {
        throw new RangeError(`iOS keeps only ${MAX_PENDING_COUNT} pending notifications.`);
      }
      await recordCall('schedule', {
        scheduledNotifications: { ...others, [id]: { ...alert, timeMs } },
      });
    },
    show: (id, alert) =>
      recordCall(
        'show',
        isGranted()
          ? { shownNotifications: { ...getState().shownNotifications, [id]: alert } }
          : {},
      ),
    cancel: id =>
      recordCall('cancel', {
        scheduledNotifications: omitId(getState().scheduledNotifications, id),
        shownNotifications: omitId(getState().shownNotifications, id),
      }),
    listScheduledIds: async () => Object.keys(getState().scheduledNotifications),
    setChannelNames: () => recordCall('setChannelNames'),
    hasExactTiming: async () => getState().hasExactTiming,
    openExactTimingSettings: () => recordCall('openExactTimingSettings'),
    startBackgroundRun: status =>
      recordCall('startBackgroundRun', { backgroundStatus: canRunInBackground ? status : null }),
    stopBackgroundRun: () => recordCall('stopBackgroundRun', { backgroundStatus: null }),
  };
}
