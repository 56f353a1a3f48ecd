export type PhotoSource = 'camera' | 'library';

export type CaptureResult =
  | { outcome: 'captured'; temporaryUris: string[] }
  | { outcome: 'cancelled' | 'permission_denied' | 'unavailable' };

export interface Camera {
  /** Returns downscaled JPEG or PNG files without location metadata. */
  capturePhotos(source: PhotoSource, maxCount: number): Promise<CaptureResult>;
}
