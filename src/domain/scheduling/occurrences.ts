import type { CareLocation, Prescription, VisitAct } from '../../api/schema';
import { addLocalDays, joinDateAndTime } from '../dates';
import type { LocalDate, LocalDateTime } from '../dates';
import { groupBy } from '../groupBy';
import { getEndOn, listDueActs } from './carePeriod';

/** One prescribed act at one time. */
export interface Occurrence extends VisitAct {
  slotAt: LocalDateTime;
  careLocation: CareLocation;
}

/** Returns what prescription plans on fromDate and later. */
export function listOccurrences(
  prescription: Prescription,
  fromDate: LocalDate,
): Occurrence[] {
  const { id: prescriptionId, careLocation, startOn } = prescription;
  const firstDate = fromDate > startOn ? fromDate : startOn;
  const endOn = getEndOn(prescription);
  const occurrences: Occurrence[] = [];
  for (let date = firstDate; date < endOn; date = addLocalDays(date, 1)) {
    // Acts of one code stay together, so a visit's order does not depend on which of them it holds.
    const actsByCode = groupBy(
      listDueActs(prescription, date),
      act => act.actCode,
    );
    for (const { actCode, times } of [...actsByCode.values()].flat()) {
      for (const time of times) {
        const slotAt = joinDateAndTime(date, time);
        occurrences.push({ actCode, prescriptionId, slotAt, careLocation });
      }
    }
  }
  return occurrences;
}
