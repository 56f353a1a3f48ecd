import type { Patient, Prescription } from '../../api/schema';
import { PatientDetailScreen } from '../../screens/patients/PatientDetailScreen';
import { PatientFormScreen } from '../../screens/patients/PatientFormScreen';
import { PrescriptionDetailScreen } from '../../screens/prescriptions/PrescriptionDetailScreen';
import { PrescriptionFormScreen } from '../../screens/prescriptions/PrescriptionFormScreen';
import type { ScreenMap } from '../types';

export type PatientRoutes = {
  PatientForm: { patientId?: string; focusField?: keyof Patient } | undefined;
  PatientDetail: { patientId: string };
  PrescriptionForm: {
    patientId: string;
    /** The prescription to edit. */
    prescriptionId?: string;
    /** The prescription whose care a new one continues. */
    renewedPrescriptionId?: string;
    focusField?: keyof Prescription;
  };
  PrescriptionDetail: { prescriptionId: string };
};

export const patientScreens: ScreenMap<PatientRoutes> = {
  PatientForm: PatientFormScreen,
  PatientDetail: PatientDetailScreen,
  PrescriptionForm: PrescriptionFormScreen,
  PrescriptionDetail: PrescriptionDetailScreen,
};
