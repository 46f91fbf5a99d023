import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { SCREEN_NAMES } from '../navigation/routes';
import { getCollectionStore } from '../store/collection';
import { advanceTime } from './support/interactions';
import { renderApp } from './support/renderApp';
import { listRenderProblems, openRoute, renderAppWithData } from './support/sampleApp';

const REQUEST_TIMEOUT_MS = 10_000;

const FAULTY_SERVERS = {
  stopped: () => Promise.reject(new TypeError('Network request failed')),
  'not answering': (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  'answering with a web page': async () => new Response('<html>Sign in to Wi-Fi</html>'),
  'answering with other JSON': async () => Response.json([{ id: null }]),
};

/** Opens each screen and returns those that still show a loading state after the timeout. */
async function listLoadingScreens(device) {
  const loadingScreens = [];
  for (const name of SCREEN_NAMES) {
    await openRoute(device, name);
    await advanceTime(REQUEST_TIMEOUT_MS);
    if (screen.queryAllByRole('progressbar', { name: /Loading/ }).length > 0) {
      loadingScreens.push(name);
    }
    await openRoute(device, 'Events');
  }
  return loadingScreens;
}

describe.each(Object.entries(FAULTY_SERVERS))('with the server %s', (_description, fetch) => {
  test('every screen finishes loading without an error', async () => {
    const { device } = await renderAppWithData({ fetch });

    expect([...(await listLoadingScreens(device)), ...listRenderProblems()]).toEqual([]);
  });

  test('a saved creature survives a restart', async () => {
    const storage = createMemoryStorage();
    await renderAppWithData({ storage, fetch });
    await advanceTime(REQUEST_TIMEOUT_MS);
    screen.unmount();

    const { services } = await renderApp({ storage, fetch, deviceState: { token: 'token' } });
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect((await getCollectionStore(services).load()).listCreatures()).toHaveLength(1);
  });

  test('saved events stay on screen', async () => {
    const storage = createMemoryStorage();
    await renderAppWithData({ storage });
    screen.unmount();

    const { device } = await renderAppWithData({ storage, fetch });
    await advanceTime(REQUEST_TIMEOUT_MS);
    await openRoute(device, 'EventDetail');

    expect(screen.getAllByText('Double Candy')).not.toHaveLength(0);
  });
});
