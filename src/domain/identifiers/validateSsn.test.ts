import fc from 'fast-check';
import ssnCases from './ssnCases.json';
import { computeSsnKey, validateSsn } from './validateSsn';

test.each(ssnCases)(
  'returns $expected for "$text" ($note)',
  ({ text, expected }) => {
    expect(validateSsn(text)).toBe(expected);
  },
);

test('accepts a provisional number that starts with 8', () => {
  expect(validateSsn('885057512003639')).toBe('valid');
});

test.each([
  ['a slash before the key', '2480369123045 / 49'],
  ['the direction marks of pasted text', '\u202a248036912304549\u202c'],
])('ignores %s', (_, text) => {
  expect(validateSsn(text)).toBe('valid');
});

test('refuses a Corsican letter outside the department', () => {
  expect(validateSsn('12A036912304549')).toBe('invalid_format');
});

test('detects any one mistyped digit', () => {
  const ssnNumber = fc.stringMatching(/^[0-9]{13}$/);
  const position = fc.integer({ min: 0, max: 14 });
  const offset = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(ssnNumber, position, offset, (number, index, increment) => {
      const digits = [...(number + computeSsnKey(number))].map(Number);
      digits[index] = (digits[index] + increment) % 10;

      expect(validateSsn(digits.join(''))).toBe('invalid_key');
    }),
    { seed: 97 },
  );
});
