import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { UnsentCounts } from '../database/repositories/unsentWork';

export interface SyncState extends UnsentCounts {
  isSyncing: boolean;
  /** The result of the last cycle, or null before the first one ends. */
  lastResult: 'succeeded' | 'failed' | null;
  /** The phone's time at the last answer from the server. */
  syncedAt: string | null;
  /** False until a new phone holds the records that Today needs. */
  isWorkingSetComplete: boolean;
  /** From 0 to 1 while a first sync is unfinished, else null. */
  firstSyncProgress: number | null;
  /** The phone's clock minus the server's. */
  clockOffsetMs: number;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    pendingCount: 0,
    attentionCount: 0,
    isSyncing: false,
    lastResult: null,
    syncedAt: null,
    isWorkingSetComplete: false,
    firstSyncProgress: null,
    clockOffsetMs: 0,
  }));
}
