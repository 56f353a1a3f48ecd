import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ALL_WEEKDAYS } from '../../domain/prescriptions/prescriptionFormSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { ChoiceField } from '../form/ChoiceField';
import { FieldFrame } from '../form/FieldFrame';
import { TextField } from '../form/TextField';
import { formatWeekday } from './formatWeekday';
import type { PrescriptionFormProps } from './PrescriptionFormProps';

const RECURRENCES = ['daily', 'weekdays', 'interval'] as const;
const DEFAULT_INTERVAL_DAYS = '2';

type Recurrence = (typeof RECURRENCES)[number];

function getRecurrence(
  weekdays: number[],
  intervalDays: string | null,
): Recurrence {
  if (intervalDays !== null) {
    return 'interval';
  }
  return weekdays.length === ALL_WEEKDAYS.length ? 'daily' : 'weekdays';
}

export function ActDaysField({
  form: { control },
  index,
}: PrescriptionFormProps & { index: number }): ReactElement {
  const { t } = useTranslation('prescriptions');
  const formatters = useFormatters();
  const weekdays = useController({ control, name: `acts.${index}.weekdays` });
  const interval = useController({
    control,
    name: `acts.${index}.intervalDays`,
  });
  const selectedDays = weekdays.field.value;
  const [recurrence, setRecurrence] = useState(
    getRecurrence(selectedDays, interval.field.value),
  );

  function changeRecurrence(newRecurrence: Recurrence): void {
    if (newRecurrence !== recurrence) {
      setRecurrence(newRecurrence);
      weekdays.field.onChange(newRecurrence === 'weekdays' ? [] : ALL_WEEKDAYS);
      interval.field.onChange(
        newRecurrence === 'interval' ? DEFAULT_INTERVAL_DAYS : null,
      );
    }
  }

  function toggleWeekday(weekday: number): void {
    weekdays.field.onChange(
      selectedDays.includes(weekday)
        ? selectedDays.filter(day => day !== weekday)
        : [...selectedDays, weekday].sort(),
    );
  }

  return (
    <>
      <ChoiceField
        label={t('schedule.recurrence')}
        options={RECURRENCES.map(value => ({
          value,
          label: t(`recurrences.${value}`),
        }))}
        value={recurrence}
        onChange={changeRecurrence}
      />
      {recurrence === 'weekdays' && (
        <FieldFrame
          label={t('schedule.weekdays')}
          error={weekdays.fieldState.error?.message}
        >
          <ChipRow>
            {ALL_WEEKDAYS.map(weekday => (
              <Chip
                key={weekday}
                role="checkbox"
                label={formatWeekday(formatters, weekday, 'EEE')}
                accessibilityLabel={formatWeekday(formatters, weekday, 'EEEE')}
                isSelected={selectedDays.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      {interval.field.value !== null && (
        <TextField
          label={t('schedule.intervalDays')}
          hint={t('hints.intervalDays')}
          keyboardType="number-pad"
          value={interval.field.value}
          onChange={interval.field.onChange}
          onBlur={interval.field.onBlur}
          error={interval.fieldState.error?.message}
        />
      )}
    </>
  );
}
