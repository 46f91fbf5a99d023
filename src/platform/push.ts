import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import type { Push, PushChannel, PushMessage } from '../services/push';
import { permissions } from './permissions';

const BACKGROUND_RUN_ID = 'background-run';
/** A drawable in android/app/src/main/res. */
const SMALL_ICON_NAME = 'ic_notification';

function createNotification(id: string, channelId: PushChannel, message: PushMessage) {
  const { title, body, path } = message;
  // Android parses both texts as HTML.
  const formatText = (text: string) =>
    Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    data: { path },
    android: { channelId, smallIcon: SMALL_ICON_NAME, pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  } satisfies Notification;
}

/** A tap can arrive before the app has rendered, so the latest one waits for a listener. */
function createTapSubscription(): Push['onMessage'] {
  const listeners = new Set<Parameters<Push['onMessage']>[0]>();
  let pendingPath: string | undefined;
  let hasReadLaunchTap = false;

  function emitPath(path: unknown) {
    if (typeof path === 'string') {
      pendingPath = listeners.size === 0 ? path : undefined;
      listeners.forEach(listener => listener({ path }));
    }
  }
  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      hasReadLaunchTap = true;
      emitPath(detail.notification?.data?.path);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    emitPath(pendingPath);
    // iOS sends the launching tap as an event. Android may only leave it in the launch intent.
    if (Platform.OS === 'android' && !hasReadLaunchTap) {
      hasReadLaunchTap = true;
      void notifee.getInitialNotification().then(tap => emitPath(tap?.notification.data?.path));
    }
    return () => void listeners.delete(listener);
  };
}

function createBackgroundRun() {
  const canRunInBackground = Platform.OS === 'android';
  let task: Promise<void> | undefined;
  let finishTask = () => {};
  // React Native keeps its timers running for as long as this task is pending.
  notifee.registerForegroundService(async () => task);

  return {
    canRunInBackground,
    async startBackgroundRun(status: PushMessage) {
      if (!canRunInBackground) {
        return;
      }
      task ??= new Promise(resolve => (finishTask = resolve));
      const notification = createNotification(BACKGROUND_RUN_ID, 'queue', status);
      await notifee.displayNotification({
        ...notification,
        android: { ...notification.android, asForegroundService: true, onlyAlertOnce: true },
      });
    },
    async stopBackgroundRun() {
      if (task) {
        task = undefined;
        finishTask();
        await notifee.stopForegroundService();
      }
    },
  };
}

/** Call once from the entry point: the library needs its handlers before the app renders. */
export function createPush(): Push {
  return {
    ...createBackgroundRun(),
    register: () => permissions.request('notifications'),
    onMessage: createTapSubscription(),
    async schedule(id, timeMs, alert) {
      await notifee.createTriggerNotification(createNotification(id, alert.channel, alert), {
        type: TriggerType.TIMESTAMP,
        timestamp: timeMs,
      });
    },
    async show(id, alert) {
      await notifee.displayNotification(createNotification(id, alert.channel, alert));
    },
    cancel: id => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    setChannelNames: names =>
      notifee.createChannels([
        {
          id: 'reminders',
          name: names.reminders,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
        { id: 'raids', name: names.raids, importance: AndroidImportance.HIGH, sound: 'default' },
        { id: 'queue', name: names.queue, importance: AndroidImportance.LOW, vibration: false },
      ]),
    async hasExactTiming() {
      const { android } = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    openExactTimingSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
