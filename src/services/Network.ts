import type { Unsubscribe } from './Unsubscribe';

export interface Network {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
