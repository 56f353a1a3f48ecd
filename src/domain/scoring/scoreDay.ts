import type { InvoiceLine, Visit } from '../../api/schema';
import { buildInvoiceLines } from './buildInvoiceLines';
import { compareByCareTime } from './performedTime';
import { scoreVisit } from './scoreVisit';
import type { SameDayFacts, ScoringInput } from './ScoringInput';
import { countSiteTrips, mapTripCarriers } from './sharedTrips';
import type { FrozenLines } from './sharedTrips';
import { isDailyFee } from './tariffTables';
import { listBilledPrescriptions } from './VisitFacts';
import type { VisitFacts } from './VisitFacts';

export interface ScoredVisit extends VisitFacts {
  /** The visit to another patient at this address that bills this trip. */
  tripCarrier: Visit | null;
  /** The patient's visits of the day that take precedence: frozen ones, and earlier drafts. */
  precedingVisits: Visit[];
  input: ScoringInput;
  lines: InvoiceLine[];
}

function sumKilometres(
  lines: InvoiceLine[],
): Pick<SameDayFacts, 'billedKm' | 'billedKmByPercent'> {
  const billedKmByPercent: Record<number, number> = {};
  let billedKm = 0;
  for (const { reason, percent, coefficient } of lines) {
    if (reason === 'kilometres' || reason === 'abated_kilometres') {
      billedKmByPercent[percent] =
        (billedKmByPercent[percent] ?? 0) + coefficient;
      billedKm += coefficient;
    }
  }
  return { billedKm, billedKmByPercent };
}

function buildSameDayFacts(
  facts: VisitFacts,
  nurseVisits: VisitFacts[],
  billedLines: ReadonlyMap<string, InvoiceLine[]>,
): SameDayFacts {
  const paidPatientLines = facts.dayVisits
    .flatMap(({ id }) => billedLines.get(id) ?? [])
    .filter(line => line.amountCents > 0);
  return {
    ...sumKilometres([...billedLines.values()].flat()),
    siteTripCount: countSiteTrips(nurseVisits, billedLines),
    isDailyFeeDay: facts.isDailyFeeDay,
    isDailyFeeBilled: paidPatientLines.some(
      line => line.reason === 'daily_fee',
    ),
    ifiCount: paidPatientLines.filter(line => line.letterKey === 'IFI').length,
  };
}

/** True for a daily fee that is billed alone, for a visit that was sent without it. */
function isFeeSupplement(
  { acts, performedAt }: VisitFacts,
  precedingVisits: Visit[],
): boolean {
  return (
    acts.every(({ act }) => isDailyFee(act)) &&
    precedingVisits.some(visit => visit.performedAt === performedAt)
  );
}

function buildScoringInput(
  facts: VisitFacts,
  {
    tripCarrier,
    precedingVisits,
  }: Pick<ScoredVisit, 'tripCarrier' | 'precedingVisits'>,
  sameDay: SameDayFacts,
): ScoringInput {
  const { visit, patient, acts, performedAt } = facts;
  const prescriptions = listBilledPrescriptions(
    acts.filter(({ act }) => !act.limits.hasNoTimeSurcharge),
  );
  return {
    performedAt,
    actCodes: acts.map(({ act }) => act.code),
    careLocation: visit.careLocation,
    patient: {
      birthDate: patient.birthDate,
      isPalliative: patient.isPalliative,
    },
    prescription: {
      requiresNightCare: prescriptions.some(
        prescription => prescription.requiresNightCare,
      ),
      requiresDailyCare: prescriptions.some(
        prescription => prescription.requiresDailyCare,
      ),
      isUrgent: visit.isUrgent,
    },
    travel: visit.travel && {
      ...visit.travel,
      isSharedTrip: tripCarrier !== null,
    },
    sameDay,
    isSupplement: isFeeSupplement(facts, precedingVisits),
  };
}

/**
 * Scores the validated visits of one day that are not frozen. The daily fee, the IFI count and
 * the kilometre bands go first to frozen visits, then to the others in time order.
 */
export function scoreDay(
  dayVisits: VisitFacts[],
  frozenLines: FrozenLines,
): ScoredVisit[] {
  const orderedVisits = [...dayVisits].sort((left, right) =>
    compareByCareTime(left.visit, right.visit),
  );
  const tripCarriers = mapTripCarriers(orderedVisits, frozenLines);
  const billedLines = new Map(frozenLines);
  const scoredVisits: ScoredVisit[] = [];
  for (const facts of orderedVisits) {
    const { id, status } = facts.visit;
    if (status === 'validated' && !frozenLines.has(id)) {
      const tripCarrier = tripCarriers.get(id) ?? null;
      const precedingVisits = facts.dayVisits.filter(visit =>
        billedLines.has(visit.id),
      );
      const input = buildScoringInput(
        facts,
        { tripCarrier, precedingVisits },
        buildSameDayFacts(facts, dayVisits, billedLines),
      );
      const lines = buildInvoiceLines(
        facts,
        scoreVisit(input, facts.table).lines,
      );
      billedLines.set(id, lines);
      scoredVisits.push({
        ...facts,
        tripCarrier,
        precedingVisits,
        input,
        lines,
      });
    }
  }
  return scoredVisits;
}
