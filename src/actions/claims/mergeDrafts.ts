import { listRecordsByIds } from '../../database/readRecords';
import { deleteRecord, updateRecord } from '../../database/writeRecords';
import { groupDrafts } from '../../domain/claims/groupDrafts';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { setDraftVisits } from '../billing/setDraftVisits';

/** Moves the visits of one group of drafts to the earliest draft, and returns its id. */
export async function mergeDrafts(
  context: ActionContext,
  invoiceIds: string[],
): Promise<string> {
  const { transaction } = context;
  const [drafts = []] = groupDrafts(
    await listRecordsByIds(transaction, 'invoice', invoiceIds),
  );
  const [target, ...sources] = drafts;
  if (target === undefined || drafts.length !== invoiceIds.length) {
    throw new UserFacingError('claims:errors.draftsChanged');
  }
  // Visits first: the server keeps an invoice for as long as a validated visit names it.
  for (const source of sources) {
    for (const visitId of source.visitIds) {
      await updateRecord(transaction, 'visit', visitId, {
        invoiceId: target.id,
      });
    }
    await deleteRecord(transaction, 'invoice', source.id);
  }
  await setDraftVisits(
    context,
    target,
    drafts.flatMap(draft => draft.visitIds),
  );
  return target.id;
}
