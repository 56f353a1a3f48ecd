import type { ReactElement } from 'react';
import { toInstant, toLocalDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  onChange: (value: LocalDate) => void;
  onClear?: () => void;
}

export function DateField({
  value,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <PickerField
      {...fieldProps}
      mode="date"
      displayText={value === null ? null : formatDate(value)}
      initialValue={toInstant(value ?? today)}
      onPick={instant => onChange(toLocalDate(instant))}
    />
  );
}
