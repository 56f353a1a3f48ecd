import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthForm } from '../../components/account/AuthForm';
import { catchRefusal } from '../../components/account/catchRefusal';
import { NEW_PASSWORD_INPUT } from '../../components/account/inputProps';
import { FormTextField } from '../../components/form/FormFields';
import {
  MIN_PASSWORD_LENGTH,
  resetCompletionSchema,
} from '../../domain/accounts/credentialSchemas';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { completePasswordReset } from '../../runtime/session';
import { showErrorToast } from '../../utils/toasts';

export function NewPasswordScreen({
  navigation,
  route,
}: ScreenProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const { form, submit } = useValidatedForm({
    schema: resetCompletionSchema,
    defaultValues: { newPassword: '' },
    onSubmit: ({ newPassword }) =>
      catchRefusal(
        'invalid_code',
        () => completePasswordReset(runtime, { ...route.params, newPassword }),
        returnToCodeEntry,
      ),
  });

  function returnToCodeEntry(): void {
    showErrorToast(t('resetCode.refused'));
    navigation.goBack();
  }

  return (
    <AuthForm
      glyph={LockKeyhole}
      title={t('newPassword.title')}
      message={t('newPassword.message')}
      submitLabel={t('newPassword.submit')}
      submit={submit}
    >
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
        returnKeyType="go"
        onSubmitEditing={() => submit.run()}
      />
    </AuthForm>
  );
}
