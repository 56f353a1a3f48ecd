import type { InvoiceStatus } from '../../api/schema';
import type { LocalDate } from '../../domain/dates';

export type ClaimList = InvoiceStatus | 'unpaid' | 'paperSheet';

/** Written only by the triggers on invoice and payment. */
export interface ClaimTables {
  /** One row per list. The total of the unpaid list is what is still due. */
  claimTotal: { list: ClaimList; invoiceCount: number; totalCents: number };
  /** The invoices that have been queued and that a payer has not paid in full. */
  unpaidInvoice: { invoiceId: string; careDate: LocalDate; dueCents: number };
}
