import type { Reminder } from '../../api/schema';
import { findRecord } from '../../database/readRecords';
import {
  deleteRecord,
  insertRecord,
  updateRecord,
} from '../../database/writeRecords';
import type { ActionContext } from '../Action';

/** An automatic reminder has no row until it is dismissed. */
export async function completeReminder(
  { transaction }: ActionContext,
  reminder: Reminder,
): Promise<void> {
  const stored = await findRecord(transaction, 'reminder', reminder.id);
  if (stored === null && reminder.auto) {
    await insertRecord(transaction, 'reminder', { ...reminder, done: true });
  } else {
    await updateRecord(transaction, 'reminder', reminder.id, { done: true });
  }
}

/** An automatic reminder comes back only if its cause is still unresolved. */
export async function reopenReminder(
  { transaction }: ActionContext,
  reminder: Reminder,
): Promise<void> {
  if (reminder.auto) {
    await deleteRecord(transaction, 'reminder', reminder.id);
  } else {
    await updateRecord(transaction, 'reminder', reminder.id, { done: false });
  }
}
