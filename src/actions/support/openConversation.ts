import type { NewConversation } from '../../domain/support/messageSchemas';
import type { ActionContext } from '../Action';
import { addMessage } from './addMessage';
import { insertTicket } from './insertTicket';

/** Returns the id of the new ticket. */
export async function openConversation(
  context: ActionContext,
  { type, text }: NewConversation,
): Promise<string> {
  const ticketId = await insertTicket(context, type, null);
  await addMessage(context, ticketId, text);
  return ticketId;
}
