import { createSyncStore } from '../store/syncStore';
import type { SyncStore } from '../store/syncStore';
import { createStepRunner } from './createStepRunner';
import { serializeRuns } from './serializeRuns';
import { subscribeToTriggers } from './subscribeToTriggers';
import { hasHistoryToPull, loadCheckpoint, toSyncState } from './syncCursor';
import type { SyncContext } from './SyncStep';
import { SYNC_STEPS } from './syncSteps';
import { createTimer, getRetryDelayMs } from './timers';

/** Covers a websocket that a network blocks or drops silently. */
const POLL_INTERVAL_MS = 5 * 60_000;

export interface SyncEngine {
  store: SyncStore;
  stopSignal: AbortSignal;
  /** Resolves after a whole cycle that started after this call; rejects if that cycle fails. */
  synchronize(): Promise<void>;
  /** Starts a cycle in the background, unless the phone is offline. */
  requestSync(): void;
  /** Aborts the requests in flight and waits for the cycle to end. The engine does not start again. */
  stop(): Promise<void>;
}

/** The engine runs by itself whenever authStore holds a session. */
export function createSyncEngine(
  dependencies: Omit<SyncContext, 'sync'>,
): SyncEngine {
  const { api, authStore, services } = dependencies;
  const store = createSyncStore();
  const abortController = new AbortController();
  const stopSignal = abortController.signal;
  const context = { ...dependencies, sync: { store, stopSignal } };
  const canRun = (): boolean =>
    !stopSignal.aborted && authStore.getState().session !== null;
  const { runSteps, markDue } = createStepRunner(context, SYNC_STEPS, canRun);
  const cycles = serializeRuns(runCycle);
  const nextCycleTimer = createTimer(requestSync);
  let failureCount = 0;

  async function runCycle(): Promise<void> {
    if (!canRun()) {
      return;
    }
    nextCycleTimer.cancel();
    store.setState({ isSyncing: true });
    try {
      do {
        await runSteps();
      } while (canRun() && (await hasHistoryToPull(context)));
      failureCount = 0;
      store.setState({ isSyncing: false, lastResult: 'succeeded' });
      nextCycleTimer.start(POLL_INTERVAL_MS);
    } catch (error) {
      failureCount += 1;
      store.setState({ isSyncing: false, lastResult: 'failed' });
      nextCycleTimer.start(getRetryDelayMs(failureCount));
      throw error;
    }
  }

  function requestSync(): void {
    if (services.network.isOnline()) {
      // runCycle reports the failure in the store and schedules the retry.
      cycles.run().catch(() => {});
    }
  }

  const abortInterceptorId = api.interceptors.request.use(request => {
    request.signal ??= stopSignal;
    return request;
  });
  const checkpointLoad = loadCheckpoint(context).then(
    checkpoint => store.setState(checkpoint ? toSyncState(checkpoint) : {}),
    () => store.setState({ lastResult: 'failed' }),
  );
  const unsubscribe = subscribeToTriggers(context, { requestSync, markDue });

  return {
    store,
    stopSignal,
    synchronize: cycles.run,
    requestSync,
    async stop() {
      unsubscribe();
      abortController.abort();
      await Promise.all([checkpointLoad, cycles.waitUntilIdle()]);
      nextCycleTimer.cancel();
      api.interceptors.request.eject(abortInterceptorId);
    },
  };
}
