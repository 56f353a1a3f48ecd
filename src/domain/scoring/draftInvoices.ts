import type {
  Invoice,
  InvoicePatient,
  InvoicePrescription,
  Patient,
  Prescription,
  Visit,
} from '../../api/schema';
import { NEW_INVOICE_FIELDS } from '../claims/newInvoiceFields';
import { compareText } from '../compareText';
import { hasFrozenLines } from './BillingRecords';
import { getCareDate } from './performedTime';
import type { ScoredVisit } from './scoreDay';
import { computeShares } from './shares';

/** A stored draft, with the current records that it bills. */
export interface DraftFacts {
  invoice: Invoice;
  patient: Patient;
  prescriptions: Prescription[];
  /** In time order. */
  visits: Visit[];
  /** Those of visits that have a tariff and are not frozen. */
  scoredVisits: ScoredVisit[];
}

export function copyPatientIdentity(patient: Patient): InvoicePatient {
  return {
    lastName: patient.lastName,
    firstName: patient.firstName,
    birthDate: patient.birthDate,
    birthRank: patient.birthRank,
    ssn: patient.ssn,
    insuredName: patient.insuredName,
    fundCode: patient.fundCode,
    fundScheme: patient.fundScheme,
    complementaryId: patient.complementaryId,
    memberNo: patient.memberNo,
    fullExemption: patient.fullExemption,
  };
}

function copyPrescriptionIdentity(
  prescription: Prescription,
): InvoicePrescription {
  const { id, prescriberId, prescriberName, issuedOn, exemption } =
    prescription;
  return { id, prescriberId, prescriberName, issuedOn, exemption };
}

/** Returns a draft for visit that has not been scored yet. */
export function createEmptyDraft(
  id: string,
  visit: Visit,
  patient: Patient,
  now: Date,
): Invoice {
  return {
    ...NEW_INVOICE_FIELDS,
    ...computeShares([], 'patient'),
    id,
    patientId: patient.id,
    visitIds: [visit.id],
    careDate: getCareDate(visit),
    mode: 'degraded',
    tariffVersion: null,
    lines: [],
    patient: copyPatientIdentity(patient),
    prescriptions: [],
    createdAt: now.toISOString(),
  };
}

/**
 * Drops the visits that another phone has put on another invoice. A numbered invoice keeps its
 * visits, and so does a draft that would have none left, which sync deletes.
 */
function listOwnVisitIds(invoice: Invoice, visits: Visit[]): string[] {
  return invoice.number === null && visits.length > 0
    ? invoice.visitIds.filter(id => visits.some(visit => visit.id === id))
    : invoice.visitIds;
}

/** Returns the draft as it follows from the current records. */
export function rebuildDraft({
  invoice,
  patient,
  prescriptions,
  visits,
  scoredVisits,
}: DraftFacts): Invoice {
  const isFrozen = hasFrozenLines(invoice);
  const lines = isFrozen
    ? invoice.lines
    : scoredVisits.flatMap(scored => scored.lines);
  const prescriptionIds = new Set(lines.map(line => line.prescriptionId));
  const billsInsurer =
    patient.memberNo !== null && !invoice.billsRemainderToPatient;
  return {
    ...invoice,
    ...computeShares(lines, billsInsurer ? 'complementary' : 'patient'),
    visitIds: listOwnVisitIds(invoice, visits),
    lines,
    // The card that was read attests one SSN only.
    mode: patient.ssn === invoice.patient.ssn ? invoice.mode : 'degraded',
    careDate: visits[0] ? getCareDate(visits[0]) : invoice.careDate,
    tariffVersion: isFrozen
      ? invoice.tariffVersion
      : (scoredVisits[0]?.table.version ?? null),
    patient: copyPatientIdentity(patient),
    prescriptions: prescriptions
      .filter(({ id }) => prescriptionIds.has(id))
      .sort((left, right) => compareText(left.id, right.id))
      .map(copyPrescriptionIdentity),
  };
}
