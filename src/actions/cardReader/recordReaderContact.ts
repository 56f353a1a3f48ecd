import { findCurrentCardReader } from '../../database/repositories/cardReaders';
import { updateRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';

/** Records that the reader answered, and how. A requested exchange stays requested. */
export async function recordReaderContact(
  { transaction, now }: ActionContext,
  status: 'paired' | 'faulty',
): Promise<void> {
  const cardReader = await findCurrentCardReader(transaction);
  if (cardReader !== null) {
    await updateRecord(transaction, 'cardReader', cardReader.id, {
      status:
        cardReader.status === 'exchange_requested' ? cardReader.status : status,
      lastSeenAt: now.toISOString(),
    });
  }
}
