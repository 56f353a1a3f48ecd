import type { AxiosInstance } from 'axios';
import type { LocalDatabase } from '../database/LocalDatabase';
import type { Services } from '../services/Services';
import type { AuthStore } from '../store/authStore';
import type { SyncStore } from '../store/syncStore';

/** The part of a Runtime that sync steps use. */
export interface SyncContext {
  services: Services;
  database: LocalDatabase;
  api: AxiosInstance;
  authStore: AuthStore;
  sync: {
    store: SyncStore;
    /** Aborts when the engine stops. Requests made with api get it by default. */
    stopSignal: AbortSignal;
  };
}

/** One exchange with the server in a sync cycle. A step that rejects is retried with backoff. */
export type SyncStep = (context: SyncContext) => Promise<void>;
