export interface PhotoTransfer {
  photoId: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Prescription photos in the app's private files. */
export interface PhotoStorage {
  /** Moves a captured photo into private storage. */
  savePhoto(photoId: string, temporaryUri: string): Promise<void>;
  /** Returns a URI that Image can display, or null if the photo is not on this phone. */
  findPhotoUri(photoId: string): Promise<string | null>;
  deletePhoto(photoId: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
  /** PUTs the photo as the multipart field `file`. Returns the HTTP status; rejects on a network failure. */
  uploadPhoto(transfer: PhotoTransfer): Promise<number>;
  /** Stores the body of a 200 response. Returns the HTTP status; rejects on a network failure. */
  downloadPhoto(transfer: PhotoTransfer): Promise<number>;
}
