import { z } from 'zod';
import { defineRequiredText } from '../../utils/fieldSchemas';

const MAX_MESSAGE_LENGTH = 2000;

/** The types of ticket that the nurse opens by writing a message. */
export const CONVERSATION_TYPES = ['support', 'product', 'accounting'] as const;

/** A chat message or a discussion question. */
export const messageSchema = z.object({
  text: defineRequiredText(MAX_MESSAGE_LENGTH),
});

export const conversationSchema = messageSchema.extend({
  type: z.enum(CONVERSATION_TYPES),
});

export type NewConversation = z.output<typeof conversationSchema>;
