import { useEffect, useState } from 'react';
import type { PageDownloader } from '../sync/support/downloadContent';
import { useIsOnline } from './useIsOnline';
import { useToday } from './useNow';
import { useRuntime } from './useRuntime';

interface PageRequest<Filter> {
  filter: Filter;
  before: string | null;
}

interface PageOutcome<Filter> {
  request: PageRequest<Filter>;
  hasFailed: boolean;
  nextSortKey: string | null;
}

export interface PageDownload {
  isLoading: boolean;
  hasFailed: boolean;
  /** Downloads pages until one goes beyond the item with this sort key. */
  loadPast: (sortKey: string | null) => void;
  /** Starts again from the first page. */
  restart: () => void;
}

/**
 * Fills a cache table from the server, page by page; screens read that table.
 * It downloads on mount, for a new filter, when the network changes and each day.
 */
export function usePageDownload<Filter extends string>(
  downloadPage: PageDownloader<Filter>,
  filter: Filter,
): PageDownload {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const today = useToday();
  const [request, setRequest] = useState<PageRequest<Filter>>({
    filter,
    before: null,
  });
  const [lastOutcome, setLastOutcome] = useState<PageOutcome<Filter> | null>(
    null,
  );
  const [targetSortKey, setTargetSortKey] = useState<string | null>(null);
  const outcome = lastOutcome?.request === request ? lastOutcome : null;
  const nextSortKey = outcome?.nextSortKey ?? null;
  const restart = (): void => setRequest({ filter, before: null });
  if (request.filter !== filter) {
    restart();
  } else if (
    nextSortKey !== null &&
    targetSortKey !== null &&
    nextSortKey >= targetSortKey
  ) {
    setRequest({ filter, before: nextSortKey });
  }

  useEffect(() => {
    let isCurrent = true;
    downloadPage(runtime, request.filter, request.before)
      .then(
        sortKey => ({ request, hasFailed: false, nextSortKey: sortKey }),
        () => ({ request, hasFailed: true, nextSortKey: null }),
      )
      .then(result => isCurrent && setLastOutcome(result));
    return () => {
      isCurrent = false;
    };
  }, [downloadPage, runtime, request, isOnline, today]);

  return {
    isLoading: outcome === null,
    hasFailed: outcome?.hasFailed ?? false,
    loadPast: setTargetSortKey,
    restart,
  };
}
