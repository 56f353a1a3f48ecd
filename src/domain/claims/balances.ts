import type { Invoice, InvoiceEvent, Payer, Payment } from '../../api/schema';
import type { LocalDate } from '../dates';
import { isOnlyComplementaryRejected } from './rejectCodes';

export const PAYERS: Payer[] = ['fund', 'complementary', 'patient'];

/** An invoice with the payments that the nurse recorded or assigned. Those that the server matched are in its events. */
export interface Claim extends Invoice {
  manualPayments: Payment[];
}

export interface PayerBalance {
  payer: Payer;
  expectedCents: number;
  receivedCents: number;
  writtenOffCents: number;
  /** Negative when the payer paid too much. */
  outstandingCents: number;
}

export function sumAmounts(items: { amountCents: number | null }[]): number {
  return items.reduce((sum, item) => sum + (item.amountCents ?? 0), 0);
}

/** A recovery is a payment with a negative amount. */
export function listPayments(claim: Claim): (InvoiceEvent | Payment)[] {
  const matchedPayments = claim.events.filter(event => event.type === 'paid');
  return [...matchedPayments, ...claim.manualPayments];
}

/** Ignores recoveries. */
export function findLatestPaymentDate(claim: Claim): LocalDate | null {
  const dates = listPayments(claim)
    .filter(payment => (payment.amountCents ?? 0) >= 0)
    .map(payment => payment.paidOn);
  return dates.sort().pop() ?? null;
}

export function computeBalance(claim: Claim, payer: Payer): PayerBalance {
  const isOfPayer = (item: { payer: Payer | null }): boolean =>
    item.payer === payer;
  const expectedCents = claim[`${payer}ShareCents`];
  const receivedCents = sumAmounts(listPayments(claim).filter(isOfPayer));
  // Money that arrives after a write-off reduces it.
  const writtenOffCents = Math.min(
    sumAmounts(claim.writeOffs.filter(isOfPayer)),
    Math.max(0, expectedCents - receivedCents),
  );
  return {
    payer,
    expectedCents,
    receivedCents,
    writtenOffCents,
    outstandingCents: expectedCents - receivedCents - writtenOffCents,
  };
}

/** Returns the balance of each payer that has a share or has paid. */
export function computeBalances(claim: Claim): PayerBalance[] {
  return PAYERS.map(payer => computeBalance(claim, payer)).filter(
    balance => balance.expectedCents !== 0 || balance.receivedCents !== 0,
  );
}

/** What the nurse can record or write off now. A draft's shares can still change. */
export function getPayableCents(claim: Claim, payer: Payer): number {
  return claim.status === 'draft'
    ? 0
    : Math.max(0, computeBalance(claim, payer).outstandingCents);
}

export function isSettledByPatient(claim: Claim): boolean {
  const { expectedCents, receivedCents } = computeBalance(claim, 'patient');
  return expectedCents > 0 && receivedCents >= expectedCents;
}

/** A rejection whose share the nurse has settled is cleared by the next sync. */
export function canCorrectClaim(claim: Claim): boolean {
  return (
    claim.status === 'rejected' &&
    claim.rejections.some(({ payer }) => getPayableCents(claim, payer) > 0)
  );
}

/** The share moves whole, so the patient would be charged for any part that the insurer has paid. */
export function canPassShareToPatient(claim: Claim): boolean {
  const { expectedCents, outstandingCents } = computeBalance(
    claim,
    'complementary',
  );
  return (
    isOnlyComplementaryRejected(claim) && outstandingCents === expectedCents
  );
}
