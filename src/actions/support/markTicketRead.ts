import type { ActionContext } from '../Action';

/** readUntil is the sentAt of the last reply shown. */
export async function markTicketRead(
  { transaction }: ActionContext,
  ticketId: string,
  readUntil: string,
): Promise<void> {
  await transaction
    .updateTable('supportTicket')
    .set({ readUntil, isReadReceiptPending: 1 })
    .where('id', '=', ticketId)
    .where('readUntil', '<', readUntil)
    .execute();
}
