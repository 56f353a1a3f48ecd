import { validatePrescriberId } from './validatePrescriberId';

test.each([
  ['691234561', 'valid'],
  ['69 1 23456 1', 'valid'],
  ['10004812730', 'valid'],
  ['2a1234567', 'valid'],
  ['691234562', 'invalid_check_digit'],
  ['10004812731', 'invalid_check_digit'],
  ['6912345610', 'invalid_format'],
  ['', 'invalid_format'],
])('judges "%s" %s', (text, expected) => {
  expect(validatePrescriberId(text)).toBe(expected);
});
