import type { ReactElement } from 'react';
import { Chip } from '../Chip';
import type { Option } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';

export interface ChoiceFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few, as wrapping chips. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <ChipRow role="radiogroup" aria-label={fieldProps.label}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
