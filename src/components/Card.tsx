import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { radii, shadows, spacing } from '../theme/metrics';
import type { Spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. Screen readers cannot reach buttons nested in it. */
  onPress?: () => void;
  gap?: Spacing;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  gap = 'medium',
  style,
}: CardProps): ReactElement {
  const cardStyle = [useStyles().card, { gap: spacing[gap] }, style];
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      padding: spacing.large,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
  }),
);
