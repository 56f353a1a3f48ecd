import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** Calls listener when the app enters or leaves the foreground. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}
