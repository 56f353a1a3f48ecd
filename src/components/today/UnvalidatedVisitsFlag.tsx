import ClipboardClock from 'lucide-react-native/icons/clipboard-clock';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listUnvalidatedDays } from '../../database/repositories/unvalidatedVisits';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { BottomSheet } from '../BottomSheet';
import { ListRow } from '../ListRow';
import { FlagRow } from './FlagRow';

const MAX_LISTED_DAY_COUNT = 60;

/** Care that was never validated is never paid. Leads to each earlier day that has some. */
export function UnvalidatedVisitsFlag({
  onSelectDate,
}: {
  onSelectDate: (date: LocalDate) => void;
}): ReactElement | null {
  const { t } = useTranslation('round');
  const { formatDateAs } = useFormatters();
  const days = useQuery(listUnvalidatedDays, useToday()).data ?? [];
  const [isListOpen, setIsListOpen] = useState(false);
  const [latestDay] = days;

  function selectDate(date: LocalDate): void {
    setIsListOpen(false);
    onSelectDate(date);
  }

  if (latestDay === undefined) {
    return null;
  }
  const count = days.reduce((sum, day) => sum + day.visitCount, 0);
  return (
    <>
      <FlagRow
        glyph={ClipboardClock}
        label={t('unvalidated.flag', { count })}
        onPress={() =>
          days.length === 1 ? selectDate(latestDay.date) : setIsListOpen(true)
        }
      />
      {isListOpen && (
        <BottomSheet
          title={t('unvalidated.title')}
          onClose={() => setIsListOpen(false)}
        >
          {days.slice(0, MAX_LISTED_DAY_COUNT).map(({ date, visitCount }) => (
            <ListRow
              key={date}
              title={formatDateAs(date, 'PPPP')}
              subtitle={t('unvalidated.visits', { count: visitCount })}
              onPress={() => selectDate(date)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
