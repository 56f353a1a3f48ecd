import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({
  label,
  value,
  max,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent =
    max === 0 ? 0 : Math.min(100, Math.round((100 * value) / max));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: radii.round,
      backgroundColor: colors.primaryTint,
    },
    bar: {
      height: '100%',
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
  }),
);
