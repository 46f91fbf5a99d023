/**
 * Returns a function that combines the calls of one event loop iteration into one `loadAll`, which
 * returns a value for each key in order. Nothing is cached: each load starts after its calls.
 */
export function createBatchLoader<Key, Value>(
  loadAll: (keys: Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  let batch: { keys: Key[]; values: Promise<Value[]> } | undefined;

  function startBatch() {
    const keys: Key[] = [];
    const values = new Promise(resolve => setImmediate(resolve)).then(() => {
      batch = undefined;
      return loadAll(keys);
    });
    return { keys, values };
  }

  return async key => {
    batch ??= startBatch();
    const index = batch.keys.push(key) - 1;
    return (await batch.values)[index] as Value;
  };
}
