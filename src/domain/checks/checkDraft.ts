import type { TravelZone } from '../../api/schema';
import type { LocalDate } from '../dates';
import { hasFrozenLines } from '../scoring/BillingRecords';
import type { DraftFacts } from '../scoring/draftInvoices';
import { getCareDate } from '../scoring/performedTime';
import type { ScoredVisit } from '../scoring/scoreDay';
import {
  checkActsAreInTariff,
  checkAgeRange,
  checkDayExclusions,
  checkDuplicateActs,
  checkLoneActs,
  checkPerDayCount,
  checkVisitExclusions,
} from './actChecks';
import type { PastAct } from './actHistory';
import { createFinding, deduplicateFindings, linkToVisit } from './Finding';
import type { Finding } from './Finding';
import {
  checkActCounts,
  checkBsi,
  checkPriorAgreement,
  checkSeriesLength,
} from './historyChecks';
import {
  checkCoverDates,
  checkFundCode,
  checkMemberNumber,
  checkSsnKey,
} from './patientChecks';
import {
  applyToPrescriptions,
  checkActsArePrescribed,
  checkIssueDate,
  checkPhoto,
  checkPrescriberId,
  checkPrescriptionAge,
  checkPrescriptionEnd,
  checkPrescriptionStart,
  checkSuspension,
} from './prescriptionChecks';
import {
  getSuggestedTravel,
  suggestDailyCare,
  suggestTravel,
} from './suggestions';
import {
  checkCloseVisits,
  checkDailyFeeIsBilled,
  checkDistance,
  checkSendDeadline,
  checkTripCarrier,
  checkVisitIsPast,
} from './visitChecks';

export type VisitCheck = (scored: ScoredVisit, history: PastAct[]) => Finding[];

export interface CheckContext {
  today: LocalDate;
  history: PastAct[];
  defaultZone: TravelZone;
  isTerritoryUncovered: boolean;
}

/** The checks whose outcome is known as soon as the care is prescribed. */
export const EARLY_CHECKS: VisitCheck[] = [
  checkVisitExclusions,
  checkDayExclusions,
  checkLoneActs,
  checkAgeRange,
  checkActsAreInTariff,
  checkActCounts,
  checkSeriesLength,
  checkPriorAgreement,
  checkBsi,
  applyToPrescriptions(checkPrescriptionAge),
  applyToPrescriptions(checkIssueDate),
  applyToPrescriptions(checkPrescriberId),
  applyToPrescriptions(checkPhoto),
  suggestDailyCare,
];

const VISIT_CHECKS: VisitCheck[] = [
  checkActsArePrescribed,
  applyToPrescriptions(checkPrescriptionStart),
  applyToPrescriptions(checkPrescriptionEnd),
  applyToPrescriptions(checkSuspension),
  checkPerDayCount,
  checkDuplicateActs,
  checkCloseVisits,
  checkDistance,
  checkTripCarrier,
  ...EARLY_CHECKS,
];

function checkTariffExists(
  { invoice, visits, scoredVisits }: DraftFacts,
  context: CheckContext,
): Finding[] {
  const unscoredVisit = visits.find(
    ({ id }) => !scoredVisits.some(scored => scored.visit.id === id),
  );
  if (unscoredVisit === undefined || hasFrozenLines(invoice)) {
    return [];
  }
  if (context.isTerritoryUncovered) {
    return [createFinding('no_tariff_for_territory', {}, { kind: 'profile' })];
  }
  const date = getCareDate(unscoredVisit);
  const fix = linkToVisit(unscoredVisit, 'performedAt');
  return [createFinding('no_tariff_for_date', { date }, fix)];
}

function checkComplementaryCover({ invoice, patient }: DraftFacts): Finding[] {
  if (invoice.billsRemainderToPatient) {
    return [];
  }
  return [
    ...checkMemberNumber(patient, invoice.patientShareCents),
    ...checkCoverDates(patient, invoice.lines),
  ];
}

/** Runs every check on a draft whose invoice is up to date. */
export function checkDraft(
  draft: DraftFacts,
  context: CheckContext,
): Finding[] {
  const { invoice, patient, visits, scoredVisits } = draft;
  const { today, history, defaultZone } = context;
  const neverSentVisits = invoice.revision === 1 ? scoredVisits : [];
  return deduplicateFindings([
    ...checkTariffExists(draft, context),
    ...checkSsnKey(patient),
    ...checkFundCode(patient),
    ...checkComplementaryCover(draft),
    ...VISIT_CHECKS.flatMap(check =>
      scoredVisits.flatMap(scored => check(scored, history)),
    ),
    ...visits.flatMap(visit => checkVisitIsPast(visit, today)),
    ...scoredVisits.flatMap(scored => checkDailyFeeIsBilled(scored, today)),
    ...neverSentVisits.flatMap(scored => checkSendDeadline(scored, today)),
    ...suggestTravel(scoredVisits, getSuggestedTravel(patient, defaultZone)),
  ]);
}
