import { UserFacingError } from '../../localization/Message';
import { matchColumns } from './matchColumns';
import type { ColumnMapping } from './matchColumns';
import { readCsvTable } from './readCsvTable';
import type { CsvEncoding, CsvTable } from './readCsvTable';

interface PickedFile {
  fileName: string;
  bytes: Uint8Array;
}

/** A picked file with the nurse's choices. Its table is empty when error is set. */
export interface ImportFile extends CsvTable {
  source: PickedFile;
  encoding: CsvEncoding;
  mapping: ColumnMapping;
  error: UserFacingError | null;
}

export function readImportFile(
  source: PickedFile,
  encoding: CsvEncoding,
): ImportFile {
  try {
    const { titles, rows } = readCsvTable(source.bytes, encoding);
    const mapping = matchColumns(titles);
    return { source, encoding, titles, rows, mapping, error: null };
  } catch (error) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    return { source, encoding, titles: [], rows: [], mapping: [], error };
  }
}

/** Keeps the columns that the nurse has matched. */
export function changeEncoding(
  file: ImportFile,
  encoding: CsvEncoding,
): ImportFile {
  const decoded = readImportFile(file.source, encoding);
  return decoded.titles.length === file.titles.length
    ? { ...decoded, mapping: file.mapping }
    : decoded;
}
