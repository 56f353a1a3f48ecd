/** Removes the spaces, dots and hyphens with which numbers are printed, and converts to upper case. */
export function normalizeIdentifier(text: string): string {
  return text.replace(/[\s.-]/g, '').toUpperCase();
}
