import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/useColors';
import { Logo } from '../Logo';

/** Covers its parent like the launch screen. */
export function LogoCover(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="logo-cover" style={styles.cover}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    cover: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.screen,
    },
  }),
);
