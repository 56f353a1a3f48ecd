import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Payer } from '../../api/schema';
import { toInstant } from '../dates';
import type { LocalDate } from '../dates';
import { computeBalances, listTransfers } from './balances';
import type { Claim, PayerBalance } from './balances';
import { listOpenRejections } from './rejectCodes';

/** For a claim made with the card (Code de la sécurité sociale D161-13-3). */
const FUND_WORKING_DAYS = 7;
const OTHER_PAYER_DAYS = 30;

export type DueReason =
  'rejected' | 'recovered' | 'short' | 'overdue' | 'awaited';

export interface DueShare extends PayerBalance {
  reason: DueReason;
}

/** A revision restarts the delay only for the payers that it bills. */
function getBillingTime(claim: Claim, payer: Payer): Date {
  const queuedEvents = claim.events.filter(
    event => event.type === 'queued' && event.payer === payer,
  );
  const isInCurrentRevision = queuedEvents.some(
    event => event.revision === claim.revision,
  );
  const earlierTime = isInCurrentRevision
    ? undefined
    : queuedEvents[queuedEvents.length - 1]?.occurredAt;
  return new Date(earlierTime ?? claim.queuedAt ?? claim.createdAt);
}

function isOverdue(claim: Claim, payer: Payer, today: LocalDate): boolean {
  const billingTime = getBillingTime(claim, payer);
  return payer === 'fund' && claim.mode === 'card'
    ? differenceInBusinessDays(toInstant(today), billingTime) >
        FUND_WORKING_DAYS
    : differenceInCalendarDays(toInstant(today), billingTime) >
        OTHER_PAYER_DAYS;
}

export function getDueReason(
  claim: Claim,
  { payer, receivedCents }: PayerBalance,
  today: LocalDate,
): DueReason {
  const transfers = listTransfers(claim, payer);
  if (listOpenRejections(claim).some(rejection => rejection.payer === payer)) {
    return 'rejected';
  }
  if (transfers.some(transfer => (transfer.amountCents ?? 0) < 0)) {
    return 'recovered';
  }
  if (receivedCents > 0 || transfers.length > 0) {
    return 'short';
  }
  return isOverdue(claim, payer, today) ? 'overdue' : 'awaited';
}

/** Nothing is due on a draft that has never been sent. */
export function listDueShares(claim: Claim, today: LocalDate): DueShare[] {
  if (claim.status === 'draft' && claim.number === null) {
    return [];
  }
  return computeBalances(claim)
    .filter(balance => balance.outstandingCents > 0)
    .map(balance => ({
      ...balance,
      reason: getDueReason(claim, balance, today),
    }));
}
