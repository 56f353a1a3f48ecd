import { insertDateSeparators, parseBirthDate } from './birthDateText';

test.each(['04/03/1948', '04031948', '4/3/1948', '04.03.1948', '04 03 1948'])(
  'parses "%s"',
  text => {
    expect(parseBirthDate(text)).toBe('1948-03-04');
  },
);

test.each(['29/02/1949', '14/13/1948', '14/03/48', '14/03/0048', ''])(
  'refuses "%s"',
  text => {
    expect(parseBirthDate(text)).toBeNull();
  },
);

test('inserts slashes as digits are typed', () => {
  const typed = [...'14031948'].reduce(
    (text, digit) => insertDateSeparators(text + digit),
    '',
  );

  expect(typed).toBe('14/03/1948');
});

test('inserts slashes in pasted digits', () => {
  expect(insertDateSeparators('14031948')).toBe('14/03/1948');
});

test('does not restore an erased slash', () => {
  expect(insertDateSeparators('14/03')).toBe('14/03');
});
