import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { buildEvent } from '../../../../domain/src/events/__tests__/buildEvent';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { createFetch, fetchUntilAborted, renderApp } from '../../../__tests__/support/renderApp';
import { readCacheEntry, writeCacheEntry } from '../../../storage/contentCache';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-16T13:58:30Z') }));
afterEach(() => jest.useRealTimers());

async function createStorageWithCache() {
  const storage = createMemoryStorage();
  await writeCacheEntry(storage, 'events', {
    value: [buildEvent({ name: { en: 'Cached Event' } })],
    updatedAtMs: Date.now(),
  });
  return storage;
}

test('the badge changes to Live at the start without a refresh', async () => {
  await renderApp({ fetch: createFetch({ '/events': [buildEvent()] }) });
  await screen.findByText('Upcoming');

  await advanceTime(90_000);

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('the cache shows while the request is pending', async () => {
  await renderApp({ storage: await createStorageWithCache(), fetch: fetchUntilAborted });

  expect(await screen.findByText('Cached Event')).toBeOnTheScreen();
});

test.each([
  ['no reply for 10 s', fetchUntilAborted],
  ['an HTML page', async () => new Response('<html>Accept the terms</html>')],
  ['JSON of another shape', async () => Response.json([{ id: 'event' }])],
  ['an empty body', async () => new Response('')],
])('%s leaves the cache in place', async (_description, fetch) => {
  const storage = await createStorageWithCache();
  await renderApp({ storage, fetch });

  await advanceTime(10_000);

  expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText('Cached Event')).toBeOnTheScreen();
  expect((await readCacheEntry(storage, 'events')).value).toHaveLength(1);
});

test('a reply with a field from a later server is accepted', async () => {
  await renderApp({ fetch: createFetch({ '/events': [buildEvent({ city: 'Tokyo' })] }) });

  expect(await screen.findByText('Test Event')).toBeOnTheScreen();
});

test('a cache with the schema of an earlier build is ignored', async () => {
  const storage = createMemoryStorage();
  await writeCacheEntry(storage, 'events', { value: [{ id: 'event' }], updatedAtMs: Date.now() });

  await renderApp({ storage, deviceState: { isOnline: false } });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('an empty cache says that it could not be refreshed', async () => {
  const storage = createMemoryStorage();
  await writeCacheEntry(storage, 'events', { value: [], updatedAtMs: Date.now() });

  await renderApp({ storage, deviceState: { isOnline: false } });

  expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
});

test('Clear filters restores the list after a search without a match', async () => {
  await renderApp({ storage: await createStorageWithCache(), deviceState: { isOnline: false } });
  fireEvent.changeText(screen.getByLabelText('Search events or creatures'), 'zzz');

  await pressButton('Clear filters');

  expect(screen.getByText('Cached Event')).toBeOnTheScreen();
});
