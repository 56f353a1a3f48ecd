import type { Reminder } from '../../api/schema';
import { insertRecord } from '../../database/writeRecords';
import { createId } from '../../domain/identifiers/recordIds';
import type { ActionContext } from '../Action';

export type NewReminder = Pick<Reminder, 'text' | 'dueAt'> &
  Partial<Pick<Reminder, 'id' | 'patientId' | 'kind' | 'subjectId'>>;

/** Returns the id of the reminder, which is manual unless fields gives a kind. */
export async function createReminder(
  { transaction }: ActionContext,
  fields: NewReminder,
): Promise<string> {
  const reminder: Reminder = {
    id: createId(),
    patientId: null,
    kind: 'manual',
    subjectId: null,
    auto: false,
    done: false,
    ...fields,
  };
  await insertRecord(transaction, 'reminder', reminder);
  return reminder.id;
}
