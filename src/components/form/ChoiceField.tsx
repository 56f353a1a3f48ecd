import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../Chip';
import type { Option } from '../Chip';
import { Row } from '../Layout';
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
      <Row
        wrap
        gap="small"
        role="radiogroup"
        aria-label={fieldProps.label}
        style={styles.options}
      >
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { rowGap: 0 },
});
