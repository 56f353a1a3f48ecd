import { useState } from 'react';
import type { QuickBillPatient } from '../../actions/visits/saveQuickBill';
import type { Patient } from '../../api/schema';
import { findPatientOfCard } from '../../database/repositories/cardPatients';
import {
  createPatientFormSchema,
  toNewPatient,
  toPatientFormInput,
} from '../../domain/patients/patientFormSchema';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { CardHolder } from '../../services/CardReader';
import { fillFromCard } from '../patients/fillFromCard';
import type { PatientFormProps } from '../patients/PatientFormProps';

export interface PatientChoice extends PatientFormProps {
  isCreating: boolean;
  setIsCreating: (isCreating: boolean) => void;
  pickPatient: (patient: Patient) => void;
  /** Picks the holder's record, or else opens the form filled from the card. */
  pickCardHolder: (holder: CardHolder) => void;
  submitForm: () => void;
}

/** The state of the patient step. A new patient is stored only with the bill. */
export function usePatientChoice(
  onChoose: (choice: QuickBillPatient) => void,
): PatientChoice {
  const { database, services } = useRuntime();
  const [isCreating, setIsCreating] = useState(false);
  const [cardHolder, setCardHolder] = useState<CardHolder | null>(null);
  const { form, submit } = useValidatedForm({
    schema: createPatientFormSchema(useToday()),
    defaultValues: toPatientFormInput(null),
    async onSubmit(values) {
      const patient = toNewPatient(values, services.clock.getNow());
      onChoose({ patient, isNewPatient: true, cardHolder });
    },
  });

  const pickCardHolder = useTask(async (holder: CardHolder) => {
    const patient = await findPatientOfCard(database.reader, holder);
    if (patient === null) {
      setCardHolder(holder);
      form.reset();
      fillFromCard(form, holder);
      setIsCreating(true);
    } else {
      onChoose({ patient, isNewPatient: false, cardHolder: holder });
    }
  });

  return {
    form,
    isCreating,
    setIsCreating,
    pickPatient: patient =>
      onChoose({ patient, isNewPatient: false, cardHolder: null }),
    pickCardHolder: pickCardHolder.run,
    submitForm: submit.run,
  };
}
