import type { Visit } from '../../api/schema';
import type { LocalDateTime } from '../dates';
import { createId, deriveId } from '../identifiers/recordIds';

export type PlannedVisitFields = Pick<
  Visit,
  'patientId' | 'plannedAt' | 'plannedActs'
> &
  Partial<Visit>;

/** Returns the id of the visit that a patient's prescriptions generate at slotAt. */
function deriveVisitId(patientId: string, slotAt: LocalDateTime): string {
  return deriveId('visit', patientId, slotAt);
}

/** Without fields.slotAt, the visit is one that the nurse added, and replanning leaves it unchanged. */
export function createPlannedVisit(fields: PlannedVisitFields): Visit {
  return {
    id: fields.slotAt
      ? deriveVisitId(fields.patientId, fields.slotAt)
      : createId(),
    slotAt: null,
    status: 'planned',
    performedActs: [],
    givenTreatments: [],
    performedAt: null,
    careLocation: 'home',
    travel: null,
    isUrgent: false,
    isPinned: false,
    tourMove: null,
    note: null,
    skipReason: null,
    validatedAt: null,
    invoiceId: null,
    ...fields,
  };
}
