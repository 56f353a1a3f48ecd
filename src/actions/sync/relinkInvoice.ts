import type { EntityName, Invoice, Visit } from '../../api/schema';
import { findRecord } from '../../database/readRecords';
import { decodeRows } from '../../database/rowCodec';
import type { Reader } from '../../database/schema';
import { deleteRecord, updateRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';
import { rescoreDrafts } from '../billing/rescoreDrafts';
import { setDraftVisits } from '../billing/setDraftVisits';
import { validateVisit } from '../billing/validateVisit';

/** False for a record that is neither on the phone nor known to be deleted. */
async function isPulled(
  reader: Reader,
  entity: EntityName,
  recordId: string,
): Promise<boolean> {
  const tombstone = await reader
    .selectFrom('tombstone')
    .select('recordId')
    .where(builder => builder.and({ entity, recordId }))
    .executeTakeFirst();
  return (
    tombstone !== undefined ||
    (await findRecord(reader, entity, recordId)) !== null
  );
}

async function listLinkedVisits(
  reader: Reader,
  patientId: string,
  invoiceId: string,
): Promise<Visit[]> {
  const rows = await reader
    .selectFrom('visit')
    .selectAll()
    .where(builder => builder.and({ patientId, invoiceId }))
    .execute();
  return decodeRows('visit', rows);
}

async function alignDraft(
  context: ActionContext,
  draft: Invoice,
  linkedVisits: Visit[],
): Promise<void> {
  const { transaction } = context;
  const visitIds = linkedVisits.map(visit => visit.id);
  const unlinkedIds = draft.visitIds.filter(id => !visitIds.includes(id));
  for (const visitId of unlinkedIds) {
    if (!(await isPulled(transaction, 'visit', visitId))) {
      return;
    }
  }
  if (unlinkedIds.length === 0 && visitIds.length === draft.visitIds.length) {
    return;
  }
  if (visitIds.length === 0) {
    await deleteRecord(transaction, 'invoice', draft.id);
  } else {
    await setDraftVisits(context, draft, visitIds);
  }
  await rescoreDrafts(context, { patientId: draft.patientId });
}

/**
 * Makes an invoice agree with the visits that name it. A first draft takes exactly those visits.
 * A visit that names a deleted invoice, or one queued without it, gets a draft of its own.
 */
export async function relinkInvoice(
  context: ActionContext,
  patientId: string,
  invoiceId: string,
): Promise<void> {
  const { transaction } = context;
  const invoice = await findRecord(transaction, 'invoice', invoiceId);
  const linkedVisits = await listLinkedVisits(
    transaction,
    patientId,
    invoiceId,
  );
  if (invoice?.status === 'draft' && invoice.number === null) {
    await alignDraft(context, invoice, linkedVisits);
    return;
  }
  for (const { id } of linkedVisits) {
    if (
      !invoice?.visitIds.includes(id) &&
      (await isPulled(transaction, 'invoice', invoiceId))
    ) {
      await updateRecord(transaction, 'visit', id, { invoiceId: null });
      await validateVisit(context, id);
    }
  }
}
