import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlexStyle, ViewProps } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Spacing } from '../theme/metrics';

interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Between wrapped lines. Defaults to gap. */
  rowGap?: Spacing;
}

export function Column({
  gap = 'medium',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  rowGap,
  style,
  ...columnProps
}: RowProps): ReactElement {
  return (
    <Column
      {...columnProps}
      align={align}
      style={[
        styles.row,
        wrap && styles.wrap,
        rowGap && { rowGap: spacing[rowGap] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
