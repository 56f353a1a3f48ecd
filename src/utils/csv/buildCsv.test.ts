import { buildCsv } from './buildCsv';

const buildText = rows => new TextDecoder().decode(buildCsv(rows));

test('starts with a UTF-8 byte order mark', () => {
  expect([...buildCsv([['é']])]).toEqual([239, 187, 191, 195, 169, 13, 10]);
});

test('separates cells with semicolons and rows with CRLF', () => {
  expect(
    buildText([
      ['Nom', 'Âge'],
      ['Hélène', null],
    ]),
  ).toBe('Nom;Âge\r\nHélène;\r\n');
});

test('keeps a negative amount a number, with a decimal comma', () => {
  expect(buildText([[-1204.05]])).toBe('-1204,05\r\n');
});

test.each(['=1+1', '+33612345678', '-2+3', '@SUM(A1)', ' =1+1'])(
  'keeps %j as text',
  text => {
    expect(buildText([[text]])).toBe(`'${text}\r\n`);
  },
);

test('quotes text that holds a separator, a quote or a line break', () => {
  expect(buildText([['a;b', 'c"d', 'e\nf']])).toBe('"a;b";"c""d";"e\nf"\r\n');
});
