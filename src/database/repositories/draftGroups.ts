import type { Invoice, InvoicePatient } from '../../api/schema';
import { groupDrafts } from '../../domain/claims/groupDrafts';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';

export interface DraftGroup {
  invoiceIds: string[];
  patient: InvoicePatient;
  totalCents: number;
}

/** Oldest care first. */
export async function listDrafts(reader: Reader): Promise<Invoice[]> {
  const rows = await reader
    .selectFrom('invoice')
    .selectAll()
    .where('status', '=', 'draft')
    .orderBy('careDate')
    .orderBy('createdAt')
    .execute();
  return decodeRows('invoice', rows);
}

export async function listDraftGroups(reader: Reader): Promise<DraftGroup[]> {
  return groupDrafts(await listDrafts(reader)).map(drafts => ({
    invoiceIds: drafts.map(draft => draft.id),
    patient: drafts[0]!.patient,
    totalCents: drafts.reduce((sum, draft) => sum + draft.totalCents, 0),
  }));
}

/** Reads no invoice's content, so the Draft tab can call it after every write. */
export async function hasPatientWithSeveralDrafts(
  reader: Reader,
): Promise<boolean> {
  const { draftCount, patientCount } = await reader
    .selectFrom('invoice')
    .select(({ fn }) => [
      fn.countAll<number>().as('draftCount'),
      fn.count<number>('patientId').distinct().as('patientCount'),
    ])
    .where('status', '=', 'draft')
    .where('revision', '=', 1)
    .executeTakeFirstOrThrow();
  return draftCount > patientCount;
}
