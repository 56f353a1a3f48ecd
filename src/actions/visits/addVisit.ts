import { listPrescriptions } from '../../database/repositories/prescriptions';
import { insertRecord } from '../../database/writeRecords';
import { getDatePart } from '../../domain/dates';
import type { LocalDateTime } from '../../domain/dates';
import { createPlannedVisit } from '../../domain/scheduling/createPlannedVisit';
import { findCoveringPrescription } from '../../domain/visits/actChecklist';
import type { ActionContext } from '../Action';

export interface NewVisit {
  patientId: string;
  plannedAt: LocalDateTime;
  actCodes: string[];
}

/** Adds a visit that no prescription generated, and returns its id. */
export async function addVisit(
  { transaction }: ActionContext,
  { patientId, plannedAt, actCodes }: NewVisit,
): Promise<string> {
  const prescriptions = await listPrescriptions(transaction, patientId);
  const date = getDatePart(plannedAt);
  const plannedActs = actCodes.map(actCode => ({
    actCode,
    prescriptionId:
      findCoveringPrescription(prescriptions, actCode, date)?.id ?? null,
  }));
  const visit = createPlannedVisit({ patientId, plannedAt, plannedActs });
  await insertRecord(transaction, 'visit', visit);
  return visit.id;
}
