import type { AxiosInstance } from 'axios';
import type { i18n as I18n } from 'i18next';
import type { RunAction } from '../actions/Action';
import type { LocalDatabase } from '../database/LocalDatabase';
import type { Services } from '../services/Services';
import type { AuthStore } from '../store/authStore';
import type { SyncEngine } from '../sync/createSyncEngine';
import type { AppLock } from './AppLock';

/** One running app without its screens. All state hangs from it; no module holds any. */
export interface Runtime {
  services: Services;
  database: LocalDatabase;
  api: AxiosInstance;
  i18n: I18n;
  authStore: AuthStore;
  appLock: AppLock;
  sync: SyncEngine;
  runAction: RunAction;
  /** Stops background work and closes the database. A second call waits for the first. */
  close(): Promise<void>;
}
