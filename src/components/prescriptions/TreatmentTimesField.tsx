import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalTime } from '../../domain/dates';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FieldFrame } from '../form/FieldFrame';

interface TreatmentTimesFieldProps {
  visitTimes: LocalTime[];
  /** Empty means every visit. */
  times: LocalTime[];
  onChange: (times: LocalTime[]) => void;
  error?: string;
}

export function TreatmentTimesField({
  visitTimes,
  times,
  onChange,
  error,
}: TreatmentTimesFieldProps): ReactElement {
  const { t } = useTranslation('prescriptions');

  function toggleTime(toggledTime: LocalTime): void {
    onChange(
      times.includes(toggledTime)
        ? times.filter(time => time !== toggledTime)
        : [...times, toggledTime],
    );
  }

  return (
    <FieldFrame label={t('treatment.times')} error={error}>
      <ChipRow>
        <Chip
          role="checkbox"
          label={t('treatment.everyVisit')}
          isSelected={times.length === 0}
          onPress={() => onChange([])}
        />
        {visitTimes.map(time => (
          <Chip
            key={time}
            role="checkbox"
            label={time}
            isSelected={times.includes(time)}
            onPress={() => toggleTime(time)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
