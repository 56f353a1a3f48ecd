import type { TicketList, TicketMessagePage } from '../../api/schema';
import type { WriteTransaction } from '../../database/schema';
import type { SyncContext } from '../SyncStep';
import { storeMessage, storeTicket } from './storeSupportRows';

/** The maximum length of the server's list. */
const MAX_LISTED_TICKETS = 200;

/** A server restored from a backup lacks recent tickets: offers the unresolved ones again, with her messages. */
async function requeueMissingTickets(
  transaction: WriteTransaction,
  listedIds: string[],
): Promise<void> {
  const missingTickets = await transaction
    .selectFrom('supportTicket')
    .select('id')
    .where('delivery', '=', 'sent')
    .where('status', '!=', 'closed')
    .where('id', 'not in', listedIds)
    .execute();
  for (const { id } of missingTickets) {
    await transaction
      .updateTable('supportTicket')
      .set({ delivery: 'pending' })
      .where('id', '=', id)
      .execute();
    await transaction
      .updateTable('supportMessage')
      .set({ delivery: 'pending' })
      .where('ticketId', '=', id)
      .where('agentName', 'is', null)
      .execute();
  }
}

async function storeTicketList(
  transaction: WriteTransaction,
  { tickets, contacts }: TicketList,
): Promise<void> {
  await transaction.deleteFrom('supportContacts').execute();
  await transaction
    .insertInto('supportContacts')
    .values({ contacts: JSON.stringify(contacts) })
    .execute();
  for (const ticket of tickets) {
    await storeTicket(transaction, ticket);
  }
  if (tickets.length < MAX_LISTED_TICKETS) {
    await requeueMissingTickets(
      transaction,
      tickets.map(ticket => ticket.id),
    );
  }
}

async function downloadMessages(
  context: SyncContext,
  ticketId: string,
  afterMessageId: string | null,
): Promise<void> {
  const { data: page } = await context.api.get<TicketMessagePage>(
    `/tickets/${ticketId}/messages`,
    {
      params: { after: afterMessageId },
    },
  );
  const lastMessageId = page.messages.at(-1)?.id ?? afterMessageId;
  await context.database.runTransaction(async transaction => {
    for (const message of page.messages) {
      await storeMessage(transaction, message);
    }
    await transaction
      .updateTable('supportTicket')
      .set({ lastMessageId })
      .where('id', '=', ticketId)
      .execute();
  });
  if (page.hasMore) {
    await downloadMessages(context, ticketId, lastMessageId);
  }
}

/** Downloads the tickets, the contacts, and the messages that this phone lacks. */
export async function refreshTickets(context: SyncContext): Promise<void> {
  const { api, database } = context;
  const { data: list } = await api.get<TicketList>('/tickets');
  await database.runTransaction(transaction =>
    storeTicketList(transaction, list),
  );

  const storedTickets = await database.reader
    .selectFrom('supportTicket')
    .select(['id', 'lastMessageId'])
    .execute();
  const downloadedIds = new Map(
    storedTickets.map(ticket => [ticket.id, ticket.lastMessageId]),
  );
  for (const { id, lastMessageId } of list.tickets) {
    const downloadedId = downloadedIds.get(id) ?? null;
    if (lastMessageId !== null && lastMessageId !== downloadedId) {
      await downloadMessages(context, id, downloadedId);
    }
  }
}
