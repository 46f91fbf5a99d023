import type { KeyValueStorage } from '../../src/services/storage';
import type { Device } from './device';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Adds the failures of a phone to `storage`: a full disk and Android's limit on one value. */
export function addStorageLimits(storage: KeyValueStorage, device: Device): KeyValueStorage {
  async function setMany(entries: Record<string, string>): Promise<void> {
    if (device.getState().isStorageFull) {
      throw new Error('The disk is full.');
    }
    for (const [key, value] of Object.entries(entries)) {
      if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
        throw new Error(`The value of key ${key} exceeds ${MAX_VALUE_BYTES} bytes.`);
      }
    }
    await storage.setMany(entries);
  }

  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: key => storage.removeItem(key),
    getMany: keys => storage.getMany(keys),
    setMany,
    removeMany: keys => storage.removeMany(keys),
    getAllKeys: () => storage.getAllKeys(),
  };
}
