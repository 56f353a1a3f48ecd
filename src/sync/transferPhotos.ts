import { HttpStatusCode } from 'axios';
import type { PhotoStatus } from '../database/localTables/photos';
import {
  listObsoletePhotoIds,
  listPendingPhotos,
} from '../database/repositories/photos';
import type { PhotoReference } from '../database/repositories/photos';
import { toLocalDate } from '../domain/dates';
import { createPhotoTransfer, isSignedIn } from './photoFiles';
import type { SyncContext } from './SyncStep';

const STATUS_AFTER_UPLOAD: Partial<Record<number, PhotoStatus>> = {
  [HttpStatusCode.NoContent]: 'uploaded',
  // The prescription has not been pushed yet.
  [HttpStatusCode.NotFound]: 'pending',
  [HttpStatusCode.PayloadTooLarge]: 'refused',
  [HttpStatusCode.UnsupportedMediaType]: 'refused',
};

async function deletePhoto(
  { database, services }: SyncContext,
  photoId: string,
): Promise<void> {
  await services.photoStorage.deletePhoto(photoId);
  await database.runTransaction(transaction =>
    transaction
      .deleteFrom('storedPhoto')
      .where('photoId', '=', photoId)
      .execute(),
  );
}

async function deleteObsoletePhotos(context: SyncContext): Promise<void> {
  const today = toLocalDate(context.services.clock.getNow());
  for (const photoId of await listObsoletePhotoIds(
    context.database.reader,
    today,
  )) {
    await deletePhoto(context, photoId);
  }
}

async function uploadPhoto(
  context: SyncContext,
  photo: PhotoReference,
): Promise<void> {
  const { photoStorage } = context.services;
  // A download that failed leaves a row without a file.
  if ((await photoStorage.findPhotoUri(photo.photoId)) === null) {
    return deletePhoto(context, photo.photoId);
  }
  const httpStatus = await photoStorage.uploadPhoto(
    createPhotoTransfer(context, photo),
  );
  const status = STATUS_AFTER_UPLOAD[httpStatus];
  if (status === undefined) {
    throw new Error(
      `upload of photo ${photo.photoId} failed with status ${httpStatus}`,
    );
  }
  if (status !== 'pending') {
    await context.database.runTransaction(transaction =>
      transaction
        .updateTable('storedPhoto')
        .set({ status })
        .where('photoId', '=', photo.photoId)
        .execute(),
    );
  }
}

/** Deletes obsolete photos, then uploads the pending ones. One that fails blocks no other, and is retried. */
export async function transferPhotos(context: SyncContext): Promise<void> {
  await deleteObsoletePhotos(context);
  const errors: unknown[] = [];
  for (const photo of await listPendingPhotos(context.database.reader)) {
    if (!isSignedIn(context)) {
      return;
    }
    await uploadPhoto(context, photo).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
