import { findRecord } from '../../database/readRecords';
import type { WriteTransaction } from '../../database/schema';
import { deleteRecord, updateRecord } from '../../database/writeRecords';
import {
  getWebinarReminderId,
  getWebinarReminderTime,
} from '../../domain/content/webinars';
import type { Webinar } from '../../domain/content/webinars';
import type { ActionContext } from '../Action';
import { createReminder } from '../reminders/createReminder';

export async function setWebinarReminder(
  context: ActionContext,
  webinar: Webinar,
): Promise<void> {
  const { transaction } = context;
  const id = getWebinarReminderId(webinar);
  const fields = {
    text: webinar.title,
    dueAt: getWebinarReminderTime(webinar),
  };
  if ((await findRecord(transaction, 'reminder', id)) === null) {
    await createReminder(context, {
      ...fields,
      id,
      kind: 'webinar',
      subjectId: webinar.id,
    });
  } else {
    await updateRecord(transaction, 'reminder', id, { ...fields, done: false });
  }
}

export function cancelWebinarReminder(
  { transaction }: Pick<ActionContext, 'transaction'>,
  webinar: Pick<Webinar, 'id'>,
): Promise<void> {
  return deleteRecord(transaction, 'reminder', getWebinarReminderId(webinar));
}

/** Moves the reminder, if there is one, when its webinar has been rescheduled. */
export async function rescheduleWebinarReminder(
  transaction: WriteTransaction,
  webinar: Webinar,
): Promise<void> {
  const reminder = await findRecord(
    transaction,
    'reminder',
    getWebinarReminderId(webinar),
  );
  if (reminder !== null) {
    await updateRecord(transaction, 'reminder', reminder.id, {
      dueAt: getWebinarReminderTime(webinar),
      done: false,
    });
  }
}
