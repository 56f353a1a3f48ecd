import { dequal } from 'dequal';
import type {
  BilledIdentity,
  InvoicePatient,
  InvoicePrescription,
  InvoiceRejection,
} from '../../api/schema';
import { getRejectionCause } from './rejectCodes';
import type { RejectionCause } from './rejectCodes';

interface FieldsAtFault {
  patient?: (keyof InvoicePatient)[];
  prescription?: (keyof InvoicePrescription)[];
}

/** The fields that can cause each kind of rejection, the likeliest first. */
const FIELDS_BY_CAUSE: Record<RejectionCause, FieldsAtFault> = {
  exemption: { patient: ['fullExemption'], prescription: ['exemption'] },
  maternity: { prescription: ['exemption'] },
  rate: {
    patient: ['fundScheme', 'fullExemption'],
    prescription: ['exemption'],
  },
  prescriber: { prescription: ['prescriberId'] },
  prescriptionDate: { prescription: ['issuedOn', 'prescriberId'] },
  insuredPerson: { patient: ['fundCode', 'ssn'] },
  beneficiary: { patient: ['birthDate', 'birthRank', 'ssn', 'insuredName'] },
  complementaryCover: { patient: ['memberNo', 'complementaryId'] },
  nurseNumber: {},
  duplicate: {},
  unknown: {},
};

export type CorrectionTarget =
  | { record: 'patient'; field: keyof InvoicePatient }
  | {
      record: 'prescription';
      field: keyof InvoicePrescription;
      prescriptionId: string;
    }
  | { record: 'profile' };

/** Returns the field to open for a rejection, or null when the code points at none. */
export function findCorrectionTarget(
  rejection: InvoiceRejection,
  billed: BilledIdentity,
): CorrectionTarget | null {
  const cause = getRejectionCause(rejection);
  if (cause === 'nurseNumber') {
    return { record: 'profile' };
  }
  const exemptPrescription = billed.prescriptions.find(
    ({ exemption }) => exemption !== null,
  );
  if (
    cause === 'exemption' &&
    exemptPrescription &&
    !billed.patient.fullExemption
  ) {
    return {
      record: 'prescription',
      field: 'exemption',
      prescriptionId: exemptPrescription.id,
    };
  }
  const [patientField] = FIELDS_BY_CAUSE[cause].patient ?? [];
  if (patientField) {
    return { record: 'patient', field: patientField };
  }
  const [field] = FIELDS_BY_CAUSE[cause].prescription ?? [];
  const [prescription] = billed.prescriptions;
  return field && prescription
    ? { record: 'prescription', field, prescriptionId: prescription.id }
    : null;
}

/** True when current repeats every value that can have caused the rejection of rejected. */
export function isCauseUnchanged(
  rejection: InvoiceRejection,
  rejected: BilledIdentity,
  current: BilledIdentity,
): boolean {
  const fields = FIELDS_BY_CAUSE[getRejectionCause(rejection)];
  const listValues = ({
    patient,
    prescriptions,
  }: BilledIdentity): unknown[] => [
    ...(fields.patient ?? []).map(field => patient[field]),
    ...(fields.prescription ?? []).map(
      field => new Set(prescriptions.map(prescription => prescription[field])),
    ),
  ];
  const rejectedValues = listValues(rejected);
  return (
    rejectedValues.length > 0 && dequal(rejectedValues, listValues(current))
  );
}
