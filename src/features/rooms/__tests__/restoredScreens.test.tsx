import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { buildBoss } from '../../../../domain/src/raids/__tests__/fixtures';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { createFetch, fetchUntilAborted, renderApp } from '../../../__tests__/support/renderApp';
import { NOW_MS } from './renderRaid';

const HOST_FORM = { name: 'RaidEntry', params: { bossId: 'boss-rayquaza', role: 'host' } };
const fetchReplies = createFetch({
  '/bosses': [buildBoss('rayquaza', '5')],
  '/events': [],
  '/queue/latest': { ticket: null },
});

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

/** Starts the signed-in app without cached content, with `route` open in the Events tab. */
async function restoreScreen(route, fetch = fetchReplies) {
  const navigationState = {
    routes: [{ name: 'events', state: { routes: [{ name: 'Events' }, route] } }],
  };
  const stored = JSON.stringify({ state: { navigationState, suspendedAtMs: NOW_MS }, version: 1 });
  const storage = createMemoryStorage(new Map([['suspendedScreens', stored]]));
  await renderApp({ fetch, storage, deviceState: { token: 'token' } });
  await advanceTime(100);
}

test("the host form offers the full room size of the boss's tier", async () => {
  await restoreScreen(HOST_FORM);

  expect(screen.getByText('You and 9 guests')).toBeOnTheScreen();
});

test('a room cannot be opened before its boss has loaded', async () => {
  await restoreScreen(HOST_FORM, fetchUntilAborted);

  expect(screen.queryByRole('button', { name: 'Open room' })).toBeNull();
});

test('the host form of a deleted boss says that the boss has left', async () => {
  await restoreScreen({ ...HOST_FORM, params: { bossId: 'deleted', role: 'host' } });

  expect(await screen.findByText('This boss has left raids')).toBeOnTheScreen();
});

test('the room screen without a ticket says so', async () => {
  await restoreScreen({ name: 'RaidRoom' });

  expect(screen.getByText('You’re not in a queue or room')).toBeOnTheScreen();
});

test('Back to raids opens the Raids tab from another tab', async () => {
  await restoreScreen({ name: 'RaidRoom' });

  await pressButton('Back to raids');

  expect(await screen.findByRole('tab', { name: 'Raids', selected: true })).toBeOnTheScreen();
});
