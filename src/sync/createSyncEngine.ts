import type { SyncContext, SyncStep } from './SyncStep';

const SYNC_STEPS: SyncStep[] = [];

export interface SyncEngine {
  /** Resolves after a whole cycle that started after this call; rejects if that cycle fails. */
  synchronize(): Promise<void>;
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  return {
    async synchronize() {
      for (const runStep of SYNC_STEPS) {
        await runStep(context);
      }
    },
  };
}
