import type { Reminder } from '../../api/schema';
import { updateRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';

export async function updateReminder(
  { transaction }: ActionContext,
  reminderId: string,
  changes: Partial<Pick<Reminder, 'text' | 'dueAt' | 'patientId' | 'done'>>,
): Promise<void> {
  await updateRecord(transaction, 'reminder', reminderId, changes);
}
