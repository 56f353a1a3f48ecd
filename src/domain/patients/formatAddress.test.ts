import { formatAddress } from './formatAddress';

test.each([
  ['52 avenue de la Gare, 69480 Anse', '52 avenue de la Gare\n69480 Anse'],
  ['52 avenue de la Gare 69480 Anse', '52 avenue de la Gare\n69480 Anse'],
  ['Les Pins, CS 70012, 69480 Anse', 'Les Pins, CS 70012\n69480 Anse'],
])('starts a line at the postcode of %s', (address, expected) => {
  expect(formatAddress(address)).toBe(expected);
});

test('leaves an address without a postcode unchanged', () => {
  expect(formatAddress('Le Bourg, Anse')).toBe('Le Bourg, Anse');
});
