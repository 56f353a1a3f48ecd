import { isExists } from 'date-fns/isExists';
import type { LocalDate } from '../dates';

const SEPARATED_PATTERN = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+(\d{4})$/;
const DIGITS_PATTERN = /^(\d{2})(\d{2})(\d{4})$/;

/** Parses day, month and four-digit year, with or without separators. Returns null for any other text. */
export function parseBirthDate(text: string): LocalDate | null {
  const match = SEPARATED_PATTERN.exec(text) ?? DIGITS_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, day = '', month = '', year = ''] = match;
  return isExists(Number(year), Number(month) - 1, Number(day))
    ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : null;
}

export function formatBirthDate(date: LocalDate): string {
  return date.split('-').reverse().join('/');
}

/** Inserts the slashes that a number pad cannot type. A slash comes with the next digit, so that it can be erased. */
export function insertDateSeparators(text: string): string {
  return text
    .replace(/^(\d{2})(\d+)$/, '$1/$2')
    .replace(/^(\d{2}\/\d{2})(\d+)$/, '$1/$2');
}
