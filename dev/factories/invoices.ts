import type { Invoice, InvoiceLine, Patient } from '../../src/api/schema';
import { NEW_INVOICE_FIELDS } from '../../src/domain/claims/newInvoiceFields';
import { joinDateAndTime } from '../../src/domain/dates';
import { createId } from '../../src/domain/identifiers/recordIds';
import { copyPatientIdentity } from '../../src/domain/scoring/draftInvoices';
import { computeShares } from '../../src/domain/scoring/shares';

export function buildInvoiceLine(
  overrides: Partial<InvoiceLine> = {},
): InvoiceLine {
  return {
    visitId: createId(),
    performedAt: '2027-01-08T09:00',
    prescriptionId: null,
    kind: 'act',
    actCode: 'stoma_dressing',
    letterKey: 'AMI',
    coefficient: 3,
    unitRateCents: 335,
    percent: 100,
    rank: 1,
    amountCents: 1005,
    reason: 'only_act',
    fundRatePercent: 60,
    ...overrides,
  };
}

/** A draft with one line of 10.05 € per visit. Its total and shares follow its lines. */
export function buildInvoice(
  patient: Patient,
  overrides: Partial<Invoice> = {},
): Invoice {
  const { careDate = '2027-01-08', visitIds = [createId()] } = overrides;
  const performedAt = joinDateAndTime(careDate, '09:00');
  const lines =
    overrides.lines ??
    visitIds.map(visitId => buildInvoiceLine({ visitId, performedAt }));
  return {
    ...NEW_INVOICE_FIELDS,
    ...computeShares(
      lines,
      patient.memberNo === null ? 'patient' : 'complementary',
    ),
    id: createId(),
    patientId: patient.id,
    visitIds: [...new Set(lines.map(line => line.visitId))],
    careDate,
    mode: 'degraded',
    tariffVersion: '2026-11-06',
    lines,
    patient: copyPatientIdentity(patient),
    prescriptions: [],
    createdAt: `${careDate}T08:00:00.000Z`,
    ...overrides,
  };
}
