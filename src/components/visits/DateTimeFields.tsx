import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDatePart, getTimePart, joinDateAndTime } from '../../domain/dates';
import type { LocalDateTime } from '../../domain/dates';
import { DateField } from '../form/DateField';
import { TimeField } from '../form/TimeField';
import { Column, Row } from '../Layout';

interface DateTimeFieldsProps {
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
}

export function DateTimeFields({
  value,
  onChange,
}: DateTimeFieldsProps): ReactElement {
  const { t } = useTranslation('visit');
  const date = getDatePart(value);
  const time = getTimePart(value);
  return (
    <Row align="flex-start">
      <Column style={styles.date}>
        <DateField
          label={t('details.date')}
          value={date}
          onChange={newDate => onChange(joinDateAndTime(newDate, time))}
        />
      </Column>
      <Column fill>
        <TimeField
          label={t('details.time')}
          value={time}
          onChange={newTime => onChange(joinDateAndTime(date, newTime))}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1.4 },
});
