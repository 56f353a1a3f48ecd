import CreditCard from 'lucide-react-native/icons/credit-card';
import Euro from 'lucide-react-native/icons/euro';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/account/SignOutButton';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { MenuSection } from '../../components/MenuSection';
import { ServiceToggles } from '../../components/optionalServices/ServiceToggles';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { findCurrentCardReader } from '../../database/repositories/cardReaders';
import { findTariffTable } from '../../database/repositories/tariffs';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'dataTransfer']);
  const cardReader = useQuery(findCurrentCardReader).data;
  const version = useQuery(findTariffTable, useToday()).data?.version;
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <MenuSection title={t('sections.practice')}>
        <ListRow
          title={t('profile')}
          subtitle={t('profileHint')}
          leading={<IconCircle glyph={UserRound} />}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          title={t('cardReader')}
          subtitle={t(`readerStatuses.${cardReader?.status ?? 'none'}`)}
          leading={<IconCircle glyph={CreditCard} />}
          onPress={() => navigation.navigate('CardReader')}
        />
        <ListRow
          title={t('tariff')}
          subtitle={
            version ? t('tariffVersion', { version }) : t('tariffMissing')
          }
          leading={<IconCircle glyph={Euro} />}
          onPress={() => navigation.navigate('Tariff')}
        />
      </MenuSection>
      <Section title={t('sections.services')}>
        <ServiceToggles />
      </Section>
      <MenuSection title={t('sections.app')}>
        <LanguageRow />
        <ListRow
          title={t('security')}
          subtitle={t('securityHint')}
          leading={<IconCircle glyph={ShieldCheck} />}
          onPress={() => navigation.navigate('Security')}
        />
      </MenuSection>
      <MenuSection title={t('sections.data')}>
        <ListRow
          title={t('sync')}
          subtitle={t('syncHint')}
          leading={<IconCircle glyph={RefreshCw} />}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow
          title={t('patientImport')}
          subtitle={t('patientImportHint')}
          leading={<IconCircle glyph={FileUp} />}
          onPress={() => navigation.navigate('PatientImport')}
        />
        <ListRow
          title={t('dataTransfer:export.title')}
          subtitle={t('dataTransfer:export.hint')}
          leading={<IconCircle glyph={FileDown} />}
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListRow
          title={t('auth:accountDeletion.title')}
          subtitle={t('auth:accountDeletion.hint')}
          leading={<IconCircle glyph={UserRoundX} tone="blocking" />}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </MenuSection>
      <SignOutButton />
    </Screen>
  );
}
