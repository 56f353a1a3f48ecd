import type { Invoice, Payment } from '../../api/schema';
import type { Claim } from '../../domain/claims/balances';
import { groupBy } from '../../domain/groupBy';
import { selectValues } from '../bulkStatements';
import { getRecord } from '../readRecords';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';

/** Oldest first. */
export async function listManualPayments(
  reader: Reader,
  invoiceIds: string[],
): Promise<Payment[]> {
  const rows = await reader
    .selectFrom('payment')
    .selectAll()
    .where('invoiceId', 'in', selectValues(invoiceIds))
    .where('isMatched', '=', 0)
    .orderBy('paidOn')
    .execute();
  return decodeRows('payment', rows);
}

export async function addManualPayments(
  reader: Reader,
  invoices: Invoice[],
): Promise<Claim[]> {
  const payments = await listManualPayments(
    reader,
    invoices.map(invoice => invoice.id),
  );
  const paymentsByInvoice = groupBy(payments, payment => payment.invoiceId);
  return invoices.map(invoice => ({
    ...invoice,
    manualPayments: paymentsByInvoice.get(invoice.id) ?? [],
  }));
}

export async function getClaim(
  reader: Reader,
  invoiceId: string,
): Promise<Claim> {
  return {
    ...(await getRecord(reader, 'invoice', invoiceId)),
    manualPayments: await listManualPayments(reader, [invoiceId]),
  };
}
