import type { Visit } from '../../api/schema';
import { updateRecord } from '../../database/writeRecords';
import type { LocalDate } from '../../domain/dates';
import { getCareDate } from '../../domain/scoring/performedTime';
import type { ActionContext } from '../Action';
import { rescoreDates } from './rescoreDrafts';
import { validateVisit } from './validateVisit';

/** Changes visits of one draft, and scores them again. */
export async function editBilledVisits(
  context: ActionContext,
  visitIds: string[],
  changes: Partial<Pick<Visit, 'travel' | 'performedAt'>>,
): Promise<void> {
  const dates: LocalDate[] = [];
  for (const visitId of visitIds) {
    const visit = await updateRecord(
      context.transaction,
      'visit',
      visitId,
      changes,
    );
    dates.push(getCareDate(visit));
  }
  // Validating one visit rebuilds the whole draft, or refuses it if it is frozen.
  if (visitIds[0] !== undefined) {
    await validateVisit(context, visitIds[0]);
  }
  await rescoreDates(context, dates.slice(1));
}
