import type { VitalSignType } from '../../api/schema';
import { normalizeDictation } from './normalizeDictation';
import { readBloodPressure } from './readBloodPressure';
import { splitPhrases } from './splitPhrases';
import type { Phrase } from './splitPhrases';
import {
  convertToStoredUnit,
  isInPlausibleRange,
  MAX_VITAL_VALUE,
  roundVitalValue,
} from './vitalSigns';
import type { VitalReading } from './vitalSigns';

const GLUCOSE_GRAMS_PER_MMOL = 0.18;

function buildReading(
  type: VitalSignType,
  exactValue: number,
  isAmbiguous: boolean,
): VitalReading {
  const value = roundVitalValue(exactValue);
  return {
    type,
    value,
    isPlausible: !isAmbiguous && isInPlausibleRange(type, value),
  };
}

function readFirstNumber(type: VitalSignType, numbers: string[]): VitalReading {
  return buildReading(type, Number(numbers[0]), numbers.length > 1);
}

function readTemperature(numbers: string[]): VitalReading {
  // "trente-sept cinq"
  const hasImplicitDecimalMark = /^\d+ \d$/.test(numbers.join(' '));
  return readFirstNumber(
    'temp',
    hasImplicitDecimalMark ? [numbers.join('.')] : numbers,
  );
}

function readGlucose({ numbers, unit }: Phrase): VitalReading {
  const text = numbers.join(' ').replace(/^0(\d)$/, '0 $1');
  if (unit !== 'mmol' && /^\d \d\d?$/.test(text)) {
    // "un gramme cinq" is said for both 1.05 and 1.5.
    return buildReading(
      'glucose',
      Number(text.replace(' ', '.')),
      /^[1-9] [1-9]$/.test(text),
    );
  }
  const value = Number(numbers[0]);
  const isAmbiguous = numbers.length > 1;
  switch (unit) {
    case 'g':
      return buildReading('glucose', value, isAmbiguous);
    case 'mg':
      return buildReading('glucose', value / 100, isAmbiguous);
    case 'mmol':
      return buildReading(
        'glucose',
        value * GLUCOSE_GRAMS_PER_MMOL,
        isAmbiguous,
      );
    default:
      return buildReading(
        'glucose',
        convertToStoredUnit('glucose', value),
        isAmbiguous,
      );
  }
}

function readPhrase(phrase: Phrase): VitalReading[] {
  switch (phrase.subject) {
    case 'PRESSURE':
      return readBloodPressure(phrase.numbers);
    case 'PULSE':
      return [readFirstNumber('pulse', phrase.numbers)];
    case 'TEMP':
      return [readTemperature(phrase.numbers)];
    case 'GLUCOSE':
      return [readGlucose(phrase)];
    case 'SPO2':
      return [readFirstNumber('spo2', phrase.numbers)];
  }
}

/** Extracts readings, in their stored units, from dictated French. When a subject is repeated, its last value wins. */
export function parseVitalSigns(text: string): VitalReading[] {
  const phrasesBySubject = new Map(
    splitPhrases(normalizeDictation(text)).map(phrase => [
      phrase.subject,
      phrase,
    ]),
  );
  return [...phrasesBySubject.values()]
    .flatMap(readPhrase)
    .filter(reading => reading.value <= MAX_VITAL_VALUE);
}
