import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthForm } from '../../components/account/AuthForm';
import { catchRefusal } from '../../components/account/catchRefusal';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormFields';
import {
  RESET_CODE_LENGTH,
  resetCodeSchema,
} from '../../domain/accounts/credentialSchemas';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { requestResetCode } from '../../runtime/session';
import { showSuccessToast } from '../../utils/toasts';

export function ResetCodeScreen({
  navigation,
  route,
}: ScreenProps<'ResetCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const { form, submit } = useValidatedForm({
    schema: resetCodeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) =>
      catchRefusal('invalid_code', () => verifyCode(code), showRefusal),
  });
  const resend = useTask(async () => {
    await requestResetCode(runtime, email);
    form.reset();
    showSuccessToast(t('resetCode.resent'));
  });

  async function verifyCode(code: string): Promise<void> {
    await runtime.api.post('/auth/password-reset/verify', { email, code });
    navigation.navigate('NewPassword', { email, code });
  }

  function showRefusal(): void {
    form.setError('code', { message: t('resetCode.refused') });
  }

  return (
    <AuthForm
      glyph={MailCheck}
      title={t('resetCode.title')}
      message={t('resetCode.message', { email })}
      submitLabel={t('resetCode.submit')}
      submit={submit}
      secondaryActions={
        <Button
          label={t('resetCode.resend')}
          variant="text"
          isCompact
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('resetCode.label')}
        hint={t('resetCode.hint', { digitCount: RESET_CODE_LENGTH })}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </AuthForm>
  );
}
