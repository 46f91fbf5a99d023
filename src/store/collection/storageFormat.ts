import type { KeyValueStorage } from '../../services/storage';
import { splitIntoChunks, visitInChunks } from './chunks';
import { parseMetadata, parseRecord } from './parseStoredValues';
import { INITIAL_METADATA, type CollectionChanges, type StoredCollection } from './types';

const COLLECTION_PREFIX = 'collection:';
const VERSION_PREFIX = `${COLLECTION_PREFIX}v1:`;
const RECORD_PREFIX = `${VERSION_PREFIX}record:`;
export const METADATA_KEY = `${VERSION_PREFIX}sync`;
/** Only `setMany` is atomic, so a removal first writes this value and then deletes the key. */
const REMOVED_VALUE = '';
/** Matches no account, so the player is asked before the collection is uploaded. */
const UNKNOWN_OWNER_ID = 'unknown';

export function getRecordKey(id: string): string {
  return RECORD_PREFIX + id;
}

/** Rejects when storage fails or holds a format version that this build cannot read. */
export async function readCollection(storage: KeyValueStorage): Promise<StoredCollection> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(COLLECTION_PREFIX));
  const unsupportedKey = keys.find(key => !key.startsWith(VERSION_PREFIX));
  if (unsupportedKey) {
    throw new Error(`The key ${unsupportedKey} has an unsupported format version.`);
  }

  const metadataJson = await storage.getItem(METADATA_KEY);
  const metadata =
    metadataJson === null
      ? INITIAL_METADATA
      : (parseMetadata(metadataJson) ?? { ...INITIAL_METADATA, ownerId: UNKNOWN_OWNER_ID });
  const collection: StoredCollection = { records: [], corruptIds: [], metadata };
  for (const chunk of splitIntoChunks(keys.filter(key => key.startsWith(RECORD_PREFIX)))) {
    const values = await storage.getMany(chunk);
    chunk
      .filter(key => values[key] !== REMOVED_VALUE)
      .forEach(key => {
        const id = key.slice(RECORD_PREFIX.length);
        const record = parseRecord(id, values[key] ?? '');
        if (record) {
          collection.records.push(record);
        } else {
          collection.corruptIds.push(id);
        }
      });
  }
  // Downloading from the start restores the corrupt records that the server has.
  return collection.corruptIds.length > 0
    ? { ...collection, metadata: { ...metadata, cursor: 0 } }
    : collection;
}

/** Stores all of `changes` or, when it rejects, none. */
export async function writeChanges(
  storage: KeyValueStorage,
  { records = [], removedIds = [], metadata }: CollectionChanges,
): Promise<void> {
  const entries: Record<string, string> = {};
  const removedKeys = removedIds.map(getRecordKey);
  removedKeys.forEach(key => (entries[key] = REMOVED_VALUE));
  await visitInChunks(records, record => {
    entries[getRecordKey(record.id)] = JSON.stringify(record);
  });
  if (metadata) {
    entries[METADATA_KEY] = JSON.stringify(metadata);
  }
  await storage.setMany(entries);

  for (const chunk of splitIntoChunks(removedKeys)) {
    // A key that remains holds REMOVED_VALUE, which `readCollection` skips.
    await storage.removeMany(chunk).catch(() => {});
  }
}
