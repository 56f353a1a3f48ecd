import type { Patient, Travel, TravelZone } from '../../api/schema';
import type { ScoredVisit } from '../scoring/scoreDay';
import { sumAmountCents } from '../scoring/scoredLines';
import { scoreVisit } from '../scoring/scoreVisit';
import type { ScoringInput } from '../scoring/ScoringInput';
import { listBilledPrescriptions } from '../scoring/VisitFacts';
import { createFinding, linkToPrescription } from './Finding';
import type { Finding, FindingCode } from './Finding';

function computeGainCents(
  { input, table, lines }: ScoredVisit,
  changes: Partial<ScoringInput>,
): number {
  return (
    scoreVisit({ ...input, ...changes }, table).totalCents -
    sumAmountCents(lines)
  );
}

/** Without a known distance, the suggestion is the flat allowance alone. */
export function getSuggestedTravel(
  patient: Patient,
  defaultZone: TravelZone,
): Travel {
  return patient.usualTravel ?? { zone: defaultZone, roundTripKm: 0 };
}

export function suggestTravel(
  visits: ScoredVisit[],
  travel: Travel,
): Finding[] {
  const gains = visits
    .filter(({ visit }) => visit.travel === null)
    .map(scored => ({
      visitId: scored.visit.id,
      amountCents: computeGainCents(scored, {
        travel: { ...travel, isSharedTrip: scored.tripCarrier !== null },
      }),
    }))
    .filter(gain => gain.amountCents > 0);
  if (gains.length === 0) {
    return [];
  }
  const visitIds = gains.map(gain => gain.visitId);
  return [
    createFinding(
      'travel_missing',
      { amountCents: sumAmountCents(gains) },
      { kind: 'add_travel', visitIds, travel },
    ),
  ];
}

function suggestPrescriptionFlag(
  scored: ScoredVisit,
  flag: 'requiresDailyCare' | 'requiresNightCare',
  code: FindingCode,
): Finding[] {
  const [prescription] = listBilledPrescriptions(
    scored.acts.filter(({ act }) => !act.limits.hasNoTimeSurcharge),
  );
  const amountCents = computeGainCents(scored, {
    prescription: { ...scored.input.prescription, [flag]: true },
  });
  return prescription && amountCents > 0
    ? [
        createFinding(
          code,
          { amountCents },
          linkToPrescription(prescription, flag),
        ),
      ]
    : [];
}

export function suggestDailyCare(scored: ScoredVisit): Finding[] {
  return suggestPrescriptionFlag(
    scored,
    'requiresDailyCare',
    'sunday_not_prescribed',
  );
}

export function suggestNightCare(scored: ScoredVisit): Finding[] {
  return suggestPrescriptionFlag(
    scored,
    'requiresNightCare',
    'night_not_prescribed',
  );
}
