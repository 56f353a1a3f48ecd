import type { Patient } from '../../api/schema';
import { validateSsn } from '../identifiers/validateSsn';
import type { ScoredVisit } from '../scoring/scoreDay';
import { computeShares } from '../scoring/shares';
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

export function checkCoverDates({
  patient,
  date,
  lines,
}: ScoredVisit): Finding[] {
  const { memberNo, coverStartOn, coverEndOn } = patient;
  if (
    memberNo === null ||
    computeShares(lines, 'complementary').complementaryShareCents === 0
  ) {
    return [];
  }
  if (coverStartOn !== null && date < coverStartOn) {
    return [
      createFinding(
        'cover_not_started',
        { date: coverStartOn },
        linkToPatient('coverStartOn'),
      ),
    ];
  }
  if (coverEndOn !== null && date > coverEndOn) {
    return [
      createFinding(
        'cover_ended',
        { date: coverEndOn },
        linkToPatient('coverEndOn'),
      ),
    ];
  }
  return [];
}
