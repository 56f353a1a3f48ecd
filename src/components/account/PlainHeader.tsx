import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { Row } from '../Layout';

/** The header of a screen whose title is a Headline: it clears the status bar and may hold a back button. */
export function PlainHeader({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.medium }]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
});
