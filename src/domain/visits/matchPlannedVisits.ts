import { dequal } from 'dequal';
import type { Visit, VisitAct } from '../../api/schema';
import { addLocalMinutes } from '../dates';
import type { LocalDateTime } from '../dates';
import { findNearestVisit } from './listDueTreatments';
import { isVisitOpen } from './visitState';

// An extra injection in the morning must not take the evening's visit off the round.
const MAX_MINUTES_EARLY = 120;

interface UnplannedCare {
  acts: VisitAct[];
  performedAt: LocalDateTime;
  /** The prescription that is recorded together with this care. */
  newPrescriptionId: string | null;
}

interface VisitMatch {
  /** The planned visit that the care fulfils entirely, if any. */
  fulfilledVisit: Visit | undefined;
  /** The new prescription's visits that precede its first care, and so never took place. */
  missedVisits: Visit[];
}

/** dayVisits are the patient's visits on the day of care, in time order. */
export function matchPlannedVisits(
  dayVisits: Visit[],
  { acts, performedAt, newPrescriptionId }: UnplannedCare,
): VisitMatch {
  const candidates = dayVisits.filter(
    visit =>
      isVisitOpen(visit) &&
      [...visit.plannedActs, ...visit.performedActs].every(visitAct =>
        acts.some(act => dequal(act, visitAct)),
      ),
  );
  const newVisits = candidates.filter(
    ({ plannedActs }) =>
      newPrescriptionId !== null &&
      plannedActs.every(act => act.prescriptionId === newPrescriptionId),
  );
  const latestTime = addLocalMinutes(performedAt, MAX_MINUTES_EARLY);
  const fulfilledVisit =
    findNearestVisit(
      candidates.filter(visit => visit.plannedAt <= latestTime),
      performedAt,
    ) ?? newVisits[0];
  return {
    fulfilledVisit,
    missedVisits: newVisits.filter(
      visit =>
        fulfilledVisit !== undefined &&
        visit.plannedAt < fulfilledVisit.plannedAt,
    ),
  };
}
