// jest.config.js runs this file twice: with the iOS modules and with the Android modules.
import { act, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { getQueryClient } from '../api/queryClient';
import { ROUTES, SCREEN_NAMES } from '../navigation/routes';
import { advanceTime } from './support/interactions';
import {
  listRenderProblems,
  openRoute,
  renderAppWithData,
  SETTLE_DURATION_MS,
} from './support/sampleApp';

test.each(SCREEN_NAMES)('%s renders with data and without a warning', async name => {
  const { device } = await renderAppWithData();

  await openRoute(device, name);

  expect(screen.UNSAFE_queryByType(ROUTES[name].component)).not.toBeNull();
  expect(listRenderProblems()).toEqual([]);
});

test('unfolding renders two panes without a warning', async () => {
  const { device } = await renderAppWithData();
  await openRoute(device, 'EventDetail');

  act(() => Dimensions.set({ window: { width: 840, height: 900, scale: 2, fontScale: 1 } }));
  await advanceTime(SETTLE_DURATION_MS);

  expect(listRenderProblems()).toEqual([]);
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

test('a link to a list closes the detail above that list', async () => {
  const { device } = await renderAppWithData();
  await openRoute(device, 'EventDetail');

  await openRoute(device, 'Events');

  expect(screen.UNSAFE_queryByType(ROUTES.EventDetail.component)).toBeNull();
});
