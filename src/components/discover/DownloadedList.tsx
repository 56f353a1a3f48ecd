import type { ReactElement } from 'react';
import { usePageDownload } from '../../hooks/usePageDownload';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { Query } from '../../hooks/useQuery';
import type { PageDownloader } from '../../sync/support/downloadContent';
import { ListSkeleton } from '../ListSkeleton';
import { PagedList } from '../PagedList';
import { DownloadNotice } from './DownloadNotice';

interface DownloadedListProps<Filter, Item> {
  filter: Filter;
  listCachedItems: Query<[filter: Filter, limit: number], Item[]>;
  downloadPage: PageDownloader<Filter>;
  renderItem: (item: Item, isFirst: boolean) => ReactElement;
  emptyState: ReactElement;
}

/** Shows the cached items at once, and refreshes them from the server as the nurse scrolls. */
export function DownloadedList<
  Filter extends string,
  Item extends { id: string; sortKey: string },
>({
  filter,
  listCachedItems,
  downloadPage,
  renderItem,
  emptyState,
}: DownloadedListProps<Filter, Item>): ReactElement {
  const query = usePagedQuery(listCachedItems, filter);
  const download = usePageDownload(downloadPage, filter);

  function loadMore(): void {
    query.loadMore();
    download.loadPast(query.data?.at(-1)?.sortKey ?? null);
  }

  return (
    <PagedList
      query={{ ...query, loadMore }}
      renderItem={item => renderItem(item, item === query.data?.[0])}
      header={
        download.hasFailed ? (
          <DownloadNotice onRetry={download.restart} />
        ) : null
      }
      emptyState={download.isLoading ? <ListSkeleton /> : emptyState}
    />
  );
}
