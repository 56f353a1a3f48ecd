import { isAllowedLink, splitLinks } from './links';

test.each([
  'https://chevet.example/aide?page=1',
  'HTTPS://chevet.example',
  'tel:+33199001234',
  'mailto:support@chevet.example',
])('allows %j', url => {
  expect(isAllowedLink(url)).toBe(true);
});

test.each([
  '',
  'https://',
  'http://chevet.example',
  'file:///photo.jpg',
  'intent://scan#Intent;end',
  'sms:+33199001234',
  ' https://chevet.example',
  'data:text/html,https://chevet.example',
  'https://chevet.example\nsms:1',
])('refuses %j', url => {
  expect(isAllowedLink(url)).toBe(false);
});

test('leaves closing punctuation out of an embedded link', () => {
  expect(splitLinks('Voir (https://chevet.example/aide).')).toEqual([
    { text: 'Voir (', isLink: false },
    { text: 'https://chevet.example/aide', isLink: true },
    { text: ').', isLink: false },
  ]);
});

test('keeps an http address as plain text', () => {
  expect(splitLinks('http://chevet.example')).toEqual([
    { text: 'http://chevet.example', isLink: false },
  ]);
});
