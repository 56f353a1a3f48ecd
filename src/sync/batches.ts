import { HttpStatusCode } from 'axios';
import { getHttpStatus } from '../api/apiErrors';

export const MAX_BATCH_COUNT = 500;
/** In UTF-16 code units. Small enough to upload over 2G within the request timeout. */
const MAX_BATCH_LENGTH = 250_000;

/** Returns the longest prefix of items that fits in a request, and at least one item. */
export function takeBatch<Item>(
  items: Item[],
  getLength: (item: Item) => number,
): Item[] {
  let totalLength = 0;
  const overflowIndex = items.findIndex(item => {
    totalLength += getLength(item);
    return totalLength > MAX_BATCH_LENGTH;
  });
  return overflowIndex === -1
    ? items
    : items.slice(0, Math.max(overflowIndex, 1));
}

/** Halves the batch while it is refused as too large, since a proxy's limit may be below the server's. */
export async function sendBatch<Item, Response>(
  items: Item[],
  sendItems: (items: Item[]) => Promise<Response>,
): Promise<{ sentItems: Item[]; response: Response }> {
  try {
    return { sentItems: items, response: await sendItems(items) };
  } catch (error) {
    if (
      getHttpStatus(error) !== HttpStatusCode.PayloadTooLarge ||
      items.length <= 1
    ) {
      throw error;
    }
    return sendBatch(items.slice(0, Math.ceil(items.length / 2)), sendItems);
  }
}
