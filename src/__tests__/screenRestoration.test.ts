import { act, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { HOUR_MS } from '../../domain/src';
import { ROUTES, SCREEN_NAMES } from '../navigation/routes';
import { listRenderProblems, openRoute, renderAppWithData } from './support/sampleApp';

let storage;

beforeEach(() => {
  storage = createMemoryStorage();
  AppState.addEventListener.mockClear();
});

const isMounted = name => screen.UNSAFE_queryByType(ROUTES[name].component) !== null;

async function setAppState(appState) {
  const calls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

async function suspendOnScreen(name) {
  const { device } = await renderAppWithData({ storage });
  await openRoute(device, name);
  await setAppState('background');
}

async function restartApp() {
  screen.unmount();
  await renderAppWithData({ storage });
}

test.each(SCREEN_NAMES)('%s reopens without a warning after process death', async name => {
  await suspendOnScreen(name);

  await restartApp();

  expect(isMounted(name)).toBe(true);
  expect(listRenderProblems()).toEqual([]);
});

test('a restored screen has its parameters', async () => {
  await suspendOnScreen('EventDetail');

  await restartApp();

  expect(screen.getAllByText('Double Candy')).not.toHaveLength(0);
});

test('a launching link replaces the restored screen', async () => {
  await suspendOnScreen('Themes');
  Linking.getInitialURL.mockResolvedValue('dexday://codes');

  await restartApp().finally(() => Linking.getInitialURL.mockResolvedValue(null));

  expect([isMounted('PromoGuide'), isMounted('Themes')]).toEqual([true, false]);
});

test('nothing is restored after more than an hour', async () => {
  await suspendOnScreen('Themes');
  jest.setSystemTime(Date.now() + HOUR_MS + 1);

  await restartApp();

  expect(isMounted('Themes')).toBe(false);
});

test('nothing is restored after a crash in the foreground', async () => {
  await suspendOnScreen('Themes');
  await setAppState('active');

  await restartApp();

  expect(isMounted('Themes')).toBe(false);
});

test('a screen is restored only once', async () => {
  await suspendOnScreen('Themes');
  await restartApp();

  await restartApp();

  expect(isMounted('Themes')).toBe(false);
});
