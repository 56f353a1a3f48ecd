import type { TicketType } from '../../api/schema';
import { createId } from '../../domain/identifiers/recordIds';
import type { ActionContext } from '../Action';

// The phone's clock may be ahead of the server's, so it must not decide what has been read.
const NOTHING_READ = new Date(0).toISOString();

/** Stores a ticket for the next sync, which replaces its times with the server's. Returns its id. */
export async function insertTicket(
  { transaction, now }: ActionContext,
  type: TicketType,
  readerId: string | null,
): Promise<string> {
  const id = createId();
  await transaction
    .insertInto('supportTicket')
    .values({
      id,
      type,
      readerId,
      status: 'open',
      exchangeStatus: type === 'reader_exchange' ? 'requested' : null,
      openedAt: now.toISOString(),
      updatedAt: now.toISOString(),
      readUntil: NOTHING_READ,
      delivery: 'pending',
    })
    .execute();
  return id;
}
