// Only the native module is replaced, so the library validates the arguments and adds its defaults.
import { NativeModules, Platform } from 'react-native';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  createChannels: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
};
Platform.OS = 'android';
NativeModules.NotifeeApiModule = nativeModule;
const { AlarmType } = require('react-native-notify-kit');
const push = require('../push').createPush();

const ALERT = { channel: 'reminders', title: 'Raid Hour', body: 'Soon', path: '/events/a' };
const FUTURE_MS = Date.parse('2100-01-01T00:00:00Z');

test('a scheduled notification uses an exact alarm that fires in Doze', async () => {
  await push.schedule('id', FUTURE_MS, ALERT);

  const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
});

test('scheduling for a past time rejects', async () => {
  await expect(push.schedule('id', Date.now() - 1, ALERT)).rejects.toThrow('in the future');
});

test('a tap launches the activity', async () => {
  await push.show('id', ALERT);

  const [{ android }] = nativeModule.displayNotification.mock.lastCall;
  expect(android.pressAction.launchActivity).toBe('default');
});

test('the status of a background run is an ongoing foreground service notification', async () => {
  await push.startBackgroundRun({ ...ALERT, body: '' });

  const [{ android }] = nativeModule.displayNotification.mock.lastCall;
  expect(android).toMatchObject({ channelId: 'queue', asForegroundService: true, ongoing: true });
});

test('only the queue channel is silent', async () => {
  await push.setChannelNames({ reminders: 'Reminders', raids: 'Raids', queue: 'Queue' });

  const [channels] = nativeModule.createChannels.mock.lastCall;
  expect(channels.filter(({ sound }) => !sound).map(({ id }) => id)).toEqual(['queue']);
});
