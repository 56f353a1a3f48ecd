import { fromByteArray } from 'base64-js';
import type { PhotoStorage } from '../../src/services/PhotoStorage';
import type { FakeDevice } from './fakeDeviceState';

export interface FakePhotoStorage extends PhotoStorage {
  listPhotoIds(): Promise<string[]>;
}

/** Keeps photos in memory as data URIs, and transfers them over real HTTP. */
export function createFakePhotoStorage(device: FakeDevice): FakePhotoStorage {
  const dataUris = new Map<string, string>();

  function fetchWhenOnline(
    url: string,
    request: RequestInit,
  ): Promise<Response> {
    return device.getState().isOnline
      ? fetch(url, request)
      : Promise.reject(new Error('the fake phone is offline'));
  }

  return {
    async savePhoto(photoId, temporaryUri) {
      dataUris.set(photoId, temporaryUri);
    },
    findPhotoUri: async photoId => dataUris.get(photoId) ?? null,
    listPhotoIds: async () => [...dataUris.keys()],
    async deletePhoto(photoId) {
      dataUris.delete(photoId);
    },
    deleteAllPhotos: async () => dataUris.clear(),
    async uploadPhoto({ photoId, url, ...request }) {
      const dataUri = dataUris.get(photoId);
      if (dataUri === undefined) {
        throw new Error(`photo ${photoId} is not stored`);
      }
      const body = new FormData();
      body.append('file', await (await fetch(dataUri)).blob(), 'photo.jpg');
      return (await fetchWhenOnline(url, { ...request, method: 'PUT', body }))
        .status;
    },
    async downloadPhoto({ photoId, url, ...request }) {
      const response = await fetchWhenOnline(url, request);
      if (response.status === 200) {
        const bytes = new Uint8Array(await response.arrayBuffer());
        dataUris.set(photoId, `data:image/jpeg;base64,${fromByteArray(bytes)}`);
      }
      return response.status;
    },
  };
}
