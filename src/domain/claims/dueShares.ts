import type { HolidayRules, Payer } from '../../api/schema';
import { addLocalDays, toLocalDate } from '../dates';
import type { LocalDate } from '../dates';
import { addWorkingDays } from '../scoring/holidays';
import { computeBalances, listPayments } from './balances';
import type { Claim, PayerBalance } from './balances';
import { listOpenRejections } from './rejectCodes';

/** For a claim made with the card (Code de la sécurité sociale D161-13-3). */
const FUND_WORKING_DAYS = 7;
const OTHER_PAYER_DAYS = 30;

export type DueReason =
  'rejected' | 'recovered' | 'short' | 'overdue' | 'awaited';

export interface PaymentCalendar {
  today: LocalDate;
  holidays: HolidayRules;
}

export interface DueShare extends PayerBalance {
  reason: DueReason;
}

/** A revision restarts the delay only for the payers that it bills. */
function getBillingDate(claim: Claim, payer: Payer): LocalDate {
  const queuedEvents = claim.events.filter(
    event => event.type === 'queued' && event.payer === payer,
  );
  const isInCurrentRevision = queuedEvents.some(
    event => event.revision === claim.revision,
  );
  const earlierTime = isInCurrentRevision
    ? undefined
    : queuedEvents[queuedEvents.length - 1]?.occurredAt;
  return toLocalDate(
    new Date(earlierTime ?? claim.queuedAt ?? claim.createdAt),
  );
}

function getDueDate(
  claim: Claim,
  payer: Payer,
  holidays: HolidayRules,
): LocalDate {
  const billingDate = getBillingDate(claim, payer);
  return payer === 'fund' && claim.mode === 'card'
    ? addWorkingDays(holidays, billingDate, FUND_WORKING_DAYS)
    : addLocalDays(billingDate, OTHER_PAYER_DAYS);
}

export function getDueReason(
  claim: Claim,
  payer: Payer,
  { today, holidays }: PaymentCalendar,
): DueReason {
  const payments = listPayments(claim).filter(
    payment => payment.payer === payer,
  );
  if (listOpenRejections(claim).some(rejection => rejection.payer === payer)) {
    return 'rejected';
  }
  if (payments.some(payment => (payment.amountCents ?? 0) < 0)) {
    return 'recovered';
  }
  if (payments.length > 0) {
    return 'short';
  }
  return today > getDueDate(claim, payer, holidays) ? 'overdue' : 'awaited';
}

/** Nothing is due on a draft that has never been sent. */
export function listDueShares(
  claim: Claim,
  calendar: PaymentCalendar,
): DueShare[] {
  if (claim.status === 'draft' && claim.number === null) {
    return [];
  }
  return computeBalances(claim)
    .filter(balance => balance.outstandingCents > 0)
    .map(balance => ({
      ...balance,
      reason: getDueReason(claim, balance.payer, calendar),
    }));
}
