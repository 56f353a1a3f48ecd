import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openConversation } from '../../actions/support/openConversation';
import { Button } from '../../components/Button';
import {
  FormChoiceField,
  FormTextField,
} from '../../components/form/FormFields';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  CONVERSATION_TYPES,
  conversationSchema,
} from '../../domain/support/messageSchemas';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';

export function NewConversationScreen({
  navigation,
}: ScreenProps<'NewConversation'>): ReactElement {
  const { t } = useTranslation('support');
  const { runAction } = useRuntime();
  const { form, submit } = useValidatedForm({
    schema: conversationSchema,
    defaultValues: { type: 'support', text: '' },
    async onSubmit(conversation) {
      const ticketId = await runAction(openConversation, conversation);
      navigation.replace('SupportChat', { ticketId });
    },
  });
  return (
    <Screen
      header={<ScreenHeader title={t('newTicket.title')} />}
      footer={
        <Button
          label={t('chat.send')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <FormChoiceField
        control={form.control}
        name="type"
        label={t('newTicket.type')}
        options={CONVERSATION_TYPES.map(value => ({
          value,
          label: t(`types.${value}`),
        }))}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t('newTicket.text')}
        hint={t('newTicket.privacyHint')}
        multiline
      />
      <UnsavedChangesGuard
        isActive={form.formState.isDirty && !submit.isRunning}
      />
    </Screen>
  );
}
