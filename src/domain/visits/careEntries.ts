import { dequal } from 'dequal';
import type { Patient, Travel, Visit } from '../../api/schema';
import type { LocalDateTime } from '../dates';

/** What the nurse enters during a visit. */
export type CareEntries = Pick<
  Visit,
  | 'performedActs'
  | 'givenTreatments'
  | 'performedAt'
  | 'careLocation'
  | 'travel'
  | 'isUrgent'
>;

/** When, where and how the care was given. */
export interface CareDetails extends Pick<
  Visit,
  'careLocation' | 'travel' | 'isUrgent'
> {
  performedAt: LocalDateTime;
}

type TravelHabit = Pick<Patient, 'usualTravel'>;

export function getDefaultTravel(
  { careLocation }: Pick<Visit, 'careLocation'>,
  patient: TravelHabit,
): Travel | null {
  return careLocation === 'home' ? patient.usualTravel : null;
}

/** Until care is entered, a visit follows the patient's usual travel. */
export function getVisitTravel(
  visit: Visit,
  patient: TravelHabit,
): Travel | null {
  return visit.status === 'planned'
    ? (visit.travel ?? getDefaultTravel(visit, patient))
    : visit.travel;
}

export function hasEnteredCare(entries: CareEntries): boolean {
  return (
    entries.performedActs.length > 0 ||
    entries.givenTreatments.length > 0 ||
    entries.performedAt !== null ||
    entries.isUrgent
  );
}

/**
 * Returns visit with changes applied. An open visit is `done` while it holds an entry, and
 * `planned` again once the last one is withdrawn, so that a stray tap leaves no trace.
 */
export function applyCareChanges(
  visit: Visit,
  patient: TravelHabit,
  changes: Partial<CareEntries>,
): Visit {
  const careLocation = changes.careLocation ?? visit.careLocation;
  const isRelocated = careLocation !== visit.careLocation;
  const defaultTravel = getDefaultTravel({ careLocation }, patient);
  const travel = isRelocated ? defaultTravel : getVisitTravel(visit, patient);
  const updated = { ...visit, travel, ...changes };

  if (visit.status === 'validated') {
    return updated;
  }
  const hasEntries =
    hasEnteredCare(updated) ||
    isRelocated ||
    !dequal(updated.travel, defaultTravel);
  return hasEntries
    ? { ...updated, status: 'done' }
    : { ...updated, status: 'planned', travel: null };
}
