import type { InvoiceLine, Visit } from '../../api/schema';
import { compareText } from '../compareText';
import { buildInvoiceLines } from './buildInvoiceLines';
import { getCareTime } from './performedTime';
import { scoreVisit } from './scoreVisit';
import type { SameDayFacts, ScoringInput } from './ScoringInput';
import { mapTripCarriers } from './sharedTrips';
import type { FrozenLines } from './sharedTrips';
import { listBilledPrescriptions } from './VisitFacts';
import type { VisitFacts } from './VisitFacts';

export interface ScoredVisit extends VisitFacts {
  /** The visit to another patient of the household that bills this trip. */
  tripCarrier: Visit | null;
  /** The patient's visits of the day that take precedence: frozen ones, and earlier drafts. */
  precedingVisits: Visit[];
  input: ScoringInput;
  lines: InvoiceLine[];
}

function compareByCareTime(left: Visit, right: Visit): number {
  return (
    compareText(getCareTime(left), getCareTime(right)) ||
    compareText(left.plannedAt, right.plannedAt) ||
    compareText(left.id, right.id)
  );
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
  billedLines: ReadonlyMap<string, InvoiceLine[]>,
): SameDayFacts {
  const paidPatientLines = facts.dayVisits
    .flatMap(({ id }) => billedLines.get(id) ?? [])
    .filter(line => line.amountCents > 0);
  return {
    ...sumKilometres([...billedLines.values()].flat()),
    isDailyFeeDay: facts.isDailyFeeDay,
    isDailyFeeBilled: paidPatientLines.some(
      line => line.reason === 'daily_fee',
    ),
    ifiCount: paidPatientLines.filter(line => line.letterKey === 'IFI').length,
  };
}

function buildScoringInput(
  facts: VisitFacts,
  isSharedTrip: boolean,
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
    travel: visit.travel && { ...visit.travel, isSharedTrip },
    sameDay,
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
        tripCarrier !== null,
        buildSameDayFacts(facts, billedLines),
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
