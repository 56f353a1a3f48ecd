import {
  appendMutations,
  removeMutations,
  requeueDependentMutations,
  requeueMutation,
} from '../../database/outbox';
import { listAttentionMutations } from '../../database/repositories/attentionItems';
import type { ActionContext } from '../Action';

export async function retryAttentionItem(
  { transaction }: ActionContext,
  key: string,
): Promise<void> {
  for (const mutation of await listAttentionMutations(transaction, key)) {
    await requeueMutation(transaction, mutation);
  }
  await requeueDependentMutations(transaction);
}

/** Gives up the refused changes. Their records return to the server's state at the next sync. */
export async function discardAttentionItem(
  { transaction }: ActionContext,
  key: string,
): Promise<void> {
  const mutations = await listAttentionMutations(transaction, key);
  await removeMutations(
    transaction,
    mutations.map(mutation => mutation.id),
  );
  // The server answers an empty update with the record that it holds.
  await appendMutations(
    transaction,
    mutations.map(({ entity, recordId }) => ({
      entity,
      recordId,
      operation: 'update',
      fields: {},
    })),
  );
}
