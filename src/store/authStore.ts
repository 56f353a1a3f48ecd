import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

export interface Session {
  nurseId: string;
  email: string;
  token: string;
  /** By the phone's clock, which may differ from the server's. */
  receivedAtMs: number;
}

export interface AuthState {
  /** Null while signed out. Sync runs only while it is set. */
  session: Session | null;
  /** The account whose data is on this phone. It outlives an expired session. */
  ownerEmail: string | null;
}

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(
  initialState: AuthState = { session: null, ownerEmail: null },
): AuthStore {
  return createStore<AuthState>(() => initialState);
}
