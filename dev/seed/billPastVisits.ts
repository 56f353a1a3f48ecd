import type { ActionContext } from '../../src/actions/Action';
import { queueAllDrafts } from '../../src/actions/claims/queueAllDrafts';
import { validateAsPlanned } from '../../src/actions/visits/validateAsPlanned';
import { updateRecord } from '../../src/database/writeRecords';
import {
  addLocalDays,
  getDatePart,
  joinDateAndTime,
  toInstant,
} from '../../src/domain/dates';
import type { LocalDate } from '../../src/domain/dates';
import { groupBy } from '../../src/domain/groupBy';
import { EARLIER_TARIFF_VISIT_DATE } from './seedPatients';

const BILLING_TIME = '23:30';
const VISITS_PER_DEGRADED_CLAIM = 14;
const UNSENT_DAY_COUNT = 3;
const UNSENT_PATIENT_COUNT = 2;

interface PastVisit {
  id: string;
  patientId: string;
  plannedAt: string;
}

/** Runs bill for each day's visits, as on that day's evening. */
async function forEachDay(
  { transaction }: ActionContext,
  visits: PastVisit[],
  bill: (context: ActionContext, dayVisits: PastVisit[]) => Promise<void>,
): Promise<void> {
  for (const [date, dayVisits] of groupBy(visits, visit =>
    getDatePart(visit.plannedAt),
  )) {
    await bill(
      { transaction, now: toInstant(joinDateAndTime(date, BILLING_TIME)) },
      dayVisits,
    );
  }
}

async function validateVisits(
  context: ActionContext,
  visits: PastVisit[],
): Promise<void> {
  for (const [index, visit] of visits.entries()) {
    const invoiceId = await validateAsPlanned(context, visit.id);
    if ((index + 1) % VISITS_PER_DEGRADED_CLAIM !== 0) {
      await updateRecord(context.transaction, 'invoice', invoiceId, {
        mode: 'card',
      });
    }
  }
}

async function validateAndQueueVisits(
  context: ActionContext,
  visits: PastVisit[],
): Promise<void> {
  await validateVisits(context, visits);
  await queueAllDrafts(context);
}

/** Validates the visits before today and queues their invoices. Two patients' last days stay drafts, for period billing. */
export async function billPastVisits(
  context: ActionContext,
  today: LocalDate,
): Promise<void> {
  const visits = await context.transaction
    .selectFrom('visit')
    .select(['id', 'patientId', 'plannedAt'])
    .where('status', '=', 'planned')
    .where('plannedAt', '<', today)
    .where('plannedAt', 'not like', `${EARLIER_TARIFF_VISIT_DATE}%`)
    .orderBy('plannedAt')
    .execute();
  const unsentPatientIds = visits
    .slice(-UNSENT_PATIENT_COUNT)
    .map(visit => visit.patientId);
  const isUnsent = ({ patientId, plannedAt }: PastVisit): boolean =>
    unsentPatientIds.includes(patientId) &&
    plannedAt > addLocalDays(today, -UNSENT_DAY_COUNT);

  await forEachDay(
    context,
    visits.filter(visit => !isUnsent(visit)),
    validateAndQueueVisits,
  );
  await forEachDay(context, visits.filter(isUnsent), validateVisits);
}
