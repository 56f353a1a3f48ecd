import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { radii, sizes } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import type { LabeledAction } from './Button';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends LabeledAction {
  glyph: Glyph;
  color?: ColorRole;
  badgeCount?: number;
  isDisabled?: boolean;
}

/** A round button. Its label is read by screen readers only. */
export function IconButton({
  glyph,
  label,
  onPress,
  color = 'text',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.circle}>
        <Icon glyph={glyph} color={color} />
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: { alignItems: 'center' },
    circle: {
      width: sizes.roundButton,
      height: sizes.roundButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.screen,
    },
  }),
);
