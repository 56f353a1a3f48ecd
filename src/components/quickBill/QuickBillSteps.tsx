import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { saveQuickBill } from '../../actions/visits/saveQuickBill';
import { deleteUnfinishedQuickBill } from '../../actions/visits/unfinishedQuickBills';
import { toLocalDateTime } from '../../domain/dates';
import { toNewPrescription } from '../../domain/prescriptions/prescriptionFormSchema';
import type { PrescriptionFormValues } from '../../domain/prescriptions/prescriptionFormSchema';
import { getDefaultTravel } from '../../domain/visits/careEntries';
import type {
  QuickBillInput,
  QuickBillPatient,
} from '../../domain/visits/quickBillInput';
import { useEntryAction } from '../../hooks/useEntryAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { CareStep } from './CareStep';
import { PatientStep } from './PatientStep';
import { PrescriptionStep } from './PrescriptionStep';
import { QuickBillAutosave } from './QuickBillAutosave';
import { usePatientChoice } from './usePatientChoice';
import { useQuickPrescription } from './useQuickPrescription';

/** Holds the input of all three steps, so that going back loses none of it. */
export const QuickBillSteps = memo(function QuickBillStepsContent({
  initialInput,
}: {
  initialInput: QuickBillInput;
}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const {
    runAction,
    services: { clock },
  } = useRuntime();
  const deleteInput = useEntryAction(deleteUnfinishedQuickBill);
  const { id } = initialInput;
  const [subject, setSubject] = useState(initialInput.subject);
  const [isOnPrescription, setIsOnPrescription] = useState(
    initialInput.isOnPrescription,
  );
  const [care, setCare] = useState(initialInput.care);
  const [isSaved, setIsSaved] = useState(false);

  function choosePatient(choice: QuickBillPatient): void {
    const travel = getDefaultTravel(care.details, choice.patient);
    // The time of an interrupted bill is not that of another patient's care.
    const isTimeStale =
      !choice.isNewPatient &&
      choice.patient.id !== initialInput.subject?.patient.id &&
      care.details.performedAt === initialInput.care.details.performedAt;
    const performedAt = isTimeStale
      ? toLocalDateTime(clock.getNow())
      : care.details.performedAt;
    setSubject(choice);
    setCare({ ...care, details: { ...care.details, travel, performedAt } });
  }

  async function saveBill(
    values: PrescriptionFormValues | null,
  ): Promise<void> {
    if (subject !== null) {
      const invoiceId = await runAction(saveQuickBill, {
        ...subject,
        ...care,
        inputId: id,
        prescription:
          values &&
          toNewPrescription(subject.patient.id, values, clock.getNow()),
      });
      setIsSaved(true);
      navigation.replace('BillReview', { invoiceId });
    }
  }

  const patientChoice = usePatientChoice(
    initialInput.newPatient,
    choosePatient,
  );
  const prescription = useQuickPrescription(
    initialInput.prescription,
    care.details,
    saveBill,
  );
  const finishCare = useTask(async (prescribedCodes: string[]) => {
    if (prescribedCodes.length === 0) {
      await saveBill(null);
    } else {
      prescription.prescribeActs(prescribedCodes);
      setIsOnPrescription(true);
    }
  });
  const hasInput = patientChoice.hasInput || care.actCodes.length > 0;
  const isSaving = finishCare.isRunning || prescription.submit.isRunning;

  return (
    <>
      {subject === null && <PatientStep choice={patientChoice} />}
      {subject !== null && !isOnPrescription && (
        <CareStep
          patient={subject.patient}
          care={care}
          isSaving={isSaving}
          onChange={setCare}
          onBack={() => setSubject(null)}
          onContinue={finishCare.run}
        />
      )}
      {subject !== null && isOnPrescription && (
        <PrescriptionStep
          patient={subject.patient}
          performedAt={care.details.performedAt}
          prescription={prescription}
          onBack={() => setIsOnPrescription(false)}
        />
      )}
      {!isSaving && !isSaved && (
        <>
          <QuickBillAutosave
            steps={{ id, subject, isOnPrescription, care }}
            patientChoice={patientChoice}
            prescription={prescription}
            hasInput={hasInput}
          />
          <UnsavedChangesGuard
            isActive={hasInput}
            onDiscard={() => deleteInput(id)}
          />
        </>
      )}
    </>
  );
});
