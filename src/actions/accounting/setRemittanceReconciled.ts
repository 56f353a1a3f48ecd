import { updateRecord } from '../../database/writeRecords';
import { toLocalDate } from '../../domain/dates';
import type { ActionContext } from '../Action';

/** Records that the nurse found a transfer on her bank statement. */
export async function setRemittanceReconciled(
  { transaction, now }: ActionContext,
  remittanceId: string,
  isReconciled: boolean,
): Promise<void> {
  await updateRecord(transaction, 'remittance', remittanceId, {
    reconciledOn: isReconciled ? toLocalDate(now) : null,
  });
}
