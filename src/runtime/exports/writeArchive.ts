import { HttpStatusCode } from 'axios';
import { fromByteArray } from 'base64-js';
import { getHttpStatus, isNetworkFailure } from '../../api/apiErrors';
import {
  ARCHIVED_TABLES,
  countArchivedRecords,
  listArchivedRecords,
  listPhotoReferences,
} from '../../database/repositories/archive';
import type { PhotoReference } from '../../database/repositories/photos';
import { UserFacingError } from '../../localization/Message';
import type { AppendText } from '../../services/Documents';
import type { Runtime } from '../Runtime';

const FORMAT_VERSION = 1;
const PAGE_SIZE = 250;
const PHOTO_TIMEOUT_MS = 120_000;

type ArchiveContext = Pick<
  Runtime,
  'api' | 'authStore' | 'database' | 'services'
>;

export interface ArchiveOptions {
  includesPhotos: boolean;
  /** Once it is aborted, the export rejects before its next write. */
  signal?: AbortSignal;
  /** fraction goes from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Returns null if the phone that took the photo has not uploaded it. A downloaded photo is not stored. */
async function readPhoto(
  { api, services }: ArchiveContext,
  { prescriptionId, photoId }: PhotoReference,
): Promise<Uint8Array | null> {
  const uri = await services.photoStorage.findPhotoUri(photoId);
  if (uri !== null) {
    return services.documents.readFile(uri);
  }
  try {
    const { data } = await api.get<ArrayBuffer>(
      `/prescriptions/${prescriptionId}/photos/${photoId}`,
      {
        responseType: 'arraybuffer',
        timeout: PHOTO_TIMEOUT_MS,
      },
    );
    return new Uint8Array(data);
  } catch (error) {
    if (getHttpStatus(error) === HttpStatusCode.NotFound) {
      return null;
    }
    throw isNetworkFailure(error)
      ? new UserFacingError('dataTransfer:archive.photosOffline')
      : error;
  }
}

/** Writes all of the nurse's data as JSON Lines. It holds one page of records or one photo at a time. */
export async function writeArchive(
  context: ArchiveContext,
  appendText: AppendText,
  { includesPhotos, signal, onProgress }: ArchiveOptions,
): Promise<void> {
  const { reader } = context.database;
  const photos = includesPhotos ? await listPhotoReferences(reader) : [];
  const totalCount = 1 + (await countArchivedRecords(reader)) + photos.length;
  let writtenCount = 0;

  async function appendRecords(type: string, records: object[]): Promise<void> {
    if (signal?.aborted) {
      throw new Error(`signal was aborted after ${writtenCount} records`);
    }
    await appendText(
      records.map(record => `${JSON.stringify({ type, record })}\n`).join(''),
    );
    writtenCount += records.length;
    onProgress?.(writtenCount / totalCount);
  }

  await appendRecords('archive', [
    {
      formatVersion: FORMAT_VERSION,
      exportedAt: context.services.clock.getNow().toISOString(),
      email: context.authStore.getState().ownerEmail,
      includesPhotos,
    },
  ]);
  for (const table of ARCHIVED_TABLES) {
    let afterId: string | undefined = '';
    while (afterId !== undefined) {
      const page = await listArchivedRecords(reader, table, afterId, PAGE_SIZE);
      await appendRecords(table, page);
      afterId = page[PAGE_SIZE - 1]?.id;
    }
  }
  for (const photo of photos) {
    const bytes = await readPhoto(context, photo);
    await appendRecords('photo', [
      {
        id: photo.photoId,
        prescriptionId: photo.prescriptionId,
        base64: bytes && fromByteArray(bytes),
      },
    ]);
  }
}
