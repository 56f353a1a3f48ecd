import { normalizeSearchText, splitSearchWords } from './searchText';

test.each([
  ['Hélène LEFÈVRE', 'helene lefevre'],
  ['Lebœuf', 'leboeuf'],
  ['N’Guyen-Dupré', 'n guyen dupre'],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('drops SQL wildcards from a query', () => {
  expect(splitSearchWords(' %mar_ ')).toEqual(['mar']);
});
