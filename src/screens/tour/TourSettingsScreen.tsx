import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CareTiming } from '../../api/schema';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { MenuSection } from '../../components/MenuSection';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CareTimingSheet } from '../../components/tour/CareTimingSheet';
import { HomeBaseCard } from '../../components/tour/HomeBaseCard';
import { Typography } from '../../components/Typography';
import { getTourSettings } from '../../database/repositories/tours';
import { useQuery } from '../../hooks/useQuery';

export function TourSettingsScreen(): ReactElement {
  const { t } = useTranslation('tour');
  const query = useQuery(getTourSettings);
  const [editedTiming, setEditedTiming] = useState<CareTiming | null>(null);
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <QueryContent query={query}>
        {({ homeBase, careTimings }) => (
          <>
            <HomeBaseCard homeBase={homeBase} />
            <MenuSection title={t('settings.timings')}>
              {careTimings.map(timing => (
                <ListRow
                  key={timing.kind}
                  title={t(`kinds.${timing.kind}`)}
                  subtitle={t('settings.window', {
                    early: timing.earlyMinutes,
                    late: timing.lateMinutes,
                  })}
                  trailing={
                    <Column>
                      <Badge
                        label={t('settings.duration', {
                          minutes: timing.durationMinutes,
                        })}
                      />
                    </Column>
                  }
                  onPress={() => setEditedTiming(timing)}
                />
              ))}
            </MenuSection>
            <Typography variant="secondary">{t('settings.rules')}</Typography>
          </>
        )}
      </QueryContent>
      {editedTiming && (
        <CareTimingSheet
          timing={editedTiming}
          onClose={() => setEditedTiming(null)}
        />
      )}
    </Screen>
  );
}
