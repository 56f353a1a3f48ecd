/** Reduces text to lower-case words without accents or punctuation, for searching and sorting. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Splits a search query into normalized words. They hold no SQL wildcard. */
export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query)
    .split(' ')
    .filter(word => word !== '');
}
