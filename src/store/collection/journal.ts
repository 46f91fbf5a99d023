// One `setMany` is atomic but limited to MAX_KEY_COUNT keys. A larger write first stores its
// entries packed into a few journal keys, which commits it, and then copies them to their own keys.
import { type KeyValueStorage, MAX_KEY_COUNT } from '../../services/storage';
import { splitIntoChunks, visitInChunks } from './chunks';
import { getJournalPageKey, JOURNAL_PAGE_COUNT_KEY } from './storageKeys';

export type Entry = [key: string, value: string];

async function listJournalPageKeys(storage: KeyValueStorage): Promise<string[]> {
  const pageCount = Number(await storage.getItem(JOURNAL_PAGE_COUNT_KEY));
  return Array.from({ length: pageCount }, (_, index) => getJournalPageKey(index));
}

/** A corrupt page is skipped, because failing would lock the player out of every other record. */
async function readJournalPage(storage: KeyValueStorage, key: string): Promise<Entry[]> {
  const json = await storage.getItem(key);
  try {
    return Object.entries(JSON.parse(json ?? '{}'));
  } catch {
    return [];
  }
}

/** Returns the committed entries that a kill or a full disk may have kept from their keys. */
export async function readJournal(storage: KeyValueStorage): Promise<Map<string, string>> {
  const pageKeys = await listJournalPageKeys(storage);
  const pages = await Promise.all(pageKeys.map(key => readJournalPage(storage, key)));
  return new Map(pages.flat());
}

async function applyJournal(storage: KeyValueStorage): Promise<void> {
  const pageKeys = await listJournalPageKeys(storage);
  for (const key of pageKeys) {
    await storage.setMany(Object.fromEntries(await readJournalPage(storage, key)));
  }
  if (pageKeys.length > 0) {
    await storage.removeMany([JOURNAL_PAGE_COUNT_KEY, ...pageKeys]);
  }
}

/** Stores all of `entries` or, when it rejects, none. */
export async function writeAtomically(storage: KeyValueStorage, entries: Entry[]): Promise<void> {
  // An earlier journal would otherwise hide these entries at the next launch.
  await applyJournal(storage);
  if (entries.length <= MAX_KEY_COUNT) {
    await storage.setMany(Object.fromEntries(entries));
    return;
  }

  const pages = splitIntoChunks(entries);
  const journal: Record<string, string> = { [JOURNAL_PAGE_COUNT_KEY]: String(pages.length) };
  await visitInChunks(
    [...pages.entries()],
    ([index, page]) =>
      (journal[getJournalPageKey(index)] = JSON.stringify(Object.fromEntries(page))),
    1,
  );
  await storage.setMany(journal);
  // The write is committed. After a failure here, the next write finishes the copying.
  await applyJournal(storage).catch(() => {});
}
