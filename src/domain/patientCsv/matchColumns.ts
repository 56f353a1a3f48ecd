import { splitSearchWords } from '../searchText';
import { COLUMN_TITLES } from './columnTitles';
import { CSV_FIELDS, REQUIRED_FIELDS } from './csvFields';
import type { CsvField } from './csvFields';

/** The field of each column of a file, or null for a column that is not imported. */
export type ColumnMapping = (CsvField | null)[];

const FILLER_WORD_PATTERN = /^(d|de|des|du|l|la|patient)$/;
const NUMBER_WORD_PATTERN = /^(n|nº|no|num|numero|number)$/;

/** "N° de Sécu" and "numero_secu" give the same result. */
function normalizeTitle(title: string): string {
  return splitSearchWords(title.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .filter(word => !FILLER_WORD_PATTERN.test(word))
    .map(word => (NUMBER_WORD_PATTERN.test(word) ? 'no' : word))
    .join('');
}

const KNOWN_TITLES = CSV_FIELDS.map(field => ({
  field,
  titles: COLUMN_TITLES[field].map(normalizeTitle),
}));

/** Two columns with the same title are ambiguous, so neither is matched. */
export function matchColumns(header: string[]): ColumnMapping {
  const fileTitles = header.map(normalizeTitle);
  const mapping: ColumnMapping = header.map(() => null);
  for (const { field, titles } of KNOWN_TITLES) {
    const title = titles.find(candidate => fileTitles.includes(candidate));
    if (title && fileTitles.indexOf(title) === fileTitles.lastIndexOf(title)) {
      mapping[fileTitles.indexOf(title)] = field;
    }
  }
  return mapping;
}

/** The column that held field, if any, is no longer imported. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: CsvField | null,
): ColumnMapping {
  const updated = mapping.map(current => (current === field ? null : current));
  updated[columnIndex] = field;
  return updated;
}

export function listMissingFields(mapping: ColumnMapping): CsvField[] {
  return REQUIRED_FIELDS.filter(field => !mapping.includes(field));
}
