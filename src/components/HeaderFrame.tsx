import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import { Column } from './Layout';

/** A header does not scroll, so its text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.5;

/** The background of a header, which extends under the status bar. */
export function HeaderFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column style={[styles.frame, { paddingTop: insets.top + spacing.medium }]}>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.medium,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.card,
    },
  }),
);
