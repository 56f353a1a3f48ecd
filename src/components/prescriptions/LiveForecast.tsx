import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Patient, Prescription } from '../../api/schema';
import { createId } from '../../domain/identifiers/recordIds';
import {
  prescriptionFormSchema,
  toNewPrescription,
} from '../../domain/prescriptions/prescriptionFormSchema';
import { useServices } from '../../hooks/useRuntime';
import { PrescriptionForecast } from '../billing/PrescriptionForecast';
import type { PrescriptionFormProps } from './PrescriptionFormProps';

interface LiveForecastProps extends PrescriptionFormProps {
  patient: Patient;
  /** Null for a new prescription. */
  edited: Prescription | null;
}

/** The forecast of what form holds, as soon as it is valid. */
export function LiveForecast({
  form,
  patient,
  edited,
}: LiveForecastProps): ReactElement | null {
  const { clock } = useServices();
  // Stable values, so that a render alone does not run the forecast again.
  const [{ id, now }] = useState(() => ({
    id: createId(),
    now: clock.getNow(),
  }));
  const values = prescriptionFormSchema.safeParse(
    useWatch({ control: form.control }),
  ).data;
  if (values === undefined) {
    return null;
  }
  const prescription = edited
    ? { ...edited, ...values }
    : { ...toNewPrescription(patient.id, values, now), id };
  return <PrescriptionForecast patient={patient} prescription={prescription} />;
}
