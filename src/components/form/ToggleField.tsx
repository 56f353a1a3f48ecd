import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

export interface ToggleFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function ToggleField({
  label,
  hint,
  value,
  onChange,
}: ToggleFieldProps): ReactElement {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        trackColor={{ false: colors.fieldBorder, true: colors.primary }}
        thumbColor={colors.onBackdrop}
        ios_backgroundColor={colors.fieldBorder}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} subtitle={hint} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
