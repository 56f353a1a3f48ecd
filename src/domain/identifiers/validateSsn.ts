import { normalizeIdentifier } from './normalizeIdentifier';

export type SsnValidity = 'valid' | 'invalid_format' | 'invalid_key';

// Only the shape is checked: department 20, months above 12 and provisional first digits all exist.
const SSN_PATTERN = /^\d{5}(\d{2}|2[AB])\d{8}$/;
const NUMBER_LENGTH = 13;
const KEY_MODULUS = 97;

/** Returns the two-digit key of the first 13 characters of an SSN. Corsica's 2A counts as 19, and 2B as 18. */
export function computeSsnKey(ssnNumber: string): string {
  const digits = ssnNumber.replace('2A', '19').replace('2B', '18');
  return String(KEY_MODULUS - (Number(digits) % KEY_MODULUS)).padStart(2, '0');
}

/** For a number read from a card only: the key of a typed number is what detects a typing error. */
export function appendMissingSsnKey(ssn: string): string {
  return ssn.length === NUMBER_LENGTH ? ssn + computeSsnKey(ssn) : ssn;
}

export function validateSsn(text: string): SsnValidity {
  const ssn = normalizeIdentifier(text);
  if (!SSN_PATTERN.test(ssn)) {
    return 'invalid_format';
  }
  const expectedKey = computeSsnKey(ssn.slice(0, NUMBER_LENGTH));
  return ssn.slice(NUMBER_LENGTH) === expectedKey ? 'valid' : 'invalid_key';
}
