import type { Invoice, InvoiceEvent, Payer } from '../../api/schema';

/** An invoice with the sum of the payments that the nurse recorded from the patient. */
export interface Claim extends Invoice {
  patientPaidCents: number;
}

export interface PayerBalance {
  payer: Payer;
  expectedCents: number;
  receivedCents: number;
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

function createBalance(
  payer: Payer,
  expectedCents: number,
  receivedCents: number,
): PayerBalance {
  return {
    payer,
    expectedCents,
    receivedCents,
    outstandingCents: expectedCents - receivedCents,
  };
}

export function computeInsurerBalances(invoice: Invoice): PayerBalance[] {
  const sumReceived = (payer: Payer): number =>
    sumAmounts(listTransfers(invoice, payer));
  return [
    createBalance('fund', invoice.fundShareCents, sumReceived('fund')),
    createBalance(
      'complementary',
      invoice.complementaryShareCents,
      sumReceived('complementary'),
    ),
  ];
}

function computePatientBalance(claim: Claim): PayerBalance {
  return createBalance(
    'patient',
    claim.patientShareCents,
    claim.patientPaidCents,
  );
}

/** Returns the balance of each payer that has a share or has paid. */
export function computeBalances(claim: Claim): PayerBalance[] {
  return [
    ...computeInsurerBalances(claim),
    computePatientBalance(claim),
  ].filter(
    balance => balance.expectedCents !== 0 || balance.receivedCents !== 0,
  );
}

/** One payer's overpayment does not settle another's share. */
export function sumDueCents(balances: PayerBalance[]): number {
  return balances.reduce(
    (sum, balance) => sum + Math.max(0, balance.outstandingCents),
    0,
  );
}

/** What the nurse can record from the patient now. A draft's shares can still change. */
export function getPayablePatientCents(claim: Claim): number {
  return claim.status === 'draft'
    ? 0
    : sumDueCents([computePatientBalance(claim)]);
}

export function isSettledByPatient({
  patientShareCents,
  patientPaidCents,
}: Claim): boolean {
  return patientShareCents > 0 && patientPaidCents >= patientShareCents;
}
