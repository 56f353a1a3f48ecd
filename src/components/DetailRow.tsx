import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { Row } from './Layout';
import { Typography } from './Typography';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorRole;
  /** For totals. */
  isEmphasized?: boolean;
}

export function DetailRow({
  label,
  value,
  valueColor,
  isEmphasized,
}: DetailRowProps): ReactElement {
  return (
    <Row accessible align="flex-start" justify="space-between">
      <Typography
        variant={isEmphasized ? 'cardTitle' : 'body'}
        color={isEmphasized ? 'text' : 'secondaryText'}
      >
        {label}
      </Typography>
      <Typography
        variant={isEmphasized ? 'cardTitle' : 'bodyStrong'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0, maxWidth: '62%' },
});
