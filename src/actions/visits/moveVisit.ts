import { updateRecord } from '../../database/writeRecords';
import type { LocalDateTime } from '../../domain/dates';
import type { ActionContext } from '../Action';
import { getOpenVisit } from './visitGuards';

export async function moveVisit(
  { transaction }: ActionContext,
  visitId: string,
  plannedAt: LocalDateTime,
): Promise<void> {
  await getOpenVisit(transaction, visitId);
  // A performed time that was entered earlier would keep the visit at its old position in the round.
  await updateRecord(transaction, 'visit', visitId, {
    plannedAt,
    performedAt: null,
  });
}
