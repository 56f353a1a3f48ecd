import Bell from 'lucide-react-native/icons/bell';
import Compass from 'lucide-react-native/icons/compass';
import Headset from 'lucide-react-native/icons/headset';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { MenuSection } from '../../components/MenuSection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ActiveServicesMenu } from '../../components/settings/ActiveServicesMenu';
import { NurseIdentity } from '../../components/settings/NurseIdentity';
import { UnreadBadge } from '../../components/support/UnreadBadge';
import { countUnreadReplies } from '../../database/repositories/supportTickets';
import { useQuery } from '../../hooks/useQuery';
import type { TabScreenProps } from '../../navigation/types';

export function MoreScreen({
  navigation,
}: TabScreenProps<'More'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const unreadCount = useQuery(countUnreadReplies).data ?? 0;
  return (
    <Screen
      header={<ScreenHeader title={t('common:tabs.More')} leading={null} />}
    >
      <NurseIdentity />
      <MenuSection title={t('more.daily')}>
        <ListRow
          title={t('more.discover')}
          subtitle={t('more.discoverHint')}
          leading={<IconCircle glyph={Compass} tone="info" />}
          onPress={() => navigation.navigate('Discover')}
        />
        <ListRow
          title={t('more.reminders')}
          subtitle={t('more.remindersHint')}
          leading={<IconCircle glyph={Bell} tone="advisory" />}
          onPress={() => navigation.navigate('Reminders')}
        />
      </MenuSection>
      <ActiveServicesMenu />
      <MenuSection title={t('more.helpAndAccount')}>
        <ListRow
          title={t('more.support')}
          subtitle={t('more.supportHint')}
          leading={<IconCircle glyph={Headset} tone="success" />}
          trailing={<UnreadBadge count={unreadCount} />}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          title={t('title')}
          subtitle={t('more.settingsHint')}
          leading={<IconCircle glyph={Settings} />}
          onPress={() => navigation.navigate('Settings')}
        />
      </MenuSection>
    </Screen>
  );
}
