import { replaceNumberWords } from './frenchNumbers';

type RewriteRule = [pattern: RegExp, replacement: string];

const TOKEN_PATTERN = /\d+(?:\.\d+)?|[a-z]+|[,%°/]/g;

/** Maps synonyms, and the spellings of speech recognizers, to one token each. */
const VOCABULARY_RULES: RewriteRule[] = [
  [
    /\b(s ?[pa] ?[o0] (2|deux)|s ?p 02|saturation|saturee?|sat[su]?|satt?e|oxymetrie|oxygenation)\b/g,
    'SPO2',
  ],
  [/\bo (2|deux)\b/g, 'oxygene'],
  [/\b(tensions?|pression|t ?a|pa|systolique|systole|maxima)\b/g, 'PRESSURE'],
  [/\b(diastolique|diastole|minima|sur)\b/g, '/'],
  [
    /\b(pou(ls?|x|s)?|pulsations?|pulse?|coeur|cardiaques?|(tachy|brady)cardi?e|f ?c)\b/g,
    'PULSE',
  ],
  [
    /\b(temperatures?|temp|fievre|febricule|a?febrile|apyretique)\b|\bt °/g,
    'TEMP',
  ],
  [
    /\b((hypo|hyper)?glycemies?|glyc?|dextros?|hgt|gluco(se)?|sucre)\b/g,
    'GLUCOSE',
  ],
  [
    /\b(poids|pese|taille|douleur|eva|respiratoire|respiration|fr|inr|insuline|diurese|chambre)\b/g,
    'OTHER',
  ],
  [
    /\b(non|pardon|plutot|correction|erreur|enfin|rectifie|corrige|je veux dire|en fait|je me suis trompee?|excusez? moi)\b/g,
    'CORRECTION',
  ],
  [/\bdegres?\b/g, '°'],
  [/\bpour ?(cents?|100)\b/g, '%'],
  [/\b(grammes?|gr)\b/g, 'g'],
  [/\bmilligrammes?\b/g, 'mg'],
  [/\b(millimoles?|mmoles?)\b/g, 'mmol'],
  [/\bbattements?\b/g, 'bpm'],
  // The magnitude of a pressure already gives its unit.
  [/ ([mc]m ?hg|([mc]m|(milli|centi)metres?) de mercure)\b/g, ''],
  // The number agrees with its subject in "glycémie une vingt".
  [
    /\bune (?=\d|(virgule|zero|cinq|dix|quinze|vingt|quatre|trente|quarante|cinquante|soixante)\b)/g,
    'un ',
  ],
  // The article, as in "un pouls un peu rapide".
  [/\bun (?=PULSE|GLUCOSE|peu\b|petit\b|bon\b|rythme\b|taux\b)/g, ''],
];

const NUMBER_RULES: RewriteRule[] = [
  [/\b0 (\d)\b(?!\.)/g, '0$1'],
  [/\b(\d+) (?:virgule|point) (\d+)/g, '$1.$2'],
  [/\b(\d+)( °| g)? (?:et )?demie?\b/g, '$1.5$2'],
  [/\b(\d+) ° (\d)\b(?!\.| g\b)/g, '$1.$2 °'],
  // Times, doses and oxygen flows are not readings.
  [
    /\b\d+ h \d\d\b(?= \D| \d+ \d|$)|\b\d+(\.\d+)? (h|heures?|min|minutes?|jours?|ans|fois|l|litres?|ml|unites?|ui|kg|kilos?|comprimes?)\b/g,
    'quantity',
  ],
];

/** Puts the subject before its value, when it follows the value or only the unit implies it. */
const SUBJECT_RULES: RewriteRule[] = [
  // A pulse or a saturation is whole, so the comma of "pouls 72,98 de sat" separates.
  [/\b(\d+)\.(\d{2,3}(?: %)? de (?:PULSE|SPO2))/g, '$1 , $2'],
  [/\b((?:[\d.]+ (?:\/ )?)?[\d.]+) de PRESSURE/g, 'PRESSURE $1 OTHER'],
  [/\b(\d+ \d|[\d.]+)(?: °)? de TEMP/g, 'TEMP $1 OTHER'],
  [/\b((?:\d (?:g )?)?[\d.]+(?: g)?) de GLUCOSE/g, 'GLUCOSE $1 OTHER'],
  [/\b([\d.]+)(?: %)? de (PULSE|SPO2)/g, '$2 $1 OTHER'],
  [
    /\b([\d.]+) (?:bpm|PULSE (?:par |\/ )?min(?:utes?)?\b(?! (?:a )?\d))/g,
    'PULSE $1',
  ],
  [/\boxygene (?:a )?([\d.]+ %)/g, 'SPO2 $1'],
  [/(^|, |et )([\d.]+) PULSE(?= ,|$)/g, '$1PULSE $2'],
  [/\b([\d.]+ g (?:\/|par) l)/g, 'GLUCOSE $1'],
  [/\b(\d\d\.\d °)/g, 'TEMP $1'],
  [/\bt (?=[34]\d\b)/g, 'TEMP '],
  // After another subject these units mean something else: "lit à 40 degrés", "alcool à 70 %".
  [/(^|[,\d%] |\bet |\b(?:il|elle) (?:est )?a )([\d.]+ °)/g, '$1TEMP $2'],
  [/(^|[,\d°] |et )([\d.]+ %)/g, '$1SPO2 $2'],
];

function applyRules(text: string, rules: RewriteRule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function splitTokens(text: string): string[] {
  const plainText = text
    .replace(/º/g, '°')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/[.;!?\n]/g, ',')
    .replace(/(\d),(?=\d)/g, '$1.');
  return plainText.match(TOKEN_PATTERN) ?? [];
}

/**
 * Reduces dictated French to tokens: upper-case subjects, numbers in digits, units, commas and other words.
 * "Trente-huit et demi de fièvre" gives ["TEMP", "38.5", "OTHER"].
 */
export function normalizeDictation(text: string): string[] {
  const withSubjects = applyRules(
    splitTokens(text).join(' '),
    VOCABULARY_RULES,
  );
  const withNumbers = applyRules(
    replaceNumberWords(withSubjects),
    NUMBER_RULES,
  );
  return applyRules(withNumbers, SUBJECT_RULES).split(' ');
}
