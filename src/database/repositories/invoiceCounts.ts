import type { InvoiceStatus } from '../../api/schema';
import type { ClaimList } from '../localTables/claims';
import type { Reader } from '../schema';

export interface ClaimTotal {
  invoiceCount: number;
  totalCents: number;
}

export type ClaimTotals = Record<ClaimList, ClaimTotal>;

export async function getClaimTotals(reader: Reader): Promise<ClaimTotals> {
  const rows = await reader
    // Never evaluated. It names the tables whose triggers write claimTotal, so that a watched query runs again when they change.
    .with('source', database =>
      database.selectFrom(['invoice', 'payment']).select('invoice.id'),
    )
    .selectFrom('claimTotal')
    .selectAll()
    .execute();
  return Object.fromEntries(
    rows.map(({ list, ...total }) => [list, total]),
  ) as ClaimTotals;
}

export async function countInvoices(
  reader: Reader,
  statuses: InvoiceStatus[],
): Promise<number> {
  const totals = await getClaimTotals(reader);
  return statuses.reduce((sum, status) => sum + totals[status].invoiceCount, 0);
}
