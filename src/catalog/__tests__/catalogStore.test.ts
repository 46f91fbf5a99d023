import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createDevice } from '../../../dev/fakes/device';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { getBundledCatalog } from '../../../domain/src';
import { writeCacheEntry } from '../../storage/contentCache';
import { getCatalogStore, loadStoredCatalog, updateCatalog } from '../catalogStore';

const bundledCatalog = getBundledCatalog();
const LATER_VERSION = '2099-01-01T00:00:00.000Z';

function createServices(snapshot, storage?) {
  return createFakeServices(createDevice(), {
    storage,
    fetch: async () => Response.json(snapshot),
  });
}

test('a later catalog from the server replaces the bundled one', async () => {
  expect(await updateCatalog(createServices({ ...bundledCatalog, version: LATER_VERSION }))).toBe(
    LATER_VERSION,
  );
});

test('an earlier catalog from the server is ignored', async () => {
  const services = createServices({ ...bundledCatalog, version: '2020-01-01T00:00:00.000Z' });

  expect(await updateCatalog(services)).toBe(bundledCatalog.version);
});

test('a downloaded catalog is used after a restart', async () => {
  const storage = createMemoryStorage();
  await updateCatalog(createServices({ ...bundledCatalog, version: LATER_VERSION }, storage));
  const restartedServices = createServices(null, storage);

  await loadStoredCatalog(restartedServices);

  expect(getCatalogStore(restartedServices).getState().catalog.version).toBe(LATER_VERSION);
});

test('a downloaded catalog that is not later than the bundled one is deleted', async () => {
  const storage = createMemoryStorage();
  await writeCacheEntry(storage, 'catalog', { value: bundledCatalog, updatedAtMs: 0 });

  await loadStoredCatalog(createServices(null, storage));

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a catalog without species is refused', async () => {
  const services = createServices({ ...bundledCatalog, version: LATER_VERSION, species: [] });

  await expect(updateCatalog(services)).rejects.toThrow('does not match its schema');
});
