import type { ReactElement } from 'react';
import {
  getTimePart,
  joinDateAndTime,
  toInstant,
  toLocalDateTime,
} from '../../domain/dates';
import type { LocalTime } from '../../domain/dates';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

// The picker needs a full date. Every time exists on this one, which has no daylight saving change.
const REFERENCE_DATE = '2024-01-15';

interface TimeFieldProps extends FieldProps {
  value: LocalTime;
  onChange: (value: LocalTime) => void;
}

export function TimeField({
  value,
  onChange,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  return (
    <PickerField
      {...fieldProps}
      mode="time"
      displayText={value}
      initialValue={toInstant(joinDateAndTime(REFERENCE_DATE, value))}
      onPick={instant => onChange(getTimePart(toLocalDateTime(instant)))}
    />
  );
}
