import { createId } from '../../domain/identifiers/recordIds';
import type { ActionContext } from '../Action';

export async function addMessage(
  { transaction, now }: ActionContext,
  ticketId: string,
  text: string,
): Promise<void> {
  const sentAt = now.toISOString();
  await transaction
    .insertInto('supportMessage')
    .values({ id: createId(), ticketId, text, sentAt, delivery: 'pending' })
    .execute();
  await transaction
    .updateTable('supportTicket')
    .set({ status: 'open', updatedAt: sentAt })
    .where('id', '=', ticketId)
    .execute();
}
