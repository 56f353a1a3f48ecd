import type { InvoiceStatus } from '../../api/schema';
import type { Reader } from '../schema';

export async function countInvoices(
  reader: Reader,
  statuses: InvoiceStatus[],
): Promise<number> {
  const { invoiceCount } = await reader
    .selectFrom('invoice')
    .select(builder => builder.fn.countAll<number>().as('invoiceCount'))
    .where('status', 'in', statuses)
    .executeTakeFirstOrThrow();
  return invoiceCount;
}
