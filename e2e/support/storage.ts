import type { Page } from '@playwright/test';

/** Runs a write transaction on the app's storage, which ends after those that started before it. */
function writeEntries(page: Page, entries: [key: string, value: string][]): Promise<void> {
  return page.evaluate(async pairs => {
    const request = indexedDB.open('dexday');
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction('entries', 'readwrite');
    pairs.forEach(([key, value]) => transaction.objectStore('entries').put(value, key));
    await new Promise(resolve => (transaction.oncomplete = resolve));
  }, entries);
}

/** Writes `value` to the app's storage directly. The app reads it at its next launch. */
export function writeStoredValue(
  { page }: { page: Page },
  key: string,
  value: string,
): Promise<void> {
  return writeEntries(page, [[key, value]]);
}

/**
 * A phone finishes a started write on a native thread. A browser aborts it when the page is left
 * while JavaScript is busy, so a restart waits for it.
 */
export async function waitForStartedWrites(page: Page): Promise<void> {
  const hasStorage =
    page.url() !== 'about:blank' &&
    (await page.evaluate(() => indexedDB.databases())).some(({ name }) => name === 'dexday');
  if (hasStorage) {
    await writeEntries(page, []);
  }
}
