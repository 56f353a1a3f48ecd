import { selectValues } from '../../database/bulkStatements';
import type { WriteTransaction } from '../../database/schema';

/** Queues again the photos that the server may have lost: those of prescriptionIds, or all when it is omitted. */
export async function requeuePhotoUploads(
  transaction: WriteTransaction,
  prescriptionIds?: string[],
): Promise<void> {
  const update = transaction
    .updateTable('storedPhoto')
    .set({ status: 'pending' })
    .where('status', '=', 'uploaded');
  await (
    prescriptionIds
      ? update.where('prescriptionId', 'in', selectValues(prescriptionIds))
      : update
  ).execute();
}
