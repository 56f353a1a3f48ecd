import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';

interface ChipScrollViewProps {
  role?: 'tablist';
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** One line of chips that scrolls sideways, across the screen's gutters. */
export function ChipScrollView(props: ChipScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.tiny,
  },
  content: { gap: spacing.small, paddingHorizontal: spacing.gutter },
});
