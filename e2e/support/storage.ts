/** Writes `value` to the app's storage directly. The app reads it at its next launch. */
export function writeStoredValue({ page }, key: string, value: string): Promise<void> {
  return page.evaluate(
    async entry => {
      const request = indexedDB.open('dexday');
      await new Promise(resolve => (request.onsuccess = resolve));
      const transaction = request.result.transaction('entries', 'readwrite');
      transaction.objectStore('entries').put(entry.value, entry.key);
      await new Promise(resolve => (transaction.oncomplete = resolve));
    },
    { key, value },
  );
}
