import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalTime } from '../../domain/dates';
import { suggestTime } from '../../domain/prescriptions/suggestTime';
import { MAX_TIMES_PER_DAY } from '../../domain/prescriptions/treatmentFormSchema';
import { TimeField } from '../form/TimeField';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';

interface ActTimesFieldProps {
  times: LocalTime[];
  onChange: (times: LocalTime[]) => void;
}

/** The quantity per day, with one time for each. */
export function ActTimesField({
  times,
  onChange,
}: ActTimesFieldProps): ReactElement {
  const { t } = useTranslation('prescriptions');

  function replaceTime(changedIndex: number, newTime: LocalTime): void {
    onChange(
      times.map((time, index) => (index === changedIndex ? newTime : time)),
    );
  }

  return (
    <Column gap="small">
      <Row gap="tiny">
        <Column fill>
          <Typography variant="bodyStrong" aria-live="polite">
            {t('schedule.perDay', { count: times.length })}
          </Typography>
        </Column>
        <IconButton
          glyph={Minus}
          label={t('schedule.removeTime')}
          isDisabled={times.length <= 1}
          onPress={() => onChange(times.slice(0, -1))}
        />
        <IconButton
          glyph={Plus}
          label={t('schedule.addTime')}
          isDisabled={times.length >= MAX_TIMES_PER_DAY}
          onPress={() => onChange([...times, suggestTime(times)])}
        />
      </Row>
      <Row wrap gap="small">
        {times.map((time, index) => (
          <View key={index} style={styles.time}>
            <TimeField
              label={t('schedule.time', {
                count: times.length,
                number: index + 1,
              })}
              value={time}
              onChange={newTime => replaceTime(index, newTime)}
            />
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ time: { flexGrow: 1, flexBasis: '40%' } });
