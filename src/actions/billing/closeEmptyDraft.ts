import { deleteRecord, updateRecord } from '../../database/writeRecords';
import { toLocalDateTime } from '../../domain/dates';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { reviewInvoice } from './reviewInvoice';
import type { InvoiceReview } from './reviewInvoice';

/** True for care that rightly pays nothing, such as a later visit that the daily fee includes. */
export function isEmptyDraft({ invoice, findings }: InvoiceReview): boolean {
  return (
    invoice.status === 'draft' &&
    invoice.number === null &&
    invoice.totalCents === 0 &&
    findings.every(({ severity }) => severity !== 'blocking')
  );
}

/** Deletes a draft that bills nothing. Its visits stay validated. */
export async function closeEmptyDraft(
  { transaction, now }: ActionContext,
  invoiceId: string,
): Promise<void> {
  const review = await reviewInvoice(
    transaction,
    invoiceId,
    toLocalDateTime(now),
  );
  if (!isEmptyDraft(review)) {
    throw new UserFacingError('billing:errors.stale');
  }
  for (const visit of review.visits) {
    await updateRecord(transaction, 'visit', visit.id, { invoiceId: null });
  }
  await deleteRecord(transaction, 'invoice', invoiceId);
}
