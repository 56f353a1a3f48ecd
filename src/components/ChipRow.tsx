import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewProps } from 'react-native';
import { spacing } from '../theme/metrics';
import { Row } from './Layout';

/** Chips that wrap onto as many lines as they need. */
export function ChipRow(props: Omit<ViewProps, 'style'>): ReactElement {
  return <Row {...props} wrap gap="none" style={styles.row} />;
}

// A chip's touch target already spaces the lines.
const styles = StyleSheet.create({ row: { columnGap: spacing.small } });
