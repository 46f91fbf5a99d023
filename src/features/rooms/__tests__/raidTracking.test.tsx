import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { advanceTime } from '../../../__tests__/support/interactions';
import { buildRoom, buildTicket, MATCHED_TICKET, NOW_MS, renderRaid } from './renderRaid';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => {
  act(() => focusManager.setFocused(undefined));
  jest.useRealTimers();
});

const switchToGame = () => act(() => focusManager.setFocused(false));

async function countPolls({ api }, seconds) {
  api.requests.length = 0;
  await advanceTime(seconds * 1000);
  return api.requests.filter(request => request.startsWith('GET /queue')).length;
}

test('polls a waiting ticket every 5 s', async () => {
  expect(await countPolls(await renderRaid(buildTicket()), 16)).toBe(3);
});

test('does not poll without an active ticket', async () => {
  expect(await countPolls(await renderRaid(buildTicket({ status: 'expired' })), 16)).toBe(0);
});

test.each([
  ['on iOS', { canRunInBackground: false }],
  ['without the notification permission', { deniedPermissions: ['notifications'] }],
])('does not poll behind the game %s', async (_title, deviceState) => {
  const app = await renderRaid(buildTicket(), deviceState);

  switchToGame();

  expect(await countPolls(app, 16)).toBe(0);
});

test('announces a match behind the game on Android', async () => {
  const { api, device } = await renderRaid(buildTicket());
  switchToGame();

  api.ticket = MATCHED_TICKET;
  await advanceTime(6000);

  expect(Object.values(device.getState().shownNotifications)).toMatchObject([
    { title: 'You’re in a room for Rayquaza', path: '/room' },
  ]);
});

test('announces a match once', async () => {
  const { device } = await renderRaid(MATCHED_TICKET);

  await advanceTime(16_000);

  expect(device.getState().pushCalls.filter(name => name === 'show')).toHaveLength(1);
});

test('shows the position in the ongoing notification', async () => {
  const { device } = await renderRaid(buildTicket());

  expect(device.getState().backgroundStatus.title).toBe('You’re #3 in line for Rayquaza');
});

test('stops the background run when the ticket ends', async () => {
  const { api, device } = await renderRaid(buildTicket());

  api.ticket = buildTicket({ status: 'expired', reason: 'expired' });
  await advanceTime(6000);

  expect(device.getState().backgroundStatus).toBeNull();
});

test('schedules a reminder before the ready deadline', async () => {
  const { device } = await renderRaid(MATCHED_TICKET, { canRunInBackground: false });

  const { timeMs } = device.getState().scheduledNotifications['raid-ready'];
  expect(timeMs - NOW_MS).toBeGreaterThanOrEqual(90_000);
  expect(timeMs - NOW_MS).toBeLessThan(92_000);
});

test('cancels the reminder once the guest is ready', async () => {
  const { api, device } = await renderRaid(MATCHED_TICKET);

  api.room = buildRoom({ state: 'ready', ready: true, dueAt: null });
  await advanceTime(6000);

  expect(device.getState().scheduledNotifications).toEqual({});
});

test('finds the ticket again after the request at launch has failed', async () => {
  const { api } = await renderRaid('malformed');

  api.ticket = buildTicket();
  await advanceTime(31_000);

  expect(await countPolls({ api }, 5)).toBe(1);
});

test('a room that does not list the player is requested twice for each poll', async () => {
  const { api } = await renderRaid(MATCHED_TICKET);
  api.room = { ...buildRoom(), members: [] };
  api.requests.length = 0;

  await advanceTime(6000);

  expect(api.requests.filter(request => request === 'GET /rooms/room')).toHaveLength(2);
});
