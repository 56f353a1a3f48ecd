import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrescribedAct } from '../../api/schema';
import { ALL_WEEKDAYS } from '../../domain/prescriptions/prescriptionFormSchema';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useFormatters } from '../../hooks/useFormatters';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { MenuSection } from '../MenuSection';
import { formatWeekday } from './formatWeekday';

export function PrescribedActList({
  acts,
}: {
  acts: PrescribedAct[];
}): ReactElement {
  const { t } = useTranslation('prescriptions');
  const formatters = useFormatters();
  const { getActLabel } = useActCatalogue();

  function describeDays({ weekdays, intervalDays }: PrescribedAct): string {
    if (intervalDays !== null) {
      return t('schedule.everyInterval', { dayCount: intervalDays });
    }
    return weekdays.length === ALL_WEEKDAYS.length
      ? t('recurrences.daily')
      : weekdays
          .map(weekday => formatWeekday(formatters, weekday, 'EEE'))
          .join(', ');
  }

  return (
    <MenuSection title={t('sections.acts')}>
      {acts.map(act => (
        <ListRow
          key={act.id}
          title={getActLabel(act.actCode)}
          subtitle={`${describeDays(act)} · ${act.times.join(', ')}`}
          leading={<IconCircle glyph={Stethoscope} />}
        />
      ))}
    </MenuSection>
  );
}
