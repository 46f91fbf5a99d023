import { Platform } from 'react-native';
import {
  checkNotifications,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from '../permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test.each([
  ['ios', ['ios.permission.CALENDARS']],
  ['android', ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR']],
])('%s requests full calendar access', async (platform, expectedPermissions) => {
  Platform.OS = platform;

  await permissions.request('calendar');

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test.each(['denied', 'blocked', 'limited', 'unavailable'])(
  'one %s status refuses calendar access',
  async status => {
    requestMultiple.mockResolvedValueOnce({ read: 'granted', write: status });

    expect(await permissions.request('calendar')).toBe(false);
  },
);

test('the photo picker is allowed without a system permission', async () => {
  expect(await permissions.request('photos')).toBe(true);
  expect(requestMultiple).toHaveBeenLastCalledWith([]);
});

test('notifications ask for alerts and sound', async () => {
  await permissions.request('notifications');

  expect(requestNotifications).toHaveBeenLastCalledWith(['alert', 'sound']);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
])('the notification status %s gives %s', async (status, expected) => {
  checkNotifications.mockResolvedValueOnce({ status, settings: {} });

  expect(await permissions.isGranted('notifications')).toBe(expected);
});
