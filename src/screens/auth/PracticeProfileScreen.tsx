import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createProfile } from '../../actions/profile/saveProfile';
import { ProfileFields } from '../../components/account/ProfileFields';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  profileFormSchema,
  toProfileFormValues,
} from '../../domain/accounts/profileFormSchema';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';

export function PracticeProfileScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { runAction } = useRuntime();
  const { form, submit } = useValidatedForm({
    schema: profileFormSchema,
    defaultValues: toProfileFormValues(null),
    onSubmit: details => runAction(createProfile, details),
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('profile.setupTitle')}
          subtitle={t('profile.setupMessage')}
          leading={null}
        />
      }
      footer={
        <Button
          label={t('profile.continue')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <ProfileFields control={form.control} />
      <SignOutButton isAccountSwitch />
    </Screen>
  );
}
