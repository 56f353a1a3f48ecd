import { deleteRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';

export async function deleteReminder(
  { transaction }: ActionContext,
  reminderId: string,
): Promise<void> {
  await deleteRecord(transaction, 'reminder', reminderId);
}
