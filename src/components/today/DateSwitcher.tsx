import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Visit } from '../../api/schema';
import { addLocalDays, toInstant, toLocalDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useNativeViews } from '../../hooks/useNativeViews';
import { useToday } from '../../hooks/useNow';
import { capitalizeFirstLetter } from '../../utils/capitalizeFirstLetter';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

function useDateTitle(date: LocalDate): string {
  const { formatLongDate } = useFormatters();
  const year = date.slice(0, 4);
  const yearSuffix = useToday().startsWith(year) ? '' : ` ${year}`;
  return capitalizeFirstLetter(formatLongDate(date) + yearSuffix);
}

interface DateSwitcherProps {
  date: LocalDate;
  visits: Visit[];
  onChange: (date: LocalDate) => void;
}

/** The date of the round and its progress, in which skipped visits do not count. */
export function DateSwitcher({
  date,
  visits,
  onChange,
}: DateSwitcherProps): ReactElement {
  const { t } = useTranslation('round');
  const { DateTimePicker } = useNativeViews();
  const title = useDateTitle(date);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const visitCount = visits.filter(({ status }) => status !== 'skipped').length;
  const validatedCount = visits.filter(
    ({ status }) => status === 'validated',
  ).length;
  const progress = t('progress', { done: validatedCount, count: visitCount });

  function pickDate(instant: Date): void {
    setIsPickerOpen(false);
    onChange(toLocalDate(instant));
  }

  return (
    <Column gap="small">
      <Row gap="none">
        <IconButton
          glyph={ChevronLeft}
          label={t('date.previous')}
          onPress={() => onChange(addLocalDays(date, -1))}
        />
        <Touchable
          aria-label={t('date.choose')}
          aria-valuetext={title}
          onPress={() => setIsPickerOpen(true)}
          style={styles.date}
        >
          <Typography variant="bodyStrong" align="center">
            {title}
          </Typography>
          {visitCount > 0 && (
            <Typography variant="secondary" align="center">
              {progress}
            </Typography>
          )}
        </Touchable>
        <IconButton
          glyph={ChevronRight}
          label={t('date.next')}
          onPress={() => onChange(addLocalDays(date, 1))}
        />
      </Row>
      <ProgressBar label={progress} value={validatedCount} max={visitCount} />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('date.choose')}
          value={toInstant(date)}
          onConfirm={pickDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1 },
});
