import type { KeyValueStorage } from '../services/storage';

export interface CacheEntry<Value> {
  value: Value;
  updatedAtMs: number;
  /** Identifies the schemas against which `value` was validated. */
  schemaHash?: string;
}

// A character takes up to three bytes, and Android limits a value to 2 MB.
const CHUNK_LENGTH = 500_000;
// Chunks can split a surrogate pair, which storage would corrupt, so the pairs are escaped.
const SURROGATE = /[\ud800-\udfff]/g;

function getChunkKeys(name: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${getCountKey(name)}:${index}`);
}

function getCountKey(name: string): string {
  return `cache:v1:${name}`;
}

export async function writeCacheEntry<Value>(
  storage: KeyValueStorage,
  name: string,
  entry: CacheEntry<Value>,
): Promise<void> {
  const json = JSON.stringify(entry).replace(
    SURROGATE,
    unit => `\\u${unit.charCodeAt(0).toString(16)}`,
  );
  const chunkKeys = getChunkKeys(name, Math.ceil(json.length / CHUNK_LENGTH));
  const chunks = chunkKeys.map((key, index) => [
    key,
    json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  ]);
  await storage.setMany({
    [getCountKey(name)]: String(chunkKeys.length),
    ...Object.fromEntries(chunks),
  });
}

async function readChunkKeys(storage: KeyValueStorage, name: string): Promise<string[]> {
  return getChunkKeys(name, Number(await storage.getItem(getCountKey(name))));
}

export async function deleteCacheEntry(storage: KeyValueStorage, name: string): Promise<void> {
  await storage.removeMany([getCountKey(name), ...(await readChunkKeys(storage, name))]);
}

/** Returns null for a missing or unreadable entry, since the server can send it again. */
export async function readCacheEntry<Value>(
  storage: KeyValueStorage,
  name: string,
): Promise<CacheEntry<Value> | null> {
  try {
    const chunkKeys = await readChunkKeys(storage, name);
    if (chunkKeys.length === 0) {
      return null;
    }
    const chunks = await storage.getMany(chunkKeys);
    return JSON.parse(chunkKeys.map(key => chunks[key]).join(''));
  } catch {
    return null;
  }
}
