import type { ActionContext } from '../Action';

/** Queues a ticket's refused messages again, and the ticket too, which a restored server may lack. */
export async function resendTicket(
  { transaction }: ActionContext,
  ticketId: string,
): Promise<void> {
  await transaction
    .updateTable('supportTicket')
    .set({ delivery: 'pending' })
    .where('id', '=', ticketId)
    .execute();
  await transaction
    .updateTable('supportMessage')
    .set({ delivery: 'pending' })
    .where('ticketId', '=', ticketId)
    .where('delivery', '=', 'refused')
    .execute();
}
