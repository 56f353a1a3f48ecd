import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Route from 'lucide-react-native/icons/route';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveServices } from '../../hooks/useActiveServices';
import { useToday } from '../../hooks/useNow';
import type { RootNavigation } from '../../navigation/types';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { MenuSection } from '../MenuSection';

/** Links to the optional services that are switched on. */
export function ActiveServicesMenu(): ReactElement | null {
  const { t } = useTranslation('settings');
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const services = useActiveServices();
  if (services.length === 0) {
    return null;
  }
  return (
    <MenuSection title={t('more.services')}>
      {services.includes('accounting') && (
        <ListRow
          title={t('more.accounting')}
          subtitle={t('more.accountingHint')}
          leading={<IconCircle glyph={Calculator} />}
          onPress={() => navigation.navigate('Accounting')}
        />
      )}
      {services.includes('tour_optimizer') && (
        <ListRow
          title={t('more.tourOptimizer')}
          subtitle={t('more.tourOptimizerHint')}
          leading={<IconCircle glyph={Route} />}
          onPress={() => navigation.navigate('TourOptimizer', { date: today })}
        />
      )}
      {services.includes('teleconsultation') && (
        <ListRow
          title={t('more.teleconsultation')}
          subtitle={t('more.teleconsultationHint')}
          leading={<IconCircle glyph={Video} />}
          onPress={() => navigation.navigate('Teleconsultations')}
        />
      )}
    </MenuSection>
  );
}
