import { findRecord } from '../../database/readRecords';
import { listManualPayments } from '../../database/repositories/manualPayments';
import { updateRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';

/** An invoice queued offline disappears if another phone billed its visits first. Its payments become unmatched money. */
export async function detachOrphanedPayments(
  { transaction }: ActionContext,
  invoiceIds: string[],
): Promise<void> {
  const payments = await listManualPayments(transaction, invoiceIds);
  for (const { id, invoiceId } of payments) {
    if (invoiceId && !(await findRecord(transaction, 'invoice', invoiceId))) {
      await updateRecord(transaction, 'payment', id, { invoiceId: null });
    }
  }
}
