import { listVisitsPlannedOn } from '../../database/repositories/round';
import type { LocalDate } from '../../domain/dates';
import type { ActionContext } from '../Action';
import { restoreVisit, skipVisit } from './skipVisit';

/** Skips the visits of date on which no care has been entered. */
export async function takeDayOff(
  context: ActionContext,
  date: LocalDate,
): Promise<void> {
  for (const visit of await listVisitsPlannedOn(context.transaction, date)) {
    if (visit.status === 'planned') {
      await skipVisit(context, visit.id, 'day_off');
    }
  }
}

/** Visits that were skipped for another reason stay skipped. */
export async function undoDayOff(
  context: ActionContext,
  date: LocalDate,
): Promise<void> {
  for (const visit of await listVisitsPlannedOn(context.transaction, date)) {
    if (visit.skipReason === 'day_off') {
      await restoreVisit(context, visit.id);
    }
  }
}
