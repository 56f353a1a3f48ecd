import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { planTeleconsultation } from '../../actions/teleconsultation/planTeleconsultation';
import type { Patient } from '../../api/schema';
import { Button } from '../../components/Button';
import {
  FormChoiceField,
  FormTextField,
} from '../../components/form/FormFields';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { PatientPicker } from '../../components/patients/PatientPicker';
import { NotificationPrompt } from '../../components/reminders/NotificationPrompt';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScheduleFields } from '../../components/teleconsultation/ScheduleFields';
import { useAppointmentFieldProps } from '../../components/teleconsultation/useAppointmentFieldProps';
import { getOptionalRecord } from '../../database/repositories/optionalRecord';
import { addLocalMinutes } from '../../domain/dates';
import { TELECONSULTATION_ACT_CODES } from '../../domain/teleconsultation/teleconsultationActs';
import { teleconsultationFormSchema } from '../../domain/teleconsultation/teleconsultationFormSchema';
import { floorToQuarterHour } from '../../domain/visits/floorToQuarterHour';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootNavigation, ScreenProps } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { showSuccessToast } from '../../utils/toasts';

const DEFAULT_DELAY_MINUTES = 60;

function TeleconsultationForm({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('teleconsultation');
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const now = useNow();
  const fieldProps = useAppointmentFieldProps();
  const { form, submit } = useValidatedForm({
    schema: teleconsultationFormSchema,
    defaultValues: {
      actCode: 'teleconsultation_at_home',
      plannedAt: floorToQuarterHour(
        addLocalMinutes(now, DEFAULT_DELAY_MINUTES),
      ),
      careVisitId: null,
      doctorName: '',
      videoUrl: '',
    },
    async onSubmit(plan) {
      await runAction(planTeleconsultation, patient.id, plan);
      navigation.goBack();
      showSuccessToast(t('form.planned'));
    },
  });
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('form.title')}
          subtitle={formatFullName(patient)}
        />
      }
      footer={
        <Button
          label={t('form.confirm')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <FormChoiceField
        control={form.control}
        name="actCode"
        label={t('form.setting')}
        hint={t('form.settingHint')}
        options={TELECONSULTATION_ACT_CODES.map(value => ({
          value,
          label: t(`form.settings.${value}`),
        }))}
      />
      <ScheduleFields form={form} patientId={patient.id} />
      <FormTextField
        control={form.control}
        name="doctorName"
        {...fieldProps.doctorName}
      />
      <FormTextField
        control={form.control}
        name="videoUrl"
        {...fieldProps.videoUrl}
      />
      <NotificationPrompt />
      <UnsavedChangesGuard
        isActive={form.formState.isDirty && !submit.isRunning}
      />
    </Screen>
  );
}

export function TeleconsultationFormScreen({
  route,
  navigation,
}: ScreenProps<'TeleconsultationForm'>): ReactElement {
  const { t } = useTranslation(['teleconsultation', 'visit']);
  const patient = useQuery(
    getOptionalRecord<'patient'>,
    'patient',
    route.params.patientId,
  ).data;
  return patient ? (
    <TeleconsultationForm patient={patient} />
  ) : (
    <Screen
      header={
        <ScreenHeader
          title={t('form.title')}
          subtitle={t('visit:add.choosePatient')}
        />
      }
    >
      <PatientPicker
        onPick={({ id }) => navigation.setParams({ patientId: id })}
        onAdd={() => navigation.navigate('PatientForm')}
      />
    </Screen>
  );
}
