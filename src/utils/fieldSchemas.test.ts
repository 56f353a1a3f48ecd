import { createI18n } from '../localization/createI18n';
import { describeIssue } from '../localization/describeIssue';
import {
  defineDecimal,
  defineInteger,
  defineOptionalText,
  defineRequiredText,
} from './fieldSchemas';

const i18n = createI18n('en');

function getFirstMessage(schema, text) {
  return schema.safeParse(text, { error: issue => describeIssue(i18n, issue) })
    .error.issues[0].message;
}

test('accepts a decimal comma', () => {
  expect(defineDecimal(0, 100).parse(' 12,5 ')).toBe(12.5);
});

test('turns blank optional text into null', () => {
  expect(defineOptionalText(10).parse('  ')).toBeNull();
});

test('drops a pasted NUL character', () => {
  expect(defineRequiredText(10).parse('Du\0pont')).toBe('Dupont');
});

test('names the limit of over-long text', () => {
  expect(getFirstMessage(defineRequiredText(3), 'abcd')).toBe(
    'Enter 3 characters at most.',
  );
});

test.each([
  ['', 'Fill in this field.'],
  ['1e3', 'Enter a number.'],
  ['2,5', 'Enter a whole number.'],
  ['0', 'Enter 1 or more.'],
  ['366', 'Enter 365 or less.'],
])('explains why "%s" is not an integer from 1 to 365', (text, expected) => {
  expect(getFirstMessage(defineInteger(1, 365), text)).toBe(expected);
});
