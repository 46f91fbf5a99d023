/** About a frame of work on Hermes, and below the storage's MAX_KEY_COUNT. */
const CHUNK_LENGTH = 250;

export function splitIntoChunks<Item>(items: readonly Item[], length = CHUNK_LENGTH): Item[][] {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, index) =>
    items.slice(index * length, (index + 1) * length),
  );
}

/** Calls `visit` for each item, and lets the UI run between chunks. */
export async function visitInChunks<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
  chunkLength = CHUNK_LENGTH,
): Promise<void> {
  for (const [index, chunk] of splitIntoChunks(items, chunkLength).entries()) {
    if (index > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    chunk.forEach(visit);
  }
}
