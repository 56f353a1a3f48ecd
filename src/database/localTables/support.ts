import type { Generated } from 'kysely';
import type {
  ContentItem,
  Question,
  Ticket,
  TicketMessage,
} from '../../api/schema';

/** Whether the server has received a row. In ascending order, unsent rows come first. */
export type Delivery = 'pending' | 'refused' | 'sent';

/** lastMessageId is the last message downloaded, which may be behind the server's. */
export interface StoredTicket extends Ticket {
  delivery: Delivery;
}

/** agentName is null on the nurse's own messages. */
export interface StoredMessage extends Omit<TicketMessage, 'fromAgent'> {
  delivery: Delivery;
}

export interface StoredQuestion extends Omit<Question, 'isOwn'> {
  isOwn: 0 | 1;
  delivery: Exclude<Delivery, 'refused'>;
}

export interface SupportTables {
  supportTicket: StoredTicket & { isReadReceiptPending: Generated<0 | 1> };
  supportMessage: StoredMessage & { sequence: Generated<number> };
  /** One row, holding SupportContacts as JSON. */
  supportContacts: { contacts: string };
  contentItem: ContentItem;
  discussionQuestion: StoredQuestion;
}
