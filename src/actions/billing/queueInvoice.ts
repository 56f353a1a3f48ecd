import { resendFields, updateRecord } from '../../database/writeRecords';
import { toLocalDateTime } from '../../domain/dates';
import { UserFacingError } from '../../localization/Message';
import type { MessageKey } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { reviewInvoice } from './reviewInvoice';
import type { InvoiceReview } from './reviewInvoice';

function getRefusalKey({ findings, isStale }: InvoiceReview): MessageKey {
  if (findings.some(({ severity }) => severity === 'blocking')) {
    return 'billing:errors.blocked';
  }
  return isStale ? 'billing:errors.stale' : 'billing:errors.nothingToBill';
}

/** review must have been made in the same transaction. Queueing one draft changes no other draft's review. */
export async function queueReviewedInvoice(
  { transaction, now }: ActionContext,
  review: InvoiceReview,
): Promise<void> {
  const { id, status, visitIds } = review.invoice;
  if (status !== 'draft') {
    return;
  }
  if (!review.canSend) {
    throw new UserFacingError(getRefusalKey(review));
  }
  // The server freezes the visits with the invoice, so it must first hold them as this phone billed them.
  for (const visitId of visitIds) {
    await resendFields(transaction, 'visit', visitId, ['status']);
  }
  await updateRecord(transaction, 'invoice', id, {
    status: 'queued',
    queuedAt: now.toISOString(),
  });
}

/** Queues a draft for sending, unless it has a blocking finding or stale amounts. A second call does nothing. */
export async function queueInvoice(
  context: ActionContext,
  invoiceId: string,
): Promise<void> {
  const review = await reviewInvoice(
    context.transaction,
    invoiceId,
    toLocalDateTime(context.now),
  );
  await queueReviewedInvoice(context, review);
}
