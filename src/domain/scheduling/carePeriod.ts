import type { PrescribedAct, Prescription, Suspension } from '../../api/schema';
import { addLocalDays, countDaysBetween, getIsoWeekday } from '../dates';
import type { LocalDate } from '../dates';

type CarePeriod = Pick<Prescription, 'startOn' | 'durationDays' | 'endedOn'>;

/** Returns the first day without care: ten days from the 1st end on the 11th. */
export function getEndOn({
  startOn,
  durationDays,
  endedOn,
}: CarePeriod): LocalDate {
  const prescribedEndOn = addLocalDays(startOn, durationDays);
  return endedOn !== null && endedOn < prescribedEndOn
    ? endedOn
    : prescribedEndOn;
}

export function getLastCareOn(period: CarePeriod): LocalDate {
  return addLocalDays(getEndOn(period), -1);
}

export function isWithinCarePeriod(
  period: CarePeriod,
  date: LocalDate,
): boolean {
  return period.startOn <= date && date < getEndOn(period);
}

export function findSuspension(
  { suspensions }: Pick<Prescription, 'suspensions'>,
  date: LocalDate,
): Suspension | null {
  return (
    suspensions.find(
      ({ startOn, endOn }) => startOn <= date && date <= endOn,
    ) ?? null
  );
}

export function isActiveOn(
  prescription: Prescription,
  date: LocalDate,
): boolean {
  return (
    isWithinCarePeriod(prescription, date) &&
    findSuspension(prescription, date) === null
  );
}

function isActDue(
  act: PrescribedAct,
  startOn: LocalDate,
  date: LocalDate,
): boolean {
  return act.intervalDays === null
    ? act.weekdays.includes(getIsoWeekday(date))
    : countDaysBetween(startOn, date) % act.intervalDays === 0;
}

/** Returns the acts that prescription plans on date. */
export function listDueActs(
  prescription: Prescription,
  date: LocalDate,
): PrescribedAct[] {
  return isActiveOn(prescription, date)
    ? prescription.acts.filter(act => isActDue(act, prescription.startOn, date))
    : [];
}

/** Returns suspensions in date order, with overlapping and adjacent periods joined. */
export function mergeSuspensions(suspensions: Suspension[]): Suspension[] {
  const sorted = [...suspensions].sort((left, right) =>
    left.startOn.localeCompare(right.startOn),
  );
  const merged: Suspension[] = [];
  for (const suspension of sorted) {
    const previous = merged[merged.length - 1];
    if (!previous || addLocalDays(previous.endOn, 1) < suspension.startOn) {
      merged.push({ ...suspension });
    } else if (previous.endOn < suspension.endOn) {
      previous.endOn = suspension.endOn;
    }
  }
  return merged;
}
