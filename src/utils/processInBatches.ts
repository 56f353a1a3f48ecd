import { yieldToEventLoop } from './yieldToEventLoop';

const BATCH_SIZE = 200;

export interface BatchOptions {
  /** Once it is aborted, the work rejects before its next batch. */
  signal?: AbortSignal;
  onProgress?: (processedCount: number) => void;
}

/** Returns to the event loop between batches, so that the screen keeps responding. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => unknown,
  { signal, onProgress }: BatchOptions = {},
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) {
      onProgress?.(start);
      await yieldToEventLoop();
    }
    if (signal?.aborted) {
      throw new Error(
        `signal was aborted after ${start} of ${items.length} items`,
      );
    }
    await processBatch(items.slice(start, start + BATCH_SIZE));
  }
}
