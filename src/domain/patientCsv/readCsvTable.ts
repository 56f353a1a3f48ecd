import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { UserFacingError } from '../../localization/Message';
import { validateSsn } from '../identifiers/validateSsn';
import { cleanCell, isGarbled } from './cellText';
import { REQUIRED_FIELDS } from './csvFields';
import { matchColumns } from './matchColumns';

export const MAX_ROW_COUNT = 10_000;
export const MAX_FILE_BYTE_COUNT = 10_000_000;
const MAX_COLUMN_COUNT = 200;

export const CSV_ENCODINGS = ['utf-8', 'windows-1252'] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

/** Workbooks (.xlsx, .xls, .ods, .numbers) have a NUL byte this close to their start. */
const SIGNATURE_LENGTH = 16;
const DELIMITERS = [';', ',', '\t', '|'];
/** The header is looked for in this many non-empty rows, within this many characters. */
const SAMPLE_ROW_COUNT = 20;
const SAMPLE_LENGTH = 32_000;

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, empty rows included. */
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** One per column. They are empty when the file has no header. */
  titles: string[];
  rows: CsvRow[];
}

interface ParsedRow extends CsvRow {
  hasQuoteError: boolean;
}

/** Returns the first non-empty rows of text, at most maxRowCount. */
function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let lineNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      lineNumber += 1;
      if (cells.some(cell => cell.trim() !== '')) {
        rows.push({ lineNumber, cells, hasQuoteError: errors.length > 0 });
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

function countKnownTitles({ cells }: CsvRow): number {
  return matchColumns(cells.slice(0, MAX_COLUMN_COUNT)).filter(Boolean).length;
}

/** Returns the row with the most known titles or, if none has two, the first that is wide enough for a patient. */
function findFirstTableRow(rows: CsvRow[]): CsvRow | undefined {
  const counts = rows.map(countKnownTitles);
  const bestCount = Math.max(...counts);
  return bestCount >= 2
    ? rows[counts.indexOf(bestCount)]
    : rows.find(
        row => row.cells.filter(Boolean).length >= REQUIRED_FIELDS.length,
      );
}

// Papa's own guess compares the widths of the first rows, which a title above the header defeats.
function findLayout(text: string): { delimiter: string; firstRow: CsvRow } {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [layout] = DELIMITERS.flatMap(delimiter => {
    const firstRow = findFirstTableRow(
      parseRows(sample, delimiter, SAMPLE_ROW_COUNT),
    );
    return firstRow ? [{ delimiter, firstRow }] : [];
  }).sort(
    (left, right) =>
      countKnownTitles(right.firstRow) - countKnownTitles(left.firstRow) ||
      right.firstRow.cells.length - left.firstRow.cells.length,
  );
  if (layout === undefined) {
    throw new UserFacingError('dataTransfer:fileErrors.noPatients');
  }
  return layout;
}

/** Returns null if row holds a year or an identifier, and so is a patient. */
function readHeader(row: CsvRow): string[] | null {
  if (row.cells.length > MAX_COLUMN_COUNT) {
    throw new UserFacingError('dataTransfer:fileErrors.tooManyColumns');
  }
  if (countKnownTitles(row) < 2 && row.cells.some(cell => /\d{4}/.test(cell))) {
    return null;
  }
  const garbledTitle = row.cells.find(isGarbled);
  if (garbledTitle !== undefined) {
    throw new UserFacingError('dataTransfer:fileErrors.garbled', {
      value: garbledTitle,
    });
  }
  return row.cells.map(cleanCell);
}

/** Drops the titles above header and its repetitions. Sorting a sheet can move patients above their header. */
function selectPatientRows(rows: CsvRow[], header: CsvRow): CsvRow[] {
  return rows.filter(({ lineNumber, cells }) =>
    lineNumber < header.lineNumber
      ? cells.some(cell => validateSsn(cell) !== 'invalid_format')
      : cells.some((cell, index) => cell !== header.cells[index]),
  );
}

/** Throws a UserFacingError for a fault of the whole file. A byte order mark takes precedence over encoding. */
export function readCsvTable(
  bytes: Uint8Array,
  encoding: CsvEncoding,
): CsvTable {
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (text.slice(0, SIGNATURE_LENGTH).includes('\0')) {
    throw new UserFacingError('dataTransfer:fileErrors.notCsv');
  }
  const { delimiter, firstRow } = findLayout(text);
  const header = readHeader(firstRow);
  const parseLimit = MAX_ROW_COUNT + SAMPLE_ROW_COUNT + 1;
  const parsedRows = parseRows(text, delimiter, parseLimit);

  // An unclosed quote swallows the rows below it.
  const malformedRow = parsedRows.find(row => row.hasQuoteError);
  if (malformedRow) {
    throw new UserFacingError('dataTransfer:fileErrors.quote', {
      lineNumber: malformedRow.lineNumber,
    });
  }
  const rows = header ? selectPatientRows(parsedRows, firstRow) : parsedRows;
  if (rows.length > MAX_ROW_COUNT || parsedRows.length === parseLimit) {
    throw new UserFacingError('dataTransfer:fileErrors.tooManyRows');
  }
  if (rows.length === 0) {
    throw new UserFacingError('dataTransfer:fileErrors.noPatients');
  }
  return { titles: header ?? firstRow.cells.map(() => ''), rows };
}
