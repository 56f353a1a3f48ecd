import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import { Typography } from './Typography';

const MAX_DISPLAYED_COUNT = 99;

/** A count on the top right corner of its parent. Hidden at zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Typography
        variant="badge"
        color="onPrimary"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: -3,
      right: -5,
      minWidth: 19,
      alignItems: 'center',
      paddingHorizontal: spacing.tiny,
      borderRadius: radii.round,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.blocking,
    },
  }),
);
