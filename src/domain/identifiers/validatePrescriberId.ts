import { normalizeIdentifier } from './normalizeIdentifier';

export type PrescriberIdValidity =
  'valid' | 'invalid_format' | 'invalid_check_digit';

// A practitioner's or an institution's 9 characters, whose department may hold a letter, or an RPPS.
const PRESCRIBER_ID_PATTERN = /^([0-9A-Z]{9}|\d{11})$/;

function hasValidLuhnDigit(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

/** invalid_check_digit must only warn: some real numbers have no Luhn digit. A number with a letter is not checked. */
export function validatePrescriberId(text: string): PrescriberIdValidity {
  const prescriberId = normalizeIdentifier(text);
  if (!PRESCRIBER_ID_PATTERN.test(prescriberId)) {
    return 'invalid_format';
  }
  return /[A-Z]/.test(prescriberId) || hasValidLuhnDigit(prescriberId)
    ? 'valid'
    : 'invalid_check_digit';
}
