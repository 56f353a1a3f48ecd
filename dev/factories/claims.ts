import type {
  InvoiceEvent,
  InvoicePrescription,
  InvoiceRejection,
  Payment,
} from '../../src/api/schema';
import type { Claim } from '../../src/domain/claims/balances';
import { createId } from '../../src/domain/identifiers/recordIds';
import { buildInvoice } from './invoices';
import { buildPatient } from './patients';

/** Sent with the card on Friday 8 January 2027: 6.03 € for the fund and 4.02 € for the insurer. */
export function buildClaim(overrides: Partial<Claim> = {}): Claim {
  return {
    ...buildInvoice(buildPatient()),
    number: 1,
    status: 'sent',
    mode: 'card',
    queuedAt: '2027-01-08T12:00:00.000Z',
    manualPayments: [],
    ...overrides,
  };
}

export function buildDirectPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: createId(),
    invoiceId: null,
    invoiceNumber: null,
    remittanceId: null,
    isMatched: false,
    payer: 'patient',
    method: 'cheque',
    amountCents: 402,
    paidOn: '2027-01-08',
    ...overrides,
  };
}

export function buildInvoiceEvent(
  type: InvoiceEvent['type'],
  overrides: Partial<InvoiceEvent> = {},
): InvoiceEvent {
  return {
    id: createId(),
    type,
    revision: 1,
    occurredAt: '2027-01-08T12:00:00.000Z',
    payer: 'fund',
    rejectCode: null,
    rejectText: null,
    amountCents: null,
    paidOn: null,
    ...overrides,
  };
}

export function buildRejection(
  overrides: Partial<InvoiceRejection> = {},
): InvoiceRejection {
  return {
    payer: 'fund',
    revision: 1,
    rejectCode: '0460 051',
    rejectText: null,
    ...overrides,
  };
}

export function buildBilledPrescription(
  overrides: Partial<InvoicePrescription> = {},
): InvoicePrescription {
  return {
    id: createId(),
    prescriberId: '691234561',
    prescriberName: 'Dr Vasseur',
    issuedOn: '2027-01-04',
    exemption: null,
    ...overrides,
  };
}
