import type { SkipReason } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { updateRecord } from '../../database/writeRecords';
import { hasEnteredCare } from '../../domain/visits/careEntries';
import type { ActionContext } from '../Action';
import { getOpenVisit } from './visitGuards';

/** Keeps what was entered, so that restoreVisit loses nothing. */
export async function skipVisit(
  { transaction }: ActionContext,
  visitId: string,
  skipReason: SkipReason,
): Promise<void> {
  await getOpenVisit(transaction, visitId);
  await updateRecord(transaction, 'visit', visitId, {
    status: 'skipped',
    skipReason,
  });
}

export async function restoreVisit(
  { transaction }: ActionContext,
  visitId: string,
): Promise<void> {
  const visit = await getRecord(transaction, 'visit', visitId);
  if (visit.status === 'skipped') {
    await updateRecord(transaction, 'visit', visitId, {
      status: hasEnteredCare(visit) ? 'done' : 'planned',
      skipReason: null,
    });
  }
}
