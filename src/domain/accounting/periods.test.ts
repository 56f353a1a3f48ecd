import { shiftPeriod } from './periods';

test('steps from January back to the previous December', () => {
  expect(shiftPeriod('2027-01', -1)).toBe('2026-12');
});

test('steps from December to the next January', () => {
  expect(shiftPeriod('2026-12', 1)).toBe('2027-01');
});

test('steps a year by a year', () => {
  expect(shiftPeriod('2027', -1)).toBe('2026');
});
