import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { savePatientForm } from '../../actions/patients/savePatientForm';
import type { Patient } from '../../api/schema';
import { Button } from '../../components/Button';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { HouseholdField } from '../../components/patients/HouseholdField';
import { PatientFields } from '../../components/patients/PatientFields';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  createPatientFormSchema,
  toPatientFormInput,
} from '../../domain/patients/patientFormSchema';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootNavigation } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toasts';

interface PatientFormProps {
  title: string;
  /** Null for a new patient. */
  patient: Patient | null;
  focusField?: keyof Patient;
}

export function PatientForm({
  title,
  patient,
  focusField,
}: PatientFormProps): ReactElement {
  const { t } = useTranslation(['patients', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const [original] = useState(patient);
  const [housemate, setHousemate] = useState<Patient | null>();

  const { form, submit } = useValidatedForm({
    schema: createPatientFormSchema(useToday()),
    defaultValues: toPatientFormInput(original),
    async onSubmit(values) {
      const patientId = await runAction(savePatientForm, {
        original,
        values,
        housemate,
      });
      showSuccessToast(t('form.saved'));
      if (original === null) {
        navigation.replace('PatientDetail', { patientId });
      } else {
        navigation.goBack();
      }
    },
  });
  const isDirty = form.formState.isDirty || housemate !== undefined;

  function changeHousemate(newHousemate: Patient | null): void {
    setHousemate(newHousemate);
    if (newHousemate !== null && form.getValues('address') === '') {
      form.setValue('address', newHousemate.address);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <PatientFields
        form={form}
        patientId={original?.id}
        focusField={focusField}
      />
      <HouseholdField
        patient={patient}
        housemate={housemate}
        onChange={changeHousemate}
      />
      <UnsavedChangesGuard isActive={isDirty && !submit.isRunning} />
    </Screen>
  );
}
