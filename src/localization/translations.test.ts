import { en } from './en';
import { fr } from './fr';

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key]
      : listKeys(value, `${prefix}${key}.`),
  );
}

test('French and English have the same keys', () => {
  expect(listKeys(fr).sort()).toEqual(listKeys(en).sort());
});
