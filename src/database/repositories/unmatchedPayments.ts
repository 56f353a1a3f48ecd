import type { Payment } from '../../api/schema';
import { decodeRow } from '../rowCodec';
import type { Reader } from '../schema';

export interface UnmatchedPayment extends Payment {
  /** The transfer's reference. Null until its remittance is pulled. */
  reference: string | null;
}

/** Money received that matches no invoice, most recent first. */
export async function listUnmatchedPayments(
  reader: Reader,
  _filter: null,
  limit: number,
): Promise<UnmatchedPayment[]> {
  const rows = await reader
    .selectFrom('payment')
    .leftJoin('remittance', 'remittance.id', 'payment.remittanceId')
    .selectAll('payment')
    .select('remittance.reference')
    .where('payment.invoiceId', 'is', null)
    .orderBy('payment.paidOn', 'desc')
    .limit(limit)
    .execute();
  return rows.map(row => ({
    ...decodeRow('payment', row),
    reference: row.reference,
  }));
}

export function sumUnmatchedPayments(
  reader: Reader,
): Promise<{ paymentCount: number; totalCents: number }> {
  return reader
    .selectFrom('payment')
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('paymentCount'),
      fn.coalesce(fn.sum<number>('amountCents'), lit(0)).as('totalCents'),
    ])
    .where('invoiceId', 'is', null)
    .executeTakeFirstOrThrow();
}
