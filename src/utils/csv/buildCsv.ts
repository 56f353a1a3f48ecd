import Papa from 'papaparse';

/** A number stays a number in a spreadsheet, a string stays text, and null is an empty cell. */
export type CsvCell = string | number | null;

export const CSV_MIME_TYPE = 'text/csv';

// Without it, Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START_PATTERN = /^(\s*[=+\-@]|[\t\r\n])/;

// Papa's escapeFormulae option would also escape a negative amount, once it has its decimal comma.
function formatCell(cell: CsvCell): string {
  if (typeof cell === 'number') {
    return String(cell).replace('.', ',');
  }
  const text = cell ?? '';
  return FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns a file that French Excel opens correctly: UTF-8, semicolons and decimal commas. */
export function buildCsv(rows: CsvCell[][]): Uint8Array {
  const text = Papa.unparse(
    rows.map(row => row.map(formatCell)),
    { delimiter: ';', newline: '\r\n' },
  );
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
