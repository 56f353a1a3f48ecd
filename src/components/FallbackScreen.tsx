import type { ReactElement } from 'react';
import type { QueryResult } from '../hooks/useQuery';
import { QueryFallback } from './QueryContent';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface FallbackScreenProps {
  title: string;
  query: QueryResult<unknown>;
}

/** The loading or error state of a screen whose header and actions depend on its data. */
export function FallbackScreen({
  title,
  query,
}: FallbackScreenProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
