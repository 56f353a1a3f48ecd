import fc from 'fast-check';
import dictationCases from './dictation-cases.json';
import { parseVitalSigns } from './parseVitalSigns';

function parseValues(text: string, isPlausible = true) {
  return Object.fromEntries(
    parseVitalSigns(text)
      .filter(reading => reading.isPlausible === isPlausible)
      .map(({ type, value }) => [type, value]),
  );
}

// The cases are model-labelled.
test.each(dictationCases)('reads "$text"', ({ text, expected }) => {
  expect(parseValues(text)).toEqual(expected);
});

test.each([
  ['tension cent vingt quatre-vingts', 120, 80],
  ['tension cent quarante-cinq sur quatre-vingt-quinze', 145, 95],
  ['tension cent soixante et onze cent deux', 171, 102],
  ['tension vingt dix', 200, 100],
  ['tension 10 7', 100, 70],
  ['tension douze et demi sept', 125, 70],
  ['tension douze cinq sept cinq', 125, 75],
  ['tension 10 5', 100, 50],
  ['tension 13,8', 130, 80],
  ['tension 13-8', 130, 80],
  ['tension 130 mmHg sur 80', 130, 80],
  ['T.A. : 14/9', 140, 90],
  ['la tension artérielle au bras gauche est de 15, 9', 150, 90],
  ['elle a 14 8 de tension', 140, 80],
  ['systolique à 130, diastolique à 80', 130, 80],
  ['tension à 8h30 13 8', 130, 80],
])('reads the blood pressure in "%s"', (text, systolic, diastolic) => {
  expect(parseValues(text)).toEqual({ bp_sys: systolic, bp_dia: diastolic });
});

test.each([
  ['un pouls un peu rapide à cent quatre', { pulse: 104 }],
  ['pouls régulier, 72', { pulse: 72 }],
  ['pouls quatre-vingt 8', { pulse: 88 }],
  ['pouls nonante-deux', { pulse: 92 }],
  ['pouls 72 par minute', { pulse: 72 }],
  ['68 battements par minute', { pulse: 68 }],
  ['sat 98 pouls par minute 72', { spo2: 98, pulse: 72 }],
  ['oxygène 95 %', { spo2: 95 }],
  ['68 pulsations', { pulse: 68 }],
  ['pouls 72, non pardon, 78', { pulse: 78 }],
  ['pouls 72 je veux dire 78', { pulse: 78 }],
  ['pouls cent et un', { pulse: 101 }],
  ['battements cardiaques 72', { pulse: 72 }],
  ['tachycarde à 120', { pulse: 120 }],
  ['pouls 72,98 de sat', { pulse: 72, spo2: 98 }],
  ['oxygénation 96', { spo2: 96 }],
  ['apyrétique à 36,8', { temp: 36.8 }],
  ['T 37,2', { temp: 37.2 }],
  ['trente-huit deux de fièvre', { temp: 38.2 }],
  ['trente-sept degrés et demi', { temp: 37.5 }],
  ['température 37 degrés 2', { temp: 37.2 }],
  ['ce matin 38°5', { temp: 38.5 }],
  ['température 38 un gramme de paracétamol', { temp: 38 }],
  ['température 37, deux pansements refaits', { temp: 37 }],
  ['T° 36.8 °C', { temp: 36.8 }],
  ['glycémie un vingt', { glucose: 1.2 }],
  ['glycémie une vingt', { glucose: 1.2 }],
  ['glycémie un gramme zéro cinq', { glucose: 1.05 }],
  ['glycémie un virgule zéro huit', { glucose: 1.08 }],
  ['glycémie un gramme et demi', { glucose: 1.5 }],
  ['glycémie zéro quatre-vingt-cinq', { glucose: 0.85 }],
  ['glycémie capillaire à jeun 2g10', { glucose: 2.1 }],
  ['glycémie à 8 heures 95 mg/dL', { glucose: 0.95 }],
  ['glycémie 5,5 millimoles', { glucose: 0.99 }],
  ['dextro 2,40, 6 unités de rapide', { glucose: 2.4 }],
  ['1,15 g/L', { glucose: 1.15 }],
  ['SpO₂ 97%', { spo2: 97 }],
  ['saturation en O2 quatre-vingt-dix-huit pour cent', { spo2: 98 }],
  ['saturation cent pour cent', { spo2: 100 }],
  ['sat sous 2 litres 94', { spo2: 94 }],
  [
    'tension 13 8 pouls 72 37°5 sat 98 glycémie 1,10',
    { bp_sys: 130, bp_dia: 80, pulse: 72, temp: 37.5, spo2: 98, glucose: 1.1 },
  ],
])('reads "%s"', (text, expected) => {
  expect(parseValues(text)).toEqual(expected);
});

test.each([
  ['pouls 400', { pulse: 400 }],
  ['pouls 72 ou 78', { pulse: 72 }],
  ['tension 138', { bp_sys: 130, bp_dia: 80 }],
  ['tension 12080', { bp_sys: 120, bp_dia: 80 }],
  ['tension 12,5', { bp_sys: 120, bp_dia: 50 }],
  ['tension 1 3 8', { bp_sys: 10, bp_dia: 30 }],
  ['tension cent vingt', { bp_sys: 120 }],
  ['glycémie un gramme cinq', { glucose: 1.5 }],
])('flags "%s" for confirmation', (text, expected) => {
  expect(parseValues(text, false)).toEqual(expected);
});

test.each([
  'paracétamol 1 gramme',
  'alcool à 70 %',
  'pas de fièvre, chambre 38',
  'pouls non pris poids 72',
  'tension non prise, elle a 82 ans',
  'fréquence respiratoire 22',
  'lit relevé à 40 degrés',
  'constructor 72',
  '',
])('finds no reading in "%s"', text => {
  expect(parseVitalSigns(text)).toEqual([]);
});

test('returns only storable readings, whatever the text', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'tension pouls température glycémie sat de sur et demi virgule gramme mmol non zéro un dix vingt quatre cent mille , . / ° %'.split(
        ' ',
      ),
    ),
    fc.stringMatching(/^\d{1,3}(,\d{1,2})?$/),
    fc.constant('9'.repeat(400)),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(
      fc.array(word, { maxLength: 30 }),
      fc.constantFrom(' ', ''),
      (words, separator) =>
        parseVitalSigns(words.join(separator)).every(
          ({ value }) => value >= 0 && value <= 10_000,
        ),
    ),
    { seed: 1, numRuns: 3000 },
  );
});
