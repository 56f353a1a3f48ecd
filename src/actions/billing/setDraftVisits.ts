import type { Invoice } from '../../api/schema';
import { loadDraftFacts } from '../../database/repositories/billingRecords';
import { updateRecord } from '../../database/writeRecords';
import { rebuildDraft } from '../../domain/scoring/draftInvoices';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';

/**
 * Stores a draft's new visits and their lines in one mutation: the server refuses an invoice whose
 * lines and visits differ. The visits must already name the draft.
 */
export async function setDraftVisits(
  { transaction }: ActionContext,
  draft: Invoice,
  visitIds: string[],
): Promise<void> {
  const [facts] = await loadDraftFacts(transaction, [{ ...draft, visitIds }]);
  if (facts === undefined) {
    throw new UserFacingError('billing:errors.notDownloaded');
  }
  await updateRecord(transaction, 'invoice', draft.id, rebuildDraft(facts));
}
