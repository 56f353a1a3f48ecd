import type { Patient } from '../../api/schema';
import { getDatePart } from '../dates';
import type { LocalDateTime } from '../dates';
import { createId } from '../identifiers/recordIds';
import { toPatientFormInput } from '../patients/patientFormSchema';
import type { PatientFormInput } from '../patients/patientFormSchema';
import { createPrescriptionFormInput } from '../prescriptions/prescriptionFormSchema';
import type { PrescriptionFormInput } from '../prescriptions/prescriptionFormSchema';
import type { CareDetails } from './careEntries';

export interface QuickBillPatient {
  patient: Patient;
  isNewPatient: boolean;
  /** Set when the patient was read from a card. */
  cardHolder: { ssn: string } | null;
}

export interface QuickBillCare {
  actCodes: string[];
  details: CareDetails;
  /** The nurse has a prescription to record, although none of the acts lacks one. */
  hasNewPrescription: boolean;
}

/** All that the nurse has entered in Quick bill, valid or not. */
export interface QuickBillInput {
  id: string;
  /** Null on the patient step. */
  subject: QuickBillPatient | null;
  isOnPrescription: boolean;
  newPatient: {
    isCreating: boolean;
    cardHolder: QuickBillPatient['cardHolder'];
    values: PatientFormInput;
  };
  care: QuickBillCare;
  prescription: {
    isSeries: boolean;
    prescribedCodes: string[];
    values: PrescriptionFormInput;
  };
}

export function createQuickBillInput(
  patient: Patient | null,
  now: LocalDateTime,
): QuickBillInput {
  return {
    id: createId(),
    subject: patient && { patient, isNewPatient: false, cardHolder: null },
    isOnPrescription: false,
    newPatient: {
      isCreating: false,
      cardHolder: null,
      values: toPatientFormInput(null),
    },
    care: {
      actCodes: [],
      hasNewPrescription: false,
      details: {
        performedAt: now,
        careLocation: 'home',
        travel: patient?.usualTravel ?? null,
        isUrgent: false,
      },
    },
    prescription: {
      isSeries: false,
      prescribedCodes: [],
      values: {
        ...createPrescriptionFormInput(getDatePart(now)),
        durationDays: '1',
      },
    },
  };
}
