import type { Visit } from '../../api/schema';
import { countMinutesBetween } from '../dates';
import type { LocalDate } from '../dates';
import { addWorkingDays } from '../scoring/holidays';
import { getCareDate, getCareTime } from '../scoring/performedTime';
import type { ScoredVisit } from '../scoring/scoreDay';
import { includesDailyFee } from '../scoring/VisitFacts';
import type { VisitFacts } from '../scoring/VisitFacts';
import { checkDuplicateActs } from './actChecks';
import { createFinding, linkToOtherVisit, linkToVisit } from './Finding';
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

/** If the visit that carries the trip is skipped after this one is queued, neither bills it. */
export function checkTripCarrier({ tripCarrier }: ScoredVisit): Finding[] {
  return tripCarrier === null || tripCarrier.status === 'validated'
    ? []
    : [
        createFinding(
          'travel_on_pending_visit',
          {},
          linkToOtherVisit(tripCarrier),
        ),
      ];
}

/** NGAP articles 11B and 13: one visit recorded as two would bill two first acts and two trips. */
export function checkCloseVisits(scored: ScoredVisit): Finding[] {
  const { visit, dayVisits, performedAt, isDailyFeeDay, table, lines } = scored;
  const limit = table.travel.sharedTripGapMinutes;
  const closeVisit = dayVisits.find(
    other =>
      other.id !== visit.id &&
      Math.abs(countMinutesBetween(getCareTime(other), performedAt)) <= limit,
  );
  // Acts take no rank on a daily-fee day.
  const canOverbill =
    !isDailyFeeDay || lines.some(line => line.kind === 'travel');
  return closeVisit && canOverbill && checkDuplicateActs(scored).length === 0
    ? [createFinding('visits_close', { limit }, linkToOtherVisit(closeVisit))]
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
