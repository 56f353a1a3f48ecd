import { updateRecord } from '../../database/writeRecords';
import { getDatePart } from '../../domain/dates';
import type { LocalDateTime } from '../../domain/dates';
import { getCareDate } from '../../domain/scoring/performedTime';
import type { ActionContext } from '../Action';
import { rescoreDates } from '../billing/rescoreDrafts';
import { getOpenVisit } from './visitGuards';

export async function moveVisit(
  context: ActionContext,
  visitId: string,
  plannedAt: LocalDateTime,
): Promise<void> {
  const visit = await getOpenVisit(context.transaction, visitId);
  // A performed time that was entered earlier would keep the visit at its old position in the round.
  await updateRecord(context.transaction, 'visit', visitId, {
    plannedAt,
    performedAt: null,
  });
  // The order of a household's visits decides which one carries the travel.
  await rescoreDates(context, [getCareDate(visit), getDatePart(plannedAt)]);
}
