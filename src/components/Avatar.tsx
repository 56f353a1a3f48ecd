import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, toPoints } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import { formatInitials } from '../utils/names';
import type { PersonName } from '../utils/names';
import { Typography } from './Typography';

interface AvatarProps {
  person: PersonName;
  isLarge?: boolean;
}

export function Avatar({ person, isLarge }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Typography
        variant={isLarge ? 'display' : 'cardTitle'}
        color="primary"
        allowFontScaling={false}
      >
        {formatInitials(person)}
      </Typography>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    avatar: {
      width: sizes.avatar,
      height: sizes.avatar,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.primaryTint,
    },
    large: { width: toPoints(84), height: toPoints(84) },
  }),
);
