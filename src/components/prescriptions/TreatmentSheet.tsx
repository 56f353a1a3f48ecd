import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Treatment } from '../../api/schema';
import type { LocalTime } from '../../domain/dates';
import { treatmentFormSchema } from '../../domain/prescriptions/treatmentFormSchema';
import type { TreatmentFormInput } from '../../domain/prescriptions/treatmentFormSchema';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FormDateField, FormTextField } from '../form/FormFields';
import { Notice } from '../Notice';
import { TreatmentTimesField } from './TreatmentTimesField';

// Offered when the visits come from another prescription. A dose is due at the nearest visit.
const USUAL_TIMES = ['08:00', '12:00', '18:00'];

interface TreatmentSheetProps {
  treatment: TreatmentFormInput;
  /** The times of the prescription's acts. */
  visitTimes: LocalTime[];
  onSave: (treatment: Treatment) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function TreatmentSheet({
  treatment,
  visitTimes,
  onSave,
  onRemove,
  onClose,
}: TreatmentSheetProps): ReactElement {
  const { t } = useTranslation(['prescriptions', 'common']);
  const { form, submit } = useValidatedForm({
    schema: treatmentFormSchema,
    defaultValues: treatment,
    onSubmit: async values => onSave(values),
  });
  const { control, formState } = form;
  const times = useController({ control, name: 'times' });
  const offeredTimes = visitTimes.length > 0 ? visitTimes : USUAL_TIMES;
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  return (
    <BottomSheet
      title={t('treatment.title')}
      onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
      footer={
        isConfirmingClose ? (
          <Notice
            tone="blocking"
            title={t('common:unsavedChanges.title')}
            message={t('common:unsavedChanges.message')}
            action={{
              label: t('common:unsavedChanges.confirm'),
              onPress: onClose,
            }}
            secondaryAction={{
              label: t('common:actions.cancel'),
              onPress: () => setIsConfirmingClose(false),
            }}
          />
        ) : (
          <Button label={t('treatment.save')} onPress={submit.run} />
        )
      }
    >
      <FormTextField
        control={control}
        name="drug"
        label={t('treatment.drug')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="dose"
        label={t('treatment.dose')}
        placeholder={t('treatment.doseExample')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="schedule"
        label={t('treatment.schedule')}
        placeholder={t('treatment.scheduleExample')}
        isOptional
      />
      <TreatmentTimesField
        visitTimes={[...new Set([...offeredTimes, ...treatment.times])].sort()}
        times={times.field.value}
        onChange={times.field.onChange}
        error={times.fieldState.error?.message}
      />
      <FormDateField
        control={control}
        name="endOn"
        label={t('treatment.endOn')}
      />
      {onRemove && (
        <Button
          label={t('treatment.remove')}
          glyph={Trash}
          variant="danger"
          isCompact
          onPress={onRemove}
        />
      )}
    </BottomSheet>
  );
}
