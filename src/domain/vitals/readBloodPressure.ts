import { convertToStoredUnit, isPlausibleAmong } from './vitalSigns';
import type { VitalReading } from './vitalSigns';

const PRESSURE_TYPES = ['bp_sys', 'bp_dia'] as const;

function buildPair(
  systolicText: string,
  diastolicText: string,
): VitalReading[] {
  const values = {
    bp_sys: convertToStoredUnit('bp_sys', Number(systolicText)),
    bp_dia: convertToStoredUnit('bp_dia', Number(diastolicText)),
  };
  // If one number was misheard, the other cannot be trusted.
  const isPlausible = PRESSURE_TYPES.every(type =>
    isPlausibleAmong(type, values),
  );
  return PRESSURE_TYPES.map(type => ({
    type,
    value: values[type],
    isPlausible,
  }));
}

function flagReadings(readings: VitalReading[]): VitalReading[] {
  return readings.map(reading => ({ ...reading, isPlausible: false }));
}

/** Finds the pair in digits that the recognizer ran together: "138", "1610" or "12080". */
function splitRunTogetherDigits(digits: string): VitalReading[] | undefined {
  return [2, 3, 1]
    .filter(index => index < digits.length && digits[index] !== '0')
    .map(index => buildPair(digits.slice(0, index), digits.slice(index)))
    .find(pair => pair.every(reading => reading.isPlausible));
}

function readSingleNumber(text: string): VitalReading[] {
  const [integerPart = '', fraction] = text.split('.');
  if (fraction !== undefined) {
    // The comma of "13,8" separates. "12,5" may also be a systolic value alone.
    const pair = buildPair(integerPart, fraction);
    return fraction === '5' ? flagReadings(pair) : pair;
  }
  const systolic: VitalReading = {
    type: 'bp_sys',
    value: convertToStoredUnit('bp_sys', Number(text)),
    isPlausible: false,
  };
  return flagReadings(splitRunTogetherDigits(text) ?? [systolic]);
}

/** Reads the numbers that follow "tension". */
export function readBloodPressure(numbers: string[]): VitalReading[] {
  // Among three numbers or more, a 5 is a half: "douze cinq sept" is 12.5 over 7.
  const [systolic = '', diastolic] =
    numbers.length > 2
      ? numbers
          .join(' ')
          .replace(/(^| )(\d\d?) 5(?= |$)/g, '$1$2.5')
          .split(' ')
      : numbers;
  return diastolic === undefined
    ? readSingleNumber(systolic)
    : buildPair(systolic, diastolic);
}
