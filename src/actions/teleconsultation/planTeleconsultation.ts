import type { VisitAct } from '../../api/schema';
import { findVisitTeleconsultation } from '../../database/repositories/teleconsultations';
import { insertRecord, updateRecord } from '../../database/writeRecords';
import { createId } from '../../domain/identifiers/recordIds';
import { isTeleconsultationAct } from '../../domain/teleconsultation/teleconsultationActs';
import type { TeleconsultationPlan } from '../../domain/teleconsultation/teleconsultationFormSchema';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { addVisit } from '../visits/addVisit';
import { getOpenVisit } from '../visits/visitGuards';

async function addActToCareVisit(
  context: ActionContext,
  visitId: string,
  plannedAct: VisitAct,
): Promise<string> {
  const visit = await getOpenVisit(context.transaction, visitId);
  if (await findVisitTeleconsultation(context.transaction, visitId)) {
    throw new UserFacingError('teleconsultation:errors.alreadyPlanned');
  }
  await updateRecord(context.transaction, 'visit', visitId, {
    plannedActs: [
      ...visit.plannedActs.filter(other => !isTeleconsultationAct(other)),
      plannedAct,
    ],
    // The doctor expects this time, so undoing an optimization must leave it.
    tourMove: null,
  });
  return visitId;
}

/** Puts a teleconsultation in the round, within a care visit or as a visit of its own, and returns its id. */
export async function planTeleconsultation(
  context: ActionContext,
  patientId: string,
  {
    actCode,
    plannedAt,
    careVisitId,
    doctorName,
    videoUrl,
  }: TeleconsultationPlan,
): Promise<string> {
  const visitId =
    actCode === 'teleconsultation_with_care' && careVisitId !== null
      ? await addActToCareVisit(context, careVisitId, {
          actCode,
          prescriptionId: null,
        })
      : await addVisit(context, {
          patientId,
          plannedAt,
          actCodes: [actCode],
          careLocation:
            actCode === 'teleconsultation_at_site' ? 'practice' : 'home',
        });
  const id = createId();
  await insertRecord(context.transaction, 'teleconsultation', {
    id,
    patientId,
    visitId,
    doctorName,
    videoUrl,
    consentedAt: null,
    outcome: null,
  });
  return id;
}
