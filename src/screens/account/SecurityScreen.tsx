import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SessionList } from '../../components/account/SessionList';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useAuthState } from '../../hooks/useAuthState';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';
import { LOCK_TIMEOUTS_MINUTES } from '../../runtime/AppLock';

function LockTimeoutField(): ReactElement {
  const { t } = useTranslation('auth');
  const { appLock } = useRuntime();
  const timeoutMinutes = useStore(appLock.store, state => state.timeoutMinutes);
  const saveTimeout = useTask((minutes: number) =>
    appLock.setTimeoutMinutes(minutes),
  );
  const options = LOCK_TIMEOUTS_MINUTES.map(minutes => ({
    value: minutes,
    label:
      minutes < 60
        ? t('security.minutes', { minutes })
        : t('security.hours', { hours: minutes / 60 }),
  }));
  return (
    <ChoiceField
      label={t('security.lockTimeout')}
      hint={t('security.lockHint')}
      options={options}
      value={timeoutMinutes}
      onChange={saveTimeout.run}
    />
  );
}

export function SecurityScreen({
  navigation,
}: ScreenProps<'Security'>): ReactElement {
  const { t } = useTranslation('auth');
  const email = useAuthState(state => state.session?.email);
  return (
    <Screen header={<ScreenHeader title={t('security.title')} />}>
      <Section title={t('security.lock')}>
        <Card>
          <LockTimeoutField />
        </Card>
      </Section>
      <Section title={t('security.account')}>
        <Card>
          <ListRow
            leading={<IconCircle glyph={KeyRound} />}
            title={t('passwordChange.title')}
            subtitle={email}
            onPress={() => navigation.navigate('PasswordChange')}
          />
        </Card>
      </Section>
      <Section title={t('sessions.title')}>
        <SessionList />
      </Section>
    </Screen>
  );
}
