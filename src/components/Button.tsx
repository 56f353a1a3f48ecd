import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/useColors';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'blocking',
  text: 'primary',
};

/** A label and what a tap on it does. */
export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends LabeledAction {
  variant?: ButtonVariant;
  glyph?: Glyph;
  /** For buttons inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a Row with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isCompact,
  isDisabled,
  isLoading,
  fill,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        fill && styles.fill,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        glyph && <Icon glyph={glyph} color={labelColor} />
      )}
      <Typography
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={labelColor}
        align="center"
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.small,
      paddingHorizontal: spacing.large,
      paddingVertical: spacing.small,
      borderRadius: radii.card,
    },
    compact: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.medium,
      borderRadius: radii.field,
    },
    fill: { flex: 1 },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.primaryTint },
    danger: { backgroundColor: colors.blockingTint },
    text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.tiny },
  }),
);
