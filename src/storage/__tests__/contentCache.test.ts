import { createDevice } from '../../../dev/fakes/device';
import { addStorageLimits, createMemoryStorage } from '../../../dev/fakes/storage';
import { readCacheEntry, writeCacheEntry } from '../contentCache';

test('an entry over the limit of one value reads back whole', async () => {
  const storage = addStorageLimits(createMemoryStorage(), createDevice());
  const entry = { value: 'あ😀'.repeat(400_000), updatedAtMs: 1 };

  await writeCacheEntry(storage, 'large', entry);

  expect(await readCacheEntry(storage, 'large')).toEqual(entry);
});

test('a corrupt entry reads as missing', async () => {
  const storage = createMemoryStorage();
  await writeCacheEntry(storage, 'events', { value: [], updatedAtMs: 1 });
  await storage.setItem('cache:v1:events:0', '{"value":');

  expect(await readCacheEntry(storage, 'events')).toBeNull();
});
