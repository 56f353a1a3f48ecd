import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PasswordChange } from '../../api/schema';
import { catchRefusal } from '../../components/account/catchRefusal';
import {
  CURRENT_PASSWORD_INPUT,
  NEW_PASSWORD_INPUT,
} from '../../components/account/inputProps';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/form/FormFields';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
} from '../../domain/accounts/credentialSchemas';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toasts';

export function PasswordChangeScreen({
  navigation,
}: ScreenProps<'PasswordChange'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { api } = useRuntime();
  const { form, submit } = useValidatedForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: passwords =>
      catchRefusal(
        'wrong_password',
        () => changePassword(passwords),
        showRefusal,
      ),
  });

  async function changePassword(passwords: PasswordChange): Promise<void> {
    await api.put('/auth/password', passwords);
    showSuccessToast(t('passwordChange.done'));
    navigation.goBack();
  }

  function showRefusal(): void {
    form.setError('currentPassword', { message: t('passwordChange.refused') });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('passwordChange.title')} />}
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
          {...CURRENT_PASSWORD_INPUT}
          control={form.control}
          name="currentPassword"
          label={t('fields.currentPassword')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          control={form.control}
          name="newPassword"
          label={t('fields.newPassword')}
          hint={t('fields.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
          returnKeyType="done"
          onSubmitEditing={() => submit.run()}
        />
      </Card>
      <Notice tone="info" message={t('newPassword.message')} />
    </Screen>
  );
}
