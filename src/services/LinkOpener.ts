import type { Coordinates } from '../api/schema';

export interface Destination {
  address: string;
  coordinates: Coordinates | null;
}

/** Opens other apps. Each method rejects if no app handles the request. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openDirections(destination: Destination): Promise<void>;
  /** Opens Chevet's page in the system settings, where permissions are granted. */
  openAppSettings(): Promise<void>;
}
