import type { Invoice, InvoiceEvent, Payer, Payment } from '../../api/schema';
import { isOnlyComplementaryRejected } from './rejectCodes';

export const PAYERS: Payer[] = ['fund', 'complementary', 'patient'];

/** An invoice with the payments that the nurse recorded, which no remittance reports. */
export interface Claim extends Invoice {
  directPayments: Payment[];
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

/** A recovery is a transfer with a negative amount. */
export function listTransfers(invoice: Invoice, payer: Payer): InvoiceEvent[] {
  return invoice.events.filter(
    event => event.type === 'paid' && event.payer === payer,
  );
}

export function computeBalance(claim: Claim, payer: Payer): PayerBalance {
  const isOfPayer = (item: { payer: Payer }): boolean => item.payer === payer;
  const expectedCents = claim[`${payer}ShareCents`];
  const receivedCents =
    sumAmounts(listTransfers(claim, payer)) +
    sumAmounts(claim.directPayments.filter(isOfPayer));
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
