import type { VitalSignType } from '../../api/schema';

export type VitalValues = Partial<Record<VitalSignType, number>>;

export interface VitalReading {
  type: VitalSignType;
  value: number;
  /** False for a value that is out of range or ambiguous, which the nurse must confirm. */
  isPlausible: boolean;
}

export const VITAL_SIGN_TYPES: readonly VitalSignType[] = [
  'bp_sys',
  'bp_dia',
  'pulse',
  'temp',
  'glucose',
  'spo2',
];

/** The API's limit on VitalSign.value. */
export const MAX_VITAL_VALUE = 10_000;

/** In the stored units: mmHg, beats per minute, °C, g/L and %. */
const PLAUSIBLE_RANGES: Record<VitalSignType, { min: number; max: number }> = {
  bp_sys: { min: 50, max: 280 },
  bp_dia: { min: 20, max: 160 },
  pulse: { min: 20, max: 250 },
  temp: { min: 32, max: 43 },
  glucose: { min: 0.2, max: 6 },
  spo2: { min: 50, max: 100 },
};

function getUnitFactor(type: VitalSignType, value: number): number {
  const isInCmHg =
    (type === 'bp_sys' && value < 30) || (type === 'bp_dia' && value < 20);
  if (isInCmHg) {
    return 10;
  }
  const isInMgPerDl = type === 'glucose' && value >= 20;
  return isInMgPerDl ? 0.01 : 1;
}

export function roundVitalValue(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Nurses give blood pressure in cmHg or mmHg, and glucose in g/L or mg/dL. The magnitude tells which. */
export function convertToStoredUnit(
  type: VitalSignType,
  value: number,
): number {
  return roundVitalValue(value * getUnitFactor(type, value));
}

export function isInPlausibleRange(
  type: VitalSignType,
  value: number | undefined,
): value is number {
  const { min, max } = PLAUSIBLE_RANGES[type];
  return value !== undefined && value >= min && value <= max;
}

/** Checks the range of values[type] and, for blood pressure, that systolic is above diastolic. */
export function isPlausibleAmong(
  type: VitalSignType,
  values: VitalValues,
): boolean {
  const { bp_sys: systolic, bp_dia: diastolic } = values;
  const isPressureInverted =
    (type === 'bp_sys' || type === 'bp_dia') &&
    isInPlausibleRange('bp_sys', systolic) &&
    isInPlausibleRange('bp_dia', diastolic) &&
    systolic <= diastolic;
  return isInPlausibleRange(type, values[type]) && !isPressureInverted;
}
