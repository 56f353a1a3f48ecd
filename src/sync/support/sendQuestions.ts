import { openConversation } from '../../actions/support/openConversation';
import type { Question } from '../../api/schema';
import type { StoredQuestion } from '../../database/localTables/support';
import type { SyncContext } from '../SyncStep';
import { isRefusal } from './isRefusal';
import { storeQuestion } from './storeSupportRows';

function convertToTicket(
  { database, services }: SyncContext,
  { id, text }: StoredQuestion,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await openConversation(
      { transaction, now: services.clock.getNow() },
      { type: 'product', text },
    );
    await transaction
      .deleteFrom('discussionQuestion')
      .where('id', '=', id)
      .execute();
  });
}

async function sendQuestion(
  context: SyncContext,
  question: StoredQuestion,
): Promise<void> {
  const { id, contentId, text } = question;
  try {
    const { data } = await context.api.post<Question>(
      `/content/${contentId}/questions`,
      { id, text },
    );
    await context.database.runTransaction(transaction =>
      storeQuestion(transaction, data),
    );
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    // The item was withdrawn with its discussion. In a ticket, the question still reaches an agent.
    await convertToTicket(context, question);
  }
}

export async function sendQuestions(context: SyncContext): Promise<void> {
  const questions = await context.database.reader
    .selectFrom('discussionQuestion')
    .selectAll()
    .where('delivery', '=', 'pending')
    .orderBy('askedAt')
    .execute();
  for (const question of questions) {
    await sendQuestion(context, question);
  }
}
