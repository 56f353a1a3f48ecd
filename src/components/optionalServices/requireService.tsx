import { useNavigation } from '@react-navigation/native';
import PowerOff from 'lucide-react-native/icons/power-off';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OptionalService } from '../../api/schema';
import { listActiveServices } from '../../database/repositories/serviceActivations';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { EmptyState } from '../EmptyState';
import { FallbackScreen } from '../FallbackScreen';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

function ServiceOffScreen(): ReactElement {
  const { t } = useTranslation(['cardReader', 'common']);
  const navigation = useNavigation<RootNavigation>();
  return (
    <Screen header={<ScreenHeader title={t('setup.servicesTitle')} />}>
      <EmptyState
        glyph={PowerOff}
        title={t('serviceOff.title')}
        message={t('serviceOff.message')}
        action={{
          label: t('common:actions.openSettings'),
          onPress: () => navigation.navigate('Settings'),
        }}
      />
    </Screen>
  );
}

/** Shows a screen only while service is on. Another phone can switch it off at any time. */
export function requireService<Props extends object>(
  service: OptionalService,
  ServiceScreen: ComponentType<Props>,
): ComponentType<Props> {
  return function ServiceGate(props: Props): ReactElement {
    const query = useQuery(listActiveServices);
    if (query.data === undefined) {
      return <FallbackScreen title="" query={query} />;
    }
    return query.data.includes(service) ? (
      <ServiceScreen {...props} />
    ) : (
      <ServiceOffScreen />
    );
  };
}
