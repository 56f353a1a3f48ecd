import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { PagedQueryResult } from '../hooks/usePagedQuery';
import { spacing } from '../theme/metrics';
import { QueryContent } from './QueryContent';
import { screenContentStyle } from './Screen';

interface PagedListProps<Item> {
  query: PagedQueryResult<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

/** A virtualized list with its loading, empty and error states. Goes in a Screen that does not scroll. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  footer,
}: PagedListProps<Item>): ReactElement {
  return (
    <FlatList
      data={query.data}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={query.loadMore}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <QueryContent query={query}>{() => emptyState}</QueryContent>
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium },
});
