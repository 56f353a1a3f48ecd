import type { Visit } from '../../api/schema';
import type { LocalDate } from '../dates';
import { addWorkingDays } from '../scoring/holidays';
import { getCareDate } from '../scoring/performedTime';
import { includesDailyFee } from '../scoring/VisitFacts';
import type { VisitFacts } from '../scoring/VisitFacts';
import { createFinding, linkToVisit } from './Finding';
import type { Finding } from './Finding';

export function checkVisitIsPast(visit: Visit, today: LocalDate): Finding[] {
  const date = getCareDate(visit);
  const fix = linkToVisit(visit, 'performedAt');
  return date > today ? [createFinding('future_visit', { date }, fix)] : [];
}

export function checkDistance({ visit, table }: VisitFacts): Finding[] {
  const limit = table.checks.maxRoundTripKm;
  return visit.travel !== null && visit.travel.roundTripKm > limit
    ? [createFinding('distance_high', { limit }, linkToVisit(visit, 'travel'))]
    : [];
}

/** Reports a daily fee that no visit of the day has validated, and that no visit still to come plans. */
export function checkDailyFeeIsBilled(
  { isDailyFeeDay, dayVisits, table, visit, date }: VisitFacts,
  today: LocalDate,
): Finding[] {
  const hasDailyFee = dayVisits.some(other =>
    other.status === 'validated'
      ? includesDailyFee(table, other.performedActs)
      : date >= today && includesDailyFee(table, other.plannedActs),
  );
  const fix = linkToVisit(visit, 'performedActs');
  return isDailyFeeDay && !hasDailyFee
    ? [createFinding('daily_fee_unbilled', { date }, fix)]
    : [];
}

// Code de la sécurité sociale, article R161-47.
export function checkSendDeadline(
  { table, date, visit }: VisitFacts,
  today: LocalDate,
): Finding[] {
  const limit = table.checks.sendWithinWorkingDays;
  const isLate =
    today > date && today > addWorkingDays(table.holidays, date, limit);
  const fix = linkToVisit(visit, 'performedAt');
  return isLate ? [createFinding('claim_late', { limit }, fix)] : [];
}
