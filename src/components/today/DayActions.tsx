import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { takeDayOff, undoDayOff } from '../../actions/visits/skipVisit';
import type { Visit } from '../../api/schema';
import type { LocalDate } from '../../domain/dates';
import { isSkippedForDayOff } from '../../domain/visits/visitState';
import { useActiveServices } from '../../hooks/useActiveServices';
import { useEntryAction } from '../../hooks/useEntryAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { Chip } from '../Chip';
import { ChipScrollView } from '../ChipScrollView';
import { ConfirmSheet } from '../ConfirmSheet';

interface DayActionsProps {
  date: LocalDate;
  visits: Visit[];
}

export function DayActions({ date, visits }: DayActionsProps): ReactElement {
  const { t } = useTranslation(['round', 'visit']);
  const navigation = useNavigation<RootNavigation>();
  const { formatLongDate } = useFormatters();
  const hasOptimizer = useActiveServices().includes('tour_optimizer');
  const skipDay = useEntryAction(takeDayOff);
  const restoreDay = useEntryAction(undoDayOff);
  const [isConfirming, setIsConfirming] = useState(false);
  const plannedCount = visits.filter(
    ({ status }) => status === 'planned',
  ).length;
  const isDayOff = visits.some(isSkippedForDayOff);

  return (
    <>
      <ChipScrollView>
        <Chip
          glyph={Plus}
          label={t('visit:add.title')}
          onPress={() => navigation.navigate('AddVisit', { date })}
        />
        {hasOptimizer && plannedCount > 1 && (
          <Chip
            glyph={Route}
            label={t('optimize')}
            onPress={() => navigation.navigate('TourOptimizer', { date })}
          />
        )}
        {plannedCount > 0 && (
          <Chip
            glyph={CalendarOff}
            label={t('dayOff.action')}
            onPress={() => setIsConfirming(true)}
          />
        )}
        {isDayOff && (
          <Chip
            glyph={Undo2}
            label={t('dayOff.restore')}
            onPress={() => restoreDay(date)}
          />
        )}
      </ChipScrollView>
      {isConfirming && (
        <ConfirmSheet
          title={t('dayOff.title')}
          message={t('dayOff.message', {
            count: plannedCount,
            date: formatLongDate(date),
          })}
          confirmLabel={t('dayOff.confirm')}
          onConfirm={() => skipDay(date)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
