import Compass from 'lucide-react-native/icons/compass';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdBanner } from '../../components/discover/AdBanner';
import { ContentCard } from '../../components/discover/ContentCard';
import { DownloadedList } from '../../components/discover/DownloadedList';
import { EmptyState } from '../../components/EmptyState';
import { FilterPills } from '../../components/FilterPills';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listContentItems } from '../../database/repositories/contentItems';
import type { ContentFilter } from '../../database/repositories/contentItems';
import { downloadContentPage } from '../../sync/support/downloadContent';

const FILTERS: ContentFilter[] = [
  'all',
  'tip',
  'news',
  'wellbeing',
  'webinar',
  'tutorial',
];

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation('discover');
  const [filter, setFilter] = useState<ContentFilter>('all');
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('title')}>
          <FilterPills
            options={FILTERS.map(value => ({
              value,
              label: t(`filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </ScreenHeader>
      }
    >
      <DownloadedList
        key={filter}
        filter={filter}
        listCachedItems={listContentItems}
        downloadPage={downloadContentPage}
        renderItem={(item, isFirst) => (
          <Column>
            <ContentCard item={item} />
            {isFirst && <AdBanner />}
          </Column>
        )}
        emptyState={
          <>
            <EmptyState
              glyph={Compass}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
            <AdBanner />
          </>
        }
      />
    </Screen>
  );
}
