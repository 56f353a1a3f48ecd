import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  readDir,
  readFile,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';

/** On Android, DocumentDirectoryPath is the app's internal files directory. */
export const PRIVATE_DIRECTORY =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Chevet`
    : DocumentDirectoryPath;
export const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

const ANDROID_CAPTURE_PREFIX = 'rn_image_picker_lib_temp_';

/** Creates a directory that iOS leaves out of backups. On Android, the manifest excludes every file. */
export function createPrivateDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, 'base64'));
}

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return writeFile(path, fromByteArray(bytes), 'base64');
}

/** Deletes a file, or a directory with its content. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Deletes the exports and captured photos that an interrupted run left behind. */
export async function deleteTemporaryFiles(): Promise<void> {
  const entries = await readDir(TemporaryDirectoryPath);
  // Android has no temporary directory apart from the cache, which other libraries use too.
  const paths = entries
    .filter(entry =>
      Platform.OS === 'ios'
        ? entry.isFile()
        : entry.name.startsWith(ANDROID_CAPTURE_PREFIX),
    )
    .map(entry => entry.path);
  await Promise.all([EXPORT_DIRECTORY, ...paths].map(deleteIfExists));
}
