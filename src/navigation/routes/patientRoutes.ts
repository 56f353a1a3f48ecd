import type { Patient, Prescription } from '../../api/schema';
import type { ScreenMap } from '../types';

export type PatientRoutes = {
  PatientForm: { patientId?: string; focusField?: keyof Patient } | undefined;
  PatientDetail: { patientId: string };
  PrescriptionForm: {
    patientId: string;
    prescriptionId?: string;
    focusField?: keyof Prescription;
  };
  PrescriptionDetail: { prescriptionId: string };
};

export const patientScreens: Partial<ScreenMap<PatientRoutes>> = {};
