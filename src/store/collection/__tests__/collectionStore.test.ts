import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createDevice } from '../../../../dev/fakes/device';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { buildCreature } from '../../../../dev/samples/buildCreature';
import { getRecordKey, METADATA_KEY } from '../storageKeys';
import { INITIAL_METADATA } from '../types';
import { getCollectionActions, getCollectionStore } from '../useCollection';

let storage;
let device;

/** Starts the app on the stored data, with `storageOverrides` in place of storage methods. */
function launch(storageOverrides = {}) {
  const services = createFakeServices(device, { storage: { ...storage, ...storageOverrides } });
  services.crashReporter = { reportError: () => {} };
  const store = getCollectionStore(services);
  return {
    store,
    ...getCollectionActions(services),
    listCreatures: async () => (await store.load()).listCreatures(),
    setOwner: () =>
      store.commit(() => ({ metadata: { ...INITIAL_METADATA, ownerId: 'owner', cursor: 7 } })),
  };
}

const buildCreatures = length => Array.from({ length }, () => buildCreature());
const failRead = () => Promise.reject(new Error('The database is locked.'));

beforeEach(() => {
  storage = createMemoryStorage();
  device = createDevice();
});

describe('saving', () => {
  test('10,000 creatures are there after a restart', async () => {
    const creatures = buildCreatures(10_000);
    await launch().saveCreatures(creatures);
    expect(await launch().listCreatures()).toEqual(creatures);
  });

  test('an edit writes only its own key', async () => {
    const creatures = buildCreatures(50);
    await launch().saveCreatures(creatures);
    const setMany = jest.fn(storage.setMany);
    await launch({ setMany }).saveCreatures([{ ...creatures[0], cp: 600 }]);
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      [getRecordKey(creatures[0].id)],
    ]);
  });

  test('marking the default form shiny leaves the costumed record unchanged', async () => {
    const defaultForm = buildCreature({ speciesId: 'cubchoo' });
    const costumed = buildCreature({ speciesId: 'cubchoo', form: 'winter_2020' });
    const app = launch();
    await app.saveCreatures([defaultForm, costumed]);
    await app.saveCreatures([{ ...defaultForm, status: ['shiny'] }]);
    expect(await launch().listCreatures()).toMatchObject([{ status: ['shiny'] }, costumed]);
  });

  test('an edit is later than its predecessor when the clock is behind', async () => {
    const creature = { ...buildCreature(), updatedAt: '2099-01-01T00:00:00.000Z' };
    const app = launch();
    await app.saveCreatures([creature]);
    await app.saveCreatures([{ ...creature, cp: 600 }]);
    expect(await app.listCreatures()).toMatchObject([{ updatedAt: '2099-01-01T00:00:00.001Z' }]);
  });

  test('two buddies saved at the same time leave the later one', async () => {
    const app = launch();
    await Promise.all([1, 2].map(() => app.saveCreatures([buildCreature({ isBuddy: true })])));
    expect(await app.listCreatures()).toMatchObject([{ isBuddy: false }, { isBuddy: true }]);
  });

  test('an invalid creature rejects the whole save', async () => {
    const save = launch().saveCreatures([buildCreature(), buildCreature({ ivAtk: 16 })]);
    await expect(save).rejects.toThrow('ivAtk');
    expect(await launch().listCreatures()).toEqual([]);
  });

  test('undoing a save removes the new creature and restores the former buddy', async () => {
    const buddy = buildCreature({ isBuddy: true });
    const app = launch();
    await app.saveCreatures([buddy]);
    const undo = await app.saveCreatures([buildCreature({ isBuddy: true })]);
    await undo();
    expect(await app.listCreatures()).toMatchObject([{ id: buddy.id, isBuddy: true }]);
  });
});

describe('deleting', () => {
  test('a collection with an owner keeps a pending tombstone', async () => {
    const creature = buildCreature();
    const app = launch();
    await app.setOwner();
    await app.saveCreatures([creature]);
    await app.deleteCreatures([creature.id]);
    const { records } = await launch().store.load();
    expect(records.get(creature.id)).toMatchObject({ creature: null, syncState: 'pending' });
  });

  test('undo brings the creature back', async () => {
    const creature = buildCreature();
    const app = launch();
    await app.saveCreatures([creature]);
    const undo = await app.deleteCreatures([creature.id]);
    await undo();
    expect(await launch().listCreatures()).toEqual([creature]);
  });
});

describe('failures', () => {
  /** Starts `action` in an app that is killed at the storage call `methodName`. */
  function killDuring(methodName, action) {
    return new Promise(onKill => {
      const suspendForever = () => new Promise(() => onKill());
      void action(launch({ [methodName]: suspendForever }));
    });
  }

  test('a kill at the start of a large save leaves the previous collection', async () => {
    const creatures = buildCreatures(3);
    await launch().saveCreatures(creatures);
    await killDuring('setMany', app => app.saveCreatures(buildCreatures(1000)));
    expect(await launch().listCreatures()).toEqual(creatures);
  });

  /** Returns a `setMany` whose calls after the first `callCount` are replaced by `fail`. */
  function failAfterCalls(callCount, fail) {
    let remainingCount = callCount;
    return entries => (remainingCount-- > 0 ? storage.setMany(entries) : fail());
  }

  test.each([1, 2, 4])('a kill after %i writes of a large save leaves all of it', async count => {
    const creatures = buildCreatures(1200);
    await new Promise(onKill => {
      const setMany = failAfterCalls(count, () => new Promise(() => onKill()));
      void launch({ setMany }).saveCreatures(creatures);
    });
    expect(await launch().listCreatures()).toEqual(creatures);
  });

  test('an edit is kept after a large save during which the disk filled up', async () => {
    const creatures = buildCreatures(1200);
    const setMany = failAfterCalls(2, () => Promise.reject(new Error('The disk is full.')));
    await launch({ setMany }).saveCreatures(creatures);
    await launch().saveCreatures([{ ...creatures[1100], cp: 600 }]);
    expect((await launch().store.load()).findCreature(creatures[1100].id).cp).toBe(600);
  });

  test('a kill between the two steps of a removal leaves it complete', async () => {
    const [removed, kept] = buildCreatures(2);
    await launch().saveCreatures([removed, kept]);
    await killDuring('removeMany', app => app.deleteCreatures([removed.id]));
    const index = await launch().store.load();
    expect([index.listCreatures(), index.corruptIds.size]).toEqual([[kept], 0]);
  });

  test('a full disk rejects the save and changes nothing', async () => {
    const creature = buildCreature();
    const app = launch();
    await app.saveCreatures([creature]);
    device.setState({ isStorageFull: true });
    await expect(app.saveCreatures([{ ...creature, cp: 600 }])).rejects.toThrow('full');
    expect(await app.listCreatures()).toEqual([creature]);
  });

  test('saving works again once the disk has space', async () => {
    const app = launch();
    device.setState({ isStorageFull: true });
    await app.saveCreatures([buildCreature()]).catch(() => {});
    device.setState({ isStorageFull: false });
    await app.saveCreatures([buildCreature()]);
    expect(await launch().listCreatures()).toHaveLength(1);
  });

  test.each([
    ['truncated', json => json.slice(0, 40)],
    ['null', () => 'null'],
    ['of the wrong shape', json => json.replace('"status":[]', '"status":7')],
  ])('a record that is %s is counted, and the rest load', async (_, corruptJson) => {
    const [corrupt, intact] = buildCreatures(2);
    await launch().saveCreatures([corrupt, intact]);
    const key = getRecordKey(corrupt.id);
    await storage.setItem(key, corruptJson(await storage.getItem(key)));
    const index = await launch().store.load();
    expect([index.listCreatures(), [...index.corruptIds]]).toEqual([[intact], [corrupt.id]]);
  });

  test('corrupt sync metadata does not make the collection ownerless', async () => {
    await storage.setItem(METADATA_KEY, '{');
    expect((await launch().store.load()).metadata.ownerId).not.toBeNull();
  });

  test('a collection that failed to load is not empty', async () => {
    const { store } = launch({ getAllKeys: failRead });
    await store.load().catch(() => {});
    expect(store.getState()).toEqual({ status: 'failed', index: undefined });
  });

  test('a collection that failed to load refuses a save', async () => {
    const save = launch({ getAllKeys: failRead }).saveCreatures([buildCreature()]);
    await expect(save).rejects.toThrow('locked');
  });

  test('loading can be retried', async () => {
    await launch().saveCreatures([buildCreature()]);
    const app = launch({ getMany: jest.fn(storage.getMany).mockImplementationOnce(failRead) });
    await app.store.load().catch(() => {});
    expect(await app.listCreatures()).toHaveLength(1);
  });

  test('a later format version fails the load', async () => {
    await storage.setItem('collection:v2:sync', '{}');
    await expect(launch().store.load()).rejects.toThrow('unsupported format version');
  });
});
