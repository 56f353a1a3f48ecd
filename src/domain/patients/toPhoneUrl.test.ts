import { toPhoneUrl } from './toPhoneUrl';

test.each([
  ['06.39.98.41.07', 'tel:0639984107'],
  ['+33 (0)6 39 98 41 07', 'tel:+33639984107'],
])('dials "%s" as %s', (phone, expected) => {
  expect(toPhoneUrl(phone)).toBe(expected);
});
