// U+200B to U+2015 and U+202A to U+202E are the dashes and invisible marks of pasted text.
const SEPARATOR_PATTERN = /[\s./|\u200b-\u2015\u202a-\u202e-]/g;

/** Removes the separators with which numbers are printed, and converts to upper case. */
export function normalizeIdentifier(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').toUpperCase();
}
