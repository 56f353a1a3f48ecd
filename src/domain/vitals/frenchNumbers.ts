const WORD_VALUES = new Map([
  ...'zero un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize'
    .split(' ')
    .map((word, value) => [word, value] as const),
  ...Object.entries({
    vingt: 20,
    trente: 30,
    quarante: 40,
    cinquante: 50,
    soixante: 60,
    septante: 70,
    quatrevingt: 80,
    huitante: 80,
    octante: 80,
    nonante: 90,
    cent: 100,
    cents: 100,
    mille: 1000,
  }),
]);

interface PartialNumber {
  value: number;
  endsInDigits: boolean;
}

/** Returns the number that `head` followed by `next` spells, or null if they are two numbers. */
function combineParts(head: number, next: number): number | null {
  if (head === 0 || next === 0) {
    return null;
  }
  if (next === 100 && head >= 2 && head <= 9) {
    return head * 100;
  }
  const remainder = head % 100;
  const isContinuation =
    (head % 1000 === 0 && next < 1000) ||
    (remainder === 0 && next < 100) ||
    (remainder === 10 && next >= 7 && next <= 9) ||
    ((remainder === 60 || remainder === 80) && next < 20) ||
    (remainder >= 20 && remainder % 10 === 0 && next < 10);
  return isContinuation ? head + next : null;
}

/**
 * Rewrites French whole numbers as digits: "cent vingt 5 quatre vingts" gives "125 80".
 * text holds lower-case words without accents, separated by single spaces.
 */
export function replaceNumberWords(text: string): string {
  const words = text
    .replace(/\bquatre vingts?\b/g, 'quatrevingt')
    .replace(/\b(vingt|cent|[a-z]+[ae]nte) et (un|onze)\b/g, '$1 $2')
    .split(' ');
  const output: string[] = [];
  let previous: PartialNumber | null = null;

  for (const word of words) {
    const isDigits = /^\d+$/.test(word);
    const value = isDigits ? Number(word) : WORD_VALUES.get(word);
    if (value === undefined) {
      output.push(word);
      previous = null;
      continue;
    }
    // "10 7" is a blood pressure, whereas "dix sept" is 17.
    const combined: number | null =
      previous === null || (previous.endsInDigits && isDigits)
        ? null
        : combineParts(previous.value, value);
    if (combined === null) {
      output.push(isDigits ? word : String(value));
    } else {
      output[output.length - 1] = String(combined);
    }
    previous = { value: combined ?? value, endsInDigits: isDigits };
  }
  return output.join(' ');
}
