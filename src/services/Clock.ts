import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getNow(): Date;
  /** Calls listener every minute and when the app returns to the foreground. */
  subscribe(listener: () => void): Unsubscribe;
}
