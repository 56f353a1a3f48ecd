import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { saveQuickBill } from '../../actions/visits/saveQuickBill';
import type { QuickBillPatient } from '../../actions/visits/saveQuickBill';
import type { Patient } from '../../api/schema';
import { toLocalDateTime } from '../../domain/dates';
import { toNewPrescription } from '../../domain/prescriptions/prescriptionFormSchema';
import type { PrescriptionFormValues } from '../../domain/prescriptions/prescriptionFormSchema';
import { getDefaultTravel } from '../../domain/visits/careEntries';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { CareStep } from './CareStep';
import type { QuickBillCare } from './CareStep';
import { PatientStep } from './PatientStep';
import { PrescriptionStep } from './PrescriptionStep';
import { usePatientChoice } from './usePatientChoice';
import { useQuickPrescription } from './useQuickPrescription';

/** Holds the input of all three steps, so that going back loses none of it. */
export function QuickBillSteps({
  initialPatient,
}: {
  initialPatient: Patient | null;
}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const {
    runAction,
    services: { clock },
  } = useRuntime();
  const [subject, setSubject] = useState<QuickBillPatient | null>(
    initialPatient && {
      patient: initialPatient,
      isNewPatient: false,
      cardHolder: null,
    },
  );
  const [isOnPrescription, setIsOnPrescription] = useState(false);
  const [care, setCare] = useState<QuickBillCare>({
    actCodes: [],
    hasNewPrescription: false,
    details: {
      performedAt: toLocalDateTime(clock.getNow()),
      careLocation: 'home',
      travel: initialPatient?.usualTravel ?? null,
      isUrgent: false,
    },
  });

  function choosePatient(choice: QuickBillPatient): void {
    const travel = getDefaultTravel(care.details, choice.patient);
    setSubject(choice);
    setCare({ ...care, details: { ...care.details, travel } });
  }

  async function saveBill(
    values: PrescriptionFormValues | null,
  ): Promise<void> {
    if (subject !== null) {
      const invoiceId = await runAction(saveQuickBill, {
        ...subject,
        ...care,
        prescription:
          values &&
          toNewPrescription(subject.patient.id, values, clock.getNow()),
      });
      navigation.replace('BillReview', { invoiceId });
    }
  }

  const patientChoice = usePatientChoice(choosePatient);
  const prescription = useQuickPrescription(care.details, saveBill);
  const finishCare = useTask(async (prescribedCodes: string[]) => {
    if (prescribedCodes.length === 0) {
      await saveBill(null);
    } else {
      prescription.prescribeActs(prescribedCodes);
      setIsOnPrescription(true);
    }
  });
  const hasInput =
    patientChoice.form.formState.isDirty || care.actCodes.length > 0;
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
          patientId={subject.patient.id}
          prescription={prescription}
          onBack={() => setIsOnPrescription(false)}
        />
      )}
      <UnsavedChangesGuard isActive={hasInput && !isSaving} />
    </>
  );
}
