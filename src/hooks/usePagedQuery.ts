import { dequal } from 'dequal';
import { useState } from 'react';
import { useQuery } from './useQuery';
import type { Query, QueryResult } from './useQuery';

const FIRST_PAGE_SIZE = 30;

export interface PagedQueryResult<Item> extends QueryResult<Item[]> {
  loadMore: () => void;
}

/**
 * Watches the first `limit` rows of a list. loadMore doubles the limit, so that
 * scrolling through N rows reads fewer than 4N. A new filter resets the limit.
 */
export function usePagedQuery<Filter, Item>(
  query: Query<[filter: Filter, limit: number], Item[]>,
  filter: Filter,
): PagedQueryResult<Item> {
  const [page, setPage] = useState({ filter, limit: FIRST_PAGE_SIZE });
  const limit = dequal(page.filter, filter) ? page.limit : FIRST_PAGE_SIZE;
  const result = useQuery(query, filter, limit);

  function loadMore(): void {
    if (result.data?.length === limit) {
      setPage({ filter, limit: limit * 2 });
    }
  }

  return { ...result, loadMore };
}
