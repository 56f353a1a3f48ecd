import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateAppointment } from '../../actions/teleconsultation/recordTeleconsultation';
import type { Teleconsultation } from '../../api/schema';
import { appointmentFormSchema } from '../../domain/teleconsultation/teleconsultationFormSchema';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FormTextField } from '../form/FormFields';
import { useAppointmentFieldProps } from './useAppointmentFieldProps';

interface AppointmentSheetProps {
  teleconsultation: Teleconsultation;
  onClose: () => void;
}

export function AppointmentSheet({
  teleconsultation: { id, doctorName, videoUrl },
  onClose,
}: AppointmentSheetProps): ReactElement {
  const { t } = useTranslation(['teleconsultation', 'common']);
  const { runAction } = useRuntime();
  const fieldProps = useAppointmentFieldProps();
  const { form, submit } = useValidatedForm({
    schema: appointmentFormSchema,
    defaultValues: { doctorName, videoUrl: videoUrl ?? '' },
    async onSubmit(appointment) {
      await runAction(updateAppointment, id, appointment);
      onClose();
    },
  });
  return (
    <BottomSheet
      title={t('detail.editTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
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
    </BottomSheet>
  );
}
