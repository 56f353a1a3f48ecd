import { dequal } from 'dequal';
import {
  listRefusedMutations,
  removeMutations,
  requeueMutation,
} from '../database/outbox';
import type { LocalMutation, RefusedMutation } from '../database/outbox';
import { findRecord } from '../database/readRecords';
import type { WriteTransaction } from '../database/schema';

const CONFLICT_CODES = ['invoice_frozen', 'visit_already_billed'];
const DEPENDENCY_CODES = ['parent_missing', 'record_missing'];

/** Another phone billed first. The phone shows the server's record, which no edit can replace. */
export function isConflict({ refusal }: LocalMutation): boolean {
  return refusal !== undefined && CONFLICT_CODES.includes(refusal.code);
}

/** Refused only because an earlier mutation was. */
export function isDependent({ refusal }: RefusedMutation): boolean {
  return DEPENDENCY_CODES.includes(refusal.code);
}

export async function requeueDependentMutations(
  transaction: WriteTransaction,
): Promise<void> {
  const refusedMutations = await listRefusedMutations(transaction);
  for (const mutation of refusedMutations.filter(isDependent)) {
    await requeueMutation(transaction, mutation);
  }
}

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
    if (mutation.operation !== 'delete' && !isConflict(mutation)) {
      const isCorrected = await applyCorrection(transaction, mutation);
      hasCorrection ||= isCorrected;
    }
  }
  if (hasCorrection) {
    await requeueDependentMutations(transaction);
  }
}
