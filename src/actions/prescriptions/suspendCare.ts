import type { Suspension } from '../../api/schema';
import { listPrescriptions } from '../../database/repositories/prescriptions';
import { getEndOn, mergeSuspensions } from '../../domain/scheduling/carePeriod';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { updatePrescription } from './updatePrescription';

// The limit of Prescription.suspensions in the API schema.
const MAX_SUSPENSION_COUNT = 30;

interface SuspensionScope {
  patientId: string;
  /** Without it, all of the patient's prescriptions are suspended, as for a hospital stay. */
  prescriptionId?: string;
}

/** Adds suspension to the prescriptions in scope whose care period it overlaps. */
export async function suspendCare(
  context: ActionContext,
  { patientId, prescriptionId }: SuspensionScope,
  suspension: Suspension,
): Promise<void> {
  const prescriptions = await listPrescriptions(context.transaction, patientId);
  const overlapping = prescriptions
    .filter(({ id }) => prescriptionId === undefined || id === prescriptionId)
    .filter(
      prescription =>
        prescription.startOn <= suspension.endOn &&
        suspension.startOn < getEndOn(prescription),
    );
  if (overlapping.length === 0) {
    throw new UserFacingError('prescriptions:errors.suspensionOutsideCare');
  }
  for (const prescription of overlapping) {
    const suspensions = mergeSuspensions([
      ...prescription.suspensions,
      suspension,
    ]);
    if (suspensions.length > MAX_SUSPENSION_COUNT) {
      throw new UserFacingError('prescriptions:errors.tooManySuspensions', {
        limit: MAX_SUSPENSION_COUNT,
      });
    }
    await updatePrescription(context, prescription.id, { suspensions });
  }
}
