import type {
  ActCountLimit,
  Patient,
  Prescription,
  Travel,
} from '../../api/schema';
import type { LocalDate } from '../dates';

/** A blocking finding prevents sending. A suggestion is money that the nurse may be entitled to. */
export type Severity = 'blocking' | 'advisory' | 'suggestion';

const SEVERITIES = {
  records_missing: 'blocking',
  no_tariff_for_date: 'blocking',
  no_tariff_for_territory: 'blocking',
  act_not_in_tariff: 'blocking',
  act_not_prescribed: 'blocking',
  before_prescription_start: 'blocking',
  after_prescription_end: 'blocking',
  during_suspension: 'blocking',
  per_day_exceeded: 'blocking',
  duplicate_act: 'blocking',
  future_visit: 'blocking',
  ssn_invalid: 'blocking',
  fund_code_missing: 'blocking',
  acts_exclusive_in_visit: 'blocking',
  acts_exclusive_on_day: 'blocking',
  act_not_alone: 'blocking',
  patient_too_young: 'blocking',
  patient_too_old: 'blocking',
  member_number_missing: 'advisory',
  cover_not_started: 'advisory',
  cover_ended: 'advisory',
  prescription_old: 'advisory',
  before_prescription_date: 'advisory',
  photo_missing: 'advisory',
  prescriber_check_digit: 'advisory',
  distance_high: 'advisory',
  count_exceeded: 'advisory',
  series_too_long: 'advisory',
  prior_agreement_needed: 'advisory',
  bsi_missing: 'advisory',
  daily_fee_unbilled: 'advisory',
  claim_late: 'advisory',
  visits_close: 'advisory',
  travel_on_pending_visit: 'advisory',
  travel_missing: 'suggestion',
  sunday_not_prescribed: 'suggestion',
  night_not_prescribed: 'suggestion',
} satisfies Record<string, Severity>;

export type FindingCode = keyof typeof SEVERITIES;

export type VisitField = 'performedActs' | 'performedAt' | 'travel';

/** Where the nurse resolves a finding. */
export type Fix =
  | { kind: 'patient'; field: keyof Patient }
  | { kind: 'prescription'; prescriptionId: string; field: keyof Prescription }
  | { kind: 'prescription_detail'; prescriptionId: string }
  | { kind: 'new_prescription' }
  | { kind: 'visit'; visitId: string; field: VisitField }
  | { kind: 'other_visit'; visitId: string }
  | { kind: 'profile' }
  | { kind: 'add_travel'; visitIds: string[]; travel: Travel };

/** What a finding's message quotes. */
export interface FindingValues {
  actCode?: string;
  otherActCode?: string;
  date?: LocalDate;
  limit?: number;
  period?: ActCountLimit['period'];
  amountCents?: number;
}

export interface Finding {
  code: FindingCode;
  severity: Severity;
  values: FindingValues;
  fixes: Fix[];
}

export function createFinding(
  code: FindingCode,
  values: FindingValues,
  ...fixes: Fix[]
): Finding {
  return { code, severity: SEVERITIES[code], values, fixes };
}

export function linkToPatient(field: keyof Patient): Fix {
  return { kind: 'patient', field };
}

export function linkToPrescription(
  { id }: Prescription,
  field: keyof Prescription,
): Fix {
  return { kind: 'prescription', prescriptionId: id, field };
}

export function linkToVisit({ id }: { id: string }, field: VisitField): Fix {
  return { kind: 'visit', visitId: id, field };
}

export function linkToOtherVisit({ id }: { id: string }): Fix {
  return { kind: 'other_visit', visitId: id };
}

/** Keeps the first of the findings with one cause, or the one with the highest amount. The next shows once it is fixed. */
export function deduplicateFindings(findings: Finding[]): Finding[] {
  const findingsByCause = new Map<string, Finding>();
  for (const finding of findings) {
    const { amountCents = 0, ...otherValues } = finding.values;
    const cause = JSON.stringify([finding.code, otherValues]);
    const kept = findingsByCause.get(cause);
    if (kept === undefined || amountCents > (kept.values.amountCents ?? 0)) {
      findingsByCause.set(cause, finding);
    }
  }
  return [...findingsByCause.values()];
}
