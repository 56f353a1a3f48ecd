import { getRecord } from '../../database/readRecords';
import { hasRecordedCare } from '../../database/repositories/patientVisits';
import { addLocalDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { getEndOn } from '../../domain/scheduling/carePeriod';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { updatePrescription } from './updatePrescription';

/** Ends a prescription early. Care on lastCareOn stays planned and billable. */
export async function endPrescription(
  context: ActionContext,
  prescriptionId: string,
  lastCareOn: LocalDate,
): Promise<void> {
  const prescription = await getRecord(
    context.transaction,
    'prescription',
    prescriptionId,
  );
  const endedOn = addLocalDays(lastCareOn, 1);
  if (endedOn > getEndOn({ ...prescription, endedOn: null })) {
    throw new UserFacingError('prescriptions:errors.endAfterPeriod');
  }
  if (await hasRecordedCare(context.transaction, prescription, endedOn)) {
    throw new UserFacingError('prescriptions:errors.careAfterEnd');
  }
  await updatePrescription(context, prescriptionId, {
    status: 'ended',
    endedOn,
  });
}

export async function reopenPrescription(
  context: ActionContext,
  prescriptionId: string,
): Promise<void> {
  await updatePrescription(context, prescriptionId, {
    status: 'active',
    endedOn: null,
  });
}
