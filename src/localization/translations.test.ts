import { en } from './en';
import { fr } from './fr';

function listTranslations(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + key, text: value }]
      : listTranslations(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resources) {
  return Object.fromEntries(
    listTranslations(resources).map(({ key, text }) => [
      key,
      new Set(text.match(/\{\{\w+/g)),
    ]),
  );
}

test('French and English have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

test('French punctuation has no breaking space beside it', () => {
  expect(
    listTranslations(fr).filter(({ text }) => / [:;?!%€»]|« /.test(text)),
  ).toEqual([]);
});
