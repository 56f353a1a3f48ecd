import { updateRecord } from '../../database/writeRecords';
import { toLocalDate } from '../../domain/dates';
import type { ActionContext } from '../Action';

export async function setPaperSheetSent(
  { transaction, now }: ActionContext,
  invoiceIds: string[],
  isSent: boolean,
): Promise<void> {
  const paperSheetSentOn = isSent ? toLocalDate(now) : null;
  for (const invoiceId of invoiceIds) {
    await updateRecord(transaction, 'invoice', invoiceId, { paperSheetSentOn });
  }
}
