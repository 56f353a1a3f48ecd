import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createReminder } from '../../actions/reminders/createReminder';
import { deleteReminder } from '../../actions/reminders/deleteReminder';
import { updateReminder } from '../../actions/reminders/updateReminder';
import type { Reminder } from '../../api/schema';
import { addLocalMinutes } from '../../domain/dates';
import { reminderFormSchema } from '../../domain/reminders/reminderFormSchema';
import { floorToQuarterHour } from '../../domain/visits/floorToQuarterHour';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../utils/toasts';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { FormTextField } from '../form/FormFields';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { DateTimeFields } from '../visits/DateTimeFields';
import { ReminderPatientField } from './ReminderPatientField';

const DEFAULT_DELAY_MINUTES = 60;

/** Adds a reminder when reminder is null. */
export function ReminderForm({
  reminder,
}: {
  reminder: Reminder | null;
}): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigation();
  const { runAction } = useRuntime();
  const { permission, requestPermission } = useNotificationPermission();
  const defaultDueAt = floorToQuarterHour(
    addLocalMinutes(useNow(), DEFAULT_DELAY_MINUTES),
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const { form, submit } = useValidatedForm({
    schema: reminderFormSchema,
    defaultValues: reminder ?? {
      text: '',
      dueAt: defaultDueAt,
      patientId: null,
    },
    async onSubmit(values) {
      await (reminder === null
        ? runAction(createReminder, values)
        : runAction(updateReminder, reminder.id, {
            ...values,
            done: reminder.done && values.dueAt === reminder.dueAt,
          }));
      navigation.goBack();
      showSuccessToast(t('form.saved'));
      if (permission === 'undetermined') {
        await requestPermission();
      }
    },
  });
  const remove = useTask(async (reminderId: string) => {
    await runAction(deleteReminder, reminderId);
    navigation.goBack();
  });
  const { control, formState } = form;
  const dueAt = useController({ control, name: 'dueAt' }).field;
  const patientId = useController({ control, name: 'patientId' }).field;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(reminder === null ? 'form.addTitle' : 'form.editTitle')}
          trailing={
            reminder && (
              <IconButton
                glyph={Trash}
                color="blocking"
                label={t('form.delete')}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <Card gap="large">
        <FormTextField
          control={control}
          name="text"
          label={t('form.text')}
          multiline
          autoFocus={reminder === null}
        />
        <DateTimeFields value={dueAt.value} onChange={dueAt.onChange} />
        <ReminderPatientField
          patientId={patientId.value}
          onChange={patientId.onChange}
        />
      </Card>
      <UnsavedChangesGuard
        isActive={formState.isDirty && !submit.isRunning && !remove.isRunning}
      />
      {isConfirmingDeletion && reminder !== null && (
        <ConfirmSheet
          title={t('form.deleteTitle')}
          message={t('form.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={() => remove.run(reminder.id)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
