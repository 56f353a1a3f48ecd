import { getFormatters } from './formatters';

test.each([
  ['fr', '11,03\u00a0€'],
  ['en', '€11.03'],
])('writes money in %s', (language, expected) => {
  expect(getFormatters(language).formatMoney(1103)).toBe(expected);
});

test.each([
  ['fr', '2027-03-01', 'lundi 1er mars'],
  ['fr', '2027-03-02', 'mardi 2 mars'],
  ['en', '2027-03-01', 'Monday 1 March'],
])('writes in %s the long form of %s', (language, date, expected) => {
  expect(getFormatters(language).formatLongDate(date)).toBe(expected);
});
