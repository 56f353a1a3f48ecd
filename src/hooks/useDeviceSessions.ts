import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import type { DeviceSession } from '../api/schema';
import { useIsOnline } from './useIsOnline';
import type { QueryResult } from './useQuery';
import { useRuntime } from './useRuntime';

type SessionsState = Omit<QueryResult<DeviceSession[]>, 'retry'>;

/** Fetches the signed-in phones whenever the screen gains focus or the network returns. */
export function useDeviceSessions(): QueryResult<DeviceSession[]> {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [state, setState] = useState<SessionsState>({
    data: undefined,
    error: null,
  });
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    if (isOnline && isFocused) {
      api.get<DeviceSession[]>('/auth/sessions').then(
        ({ data }) => isCurrent && setState({ data, error: null }),
        error => isCurrent && setState({ data: undefined, error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [api, isOnline, isFocused, attemptCount]);

  return { ...state, retry };
}
