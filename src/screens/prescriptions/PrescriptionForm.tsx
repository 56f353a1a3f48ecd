import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createPrescription } from '../../actions/prescriptions/createPrescription';
import { savePrescriptionEdits } from '../../actions/prescriptions/savePrescriptionEdits';
import type { Patient, Prescription } from '../../api/schema';
import { Button } from '../../components/Button';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { LiveForecast } from '../../components/prescriptions/LiveForecast';
import { PrescriptionFields } from '../../components/prescriptions/PrescriptionFields';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { LocalDate } from '../../domain/dates';
import { createRenewalInput } from '../../domain/prescriptions/createRenewalInput';
import {
  createPrescriptionFormInput,
  prescriptionFormSchema,
  toNewPrescription,
  toPrescriptionFormInput,
} from '../../domain/prescriptions/prescriptionFormSchema';
import type {
  PrescriptionFormInput,
  PrescriptionFormValues,
} from '../../domain/prescriptions/prescriptionFormSchema';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { showSuccessToast } from '../../utils/toasts';

export interface PrescriptionFormRecords {
  patient: Patient;
  edited: Prescription | null;
  renewed: Prescription | null;
}

interface PrescriptionFormProps extends PrescriptionFormRecords {
  title: string;
  focusField?: keyof Prescription;
}

function createFormInput(
  { edited, renewed }: PrescriptionFormRecords,
  today: LocalDate,
): PrescriptionFormInput {
  if (edited) {
    return toPrescriptionFormInput(edited);
  }
  return renewed
    ? createRenewalInput(renewed, today)
    : createPrescriptionFormInput(today);
}

export function PrescriptionForm({
  title,
  focusField,
  ...records
}: PrescriptionFormProps): ReactElement {
  const { t } = useTranslation(['prescriptions', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { runAction, services } = useRuntime();
  const today = useToday();
  const { patient, renewed } = records;
  const [original] = useState(records.edited);
  const [defaultValues] = useState(() => createFormInput(records, today));

  /** Returns the prescription's id. */
  async function savePrescription(
    values: PrescriptionFormValues,
  ): Promise<string> {
    if (original) {
      await runAction(savePrescriptionEdits, original, values);
      return original.id;
    }
    const prescription = toNewPrescription(
      patient.id,
      values,
      services.clock.getNow(),
    );
    await runAction(createPrescription, prescription);
    return prescription.id;
  }

  const { form, submit } = useValidatedForm({
    schema: prescriptionFormSchema,
    defaultValues,
    async onSubmit(values) {
      const prescriptionId = await savePrescription(values);
      showSuccessToast(t('form.saved'));
      if (renewed) {
        navigation.popTo('PrescriptionDetail', { prescriptionId });
      } else {
        navigation.goBack();
      }
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={formatFullName(patient)} />}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <PrescriptionFields
        form={form}
        patientId={patient.id}
        prescriptionId={original?.id}
        focusField={focusField}
      />
      <LiveForecast form={form} patient={patient} edited={original} />
      <UnsavedChangesGuard
        isActive={form.formState.isDirty && !submit.isRunning}
      />
    </Screen>
  );
}
