import type { SelectQueryBuilder } from 'kysely';
import type { SupportContacts } from '../../api/schema';
import type { StoredMessage, StoredTicket } from '../localTables/support';
import type { Reader, Tables } from '../schema';

export interface TicketSummary extends StoredTicket {
  lastMessageText: string | null;
  unreadCount: number;
}

// The cross join makes SQLite start from the tickets, so that it visits unread messages only.
function selectUnreadCount(
  reader: Reader,
): SelectQueryBuilder<
  Tables,
  'supportTicket' | 'supportMessage',
  { unreadCount: number }
> {
  return reader
    .selectFrom('supportTicket')
    .crossJoin('supportMessage')
    .whereRef('ticketId', '=', 'supportTicket.id')
    .where('supportMessage.delivery', '=', 'sent')
    .whereRef('sentAt', '>', 'readUntil')
    .where('agentName', 'is not', null)
    .select(builder => builder.fn.countAll<number>().as('unreadCount'));
}

export async function countUnreadReplies(reader: Reader): Promise<number> {
  const { unreadCount } =
    await selectUnreadCount(reader).executeTakeFirstOrThrow();
  return unreadCount;
}

/** Most recently active first. */
export async function listTicketSummaries(
  reader: Reader,
  _filter: null,
  limit: number,
): Promise<TicketSummary[]> {
  const tickets = await reader
    .selectFrom('supportTicket')
    .selectAll()
    .select(builder =>
      builder
        .selectFrom('supportMessage')
        .select('text')
        .whereRef('ticketId', '=', 'supportTicket.id')
        .orderBy('supportMessage.delivery')
        .orderBy('sentAt', 'desc')
        .limit(1)
        .as('lastMessageText'),
    )
    .orderBy('updatedAt', 'desc')
    .limit(limit)
    .execute();
  const counts = await selectUnreadCount(reader)
    .select('supportTicket.id')
    .groupBy('supportTicket.id')
    .execute();
  const unreadCounts = new Map(counts.map(row => [row.id, row.unreadCount]));
  return tickets.map(ticket => ({
    ...ticket,
    unreadCount: unreadCounts.get(ticket.id) ?? 0,
  }));
}

export async function findTicket(
  reader: Reader,
  ticketId: string,
): Promise<StoredTicket | null> {
  const ticket = await reader
    .selectFrom('supportTicket')
    .selectAll()
    .where('id', '=', ticketId)
    .executeTakeFirst();
  return ticket ?? null;
}

export async function findRequestedExchange(
  reader: Reader,
): Promise<StoredTicket | null> {
  const ticket = await reader
    .selectFrom('supportTicket')
    .selectAll()
    .where('exchangeStatus', '=', 'requested')
    .executeTakeFirst();
  return ticket ?? null;
}

/** Newest first. Unsent messages count as the newest, whatever the phone's clock said. */
export function listMessages(
  reader: Reader,
  ticketId: string,
  limit: number,
): Promise<StoredMessage[]> {
  return reader
    .selectFrom('supportMessage')
    .select(['id', 'ticketId', 'agentName', 'text', 'sentAt', 'delivery'])
    .where('ticketId', '=', ticketId)
    .orderBy('delivery')
    .orderBy('sentAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
}

/** Returns null until the first sync. */
export async function findSupportContacts(
  reader: Reader,
): Promise<SupportContacts | null> {
  const row = await reader
    .selectFrom('supportContacts')
    .select('contacts')
    .executeTakeFirst();
  return row ? (JSON.parse(row.contacts) as SupportContacts) : null;
}

/** Counts the tickets, messages and questions that exist on this phone only. */
export async function countUnsentSupportItems(reader: Reader): Promise<number> {
  let unsentCount = 0;
  for (const table of [
    'supportTicket',
    'supportMessage',
    'discussionQuestion',
  ] as const) {
    const { rowCount } = await reader
      .selectFrom(table)
      .select(builder => builder.fn.countAll<number>().as('rowCount'))
      .where('delivery', 'in', ['pending', 'refused'])
      .executeTakeFirstOrThrow();
    unsentCount += rowCount;
  }
  return unsentCount;
}
