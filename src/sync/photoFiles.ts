import { formatAuthorization } from '../api/createApiClient';
import type { PhotoReference } from '../database/repositories/photos';
import type { Tables } from '../database/schema';
import { createId } from '../domain/identifiers/recordIds';
import type { PhotoTransfer } from '../services/PhotoStorage';
import type { SyncContext } from './SyncStep';

export type PhotoContext = Pick<
  SyncContext,
  'services' | 'database' | 'authStore' | 'sync'
>;

export function isSignedIn({ authStore }: PhotoContext): boolean {
  return authStore.getState().session !== null;
}

export function createPhotoTransfer(
  { services, authStore, sync }: PhotoContext,
  { prescriptionId, photoId }: PhotoReference,
): PhotoTransfer {
  return {
    photoId,
    url: `${services.transport.serverUrl}/prescriptions/${prescriptionId}/photos/${photoId}`,
    headers: {
      Authorization: formatAuthorization(
        authStore.getState().session?.token ?? '',
      ),
    },
    signal: sync.stopSignal,
  };
}

// The row is written before its file, so that no interruption leaves a file that is never deleted.
async function registerPhoto(
  { database, services }: PhotoContext,
  photo: Omit<Tables['storedPhoto'], 'storedAt'>,
): Promise<void> {
  const storedAt = services.clock.getNow().toISOString();
  await database.runTransaction(transaction =>
    transaction
      .insertInto('storedPhoto')
      .orIgnore()
      .values({ ...photo, storedAt })
      .execute(),
  );
}

/** Moves a captured photo into private storage and returns its id. */
export async function storeCapturedPhoto(
  context: PhotoContext,
  temporaryUri: string,
): Promise<string> {
  const photoId = createId();
  await registerPhoto(context, {
    photoId,
    prescriptionId: null,
    status: 'captured',
  });
  await context.services.photoStorage.savePhoto(photoId, temporaryUri);
  return photoId;
}

/**
 * Returns the photo's URI, downloading the photo if another phone took it. Returns null
 * if the server does not have it; rejects on a network failure.
 */
export async function loadPhotoUri(
  context: PhotoContext,
  prescriptionId: string | null,
  photoId: string,
): Promise<string | null> {
  const { photoStorage } = context.services;
  const storedUri = await photoStorage.findPhotoUri(photoId);
  if (storedUri !== null || prescriptionId === null) {
    return storedUri;
  }
  await registerPhoto(context, { photoId, prescriptionId, status: 'uploaded' });
  await photoStorage.downloadPhoto(
    createPhotoTransfer(context, { prescriptionId, photoId }),
  );
  // A sign-out during the download has already wiped the phone.
  if (!isSignedIn(context)) {
    await photoStorage.deletePhoto(photoId);
  }
  return photoStorage.findPhotoUri(photoId);
}
