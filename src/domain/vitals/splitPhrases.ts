const SUBJECTS = ['PRESSURE', 'PULSE', 'TEMP', 'GLUCOSE', 'SPO2'] as const;
const UNITS = ['g', 'mg', 'mmol', '%', '°'];
/** Tokens that may stand between the numbers of one phrase. */
const CONNECTORS = [',', '/', 'a', 'de', 'et', 'ou', 'la', 'euh'];

export type Subject = (typeof SUBJECTS)[number];

/** A subject and the first run of numbers that follows it. */
export interface Phrase {
  subject: Subject;
  /** As text, because the zero of "1 05" matters. */
  numbers: string[];
  unit: string | null;
}

/** Groups the tokens of normalizeDictation by subject. Phrases without a number are left out. */
export function splitPhrases(tokens: string[]): Phrase[] {
  const phrases: Phrase[] = [];
  let isOpen = false;

  tokens.forEach((token, index) => {
    const phrase = phrases[phrases.length - 1];
    const subject =
      token === 'CORRECTION' && isOpen
        ? phrase?.subject
        : SUBJECTS.find(name => name === token);
    if (subject !== undefined) {
      phrases.push({ subject, numbers: [], unit: null });
      isOpen = true;
    } else if (phrase !== undefined && isOpen) {
      isOpen =
        !isUnrelatedNumber(phrase, tokens, index) &&
        appendToken(phrase, token, tokens[index - 1] === ',');
    }
  });
  return phrases.filter(phrase => phrase.numbers.length > 0);
}

/** Detects a dose or a count after a reading: "température 38, 1 gramme de paracétamol", "pouls 72 et 2 pansements". */
function isUnrelatedNumber(
  { subject, numbers }: Phrase,
  tokens: string[],
  index: number,
): boolean {
  const [previous, token = '', next = ''] = tokens.slice(index - 1, index + 2);
  const isDose = subject !== 'GLUCOSE' && (next === 'g' || next === 'mg');
  const isComplete = numbers.length >= (subject === 'PRESSURE' ? 2 : 1);
  const startsClause = previous === ',' || previous === 'et';
  const precedesWord = /^[a-z]/.test(next) && !CONNECTORS.includes(next);
  return (
    /^\d/.test(token) &&
    (isDose || (isComplete && startsClause && precedesWord))
  );
}

/** Returns false if token ends the phrase. */
function appendToken(
  phrase: Phrase,
  token: string,
  startsClause: boolean,
): boolean {
  if (/^\d/.test(token)) {
    phrase.numbers.push(token);
    return true;
  }
  if (UNITS.includes(token)) {
    phrase.unit = token;
    return true;
  }
  // Words may describe the subject before its value: "pouls régulier à 72".
  const isQualifier =
    token !== 'OTHER' && phrase.numbers.length === 0 && !startsClause;
  return isQualifier || CONNECTORS.includes(token);
}
