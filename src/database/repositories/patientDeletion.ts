import { sumBy } from '../../domain/sumBy';
import type { Reader } from '../schema';

export interface DeletionImpact {
  /** True if an invoice has ever been queued, even one that is a draft again after a rejection. */
  hasSentInvoice: boolean;
  draftTotalCents: number;
}

export async function getDeletionImpact(
  reader: Reader,
  patientId: string,
): Promise<DeletionImpact> {
  const invoices = reader
    .selectFrom('invoice')
    .where('patientId', '=', patientId);
  const sentInvoice = await invoices
    .select('id')
    .where(builder => builder('status', '!=', 'draft').or('revision', '>', 1))
    .limit(1)
    .executeTakeFirst();
  const drafts = await invoices
    .select('totalCents')
    .where('status', '=', 'draft')
    .execute();
  return {
    hasSentInvoice: sentInvoice !== undefined,
    draftTotalCents: sumBy(drafts, draft => draft.totalCents),
  };
}
