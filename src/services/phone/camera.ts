import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { Asset, CameraOptions } from 'react-native-image-picker';
import type { Camera } from '../Camera';
import { convertUriToPath, deleteIfExists, readBytes } from './files';
import { hasLocationMetadata, isJpegOrPng } from './imageMetadata';
import { requestPermission } from './permissions';

/** About 170 dots per inch on an A4 page. */
const MAX_SIDE_PIXELS = 2000;

const OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  // Below 1, both platforms encode the pixels again and copy no metadata but the orientation.
  quality: 0.7,
};

/** The library returns the original file, metadata included, for a GIF on iOS and after a failed resize on Android. */
async function isSafeToStore({
  uri,
  width = 0,
  height = 0,
}: Asset): Promise<boolean> {
  const longSide = Math.max(width, height);
  if (uri === undefined || longSide <= 0 || longSide > MAX_SIDE_PIXELS) {
    return false;
  }
  const bytes = await readBytes(convertUriToPath(uri));
  return isJpegOrPng(bytes) && !hasLocationMetadata(bytes);
}

export const camera: Camera = {
  async capturePhotos(source, maxCount) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await requestPermission('camera'))) {
      return { outcome: 'permission_denied' };
    }
    const { didCancel, assets = [] } =
      source === 'camera'
        ? await launchCamera(OPTIONS)
        : await launchImageLibrary({ ...OPTIONS, selectionLimit: maxCount });
    if (didCancel) {
      return { outcome: 'cancelled' };
    }

    const uris = assets.flatMap(asset => asset.uri ?? []);
    const checkResults = await Promise.all(assets.map(isSafeToStore));
    // Before Android 13 the picker ignores selectionLimit.
    const keptCount = checkResults.every(Boolean) ? maxCount : 0;
    await Promise.all(
      uris.slice(keptCount).map(convertUriToPath).map(deleteIfExists),
    );
    const temporaryUris = uris.slice(0, keptCount);
    return temporaryUris.length > 0
      ? { outcome: 'captured', temporaryUris }
      : { outcome: 'unavailable' };
  },
};
