import { createContext, useContext } from 'react';
import type { Runtime } from '../runtime/Runtime';

/** Removes every screen, passes the current runtime to shutDown, then starts a new runtime. */
export type RestartRuntime = (
  shutDown: (runtime: Runtime) => Promise<void>,
) => void;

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
