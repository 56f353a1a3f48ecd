import { findCurrentCardReader } from '../../database/repositories/cardReaders';
import { findRequestedExchange } from '../../database/repositories/supportTickets';
import { updateRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';
import { insertTicket } from './insertTicket';

/** Marks the reader faulty and opens its exchange, unless one is already requested. */
export async function reportFaultyReader(
  context: ActionContext,
): Promise<void> {
  const { transaction } = context;
  if ((await findRequestedExchange(transaction)) !== null) {
    return;
  }
  const readerId = (await findCurrentCardReader(transaction))?.id ?? null;
  if (readerId !== null) {
    await updateRecord(transaction, 'cardReader', readerId, {
      status: 'faulty',
    });
  }
  await insertTicket(context, 'reader_exchange', readerId);
}
