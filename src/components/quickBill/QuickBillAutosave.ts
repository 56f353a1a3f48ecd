import { useEffect } from 'react';
import {
  deleteUnfinishedQuickBill,
  storeUnfinishedQuickBill,
} from '../../actions/visits/unfinishedQuickBills';
import type { QuickBillInput } from '../../domain/visits/quickBillInput';
import { useEntryAction } from '../../hooks/useEntryAction';
import { useStableValue } from '../../hooks/useStableValue';
import type { PatientChoice } from './usePatientChoice';
import type { QuickPrescription } from './useQuickPrescription';

interface QuickBillAutosaveProps {
  steps: Omit<QuickBillInput, 'newPatient' | 'prescription'>;
  patientChoice: PatientChoice;
  prescription: QuickPrescription;
  hasInput: boolean;
}

/** Stores each change while it is mounted, so that killing the app loses none. */
export function QuickBillAutosave({
  steps,
  patientChoice: { form: patientForm, isCreating, cardHolder },
  prescription: { form: prescriptionForm, isSeries, prescribedCodes },
  hasInput,
}: QuickBillAutosaveProps): null {
  const storeInput = useEntryAction(storeUnfinishedQuickBill);
  const deleteInput = useEntryAction(deleteUnfinishedQuickBill);
  const state = useStableValue({
    ...steps,
    newPatient: { isCreating, cardHolder },
    prescription: { isSeries, prescribedCodes },
  });

  useEffect(() => {
    if (!hasInput) {
      deleteInput(state.id);
      return undefined;
    }
    function storeCurrentInput(): void {
      storeInput({
        ...state,
        newPatient: { ...state.newPatient, values: patientForm.getValues() },
        prescription: {
          ...state.prescription,
          values: prescriptionForm.getValues(),
        },
      });
    }
    storeCurrentInput();
    const listener = {
      formState: { values: true },
      callback: storeCurrentInput,
    };
    const subscriptions = [
      patientForm.subscribe(listener),
      prescriptionForm.subscribe(listener),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [hasInput, state, patientForm, prescriptionForm, storeInput, deleteInput]);
  return null;
}
