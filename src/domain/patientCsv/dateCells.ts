import { UserFacingError } from '../../localization/Message';
import type { LocalDate } from '../dates';
import { normalizeIdentifier } from '../identifiers/normalizeIdentifier';
import { parseBirthDate } from '../patients/birthDateText';
import { normalizeSearchText } from '../searchText';

export type DateOrder = 'dayFirst' | 'monthFirst';

const TIME_PATTERN =
  /[T ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[AP]M|\+0[1-9]:?00)?$|T00:00:00(\.0+)?(Z|\+00:?00)$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[./-](\d{1,2})[./-](\d{1,2})$/;
const COMPACT_YEAR_FIRST_PATTERN = /^(\d{4})(0\d|1[0-2])(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+\d{2}(\d{2})\b/;
const SHORT_YEAR_PATTERN = /^\d{1,2}[\s./-]+[\p{L}\d]+[\s./-]+\d{2}$/u;
const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;

/** French and English names, whole or abbreviated, from January. */
const MONTH_PATTERNS = [
  /^jan/,
  /^fe[vb]/,
  /^mar/,
  /^a[vp]r/,
  /^ma[iy]/,
  /^jui?n/,
  /^jui?l/,
  /^(aou|aug)/,
  /^sep/,
  /^oct/,
  /^nov/,
  /^dec/,
];

/** Parses "1er mars 1948", "14-Mar-1948" and "March 14, 1948". */
function parseSpelledDate(text: string): LocalDate | null {
  const dayFirstText = normalizeSearchText(text).replace(
    /^([a-z]+) (\d+) /,
    '$2 $1 ',
  );
  const [, day, monthName = '', year] =
    /^(\d+)(?:er)? ([a-z]+) (\d+)$/.exec(dayFirstText) ?? [];
  const monthIndex = MONTH_PATTERNS.findIndex(pattern =>
    pattern.test(monthName),
  );
  return monthIndex < 0
    ? null
    : parseBirthDate(`${day}/${monthIndex + 1}/${year}`);
}

/** Returns the order that text proves: by a number above 12, or by the year and month of birth in ssn. */
export function findDateOrder(text: string, ssn: string): DateOrder | null {
  const [, first = '', second = '', shortYear] =
    YEAR_LAST_PATTERN.exec(text) ?? [];
  if (Number(first) === Number(second)) {
    return null;
  }
  const isBirthMonth = (part: string): boolean =>
    normalizeIdentifier(ssn).slice(1, 5) === shortYear + part.padStart(2, '0');
  if (Number(first) > 12 || isBirthMonth(second)) {
    return 'dayFirst';
  }
  return Number(second) > 12 || isBirthMonth(first) ? 'monthFirst' : null;
}

/** Throws a UserFacingError for text that is no date, or that could be two dates. */
export function parseDateCell(text: string, fileOrder: DateOrder): LocalDate {
  const dateText = text.replace(TIME_PATTERN, '');
  if (SHORT_YEAR_PATTERN.test(dateText)) {
    throw new UserFacingError('dataTransfer:cellErrors.shortYear');
  }
  // Spreadsheets count days from 1900 or from 1904, and the file does not say which.
  if (SERIAL_NUMBER_PATTERN.test(dateText)) {
    throw new UserFacingError('dataTransfer:cellErrors.serialDate');
  }
  if (fileOrder === 'monthFirst' && YEAR_LAST_PATTERN.test(dateText)) {
    throw new UserFacingError('dataTransfer:cellErrors.monthFirst');
  }
  const dayFirstText = dateText
    .replace(YEAR_FIRST_PATTERN, '$3/$2/$1')
    .replace(COMPACT_YEAR_FIRST_PATTERN, '$3/$2/$1');
  const date = parseBirthDate(dayFirstText) ?? parseSpelledDate(dateText);
  if (date === null) {
    throw new UserFacingError('patients:errors.birthDateFormat');
  }
  return date;
}
