import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RemittanceCard } from '../../components/accounting/RemittanceCard';
import { EmptyState } from '../../components/EmptyState';
import { FilterPills } from '../../components/FilterPills';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  countUnreconciledRemittances,
  listRemittances,
} from '../../database/repositories/remittances';
import type { RemittanceFilter } from '../../database/repositories/remittances';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';

export function RemittancesScreen(): ReactElement {
  const { t } = useTranslation('accounting');
  // A ticked transfer stays in view under this filter, so a wrong tap is seen and undone at once.
  const [filter, setFilter] = useState<RemittanceFilter>('all');
  const query = usePagedQuery(listRemittances, filter);
  const unreconciledCount = useQuery(countUnreconciledRemittances).data;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('remittances.title')}
          subtitle={t('remittances.subtitle')}
        >
          <FilterPills
            options={[
              { value: 'all', label: t('all') },
              {
                value: 'unreconciled',
                label: t('remittances.unreconciled'),
                count: unreconciledCount,
              },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </ScreenHeader>
      }
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={remittance => <RemittanceCard remittance={remittance} />}
        emptyState={
          <EmptyState
            glyph={Landmark}
            title={t(`remittances.empty.${filter}`)}
            message={t('remittances.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
