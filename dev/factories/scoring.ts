import { getDatePart } from '../../src/domain/dates';
import type { ScoredLine } from '../../src/domain/scoring/scoredLines';
import { scoreVisit } from '../../src/domain/scoring/scoreVisit';
import type { VisitScore } from '../../src/domain/scoring/scoreVisit';
import type { ScoringInput } from '../../src/domain/scoring/ScoringInput';
import { loadTariffTable } from '../loadTariffTable';

type NestedField = 'patient' | 'prescription' | 'travel' | 'sameDay';

type ScoringOverrides = Partial<Omit<ScoringInput, NestedField>> & {
  [Field in NestedField]?: Partial<NonNullable<ScoringInput[Field]>>;
};

const KEYS_WITH_COEFFICIENT = ['AMI', 'AMX', 'TMI', 'DI', 'IK', 'IKM'];

/** Scores one AMI 3 act at an adult's home on a Friday morning, without travel, unless overrides says otherwise. */
export function scoreSampleVisit(overrides: ScoringOverrides): VisitScore {
  const input: ScoringInput = {
    performedAt: '2027-01-08T09:00',
    actCodes: ['enema'],
    careLocation: 'home',
    ...overrides,
    patient: {
      birthDate: '1950-03-14',
      isPalliative: false,
      ...overrides.patient,
    },
    prescription: {
      requiresNightCare: false,
      requiresDailyCare: false,
      isUrgent: false,
      ...overrides.prescription,
    },
    travel: overrides.travel
      ? {
          zone: 'plain',
          roundTripKm: 0,
          isSharedTrip: false,
          ...overrides.travel,
        }
      : null,
    sameDay: {
      billedKm: 0,
      isDailyFeeDay: false,
      isDailyFeeBilled: false,
      ifiCount: 0,
      ...overrides.sameDay,
    },
  };
  return scoreVisit(input, loadTariffTable(getDatePart(input.performedAt)));
}

/** Writes each paid line in nurses' notation, with its cents: `AMI 1/2 = 168` is an AMI 1 at half rate. */
export function formatPaidLines({ lines }: { lines: ScoredLine[] }): string[] {
  return lines
    .filter(line => line.amountCents > 0)
    .map(({ letterKey, coefficient, percent, amountCents }) => {
      const hasCoefficient =
        KEYS_WITH_COEFFICIENT.includes(letterKey) || coefficient !== 1;
      const scoring = hasCoefficient
        ? `${letterKey} ${coefficient}`
        : letterKey;
      return `${scoring}${percent === 50 ? '/2' : ''} = ${amountCents}`;
    });
}

/** Returns the paid lines of one kind of a sample visit. */
export function listPaidLines(
  kind: ScoredLine['kind'],
  overrides: ScoringOverrides,
): string[] {
  const { lines } = scoreSampleVisit(overrides);
  return formatPaidLines({ lines: lines.filter(line => line.kind === kind) });
}
