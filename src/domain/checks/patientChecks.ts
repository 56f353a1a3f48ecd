import type { InvoiceLine, Patient } from '../../api/schema';
import { getDatePart } from '../dates';
import { validateSsn } from '../identifiers/validateSsn';
import { FULL_PERCENT } from '../scoring/scoredLines';
import { createFinding, linkToPatient } from './Finding';
import type { Finding } from './Finding';

export function checkSsnKey(patient: Patient): Finding[] {
  return validateSsn(patient.ssn) === 'valid'
    ? []
    : [createFinding('ssn_invalid', {}, linkToPatient('ssn'))];
}

export function checkFundCode(patient: Patient): Finding[] {
  return patient.fundCode === null
    ? [createFinding('fund_code_missing', {}, linkToPatient('fundCode'))]
    : [];
}

export function checkMemberNumber(
  patient: Patient,
  patientShareCents: number,
): Finding[] {
  if (patient.memberNo !== null || patientShareCents === 0) {
    return [];
  }
  return [
    createFinding(
      'member_number_missing',
      { amountCents: patientShareCents },
      linkToPatient('memberNo'),
    ),
  ];
}

export function checkCoverDates(
  { memberNo, coverStartOn, coverEndOn }: Patient,
  lines: InvoiceLine[],
): Finding[] {
  if (memberNo === null) {
    return [];
  }
  const insuredDates = lines
    .filter(line => line.amountCents > 0 && line.fundRatePercent < FULL_PERCENT)
    .map(line => getDatePart(line.performedAt));
  if (coverStartOn !== null && insuredDates.some(date => date < coverStartOn)) {
    const fix = linkToPatient('coverStartOn');
    return [createFinding('cover_not_started', { date: coverStartOn }, fix)];
  }
  if (coverEndOn !== null && insuredDates.some(date => date > coverEndOn)) {
    const fix = linkToPatient('coverEndOn');
    return [createFinding('cover_ended', { date: coverEndOn }, fix)];
  }
  return [];
}
