import { exists, moveFile } from '@dr.pogodin/react-native-fs';
import axios from 'axios';
import type { PhotoStorage } from '../PhotoStorage';
import {
  convertPathToUri,
  convertUriToPath,
  createPrivateDirectory,
  deleteIfExists,
  PRIVATE_DIRECTORY,
  writeBytes,
} from './files';

const DIRECTORY = `${PRIVATE_DIRECTORY}/photos`;
/** Image decoders and the server detect a PNG by its bytes, whatever its name. */
const EXTENSION = '.jpg';

// react-native-fs can transfer files too, but its uploads have no timeout on Android.
const httpClient = axios.create({
  adapter: 'xhr',
  timeout: 120_000,
  validateStatus: null,
});

function getPhotoPath(photoId: string): string {
  return `${DIRECTORY}/${photoId}${EXTENSION}`;
}

async function moveIntoStorage(
  sourcePath: string,
  photoId: string,
): Promise<void> {
  await deleteIfExists(getPhotoPath(photoId));
  await moveFile(sourcePath, getPhotoPath(photoId));
}

export const photoStorage: PhotoStorage = {
  async savePhoto(photoId, temporaryUri) {
    await createPrivateDirectory(DIRECTORY);
    await moveIntoStorage(convertUriToPath(temporaryUri), photoId);
  },

  async findPhotoUri(photoId) {
    const path = getPhotoPath(photoId);
    return (await exists(path)) ? convertPathToUri(path) : null;
  },

  deletePhoto: photoId => deleteIfExists(getPhotoPath(photoId)),

  deleteAllPhotos: () => deleteIfExists(DIRECTORY),

  async uploadPhoto({ photoId, url, headers, signal }) {
    const file = {
      uri: convertPathToUri(getPhotoPath(photoId)),
      name: `photo${EXTENSION}`,
      type: 'image/jpeg',
    };
    const { status } = await httpClient.putForm(
      url,
      { file },
      { headers, signal },
    );
    return status;
  },

  async downloadPhoto({ photoId, url, headers, signal }) {
    const { status, data } = await httpClient.get<ArrayBuffer>(url, {
      headers,
      signal,
      responseType: 'arraybuffer',
    });
    if (status === 200) {
      // An interrupted write must not pass for the photo.
      const partialPath = `${getPhotoPath(photoId)}.partial`;
      await createPrivateDirectory(DIRECTORY);
      await writeBytes(partialPath, new Uint8Array(data));
      await moveIntoStorage(partialPath, photoId);
    }
    return status;
  },
};
