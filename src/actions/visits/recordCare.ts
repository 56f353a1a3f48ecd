import { getRecord } from '../../database/readRecords';
import { updateRecord } from '../../database/writeRecords';
import { applyCareChanges } from '../../domain/visits/careEntries';
import type { CareEntries } from '../../domain/visits/careEntries';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { validateVisit } from '../billing/validateVisit';
import { getEditableVisit } from './visitGuards';

// The limit of Visit.performedActs and Visit.givenTreatments in the API schema.
const MAX_ENTRY_COUNT = 60;

/** Stores one entry of a visit. If the visit is validated, its draft invoice follows. */
export async function recordCare(
  context: ActionContext,
  visitId: string,
  changes: Partial<CareEntries>,
): Promise<void> {
  const { transaction } = context;
  const visit = await getEditableVisit(transaction, visitId);
  const patient = await getRecord(transaction, 'patient', visit.patientId);
  const updated = applyCareChanges(visit, patient, changes);
  const { performedActs, givenTreatments, status } = updated;

  if (
    Math.max(performedActs.length, givenTreatments.length) > MAX_ENTRY_COUNT
  ) {
    throw new UserFacingError('visit:errors.tooManyEntries', {
      limit: MAX_ENTRY_COUNT,
    });
  }
  if (status === 'validated' && performedActs.length === 0) {
    throw new UserFacingError('visit:errors.lastAct');
  }
  await updateRecord(transaction, 'visit', visitId, updated);
  if (status === 'validated') {
    await validateVisit(context, visitId);
  }
}
