import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountDeletion } from '../../api/schema';
import { catchRefusal } from '../../components/account/catchRefusal';
import { CURRENT_PASSWORD_INPUT } from '../../components/account/inputProps';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/form/FormFields';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { accountDeletionSchema } from '../../domain/accounts/credentialSchemas';
import { useRestartRuntime } from '../../hooks/useRestartRuntime';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { deleteAccount } from '../../runtime/deleteAccount';
import { signOut } from '../../runtime/signOut';

/** The keyboard's return key does not submit, since the deletion is final. */
function ConfirmationForm(): ReactElement {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const restartRuntime = useRestartRuntime();
  const { form, submit } = useValidatedForm({
    schema: accountDeletionSchema,
    defaultValues: { currentPassword: '' },
    onSubmit: confirmation =>
      catchRefusal(
        'wrong_password',
        () => deleteAndSignOut(confirmation),
        showRefusal,
      ),
  });

  async function deleteAndSignOut(
    confirmation: AccountDeletion,
  ): Promise<void> {
    await deleteAccount(runtime, confirmation);
    restartRuntime(signOut);
  }

  function showRefusal(): void {
    form.setError('currentPassword', { message: t('passwordChange.refused') });
  }

  return (
    <Card gap="large">
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        returnKeyType="done"
      />
      <Button
        label={t('accountDeletion.submit')}
        variant="danger"
        isLoading={submit.isRunning}
        onPress={submit.run}
      />
    </Card>
  );
}

export function AccountDeletionScreen({
  navigation,
}: ScreenProps<'AccountDeletion'>): ReactElement {
  const { t } = useTranslation(['auth', 'dataTransfer']);
  return (
    <Screen header={<ScreenHeader title={t('accountDeletion.title')} />}>
      <Notice
        tone="blocking"
        title={t('accountDeletion.warningTitle')}
        message={t('accountDeletion.warning')}
      />
      <Section title={t('accountDeletion.preparation')}>
        <Card>
          <Typography>{t('accountDeletion.exportAdvice')}</Typography>
          <Button
            label={t('dataTransfer:export.title')}
            glyph={FileDown}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('DataExport')}
          />
          <Typography>{t('accountDeletion.otherPhones')}</Typography>
        </Card>
      </Section>
      <Section title={t('accountDeletion.confirmation')}>
        <ConfirmationForm />
      </Section>
    </Screen>
  );
}
