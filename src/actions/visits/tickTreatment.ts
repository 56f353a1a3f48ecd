import type { GivenTreatment } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import type { ActionContext } from '../Action';
import { recordCare } from './recordCare';

export async function tickTreatment(
  context: ActionContext,
  visitId: string,
  treatment: GivenTreatment,
  isGiven: boolean,
): Promise<void> {
  const visit = await getRecord(context.transaction, 'visit', visitId);
  const others = visit.givenTreatments.filter(
    ({ treatmentId }) => treatmentId !== treatment.treatmentId,
  );
  await recordCare(context, visitId, {
    givenTreatments: isGiven ? [...others, treatment] : others,
  });
}
