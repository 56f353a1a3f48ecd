import { createId } from '../../domain/identifiers/recordIds';
import type { ActionContext } from '../Action';

/** Stores a question for the next sync, which replaces its time and sort key with the server's. */
export async function askQuestion(
  { transaction, now }: ActionContext,
  contentId: string,
  text: string,
): Promise<void> {
  const askedAt = now.toISOString();
  await transaction
    .insertInto('discussionQuestion')
    .values({
      id: createId(),
      contentId,
      text,
      askedAt,
      sortKey: askedAt,
      status: 'unanswered',
      isOwn: 1,
      delivery: 'pending',
    })
    .execute();
}
