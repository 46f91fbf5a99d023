import { createMemoryStorage } from '../../../dev/fakes/storage';
import { createPersistedStore } from '../createPersistedStore';

const INITIAL_STATE = { codes: [], theme: 'light' };

function createTestStore(storedJson) {
  const storage = createMemoryStorage(new Map([['test', storedJson]]));
  const services = { storage, crashReporter: { reportError: jest.fn() } };
  const allowedValues = { theme: ['light', 'dark'] };
  return { storage, store: createPersistedStore(services, 'test', INITIAL_STATE, allowedValues) };
}

const serializeState = state => JSON.stringify({ state, version: 1 });

test('an update before the load applies on top of the stored state', async () => {
  const { store, storage } = createTestStore(serializeState({ codes: ['A'], theme: 'dark' }));

  store.setState(({ codes }) => ({ codes: [...codes, 'B'] }));
  await store.loaded;

  expect(await storage.getItem('test')).toBe(serializeState({ codes: ['A', 'B'], theme: 'dark' }));
});

test('a value outside allowedValues is ignored, and the other fields load', async () => {
  const { store } = createTestStore(serializeState({ codes: ['A'], theme: 'neon' }));

  await store.loaded;

  expect(store.getState()).toEqual({ codes: ['A'], theme: 'light' });
});

test.each([
  ['a field of another type', serializeState({ codes: null })],
  ['a null state', serializeState(null)],
  ['truncated JSON', '{"state":{"co'],
])('%s loads as the initial state', async (_description, storedJson) => {
  const { store } = createTestStore(storedJson);

  await store.loaded;

  expect(store.getState()).toEqual(INITIAL_STATE);
});
