import { findCurrentCardReader } from '../../database/repositories/cardReaders';
import { findRecord } from '../../database/readRecords';
import { insertRecord, updateRecord } from '../../database/writeRecords';
import { deriveId } from '../../domain/identifiers/recordIds';
import type { ActionContext } from '../Action';

/** Makes the reader with this serial the nurse's current one. */
export async function registerCardReader(
  { transaction, now }: ActionContext,
  serial: string,
): Promise<void> {
  const id = deriveId('cardReader', serial);
  const lastSeenAt = now.toISOString();
  const previous = await findCurrentCardReader(transaction);
  if (previous !== null && previous.id !== id) {
    await updateRecord(transaction, 'cardReader', previous.id, {
      status: 'replaced',
    });
  }

  const stored = await findRecord(transaction, 'cardReader', id);
  if (stored === null) {
    await insertRecord(transaction, 'cardReader', {
      id,
      serial,
      status: 'paired',
      lastSeenAt,
    });
  } else {
    const status =
      stored.status === 'exchange_requested' ? stored.status : 'paired';
    await updateRecord(transaction, 'cardReader', id, { status, lastSeenAt });
  }
}
