import { removeNulCharacters } from '../../utils/fieldSchemas';

const INVISIBLE_PATTERN =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

const GARBLED_PATTERNS = [
  // Bytes that have no character in the chosen encoding.
  /[\uFFFD\u0080-\u009F]/,
  // UTF-8 decoded as Windows-1252: "Ã©" for "é".
  /[Â-Å][\u00A0-\u00BF€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]|â€/,
  // Mac Roman and MS-DOS decoded as Windows-1252: "Ž" and "‚" for "é".
  /[A-Za-z][Ž‚](?![A-Z])/,
];

export function isGarbled(text: string): boolean {
  return GARBLED_PATTERNS.some(pattern => pattern.test(text));
}

/** Removes invisible characters, and the two marks that keep a cell as text in a spreadsheet: ="01" and '+33. */
export function cleanCell(cell: string): string {
  return removeNulCharacters(cell)
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .trim()
    .replace(/^="([\w .]*)"$/, '$1')
    .replace(/^'(?=[=+\-@]|[\d ]+$)/, '');
}
