// Importing this module gives each test fake timers and records its console warnings.
import { act, screen } from '@testing-library/react-native';
import { buildCreature } from '../../../dev/samples/buildCreature';
import { ROUTES } from '../../navigation/routes';
import { getCollectionActions } from '../../store/collection';
import { advanceTime } from './interactions';
import { listNativeTreeProblems } from './nativeTree';
import { createFetch, renderApp } from './renderApp';
import { SAMPLE_REPLIES } from './sampleReplies';

export const SETTLE_DURATION_MS = 500;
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

export const listRenderProblems = () => [...consoleMessages, ...listNativeTreeProblems()];

export async function renderAppWithData({ storage, fetch = createFetch(SAMPLE_REPLIES) } = {}) {
  const app = await renderApp({
    fetch,
    deviceState: { token: 'token' },
    storage,
  });
  await act(async () => {
    const saved = getCollectionActions(app.services).saveCreatures([creature]);
    await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
    await saved;
  });
  return app;
}

/** Opens the link of the route. Every stack has every screen, so one without a link is pushed. */
export async function openRoute(device, name) {
  const path = ROUTES[name].link?.path.replace(/:(\w+)/, (_match, param) => PARAMS[param]);
  const { navigation } = screen.UNSAFE_getByType(ROUTES.Events.component).props;
  act(() =>
    path ? device.setState({ tappedNotificationPath: `/${path}` }) : navigation.push(name, PARAMS),
  );
  await advanceTime(SETTLE_DURATION_MS);
}
