import { wrapText } from './wrapText';

const wrapAtTen = text => wrapText(text, 10, line => line.length);

test('breaks between words', () => {
  expect(wrapAtTen('prise de sang')).toEqual(['prise de', 'sang']);
});

test('keeps an amount with its currency', () => {
  expect(wrapAtTen('soit 10,05\u00a0€')).toEqual(['soit', '10,05\u00a0€']);
});

test('cuts a word that is wider than the line', () => {
  expect(wrapAtTen('intramusculaire')).toEqual(['intramuscu', 'laire']);
});

test('keeps line breaks', () => {
  expect(wrapAtTen('a\r\nb')).toEqual(['a', 'b']);
});
