import type { CardReader } from '../../api/schema';
import { decodeRow } from '../rowCodec';
import type { Reader } from '../schema';

/** Returns the nurse's card reader, or null if she has paired none since the last was replaced. */
export async function findCurrentCardReader(
  reader: Reader,
): Promise<CardReader | null> {
  const row = await reader
    .selectFrom('cardReader')
    .selectAll()
    .where('status', '!=', 'replaced')
    .orderBy('lastSeenAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? decodeRow('cardReader', row) : null;
}
