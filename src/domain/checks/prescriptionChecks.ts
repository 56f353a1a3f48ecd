import type { Prescription } from '../../api/schema';
import { countDaysBetween } from '../dates';
import { validatePrescriberId } from '../identifiers/validatePrescriberId';
import { findSuspension, getLastCareOn } from '../scheduling/carePeriod';
import { listBilledPrescriptions } from '../scoring/VisitFacts';
import type { VisitFacts } from '../scoring/VisitFacts';
import { createFinding, linkToPrescription, linkToVisit } from './Finding';
import type { Finding, Fix } from './Finding';

type PrescriptionCheck = (
  prescription: Prescription,
  facts: VisitFacts,
) => Finding[];

function linkToDetail({ id }: Prescription): Fix {
  return { kind: 'prescription_detail', prescriptionId: id };
}

/** Returns a check of a visit that applies check to each prescription that the visit bills. */
export function applyToPrescriptions(
  check: PrescriptionCheck,
): (facts: VisitFacts) => Finding[] {
  return facts =>
    listBilledPrescriptions(facts.acts).flatMap(prescription =>
      check(prescription, facts),
    );
}

export function checkActsArePrescribed({ acts, visit }: VisitFacts): Finding[] {
  const fixes: Fix[] = [
    { kind: 'new_prescription' },
    linkToVisit(visit, 'performedActs'),
  ];
  return acts
    .filter(
      ({ act, prescription }) =>
        act.requiresPrescription && prescription === null,
    )
    .map(({ act }) =>
      createFinding('act_not_prescribed', { actCode: act.code }, ...fixes),
    );
}

export function checkPrescriptionStart(
  prescription: Prescription,
  { date, visit }: VisitFacts,
): Finding[] {
  if (date >= prescription.startOn) {
    return [];
  }
  const fixes = [
    linkToVisit(visit, 'performedAt'),
    linkToPrescription(prescription, 'startOn'),
  ];
  return [
    createFinding(
      'before_prescription_start',
      { date: prescription.startOn },
      ...fixes,
    ),
  ];
}

export function checkPrescriptionEnd(
  prescription: Prescription,
  { date, visit }: VisitFacts,
): Finding[] {
  const lastCareOn = getLastCareOn(prescription);
  if (date <= lastCareOn) {
    return [];
  }
  const fixes = [
    linkToVisit(visit, 'performedAt'),
    prescription.endedOn === null
      ? linkToPrescription(prescription, 'durationDays')
      : linkToDetail(prescription),
  ];
  return [
    createFinding('after_prescription_end', { date: lastCareOn }, ...fixes),
  ];
}

export function checkSuspension(
  prescription: Prescription,
  { date, visit }: VisitFacts,
): Finding[] {
  const suspension = findSuspension(prescription, date);
  if (suspension === null) {
    return [];
  }
  const fixes = [linkToVisit(visit, 'performedAt'), linkToDetail(prescription)];
  return [
    createFinding('during_suspension', { date: suspension.endOn }, ...fixes),
  ];
}

export function checkPrescriptionAge(
  prescription: Prescription,
  { date }: VisitFacts,
): Finding[] {
  const { issuedOn, durationDays } = prescription;
  const fix = linkToPrescription(prescription, 'issuedOn');
  return countDaysBetween(issuedOn, date) > durationDays
    ? [createFinding('prescription_old', { date: issuedOn }, fix)]
    : [];
}

export function checkIssueDate(
  prescription: Prescription,
  { date }: VisitFacts,
): Finding[] {
  const { issuedOn } = prescription;
  const fix = linkToPrescription(prescription, 'issuedOn');
  return date < issuedOn
    ? [createFinding('before_prescription_date', { date: issuedOn }, fix)]
    : [];
}

export function checkPhoto(prescription: Prescription): Finding[] {
  const fix = linkToPrescription(prescription, 'photoIds');
  return prescription.photoIds.length === 0
    ? [createFinding('photo_missing', {}, fix)]
    : [];
}

export function checkPrescriberId(prescription: Prescription): Finding[] {
  const fix = linkToPrescription(prescription, 'prescriberId');
  return validatePrescriberId(prescription.prescriberId) ===
    'invalid_check_digit'
    ? [createFinding('prescriber_check_digit', {}, fix)]
    : [];
}
