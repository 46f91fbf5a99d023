import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import {
  buildTicket,
  HOST_CODE,
  MATCHED_TICKET,
  NOW_MS,
  openRoomScreen,
  renderRaid,
} from './renderRaid';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

async function renderRoomScreen(ticket, deviceState?) {
  const app = await renderRaid(ticket, deviceState);
  await openRoomScreen(app);
  return app;
}

test.each([
  [null, 'No wait estimate yet'],
  [100, 'About 2 min'],
])('an estimate of %s seconds reads "%s"', async (estimatedWaitSeconds, text) => {
  await renderRoomScreen(buildTicket({ estimatedWaitSeconds }));

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  [{}, 'You can switch to the game'],
  [{ deniedPermissions: ['notifications'] }, 'Notifications are off'],
  [{ canRunInBackground: false }, 'Keep Dexday open to be matched'],
])('on a phone with %j the queue says "%s"', async (deviceState, text) => {
  await renderRoomScreen(buildTicket(), deviceState);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("the countdown follows the server's clock when the phone's is wrong", async () => {
  await renderRoomScreen(MATCHED_TICKET, { clockOffsetMs: 3_600_000 });

  expect(screen.getByRole('timer')).toHaveTextContent(/^(2:00|1:5\d)to get ready$/);
});

test('explains a return to the queue and hides the code', async () => {
  const { api } = await renderRoomScreen(MATCHED_TICKET);

  api.ticket = buildTicket({ reason: 'host_left' });
  await advanceTime(6000);

  expect(screen.getByText(/Your last host left/)).toBeOnTheScreen();
  expect(screen.queryByText('0000 1111 2222')).toBeNull();
});

test('an open room says "Needs connection" offline', async () => {
  const { device } = await renderRoomScreen(MATCHED_TICKET);

  act(() => device.setState({ isOnline: false }));

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a double tap on Ready sends one request', async () => {
  const { api } = await renderRoomScreen(MATCHED_TICKET);
  const button = screen.getByRole('button', { name: 'I’m ready' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(1000);

  expect(api.requests.filter(request => request.endsWith('/ready'))).toHaveLength(1);
});

test("the host's code is never stored on the phone", async () => {
  const { storage } = await renderRoomScreen(MATCHED_TICKET);

  fireEvent.press(screen.getAllByRole('checkbox')[0]);
  await advanceTime(6000);

  const storedValues = await storage.getMany(await storage.getAllKeys());
  expect(storedValues).toHaveProperty('raidProgress');
  expect(JSON.stringify(storedValues)).not.toContain(HOST_CODE);
});

test('the banner of an ended ticket goes once the reason has been seen', async () => {
  await renderRaid(buildTicket({ status: 'cancelled', reason: 'not_ready' }));

  await pressButton(/Time ran out/);
  await pressButton('Back to raids');

  expect(screen.queryByText('Time ran out')).toBeNull();
});
