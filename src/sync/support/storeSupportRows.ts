import type { Question, Ticket, TicketMessage } from '../../api/schema';
import type { WriteTransaction } from '../../database/schema';

// The server drops trailing zeros from fractions of a second, and these values are compared as text.
function normalizeTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString();
}

/** Stores the server's copy of a ticket. The download position is kept, and the read position never moves back. */
export async function storeTicket(
  transaction: WriteTransaction,
  ticket: Ticket,
): Promise<void> {
  const readUntil = normalizeTimestamp(ticket.readUntil);
  const row = {
    id: ticket.id,
    type: ticket.type,
    status: ticket.status,
    openedAt: ticket.openedAt,
    updatedAt: normalizeTimestamp(ticket.updatedAt),
    dueBy: ticket.dueBy,
    exchangeStatus: ticket.exchangeStatus,
    readerId: ticket.readerId,
    delivery: 'sent',
  } as const;
  await transaction
    .insertInto('supportTicket')
    .values({ ...row, readUntil })
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(builder => ({
        ...row,
        readUntil: builder.fn<string>('max', [
          'readUntil',
          builder.val(readUntil),
        ]),
      })),
    )
    .execute();
}

export async function storeMessage(
  transaction: WriteTransaction,
  { id, ticketId, agentName, text, sentAt }: TicketMessage,
): Promise<void> {
  await transaction
    .replaceInto('supportMessage')
    .values({
      id,
      ticketId,
      agentName,
      text,
      sentAt: normalizeTimestamp(sentAt),
      delivery: 'sent',
    })
    .execute();
}

export async function storeQuestion(
  transaction: WriteTransaction,
  question: Question,
): Promise<void> {
  await transaction
    .replaceInto('discussionQuestion')
    .values({
      id: question.id,
      contentId: question.contentId,
      status: question.status,
      authorName: question.authorName,
      isOwn: question.isOwn ? 1 : 0,
      text: question.text,
      askedAt: question.askedAt,
      answer: question.answer,
      agentName: question.agentName,
      sortKey: question.sortKey,
      delivery: 'sent',
    })
    .execute();
}
