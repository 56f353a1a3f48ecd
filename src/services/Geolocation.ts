import type { Coordinates } from '../api/schema';

export type PositionResult =
  | { outcome: 'located'; coordinates: Coordinates }
  | { outcome: 'permission_denied' | 'unavailable' };

export interface Geolocation {
  /** Reads the position once. The app never tracks it. */
  getPosition(): Promise<PositionResult>;
}
