import {
  addLocalDays,
  addLocalMinutes,
  countDaysBetween,
  countMinutesBetween,
  getAgeInYears,
  getIsoWeekday,
} from './dates';

test('adds days across the end of a year', () => {
  expect(addLocalDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('counts the short day of daylight saving as one day', () => {
  expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
});

test('adds wall-clock minutes across the start of daylight saving', () => {
  expect(addLocalMinutes('2027-03-28T01:45', 30)).toBe('2027-03-28T02:15');
});

test('counts minutes backwards as a negative number', () => {
  expect(countMinutesBetween('2027-01-08T00:10', '2027-01-07T23:50')).toBe(-20);
});

test('numbers Sunday 7', () => {
  expect(getIsoWeekday('2027-01-10')).toBe(7);
});

test.each([
  ['2027-05-01', 6],
  ['2027-05-02', 7],
])('on %s a child born on 2020-05-02 is %i', (date, expected) => {
  expect(getAgeInYears('2020-05-02', date)).toBe(expected);
});
