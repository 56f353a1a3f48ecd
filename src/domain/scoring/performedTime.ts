import type { Visit } from '../../api/schema';
import { compareText } from '../compareText';
import { countMinutesBetween, getDatePart } from '../dates';
import type { LocalDate, LocalDateTime } from '../dates';

const ON_SCHEDULE_MINUTES = 120;

type VisitTimes = Pick<Visit, 'plannedAt' | 'performedAt'>;

export function isOnSchedule(
  plannedAt: LocalDateTime,
  time: LocalDateTime,
): boolean {
  return Math.abs(countMinutesBetween(plannedAt, time)) <= ON_SCHEDULE_MINUTES;
}

/**
 * Returns the time that validating visit now would bill: the one that the nurse set, else now
 * within two hours of the planned time, else the planned time.
 */
export function resolvePerformedAt(
  { plannedAt, performedAt }: VisitTimes,
  now: LocalDateTime,
): LocalDateTime {
  return performedAt ?? (isOnSchedule(plannedAt, now) ? now : plannedAt);
}

/** The time under which the round lists the visit. */
export function getCareTime(visit: VisitTimes): LocalDateTime {
  return visit.performedAt ?? visit.plannedAt;
}

export function getCareDate(visit: VisitTimes): LocalDate {
  return getDatePart(getCareTime(visit));
}

/** Orders visits alike on every phone. */
export function compareByCareTime(left: Visit, right: Visit): number {
  return (
    compareText(getCareTime(left), getCareTime(right)) ||
    compareText(left.plannedAt, right.plannedAt) ||
    compareText(left.id, right.id)
  );
}
