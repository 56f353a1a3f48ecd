import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthForm } from '../../components/account/AuthForm';
import { catchRefusal } from '../../components/account/catchRefusal';
import {
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
} from '../../components/account/inputProps';
import { FormTextField } from '../../components/form/FormFields';
import {
  MIN_PASSWORD_LENGTH,
  signUpSchema,
} from '../../domain/accounts/credentialSchemas';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { signUp } from '../../runtime/session';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const { form, submit } = useValidatedForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: credentials =>
      catchRefusal(
        'email_taken',
        () => signUp(runtime, credentials),
        showRefusal,
      ),
  });

  function showRefusal(): void {
    form.setError('email', { message: t('signUp.emailTaken') });
  }

  return (
    <AuthForm
      title={t('signUp.title')}
      message={t('signUp.message')}
      submitLabel={t('signUp.submit')}
      submit={submit}
    >
      <FormTextField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={t('fields.email')}
        hint={t('signUp.emailHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
        returnKeyType="go"
        onSubmitEditing={() => submit.run()}
      />
    </AuthForm>
  );
}
