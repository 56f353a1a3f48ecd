import type { ActionContext } from '../actions/Action';
import { detachOrphanedPayments } from '../actions/claims/detachOrphanedPayments';
import { relinkInvoice } from '../actions/sync/relinkInvoice';
import type { Mutation } from '../api/schema';
import { insertRows } from '../database/bulkStatements';
import { listPendingRows } from '../database/outbox';
import { findRecord } from '../database/readRecords';
import { listDraftInvoices } from '../database/repositories/draftsToRescore';
import type { WriteTransaction } from '../database/schema';
import { hasHistoryToPull } from './syncCursor';
import type { SyncContext } from './SyncStep';

export async function notePushedInvoices(
  transaction: WriteTransaction,
  mutations: Mutation[],
): Promise<void> {
  const rows = mutations.flatMap(({ entity, recordId, previous, fields }) => {
    const patientId = fields.patientId ?? previous?.patientId;
    const invoiceIds =
      entity === 'invoice'
        ? [recordId]
        : [previous?.invoiceId, fields.invoiceId];
    return invoiceIds
      .filter(invoiceId => invoiceId && patientId)
      .map(invoiceId => [patientId, invoiceId]);
  });
  await insertRows(
    transaction,
    'pushedInvoice',
    ['patientId', 'invoiceId'],
    rows,
    'on conflict do nothing',
  );
}

async function reconcilePatient(
  context: ActionContext,
  patientId: string,
): Promise<void> {
  const { transaction } = context;
  // Unsent edits hide the server's state. Their push starts another cycle.
  if ((await listPendingRows(transaction, 1)).length > 0) {
    return;
  }
  const pushedInvoices = await transaction
    .deleteFrom('pushedInvoice')
    .where('patientId', '=', patientId)
    .returning('invoiceId')
    .execute();
  if ((await findRecord(transaction, 'patient', patientId)) === null) {
    return;
  }
  const drafts = await listDraftInvoices(transaction, [patientId]);
  const invoiceIds = new Set([
    ...drafts.map(draft => draft.id),
    ...pushedInvoices.map(row => row.invoiceId),
  ]);
  for (const invoiceId of invoiceIds) {
    await relinkInvoice(context, patientId, invoiceId);
  }
  await detachOrphanedPayments(context, [...invoiceIds]);
}

/**
 * Two phones that group one patient's visits differently can leave a visit on two drafts, or on
 * none. The phone that pushes last sees the result and repairs it here, since only phones can score.
 */
export async function reconcileDrafts(context: SyncContext): Promise<void> {
  const { database, services } = context;
  const patients = await database.reader
    .selectFrom('pushedInvoice')
    .select('patientId')
    .distinct()
    .execute();
  if (patients.length === 0 || (await hasHistoryToPull(context))) {
    return;
  }
  for (const { patientId } of patients) {
    await database.runTransaction(transaction =>
      reconcilePatient(
        { transaction, now: services.clock.getNow() },
        patientId,
      ),
    );
  }
}
