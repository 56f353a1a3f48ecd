import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

export interface Session {
  nurseId: string;
  email: string;
  token: string;
}

export interface AuthState {
  /** Null while signed out. Sync runs only while it is set. */
  session: Session | null;
}

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(): AuthStore {
  return createStore<AuthState>(() => ({ session: null }));
}
