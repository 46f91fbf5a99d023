import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { MINUTE_MS } from '../../../../domain/src';
import { buildEvent } from '../../../../domain/src/events/__tests__/buildEvent';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { createFetch, renderApp } from '../../../__tests__/support/renderApp';

const EVENT = buildEvent({ name: { en: 'Test Event', ja: 'テストイベント' } });
const EVENT_PATH = '/events/test-event';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T00:10:00Z') }));
afterEach(() => jest.useRealTimers());

const listReminders = device => Object.values(device.getState().scheduledNotifications);

async function pressBell(deviceState = {}) {
  const replies = { '/events': [EVENT] };
  const storage = createMemoryStorage();
  const { device } = await renderApp({
    fetch: createFetch(replies),
    storage,
    deviceState,
  });
  act(() => device.setState({ tappedNotificationPath: EVENT_PATH }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remind me' }));
  await advanceTime(100);
  return { device, replies, storage };
}

async function setLocale(device, changes) {
  act(() => device.setState({ locale: { ...device.getState().locale, ...changes } }));
  await advanceTime(100);
}

test('launching the app asks for no permission', async () => {
  const { device } = await renderApp({ fetch: createFetch({ '/events': [EVENT] }) });
  await advanceTime(100);

  expect(device.getState().pushCalls).not.toContain('register');
});

test('the bell schedules a reminder that opens the event', async () => {
  const { device } = await pressBell();

  expect(listReminders(device)).toEqual([
    {
      channel: 'reminders',
      title: 'Test Event',
      body: expect.stringMatching(/^Starts in 15 min · Sat, Jan 16, 2:00/),
      path: EVENT_PATH,
      timeMs: Date.parse('2027-01-16T13:45:00Z'),
    },
  ]);
});

test('a refusal is explained and leaves the bell off', async () => {
  await pressBell({ deniedPermissions: ['notifications'] });

  expect(screen.getByText('Dexday needs your permission to send reminders.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remind me' })).toBeOnTheScreen();
});

test('an edited start moves the reminder', async () => {
  const { device, replies } = await pressBell();

  replies['/events'] = [{ ...EVENT, startUtc: '2027-01-16T16:00:00.000Z' }];
  await advanceTime(15 * MINUTE_MS);
  await advanceTime(100);

  expect(listReminders(device)).toMatchObject([{ timeMs: Date.parse('2027-01-16T15:45:00Z') }]);
});

test('a removed event loses its reminder', async () => {
  const { device, replies } = await pressBell();

  replies['/events'] = [];
  await advanceTime(15 * MINUTE_MS);
  await advanceTime(100);

  expect(listReminders(device)).toEqual([]);
});

test('a new time zone moves the reminder of a local event', async () => {
  const { device } = await pressBell();

  await setLocale(device, { timeZone: 'Asia/Tokyo' });

  expect(listReminders(device)).toMatchObject([{ timeMs: Date.parse('2027-01-16T04:45:00Z') }]);
});

test('a new language rewrites the reminder', async () => {
  const { device } = await pressBell();

  await setLocale(device, { languageTags: ['ja'] });

  expect(listReminders(device)).toMatchObject([
    { title: 'テストイベント', body: expect.stringContaining('あと15分で開始') },
  ]);
});

test('an offline restart keeps the one reminder', async () => {
  const { device, storage } = await pressBell();
  const { scheduledNotifications } = device.getState();
  screen.unmount();

  const restarted = await renderApp({
    storage,
    deviceState: { scheduledNotifications, isOnline: false },
  });
  await advanceTime(100);

  expect(restarted.device.getState().scheduledNotifications).toEqual(scheduledNotifications);
});

describe('before the events have loaded', () => {
  async function openSettings(options) {
    await renderApp(options);
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await advanceTime(100);
  }
  const fetchWithoutReply = () => new Promise(() => {});

  test('Settings does not report the number of reminders', async () => {
    await openSettings({ fetch: fetchWithoutReply });

    expect(screen.getByText('Event reminders')).toBeOnTheScreen();
  });

  test('the list is loading rather than empty', async () => {
    await openSettings({ fetch: fetchWithoutReply });

    await pressButton(/^Notifications/);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText('No reminders yet')).toBeNull();
  });

  test('the list explains a missing connection', async () => {
    await openSettings({ deviceState: { isOnline: false } });

    await pressButton(/^Notifications/);

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});
