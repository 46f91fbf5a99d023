// jest.config.js runs this file twice: with the iOS modules and with the Android modules.
import { act, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { buildCreature } from '../../dev/samples/buildCreature';
import { getQueryClient } from '../api/queryClient';
import { ROUTES, SCREEN_NAMES } from '../navigation/routes';
import { getCollectionActions } from '../store/collection';
import { advanceTime } from './support/interactions';
import { listNativeTreeProblems } from './support/nativeTree';
import { createFetch, renderApp } from './support/renderApp';
import { SAMPLE_REPLIES } from './support/sampleReplies';

const SETTLE_DURATION_MS = 500;
const creature = buildCreature();
const PARAMS = {
  bossId: 'boss-rayquaza',
  creatureId: creature.id,
  eventId: 'test-event',
  guideId: 'rocket',
  role: 'host',
};
let consoleMessages;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-16T12:00:00Z') });
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...parts) => consoleMessages.push(parts));
  }
});
afterEach(() => {
  console.warn.mockRestore();
  console.error.mockRestore();
  jest.useRealTimers();
});

async function renderAppWithData() {
  const app = await renderApp({
    fetch: createFetch(SAMPLE_REPLIES),
    deviceState: { token: 'token' },
  });
  await act(async () => {
    const saved = getCollectionActions(app.services).saveCreatures([creature]);
    await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
    await saved;
  });
  return app;
}

/** Opens the link of the route. Every stack has every screen, so one without a link is pushed. */
async function openRoute(device, name) {
  const path = ROUTES[name].link?.path.replace(/:(\w+)/, (_match, param) => PARAMS[param]);
  const { navigation } = screen.UNSAFE_getByType(ROUTES.Events.component).props;
  act(() =>
    path ? device.setState({ tappedNotificationPath: `/${path}` }) : navigation.push(name, PARAMS),
  );
  await advanceTime(SETTLE_DURATION_MS);
}

test.each(SCREEN_NAMES)('%s renders with data and without a warning', async name => {
  const { device } = await renderAppWithData();

  await openRoute(device, name);

  expect(screen.UNSAFE_queryByType(ROUTES[name].component)).not.toBeNull();
  expect([...consoleMessages, ...listNativeTreeProblems()]).toEqual([]);
});

test('unfolding renders two panes without a warning', async () => {
  const { device } = await renderAppWithData();
  await openRoute(device, 'EventDetail');

  act(() => Dimensions.set({ window: { width: 840, height: 900, scale: 2, fontScale: 1 } }));
  await advanceTime(SETTLE_DURATION_MS);

  expect([...consoleMessages, ...listNativeTreeProblems()]).toEqual([]);
});

test('the sample replies match their schemas', async () => {
  const { device, services } = await renderAppWithData();
  await openRoute(device, 'Guides');

  const queries = getQueryClient(services).getQueriesData({ queryKey: ['content'] });

  expect(queries.map(([, entry]) => entry?.value.length > 0)).toEqual([true, true, true]);
});

test('a launching link that takes 400 ms to read opens its screen', async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 400, 'dexday://codes')),
  );

  await renderAppWithData();

  expect(await screen.findByText('TESTCODE')).toBeOnTheScreen();
});
