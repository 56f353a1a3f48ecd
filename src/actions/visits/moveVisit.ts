import { updateRecord } from '../../database/writeRecords';
import { getDatePart } from '../../domain/dates';
import type { LocalDateTime } from '../../domain/dates';
import type { ActionContext } from '../Action';
import { rescoreDrafts } from '../billing/rescoreDrafts';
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
  for (const date of new Set([visit.plannedAt, plannedAt].map(getDatePart))) {
    await rescoreDrafts(context, { date });
  }
}
