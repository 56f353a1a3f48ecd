import ClipboardClock from 'lucide-react-native/icons/clipboard-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listUnvalidatedDays } from '../../database/repositories/unvalidatedVisits';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { capitalizeFirstLetter } from '../../utils/capitalizeFirstLetter';
import { IncomeFlag } from './IncomeFlag';

/** Care that was never validated is never paid. Leads to each earlier day that has some. */
export function UnvalidatedVisitsFlag({
  onSelectDate,
}: {
  onSelectDate: (date: LocalDate) => void;
}): ReactElement | null {
  const { t } = useTranslation('round');
  const { formatDateAs } = useFormatters();
  const days = useQuery(listUnvalidatedDays, useToday()).data ?? [];

  if (days.length === 0) {
    return null;
  }
  const count = days.reduce((sum, day) => sum + day.visitCount, 0);
  return (
    <IncomeFlag
      glyph={ClipboardClock}
      label={t('unvalidated.flag', { count })}
      listTitle={t('unvalidated.title')}
      items={days.map(({ date, visitCount }) => ({
        title: capitalizeFirstLetter(formatDateAs(date, 'PPPP')),
        subtitle: t('unvalidated.visits', { count: visitCount }),
        onPress: () => onSelectDate(date),
      }))}
    />
  );
}
