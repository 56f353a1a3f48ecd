import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TariffRates } from '../../components/billing/TariffRates';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { loadTariffOverview } from '../../database/repositories/tariffOverview';
import type { TariffOverview } from '../../database/repositories/tariffOverview';
import { localizeTariffText } from '../../domain/acts/localizeTariffText';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

export function TariffScreen({
  navigation,
}: ScreenProps<'Tariff'>): ReactElement {
  const { t, i18n } = useTranslation('billing');
  const { formatDate } = useFormatters();
  const query = useQuery(loadTariffOverview, useToday());

  function renderOverview({
    table,
    nextValidFrom,
    isTerritoryUncovered,
  }: TariffOverview): ReactElement {
    if (isTerritoryUncovered) {
      return (
        <EmptyState
          glyph={MapPinOff}
          title={t('tariff.uncoveredTitle')}
          message={t('findings.no_tariff_for_territory')}
          action={{
            label: t('fixes.profile'),
            onPress: () => navigation.navigate('Profile'),
          }}
        />
      );
    }
    if (table === null) {
      return (
        <EmptyState
          glyph={CloudOff}
          title={t('tariff.missingTitle')}
          message={t('tariff.missingMessage')}
        />
      );
    }
    return (
      <>
        <Card>
          <ListRow
            leading={<IconCircle glyph={BookOpenText} />}
            title={t('tariff.version', { version: table.version })}
            subtitle={t('tariff.validFrom', {
              date: formatDate(table.validFrom),
            })}
          />
          <Typography variant="secondary">
            {localizeTariffText(table.source, i18n.language)}
          </Typography>
        </Card>
        {nextValidFrom !== null && (
          <Notice
            tone="info"
            message={t('tariff.upcoming', { date: formatDate(nextValidFrom) })}
          />
        )}
        <TariffRates table={table} />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('tariff.title')} />}>
      <QueryContent query={query}>{renderOverview}</QueryContent>
    </Screen>
  );
}
