import { type KeyValueStorage, MAX_KEY_COUNT } from '../../src/services/storage';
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

function checkKeyCount(keys: string[]): string[] {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`The call has ${keys.length} keys; the limit is ${MAX_KEY_COUNT}.`);
  }
  return keys;
}

/** Adds the failures of a phone to `storage`: a full disk and Android's size limits. */
export function addStorageLimits(storage: KeyValueStorage, device: Device): KeyValueStorage {
  async function setMany(entries: Record<string, string>): Promise<void> {
    if (device.getState().isStorageFull) {
      throw new Error('The disk is full.');
    }
    checkKeyCount(Object.keys(entries));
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
    getMany: async keys => storage.getMany(checkKeyCount(keys)),
    setMany,
    removeMany: async keys => storage.removeMany(checkKeyCount(keys)),
    getAllKeys: () => storage.getAllKeys(),
  };
}
