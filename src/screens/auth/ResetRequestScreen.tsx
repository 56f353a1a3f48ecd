import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthForm } from '../../components/account/AuthForm';
import { EMAIL_INPUT } from '../../components/account/inputProps';
import { FormTextField } from '../../components/form/FormFields';
import { resetRequestSchema } from '../../domain/accounts/credentialSchemas';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { requestResetCode } from '../../runtime/session';

export function ResetRequestScreen({
  navigation,
  route,
}: ScreenProps<'ResetRequest'>): ReactElement {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const { form, submit } = useValidatedForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await requestResetCode(runtime, email);
      navigation.navigate('ResetCode', { email });
    },
  });

  return (
    <AuthForm
      glyph={KeyRound}
      title={t('resetRequest.title')}
      message={t('resetRequest.message')}
      submitLabel={t('resetRequest.submit')}
      submit={submit}
    >
      <FormTextField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={t('fields.email')}
        returnKeyType="send"
        onSubmitEditing={() => submit.run()}
      />
    </AuthForm>
  );
}
