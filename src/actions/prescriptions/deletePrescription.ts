import { getRecord } from '../../database/readRecords';
import { hasRecordedCare } from '../../database/repositories/patientVisits';
import { deleteRecord } from '../../database/writeRecords';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { updatePrescription } from './updatePrescription';

/** Deletes a prescription recorded by mistake. One under which care was given can only be ended. */
export async function deletePrescription(
  context: ActionContext,
  prescriptionId: string,
): Promise<void> {
  const prescription = await getRecord(
    context.transaction,
    'prescription',
    prescriptionId,
  );
  if (await hasRecordedCare(context.transaction, prescription)) {
    throw new UserFacingError('prescriptions:errors.hasRecordedCare');
  }
  // Ending it first removes its visits: planning leaves the acts of an absent prescription unchanged.
  await updatePrescription(context, prescriptionId, {
    status: 'ended',
    endedOn: prescription.startOn,
  });
  await deleteRecord(context.transaction, 'prescription', prescriptionId);
}
