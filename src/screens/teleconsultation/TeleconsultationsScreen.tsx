import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FilterPills } from '../../components/FilterPills';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TeleconsultationCard } from '../../components/teleconsultation/TeleconsultationCard';
import { listTeleconsultations } from '../../database/repositories/teleconsultations';
import type { TeleconsultationFilter } from '../../database/repositories/teleconsultations';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';

const FILTERS: TeleconsultationFilter[] = ['open', 'closed'];

export function TeleconsultationsScreen({
  navigation,
}: ScreenProps<'Teleconsultations'>): ReactElement {
  const { t } = useTranslation('teleconsultation');
  const [filter, setFilter] = useState<TeleconsultationFilter>('open');
  const query = usePagedQuery(listTeleconsultations, filter);

  function openForm(): void {
    setFilter('open');
    navigation.navigate('TeleconsultationForm', {});
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('list.title')}>
          <FilterPills
            options={FILTERS.map(value => ({
              value,
              label: t(`list.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </ScreenHeader>
      }
      footer={<Button label={t('list.plan')} glyph={Plus} onPress={openForm} />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={entry => <TeleconsultationCard entry={entry} />}
        emptyState={
          <EmptyState
            glyph={Video}
            title={t(`list.empty.${filter}`)}
            message={t('list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
