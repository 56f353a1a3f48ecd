import { getRecord } from '../../database/readRecords';
import { updateRecord } from '../../database/writeRecords';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { rescoreDrafts } from '../billing/rescoreDrafts';

/** Turns a rejected invoice into the draft of its next revision, under the same number. */
export async function reopenInvoice(
  context: ActionContext,
  invoiceId: string,
): Promise<void> {
  const { status, revision, patientId, patient, prescriptions } =
    await getRecord(context.transaction, 'invoice', invoiceId);
  if (status !== 'rejected') {
    throw new UserFacingError('claims:errors.notRejected');
  }
  await updateRecord(context.transaction, 'invoice', invoiceId, {
    status: 'draft',
    revision: revision + 1,
    previousRevision: { patient, prescriptions },
  });
  await rescoreDrafts(context, { patientId });
}
