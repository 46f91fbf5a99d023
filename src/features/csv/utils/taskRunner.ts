import { CsvError } from './csvErrors';

/** Half a frame at 60 Hz, which leaves the other half for rendering and input. */
const TIME_SLICE_MS = 8;

export interface TaskOptions {
  /** Receives a fraction from 0 to 1 that never decreases. */
  onProgress?: (fraction: number) => void;
  /** An aborted signal rejects the task with the code `cancelled`. */
  signal?: Pick<AbortSignal, 'aborted'>;
}

/** Returns options that report a step's progress as the part from `start` to `end` of a task. */
export function scaleProgress(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: fraction => options.onProgress?.(start + (end - start) * fraction),
  };
}

export async function yieldToEventLoop(options: TaskOptions, fraction: number): Promise<void> {
  options.onProgress?.(fraction);
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  if (options.signal?.aborted) {
    throw new CsvError({ code: 'cancelled' });
  }
}

/** Calls `visit` for each item in order, and yields to the event loop between time slices. */
export async function visitInSlices<Item>(
  items: readonly Item[],
  options: TaskOptions,
  visit: (item: Item) => void,
): Promise<void> {
  let index = 0;
  do {
    const deadlineMs = Date.now() + TIME_SLICE_MS;
    while (index < items.length && Date.now() < deadlineMs) {
      visit(items[index++]!);
    }
    await yieldToEventLoop(options, items.length === 0 ? 1 : index / items.length);
  } while (index < items.length);
}
