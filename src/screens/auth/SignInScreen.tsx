import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthForm } from '../../components/account/AuthForm';
import { catchRefusal } from '../../components/account/catchRefusal';
import {
  CURRENT_PASSWORD_INPUT,
  EMAIL_INPUT,
} from '../../components/account/inputProps';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormFields';
import { Column } from '../../components/Layout';
import { signInSchema } from '../../domain/accounts/credentialSchemas';
import { useAuthState } from '../../hooks/useAuthState';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { signIn } from '../../runtime/session';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const ownerEmail = useAuthState(state => state.ownerEmail);
  const hasSessionEnded = ownerEmail !== null;
  const { form, submit } = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: ownerEmail ?? '', password: '' },
    onSubmit: credentials =>
      catchRefusal(
        'invalid_credentials',
        () => signIn(runtime, credentials),
        showRefusal,
      ),
  });

  function showRefusal(): void {
    form.setError('password', { message: t('signIn.refused') });
  }

  return (
    <AuthForm
      title={t(hasSessionEnded ? 'signIn.endedTitle' : 'signIn.title')}
      message={t(hasSessionEnded ? 'signIn.endedMessage' : 'signIn.message')}
      submitLabel={t('signIn.submit')}
      submit={submit}
      secondaryActions={
        <Column gap="none">
          <Button
            label={t('signIn.forgotPassword')}
            variant="text"
            isCompact
            onPress={() =>
              navigation.navigate('ResetRequest', {
                email: form.getValues('email'),
              })
            }
          />
          {hasSessionEnded && <SignOutButton isAccountSwitch />}
        </Column>
      }
    >
      <FormTextField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={t('fields.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={() => submit.run()}
      />
    </AuthForm>
  );
}
