import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordNotFoundError } from '../database/readRecords';
import type { QueryResult } from '../hooks/useQuery';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';

/** The loading or error state of a query that has no data. */
export function QueryFallback({
  query,
}: {
  query: QueryResult<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  if (query.error === null) {
    return <ListSkeleton />;
  }
  if (query.error instanceof RecordNotFoundError) {
    return (
      <EmptyState
        glyph={FileX}
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
      />
    );
  }
  return (
    <EmptyState
      glyph={TriangleAlert}
      tone="blocking"
      title={t('states.loadFailedTitle')}
      message={t('states.loadFailedMessage')}
      action={{ label: t('actions.retry'), onPress: query.retry }}
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryFallback query={query} />
  ) : (
    children(query.data)
  );
}
