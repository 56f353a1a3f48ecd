import { dequal } from 'dequal';
import { useEffect, useReducer, useState } from 'react';
import type { Reader } from '../database/schema';
import { watchQuery } from '../database/watchQuery';
import { useRuntime } from './useRuntime';
import { useStableValue } from './useStableValue';

export type Query<Args extends unknown[], Data> = (
  reader: Reader,
  ...args: Args
) => Promise<Data>;

interface QueryState<Data> {
  /** Undefined until the first result and after an error. The previous result stays while new arguments load. */
  data: Data | undefined;
  /** Null unless the last run failed. */
  error: unknown;
}

export interface QueryResult<Data> extends QueryState<Data> {
  retry: () => void;
}

/**
 * Reads from the local database, and again whenever a table that query reads is written.
 * query must be a module-level function; args are compared by value.
 */
export function useQuery<Args extends unknown[], Data>(
  query: Query<Args, Data>,
  ...args: Args
): QueryResult<Data> {
  const { database } = useRuntime();
  const stableArgs = useStableValue(args);
  const [state, setState] = useState<QueryState<Data>>({
    data: undefined,
    error: null,
  });
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () =>
      watchQuery(database, reader => query(reader, ...stableArgs), {
        onData: data =>
          setState(previous =>
            dequal(previous, { data, error: null })
              ? previous
              : { data, error: null },
          ),
        onError: error => setState({ data: undefined, error }),
      }),
    [database, query, stableArgs, attemptCount],
  );

  return { ...state, retry };
}
