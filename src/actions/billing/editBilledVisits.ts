import type { Visit } from '../../api/schema';
import { updateRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';
import { validateVisit } from './validateVisit';

/** Changes visits that are on a draft, and scores them again. */
export async function editBilledVisits(
  context: ActionContext,
  visitIds: string[],
  changes: Partial<Pick<Visit, 'travel' | 'performedAt'>>,
): Promise<void> {
  for (const visitId of visitIds) {
    await updateRecord(context.transaction, 'visit', visitId, changes);
    await validateVisit(context, visitId);
  }
}
