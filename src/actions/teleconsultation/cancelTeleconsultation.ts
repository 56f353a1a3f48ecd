import type { VisitAct } from '../../api/schema';
import { getTeleconsultationEntry } from '../../database/repositories/teleconsultations';
import { deleteRecord, updateRecord } from '../../database/writeRecords';
import { getDatePart } from '../../domain/dates';
import { isTeleconsultationAct } from '../../domain/teleconsultation/teleconsultationActs';
import { applyCareChanges } from '../../domain/visits/careEntries';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { rescoreDates } from '../billing/rescoreDrafts';

/** Deletes a teleconsultation and its act. The visit stays if it holds other care. */
export async function cancelTeleconsultation(
  context: ActionContext,
  id: string,
): Promise<void> {
  const { transaction } = context;
  const { visit, patient } = await getTeleconsultationEntry(transaction, id);
  if (visit.status === 'validated') {
    throw new UserFacingError('visit:errors.validated');
  }
  const isOtherAct = (visitAct: VisitAct): boolean =>
    !isTeleconsultationAct(visitAct);
  const plannedActs = visit.plannedActs.filter(isOtherAct);
  const performedActs = visit.performedActs.filter(isOtherAct);

  await deleteRecord(transaction, 'teleconsultation', id);
  if (
    plannedActs.length + performedActs.length + visit.givenTreatments.length ===
    0
  ) {
    await deleteRecord(transaction, 'visit', visit.id);
  } else {
    const care =
      visit.status === 'done'
        ? applyCareChanges(visit, patient, { performedActs })
        : { performedActs };
    await updateRecord(transaction, 'visit', visit.id, {
      ...care,
      plannedActs,
    });
  }
  await rescoreDates(context, [getDatePart(visit.plannedAt)]);
}
