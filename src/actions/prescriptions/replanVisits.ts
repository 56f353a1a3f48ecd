import { listSlotVisits } from '../../database/repositories/patientVisits';
import { listPrescriptions } from '../../database/repositories/prescriptions';
import {
  deleteRecords,
  insertRecords,
  updateRecord,
} from '../../database/writeRecords';
import { toLocalDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { planVisits } from '../../domain/scheduling/planVisits';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';

// The limit of Visit.plannedActs in the API schema.
const MAX_ACTS_PER_VISIT = 60;

/** Makes a patient's planned visits from fromDate on match their prescriptions. Returns the number of visits written. */
export async function applyVisitPlan(
  { transaction, now }: ActionContext,
  patientId: string,
  fromDate: LocalDate,
): Promise<number> {
  const { createdVisits, updatedVisits, deletedVisitIds } = planVisits({
    patientId,
    prescriptions: await listPrescriptions(transaction, patientId),
    visits: await listSlotVisits(transaction, patientId, fromDate),
    fromDate,
    today: toLocalDate(now),
  });
  const savedVisits = [...createdVisits, ...updatedVisits];
  if (
    savedVisits.some(visit => visit.plannedActs.length > MAX_ACTS_PER_VISIT)
  ) {
    throw new UserFacingError('prescriptions:errors.tooManyActsPerVisit', {
      limit: MAX_ACTS_PER_VISIT,
    });
  }

  await insertRecords(transaction, 'visit', createdVisits);
  for (const { id, ...care } of updatedVisits) {
    await updateRecord(transaction, 'visit', id, care);
  }
  await deleteRecords(transaction, 'visit', deletedVisitIds);
  return savedVisits.length + deletedVisitIds.length;
}

/** Plans now, and queues a second pass for after the next sync, in case another phone planned for this patient too. */
export async function replanVisits(
  context: ActionContext,
  patientId: string,
  fromDate: LocalDate,
): Promise<void> {
  await applyVisitPlan(context, patientId, fromDate);
  await context.transaction
    .insertInto('pendingPlan')
    .orIgnore()
    .values({ patientId, fromDate })
    .execute();
}
