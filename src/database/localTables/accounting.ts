import type { Payer } from '../../api/schema';

/** Written only by the triggers on payment and invoice. A month is YYYY-MM. */
export interface AccountingTables {
  /** By month of payment. amountCents is net of recoveredCents, which is negative. */
  receiptTotal: {
    month: string;
    payer: Payer;
    amountCents: number;
    recoveredCents: number;
  };
  /** By month of care, for the invoices that have been queued. */
  billingTotal: {
    month: string;
    totalCents: number;
    distanceMetres: number;
    distanceCents: number;
  };
}
