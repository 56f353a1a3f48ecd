import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPickerResponse } from '@react-native-documents/picker';
import type { PickResult } from '../Documents';
import { convertUriToPath, deleteIfExists, readBytes } from './files';

const COPY_NAME = 'import.csv';
// Mail clients and Windows also label a CSV file as plain text or as an Excel file.
const CSV_TYPES = [types.csv, types.plainText, types.xls].flat();

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: CSV_TYPES });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export async function pickCsvFile(maxByteCount: number): Promise<PickResult> {
  const document = await pickDocument();
  if (document === null) {
    return { outcome: 'cancelled' };
  }
  // Android gives a content URI, whose size may be unknown until it is copied.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`the picked file could not be copied: ${copy.copyError}`);
  }

  const path = convertUriToPath(copy.localUri);
  try {
    if ((await stat(path)).size > maxByteCount) {
      return { outcome: 'too_large' };
    }
    return {
      outcome: 'picked',
      file: {
        fileName: document.name ?? COPY_NAME,
        mimeType: 'text/csv',
        bytes: await readBytes(path),
      },
    };
  } finally {
    await deleteIfExists(path);
  }
}
