import { Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { createPush } from '../push';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const ALERT = { channel: 'reminders', title: 'Raid Hour', body: 'Soon', path: '/events/a' };
const NOTIFICATION = { data: { path: ALERT.path } };
const TAP = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

const flushPromises = () => new Promise(setImmediate);

function setUpPush(platform = 'android') {
  Platform.OS = platform;
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  return createPush();
}

function collectPaths(push) {
  const paths = [];
  push.onMessage(({ path }) => paths.push(path));
  return paths;
}

test('schedule creates a timestamp trigger on the channel of the alert', async () => {
  await setUpPush().schedule('id', 1_900_000_000_000, ALERT);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      id: 'id',
      ...NOTIFICATION,
      android: expect.objectContaining({ channelId: 'reminders' }),
    }),
    { type: TriggerType.TIMESTAMP, timestamp: 1_900_000_000_000 },
  );
});

test.each([
  ['android', '&lt;b> &amp; co'],
  ['ios', '<b> & co'],
])('markup in a title stays text on %s', async (platform, expectedTitle) => {
  await setUpPush(platform).show('id', { ...ALERT, title: '<b> & co' });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
});

test('a foreground tap reaches the listener', async () => {
  const paths = collectPaths(setUpPush());

  await notifee.onForegroundEvent.mock.lastCall[0](TAP);

  expect(paths).toEqual([ALERT.path]);
});

test('a delivery is not a tap', async () => {
  const paths = collectPaths(setUpPush());

  await notifee.onForegroundEvent.mock.lastCall[0]({ ...TAP, type: EventType.DELIVERED });

  expect(paths).toEqual([]);
});

test('a tap before the first listener is delivered once', async () => {
  const push = setUpPush();
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
  await notifee.onBackgroundEvent.mock.lastCall[0](TAP);

  const pathsByListener = [collectPaths(push), collectPaths(push)];
  await flushPromises();

  expect(pathsByListener).toEqual([[ALERT.path], []]);
});

test('a tap in Android’s launch intent is delivered', async () => {
  const push = setUpPush();
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

  const paths = collectPaths(push);
  await flushPromises();

  expect(paths).toEqual([ALERT.path]);
});

test('the foreground service’s task is pending until the run stops', async () => {
  const push = setUpPush();
  const onFinish = jest.fn();
  await push.startBackgroundRun(ALERT);
  notifee.registerForegroundService.mock.lastCall[0]().then(onFinish);
  await flushPromises();
  expect(onFinish).not.toHaveBeenCalled();

  await push.stopBackgroundRun();
  await flushPromises();

  expect(onFinish).toHaveBeenCalled();
});

test('iOS shows no status for a background run', async () => {
  await setUpPush('ios').startBackgroundRun(ALERT);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['DISABLED', false],
  ['ENABLED', true],
  ['NOT_SUPPORTED', true],
])('the alarm setting %s gives hasExactTiming %s', async (setting, expected) => {
  const push = setUpPush();
  notifee.getNotificationSettings.mockResolvedValueOnce({
    android: { alarm: AndroidNotificationSetting[setting] },
  });

  expect(await push.hasExactTiming()).toBe(expected);
});
