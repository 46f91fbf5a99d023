import type { KeyValueStorage } from '../../services/storage';
import { splitIntoChunks, visitInChunks } from './chunks';
import { type Entry, readJournal, writeAtomically } from './journal';
import { parseMetadata, parseRecord } from './parseStoredValues';
import {
  COLLECTION_PREFIX,
  getRecordKey,
  METADATA_KEY,
  RECORD_PREFIX,
  VERSION_PREFIX,
} from './storageKeys';
import { INITIAL_METADATA, type CollectionChanges, type StoredCollection } from './types';

/** A removal is part of the atomic write as this value. Its key is deleted afterwards. */
const REMOVED_VALUE = '';
/** Matches no account, so the player is asked before the collection is uploaded. */
const UNKNOWN_OWNER_ID = 'unknown';

/** Rejects when storage fails or holds a format version that this build cannot read. */
export async function readCollection(storage: KeyValueStorage): Promise<StoredCollection> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(COLLECTION_PREFIX));
  const unsupportedKey = keys.find(key => !key.startsWith(VERSION_PREFIX));
  if (unsupportedKey) {
    throw new Error(`The key ${unsupportedKey} has an unsupported format version.`);
  }

  const journal = await readJournal(storage);
  const recordKeys = [...new Set([...keys, ...journal.keys()])].filter(key =>
    key.startsWith(RECORD_PREFIX),
  );
  const metadataJson = journal.get(METADATA_KEY) ?? (await storage.getItem(METADATA_KEY));
  const metadata =
    metadataJson === null
      ? INITIAL_METADATA
      : (parseMetadata(metadataJson) ?? { ...INITIAL_METADATA, ownerId: UNKNOWN_OWNER_ID });
  const collection: StoredCollection = { records: [], corruptIds: [], metadata };
  for (const chunk of splitIntoChunks(recordKeys)) {
    const values = await storage.getMany(chunk);
    chunk.forEach(key => {
      const json = journal.get(key) ?? values[key] ?? REMOVED_VALUE;
      const id = key.slice(RECORD_PREFIX.length);
      const record = parseRecord(id, json);
      if (record) {
        collection.records.push(record);
      } else if (json !== REMOVED_VALUE) {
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
  const removedKeys = removedIds.map(getRecordKey);
  const entries = removedKeys.map((key): Entry => [key, REMOVED_VALUE]);
  await visitInChunks(records, record =>
    entries.push([getRecordKey(record.id), JSON.stringify(record)]),
  );
  if (metadata) {
    entries.push([METADATA_KEY, JSON.stringify(metadata)]);
  }
  await writeAtomically(storage, entries);

  for (const chunk of splitIntoChunks(removedKeys)) {
    // A key that remains holds REMOVED_VALUE, which `readCollection` skips.
    await storage.removeMany(chunk).catch(() => {});
  }
}
