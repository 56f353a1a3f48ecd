import type { AxiosResponse } from 'axios';
import type { Ticket, TicketMessage } from '../../api/schema';
import type { WriteTransaction } from '../../database/schema';
import type { SyncContext } from '../SyncStep';
import { isRefusal } from './isRefusal';
import { sendQuestions } from './sendQuestions';
import { storeMessage, storeTicket } from './storeSupportRows';

/** Stores the server's response to a row, or marks the row refused so that it blocks no other. */
async function storeOutcome<Data>(
  { database }: SyncContext,
  row: {
    table: 'supportTicket' | 'supportMessage';
    id: string;
  },
  request: Promise<AxiosResponse<Data>>,
  storeResponse: (transaction: WriteTransaction, data: Data) => Promise<void>,
): Promise<void> {
  try {
    const { data } = await request;
    await database.runTransaction(transaction =>
      storeResponse(transaction, data),
    );
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    await database.runTransaction(transaction =>
      transaction
        .updateTable(row.table)
        .set({ delivery: 'refused' })
        .where('id', '=', row.id)
        .execute(),
    );
  }
}

/** If another phone requested the exchange first, the server answers with that ticket. */
async function replaceTicket(
  transaction: WriteTransaction,
  localId: string,
  ticket: Ticket,
): Promise<void> {
  await storeTicket(transaction, ticket);
  if (ticket.id !== localId) {
    await transaction
      .updateTable('supportMessage')
      .set({ ticketId: ticket.id })
      .where('ticketId', '=', localId)
      .execute();
    await transaction
      .deleteFrom('supportTicket')
      .where('id', '=', localId)
      .execute();
  }
}

async function sendTickets(context: SyncContext): Promise<void> {
  const tickets = await context.database.reader
    .selectFrom('supportTicket')
    .select(['id', 'type', 'readerId'])
    .where('delivery', '=', 'pending')
    // The reader's "faulty" must reach the server first, or it would overwrite "exchange_requested".
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('outbox')
            .select('outbox.id')
            .where('entity', '=', 'cardReader')
            .whereRef('recordId', '=', 'supportTicket.readerId')
            .where('refusal', 'is', null),
        ),
      ),
    )
    .execute();
  for (const ticket of tickets) {
    await storeOutcome(
      context,
      { table: 'supportTicket', id: ticket.id },
      context.api.post<Ticket>('/tickets', ticket),
      (transaction, stored) => replaceTicket(transaction, ticket.id, stored),
    );
  }
}

async function sendMessages(context: SyncContext): Promise<void> {
  const messages = await context.database.reader
    .selectFrom('supportMessage')
    .innerJoin('supportTicket', 'supportTicket.id', 'ticketId')
    .select(['supportMessage.id', 'ticketId', 'text'])
    .where('supportMessage.delivery', '=', 'pending')
    .where('supportTicket.delivery', '!=', 'pending')
    .orderBy('sequence')
    .execute();
  for (const { id, ticketId, text } of messages) {
    await storeOutcome(
      context,
      { table: 'supportMessage', id },
      context.api.post<TicketMessage>(`/tickets/${ticketId}/messages`, {
        id,
        text,
      }),
      storeMessage,
    );
  }
}

async function sendReadReceipts({ api, database }: SyncContext): Promise<void> {
  const tickets = await database.reader
    .selectFrom('supportTicket')
    .select(['id', 'readUntil'])
    .where('isReadReceiptPending', '=', 1)
    .execute();
  for (const { id, readUntil } of tickets) {
    await api.put(`/tickets/${id}/read-receipt`, { readUntil });
    await database.runTransaction(transaction =>
      transaction
        .updateTable('supportTicket')
        .set({ isReadReceiptPending: 0 })
        .where('id', '=', id)
        .where('readUntil', '=', readUntil)
        .execute(),
    );
  }
}

/** Sends what the nurse wrote. Ids come from the phone, so a repeated request creates nothing. */
export async function sendSupportItems(context: SyncContext): Promise<void> {
  await sendQuestions(context);
  await sendTickets(context);
  await sendMessages(context);
  await sendReadReceipts(context);
}
