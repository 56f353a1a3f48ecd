import { dequal } from 'dequal';
import { useState } from 'react';
import type { Patient } from '../../api/schema';
import { findPatientOfCard } from '../../database/repositories/cardPatients';
import {
  createPatientFormSchema,
  toNewPatient,
  toPatientFormInput,
} from '../../domain/patients/patientFormSchema';
import type {
  QuickBillInput,
  QuickBillPatient,
} from '../../domain/visits/quickBillInput';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { CardHolder } from '../../services/CardReader';
import { fillFromCard } from '../patients/fillFromCard';
import type { PatientFormProps } from '../patients/PatientFormProps';

export interface PatientChoice extends PatientFormProps {
  hasInput: boolean;
  isCreating: boolean;
  cardHolder: QuickBillPatient['cardHolder'];
  setIsCreating: (isCreating: boolean) => void;
  pickPatient: (patient: Patient) => void;
  /** Picks the holder's record, or else opens the form filled from the card. */
  pickCardHolder: (holder: CardHolder) => void;
  submitForm: () => void;
}

/** The state of the patient step. A new patient is stored only with the bill. */
export function usePatientChoice(
  initialState: QuickBillInput['newPatient'],
  onChoose: (choice: QuickBillPatient) => void,
): PatientChoice {
  const { database, services } = useRuntime();
  const [isCreating, setIsCreating] = useState(initialState.isCreating);
  const [cardHolder, setCardHolder] = useState(initialState.cardHolder);
  const { form, submit } = useValidatedForm({
    schema: createPatientFormSchema(useToday()),
    defaultValues: initialState.values,
    async onSubmit(values) {
      const patient = toNewPatient(values, services.clock.getNow());
      onChoose({ patient, isNewPatient: true, cardHolder });
    },
  });

  const pickCardHolder = useTask(async (holder: CardHolder) => {
    const patient = await findPatientOfCard(database.reader, holder);
    if (patient === null) {
      setCardHolder(holder);
      form.reset(toPatientFormInput(null));
      fillFromCard(form, holder);
      setIsCreating(true);
    } else {
      onChoose({ patient, isNewPatient: false, cardHolder: holder });
    }
  });

  return {
    form,
    hasInput:
      form.formState.isDirty ||
      !dequal(initialState.values, toPatientFormInput(null)),
    isCreating,
    cardHolder,
    setIsCreating,
    pickPatient: patient =>
      onChoose({ patient, isNewPatient: false, cardHolder: null }),
    pickCardHolder: pickCardHolder.run,
    submitForm: submit.run,
  };
}
