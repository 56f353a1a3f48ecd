import type { CareLocation } from '../../api/schema';
import { listPrescriptions } from '../../database/repositories/prescriptions';
import { insertRecord } from '../../database/writeRecords';
import { getDatePart } from '../../domain/dates';
import type { LocalDateTime } from '../../domain/dates';
import { createPlannedVisit } from '../../domain/scheduling/createPlannedVisit';
import { createVisitAct } from '../../domain/visits/actChecklist';
import type { ActionContext } from '../Action';
import { rescoreDates } from '../billing/rescoreDrafts';

export interface NewVisit {
  patientId: string;
  plannedAt: LocalDateTime;
  actCodes: string[];
  careLocation?: CareLocation;
}

/** Adds a visit that no prescription generated, and returns its id. */
export async function addVisit(
  context: ActionContext,
  { patientId, plannedAt, actCodes, careLocation = 'home' }: NewVisit,
): Promise<string> {
  const prescriptions = await listPrescriptions(context.transaction, patientId);
  const date = getDatePart(plannedAt);
  const plannedActs = actCodes.map(actCode =>
    createVisitAct(actCode, prescriptions, date),
  );
  const visit = createPlannedVisit({
    patientId,
    plannedAt,
    plannedActs,
    careLocation,
  });
  await insertRecord(context.transaction, 'visit', visit);
  await rescoreDates(context, [date]);
  return visit.id;
}
