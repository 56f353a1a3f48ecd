import type { SkipReason, Visit } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { listVisitsPlannedOn } from '../../database/repositories/round';
import { updateRecord } from '../../database/writeRecords';
import type { LocalDate } from '../../domain/dates';
import { getCareDate } from '../../domain/scoring/performedTime';
import { hasEnteredCare } from '../../domain/visits/careEntries';
import { isSkippedForDayOff } from '../../domain/visits/visitState';
import type { ActionContext } from '../Action';
import { rescoreDates } from '../billing/rescoreDrafts';
import { getOpenVisit } from './visitGuards';

/** A null skipReason restores the visits. What was entered on them is kept either way. */
async function setSkipReason(
  context: ActionContext,
  visits: Visit[],
  skipReason: SkipReason | null,
): Promise<void> {
  for (const visit of visits) {
    const openStatus = hasEnteredCare(visit) ? 'done' : 'planned';
    await updateRecord(context.transaction, 'visit', visit.id, {
      status: skipReason === null ? openStatus : 'skipped',
      skipReason,
    });
  }
  // A skipped visit hands its household's travel to the next one.
  await rescoreDates(context, visits.map(getCareDate));
}

export async function skipVisit(
  context: ActionContext,
  visitId: string,
  skipReason: SkipReason,
): Promise<void> {
  const visit = await getOpenVisit(context.transaction, visitId);
  await setSkipReason(context, [visit], skipReason);
}

export async function restoreVisit(
  context: ActionContext,
  visitId: string,
): Promise<void> {
  const visit = await getRecord(context.transaction, 'visit', visitId);
  if (visit.status === 'skipped') {
    await setSkipReason(context, [visit], null);
  }
}

/** Skips the visits of date on which no care has been entered. */
export async function takeDayOff(
  context: ActionContext,
  date: LocalDate,
): Promise<void> {
  const visits = await listVisitsPlannedOn(context.transaction, date);
  await setSkipReason(
    context,
    visits.filter(visit => visit.status === 'planned'),
    'day_off',
  );
}

/** Visits that were skipped for another reason stay skipped. */
export async function undoDayOff(
  context: ActionContext,
  date: LocalDate,
): Promise<void> {
  const visits = await listVisitsPlannedOn(context.transaction, date);
  await setSkipReason(context, visits.filter(isSkippedForDayOff), null);
}
