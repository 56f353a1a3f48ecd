import type { UseFormReturn } from 'react-hook-form';
import type {
  PatientFormInput,
  PatientFormValues,
} from '../../domain/patients/patientFormSchema';

export interface PatientFormProps {
  form: UseFormReturn<PatientFormInput, unknown, PatientFormValues>;
}
