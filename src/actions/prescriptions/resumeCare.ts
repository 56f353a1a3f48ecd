import type { Suspension } from '../../api/schema';
import { listPrescriptions } from '../../database/repositories/prescriptions';
import { addLocalDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import type { ActionContext } from '../Action';
import { updatePrescription } from './updatePrescription';

/**
 * Ends suspension on the eve of resumeOn, or removes it if it has not begun by then. Suspensions
 * of the patient's other prescriptions that end on the same day are the same stay, and change too.
 */
export async function resumeCare(
  context: ActionContext,
  patientId: string,
  suspension: Suspension,
  resumeOn: LocalDate,
): Promise<void> {
  const isSameStay = ({ endOn }: Suspension): boolean =>
    endOn === suspension.endOn;
  const newEndOn = addLocalDays(resumeOn, -1);
  for (const { id, suspensions } of await listPrescriptions(
    context.transaction,
    patientId,
  )) {
    if (suspensions.some(isSameStay)) {
      await updatePrescription(context, id, {
        suspensions: suspensions
          .map(period =>
            isSameStay(period) ? { ...period, endOn: newEndOn } : period,
          )
          .filter(period => period.startOn <= period.endOn),
      });
    }
  }
}
