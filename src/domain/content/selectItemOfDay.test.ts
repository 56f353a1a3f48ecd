import { selectItemOfDay } from './selectItemOfDay';

test('takes each item in turn, across the end of a year', () => {
  const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'];
  expect(dates.map(date => selectItemOfDay(['a', 'b', 'c'], date))).toEqual([
    'a',
    'b',
    'c',
    'a',
  ]);
});

test('returns null when there is no item', () => {
  expect(selectItemOfDay([], '2027-01-08')).toBeNull();
});
