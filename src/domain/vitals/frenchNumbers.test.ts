import { replaceNumberWords } from './frenchNumbers';

const BELOW_20 =
  'zero,un,deux,trois,quatre,cinq,six,sept,huit,neuf,dix,onze,douze,treize,quatorze,quinze,seize,dix sept,dix huit,dix neuf'.split(
    ',',
  );
const TENS = {
  20: 'vingt',
  30: 'trente',
  40: 'quarante',
  50: 'cinquante',
  60: 'soixante',
  80: 'quatre vingt',
};

function spellNumber(value: number): string {
  if (value < 20) {
    return BELOW_20[value];
  }
  if (value >= 100) {
    const hundreds =
      value < 200 ? 'cent' : `${BELOW_20[Math.floor(value / 100)]} cent`;
    return value % 100 === 0
      ? hundreds
      : `${hundreds} ${spellNumber(value % 100)}`;
  }
  const remainder = value % (value < 60 ? 10 : 20);
  const separator = value < 80 && value % 10 === 1 ? ' et ' : ' ';
  return (
    TENS[value - remainder] +
    (remainder === 0 ? '' : separator + BELOW_20[remainder])
  );
}

test('reads every number from 0 to 999', () => {
  const values = Array.from({ length: 1000 }, (_, value) => value);

  expect(values.map(spellNumber).map(replaceNumberWords)).toEqual(
    values.map(String),
  );
});

test('keeps consecutive numbers apart', () => {
  expect(replaceNumberWords('treize huit soixante douze')).toBe('13 8 72');
});
