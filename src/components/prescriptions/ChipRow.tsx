import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../Layout';

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="small" style={styles.row}>
      {children}
    </Row>
  );
}

// A chip's touch target already spaces the lines.
const styles = StyleSheet.create({ row: { rowGap: 0 } });
