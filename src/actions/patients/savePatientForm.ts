import type { Patient } from '../../api/schema';
import { toNewPatient } from '../../domain/patients/patientFormSchema';
import type { PatientFormValues } from '../../domain/patients/patientFormSchema';
import { pickChangedFields } from '../../domain/pickChangedFields';
import type { ActionContext } from '../Action';
import { createPatient } from './createPatient';
import { setHousehold } from './setHousehold';
import { updatePatient } from './updatePatient';

interface PatientEdit {
  /** The record as it was when the form opened. Null for a new patient. */
  original: Patient | null;
  values: PatientFormValues;
  /** Null leaves the household; undefined keeps it. */
  housemate?: Patient | null;
}

/** Returns the patient's id. */
export async function savePatientForm(
  context: ActionContext,
  { original, values, housemate }: PatientEdit,
): Promise<string> {
  const patient = original ?? toNewPatient(values, context.now);
  if (original === null) {
    await createPatient(context, patient);
  } else {
    await updatePatient(
      context,
      patient.id,
      pickChangedFields(original, values),
    );
  }
  if (housemate !== undefined) {
    await setHousehold(context, patient.id, housemate?.id ?? null);
  }
  return patient.id;
}
