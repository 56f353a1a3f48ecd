import type { Invoice } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { deleteRecord, updateRecord } from '../../database/writeRecords';
import { getCareDate } from '../../domain/scoring/performedTime';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { getEditableDraft } from './getEditableDraft';
import { rescoreDates } from './rescoreDrafts';
import { setDraftVisits } from './setDraftVisits';

async function removeVisitFromDraft(
  context: ActionContext,
  draft: Invoice,
  visitId: string,
): Promise<void> {
  const visitIds = draft.visitIds.filter(id => id !== visitId);
  if (visitIds.length === 0) {
    await deleteRecord(context.transaction, 'invoice', draft.id);
    return;
  }
  await setDraftVisits(context, draft, visitIds);
}

/** Takes the visit off its draft and keeps the care entered. Refuses a visit that has been sent once. */
export async function undoValidation(
  context: ActionContext,
  visitId: string,
): Promise<void> {
  const { transaction } = context;
  const visit = await getRecord(transaction, 'visit', visitId);
  if (visit.status !== 'validated') {
    return;
  }
  const draft =
    visit.invoiceId === null
      ? null
      : await getEditableDraft(transaction, visit.invoiceId);
  if (draft !== null && draft.number !== null) {
    throw new UserFacingError('billing:errors.sentOnce');
  }
  await updateRecord(transaction, 'visit', visitId, {
    status: 'done',
    validatedAt: null,
    invoiceId: null,
  });
  if (draft !== null) {
    await removeVisitFromDraft(context, draft, visitId);
  }
  await rescoreDates(context, [getCareDate(visit)]);
}
