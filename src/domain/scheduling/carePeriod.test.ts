import { getEndOn, mergeSuspensions } from './carePeriod';

test.each([
  [null, '2027-01-11'],
  ['2027-01-05', '2027-01-05'],
  ['2027-02-01', '2027-01-11'],
])('ten days from 1 January with endedOn %s end on %s', (endedOn, expected) => {
  expect(getEndOn({ startOn: '2027-01-01', durationDays: 10, endedOn })).toBe(
    expected,
  );
});

test('joins suspensions that overlap or touch, and keeps the others apart', () => {
  const merged = mergeSuspensions([
    { startOn: '2027-01-12', endOn: '2027-01-13' },
    { startOn: '2027-01-06', endOn: '2027-01-10' },
    { startOn: '2027-01-01', endOn: '2027-01-05' },
    { startOn: '2027-01-02', endOn: '2027-01-03' },
  ]);

  expect(merged).toEqual([
    { startOn: '2027-01-01', endOn: '2027-01-10' },
    { startOn: '2027-01-12', endOn: '2027-01-13' },
  ]);
});
