import { dequal } from 'dequal';
import {
  listRefusedMutations,
  removeMutations,
  requeueDependentMutations,
  requeueMutation,
} from '../database/outbox';
import type { RefusedMutation } from '../database/outbox';
import { findRecord } from '../database/readRecords';
import type { WriteTransaction } from '../database/schema';
import { getRefusalKind } from '../domain/refusalKinds';

/** Returns true when the mutation is pending again. */
async function applyCorrection(
  transaction: WriteTransaction,
  mutation: RefusedMutation,
): Promise<boolean> {
  const { entity, recordId, refusal, previous, fields } = mutation;
  const record: Record<string, unknown> | null = await findRecord(
    transaction,
    entity,
    recordId,
  );
  if (record === null) {
    await removeMutations(transaction, [mutation.id]);
    return false;
  }
  const { field = '' } = refusal;
  if (dequal(record[field], { ...previous, ...fields }[field])) {
    return false;
  }
  await requeueMutation(transaction, {
    ...mutation,
    fields: { ...fields, [field]: record[field] },
  });
  return true;
}

/** Sends a refused mutation again once the nurse has changed the refused field, and drops it if she deleted the record. */
export async function requeueCorrectedMutations(
  transaction: WriteTransaction,
): Promise<void> {
  let hasCorrection = false;
  for (const mutation of await listRefusedMutations(transaction)) {
    if (
      mutation.operation !== 'delete' &&
      getRefusalKind(mutation.refusal) !== 'conflict'
    ) {
      const isCorrected = await applyCorrection(transaction, mutation);
      hasCorrection ||= isCorrected;
    }
  }
  if (hasCorrection) {
    await requeueDependentMutations(transaction);
  }
}
