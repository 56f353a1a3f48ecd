import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setCareTiming } from '../../actions/tour/tourSettings';
import type { CareTiming } from '../../api/schema';
import { careTimingFormSchema } from '../../domain/tour/careTimings';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FormTextField } from '../form/FormFields';

const FIELD_NAMES = ['earlyMinutes', 'lateMinutes', 'durationMinutes'] as const;

export function CareTimingSheet({
  timing,
  onClose,
}: {
  timing: CareTiming;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['tour', 'common']);
  const { runAction } = useRuntime();
  const { form, submit } = useValidatedForm({
    schema: careTimingFormSchema,
    defaultValues: {
      earlyMinutes: String(timing.earlyMinutes),
      lateMinutes: String(timing.lateMinutes),
      durationMinutes: String(timing.durationMinutes),
    },
    async onSubmit(minutes) {
      await runAction(setCareTiming, { kind: timing.kind, ...minutes });
      onClose();
    },
  });
  return (
    <BottomSheet
      title={t(`kinds.${timing.kind}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      {FIELD_NAMES.map(name => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`settings.${name}`)}
          unit="min"
          inputMode="numeric"
        />
      ))}
    </BottomSheet>
  );
}
