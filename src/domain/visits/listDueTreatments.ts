import type { Prescription, Treatment, Visit } from '../../api/schema';
import { countMinutesBetween, getDatePart, joinDateAndTime } from '../dates';
import type { LocalDate, LocalDateTime } from '../dates';
import { findSuspension } from '../scheduling/carePeriod';
import { isLoneTeleconsultation } from '../teleconsultation/teleconsultationActs';

type VisitSlot = Pick<Visit, 'id' | 'slotAt' | 'plannedAt'>;

/** A visit that was moved within its day keeps the treatments of its prescribed time. */
function getSlotTime({ slotAt, plannedAt }: VisitSlot): LocalDateTime {
  return slotAt !== null && getDatePart(slotAt) === getDatePart(plannedAt)
    ? slotAt
    : plannedAt;
}

/** Returns undefined only when visits is empty. */
export function findNearestVisit<Slot extends VisitSlot>(
  visits: Slot[],
  time: LocalDateTime,
): Slot | undefined {
  const getDistance = (visit: Slot): number =>
    Math.abs(countMinutesBetween(time, getSlotTime(visit)));
  return [...visits].sort(
    (first, second) =>
      getDistance(first) - getDistance(second) ||
      countMinutesBetween(getSlotTime(second), getSlotTime(first)) ||
      first.id.localeCompare(second.id),
  )[0];
}

export function listCurrentTreatments(
  prescription: Prescription,
  date: LocalDate,
): Treatment[] {
  const { startOn, endedOn, treatments } = prescription;
  const isInterrupted =
    (endedOn !== null && date >= endedOn) ||
    findSuspension(prescription, date) !== null;
  return date < startOn || isInterrupted
    ? []
    : treatments.filter(treatment => date <= treatment.endOn);
}

/**
 * A treatment without times is due at every visit. Otherwise each dose is due at the
 * nearest of sameDayVisits, the patient's visits of that day, so that none is left out.
 * A visit made only for a teleconsultation takes no dose.
 */
export function listDueTreatments(
  visit: Visit,
  sameDayVisits: Visit[],
  prescriptions: Prescription[],
): Treatment[] {
  if (isLoneTeleconsultation(visit)) {
    return [];
  }
  const date = getDatePart(visit.plannedAt);
  const candidates = [
    visit,
    ...sameDayVisits.filter(other => !isLoneTeleconsultation(other)),
  ];
  return prescriptions
    .flatMap(prescription => listCurrentTreatments(prescription, date))
    .filter(
      ({ times }) =>
        times.length === 0 ||
        times.some(
          time =>
            findNearestVisit(candidates, joinDateAndTime(date, time))?.id ===
            visit.id,
        ),
    );
}
