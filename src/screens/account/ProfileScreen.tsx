import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../../actions/profile/saveProfile';
import type { Profile } from '../../api/schema';
import { ProfileFields } from '../../components/account/ProfileFields';
import { Button } from '../../components/Button';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { QueryFallback } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { findProfile } from '../../database/repositories/profiles';
import {
  profileFormSchema,
  toProfileFormValues,
} from '../../domain/accounts/profileFormSchema';
import { useAuthState } from '../../hooks/useAuthState';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../utils/toasts';

function ProfileHeader(): ReactElement {
  const { t } = useTranslation('auth');
  const email = useAuthState(state => state.session?.email);
  return <ScreenHeader title={t('profile.title')} subtitle={email} />;
}

function ProfileForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const { runAction } = useRuntime();
  const [initialProfile] = useState(profile);
  const { form, submit } = useValidatedForm({
    schema: profileFormSchema,
    defaultValues: toProfileFormValues(initialProfile),
    async onSubmit(details) {
      await runAction(updateProfile, initialProfile, details);
      showSuccessToast(t('profile.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<ProfileHeader />}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <ProfileFields control={form.control} />
      <UnsavedChangesGuard
        isActive={form.formState.isDirty && !submit.isRunning}
      />
    </Screen>
  );
}

export function ProfileScreen(): ReactElement {
  const profileQuery = useQuery(findProfile);
  if (profileQuery.data) {
    return <ProfileForm profile={profileQuery.data} />;
  }
  return (
    <Screen header={<ProfileHeader />}>
      <QueryFallback query={profileQuery} />
    </Screen>
  );
}
