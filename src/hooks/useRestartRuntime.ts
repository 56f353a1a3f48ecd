import { createContext, useContext } from 'react';

/** Removes every screen, waits for shutDown, then starts a new runtime. */
export type RestartRuntime = (shutDown: () => Promise<void>) => void;

export const RestartRuntimeContext = createContext<RestartRuntime | null>(null);

export function useRestartRuntime(): RestartRuntime {
  const restartRuntime = useContext(RestartRuntimeContext);
  if (restartRuntime === null) {
    throw new Error(
      'useRestartRuntime was called outside RestartRuntimeContext',
    );
  }
  return restartRuntime;
}
