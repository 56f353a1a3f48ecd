import type { UseFormReturn } from 'react-hook-form';
import type {
  PrescriptionFormInput,
  PrescriptionFormValues,
} from '../../domain/prescriptions/prescriptionFormSchema';

export interface PrescriptionFormProps {
  form: UseFormReturn<PrescriptionFormInput, unknown, PrescriptionFormValues>;
}
