import {
  appendFile,
  MainBundlePath,
  mkdir,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createId } from '../../domain/identifiers/recordIds';
import type {
  DocumentFile,
  Documents,
  FontName,
  StreamedFile,
} from '../Documents';
import {
  convertPathToUri,
  convertUriToPath,
  deleteIfExists,
  EXPORT_DIRECTORY,
  readBytes,
  writeBytes,
} from './files';
import { pickCsvFile } from './pickCsvFile';

/** Android reports a share as soon as an app is chosen, before that app has read the file. */
const EXPORT_LIFETIME_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

async function shareTemporaryFile(
  { fileName, mimeType }: Omit<DocumentFile, 'bytes'>,
  writeFile: (path: string) => Promise<void>,
): Promise<void> {
  const directory = `${EXPORT_DIRECTORY}/${createId()}`;
  const path = `${directory}/${fileName.replace(/\//g, '-')}`;
  try {
    await mkdir(directory);
    await writeFile(path);
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  } finally {
    setTimeout(() => deleteIfExists(directory), EXPORT_LIFETIME_MS);
  }
}

function shareFile(file: DocumentFile): Promise<void> {
  return shareTemporaryFile(file, path => writeBytes(path, file.bytes));
}

function shareStreamedFile(file: StreamedFile): Promise<void> {
  return shareTemporaryFile(file, path =>
    file.writeContent(text => appendFile(path, text, 'utf8')),
  );
}

async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

async function readFont(fontName: FontName): Promise<Uint8Array> {
  return Platform.OS === 'android'
    ? toByteArray(await readFileAssets(`fonts/${fontName}.ttf`, 'base64'))
    : readBytes(`${MainBundlePath}/${fontName}.ttf`);
}

export const documents: Documents = {
  pickCsvFile,
  shareFile,
  shareStreamedFile,
  shareText,
  readFile: uri => readBytes(convertUriToPath(uri)),
  readFont,
};
