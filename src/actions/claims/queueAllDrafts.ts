import { listDrafts } from '../../database/repositories/draftGroups';
import { toLocalDateTime } from '../../domain/dates';
import type { ActionContext } from '../Action';
import { closeEmptyDraft, isEmptyDraft } from '../billing/closeEmptyDraft';
import { queueReviewedInvoice } from '../billing/queueInvoice';
import { refreshDrafts } from '../billing/rescoreDrafts';
import { reviewInvoices } from '../billing/reviewInvoice';
import type { InvoiceReview } from '../billing/reviewInvoice';

export interface QueueAllResult {
  queuedCount: number;
  blockedCount: number;
}

/** Send all shows no advisory, and sending such a draft can lose its household's trip for good. */
function awaitsTripCarrier({ findings }: InvoiceReview): boolean {
  return findings.some(({ code }) => code === 'travel_on_pending_visit');
}

/** Queues every draft that has no blocking error, oldest care first, and closes those that bill nothing. */
export async function queueAllDrafts(
  context: ActionContext,
): Promise<QueueAllResult> {
  const { transaction, now } = context;
  await refreshDrafts(context, await listDrafts(transaction));
  const reviews = await reviewInvoices(
    transaction,
    await listDrafts(transaction),
    toLocalDateTime(now),
  );
  const sendableReviews = reviews.filter(
    review => review.canSend && !awaitsTripCarrier(review),
  );
  for (const review of sendableReviews) {
    await queueReviewedInvoice(context, review);
  }
  const emptyReviews = reviews.filter(isEmptyDraft);
  for (const { invoice } of emptyReviews) {
    await closeEmptyDraft(context, invoice.id);
  }
  return {
    queuedCount: sendableReviews.length,
    blockedCount: reviews.length - sendableReviews.length - emptyReviews.length,
  };
}
