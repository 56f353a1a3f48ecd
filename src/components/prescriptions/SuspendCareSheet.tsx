import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { suspendCare } from '../../actions/prescriptions/suspendCare';
import type { Prescription } from '../../api/schema';
import { listPrescriptions } from '../../database/repositories/prescriptions';
import { getEndOn } from '../../domain/scheduling/carePeriod';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { withMessage } from '../../localization/describeIssue';
import { showSuccessToast } from '../../utils/toasts';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FormDateField, FormToggleField } from '../form/FormFields';

const suspensionFormSchema = z
  .object({
    startOn: z.iso.date(),
    endOn: z.iso.date().nullable().pipe(z.string()),
    isForAll: z.boolean(),
  })
  .refine(({ startOn, endOn }) => startOn <= endOn, {
    path: ['endOn'],
    ...withMessage('prescriptions:errors.suspensionOrder'),
  });

interface SuspendCareSheetProps {
  prescription: Prescription;
  onClose: () => void;
}

export function SuspendCareSheet({
  prescription: { id, patientId },
  onClose,
}: SuspendCareSheetProps): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { runAction } = useRuntime();
  const { form, submit } = useValidatedForm({
    schema: suspensionFormSchema,
    defaultValues: { startOn: useToday(), endOn: null, isForAll: true },
    async onSubmit({ isForAll, ...suspension }) {
      await runAction(
        suspendCare,
        isForAll ? { patientId } : { patientId, prescriptionId: id },
        suspension,
      );
      showSuccessToast(t('suspension.done'));
      onClose();
    },
  });
  const { control } = form;
  const startOn = form.watch('startOn');
  const { data: prescriptions = [] } = useQuery(listPrescriptions, patientId);
  const hasOtherCare = prescriptions.some(
    other => other.id !== id && getEndOn(other) > startOn,
  );

  return (
    <BottomSheet
      title={t('suspension.action')}
      onClose={onClose}
      footer={
        <Button
          label={t('suspension.confirm')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <FormDateField
        control={control}
        name="startOn"
        label={t('suspension.startOn')}
      />
      <FormDateField
        control={control}
        name="endOn"
        label={t('suspension.endOn')}
        hint={t('suspension.endOnHint')}
      />
      {hasOtherCare && (
        <FormToggleField
          control={control}
          name="isForAll"
          label={t('suspension.isForAll')}
        />
      )}
    </BottomSheet>
  );
}
