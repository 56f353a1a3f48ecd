import type { VitalSign, VitalSignType } from '../../api/schema';
import { parseDecimal } from '../../utils/fieldSchemas';
import {
  convertToStoredUnit,
  isPlausibleAmong,
  MAX_VITAL_VALUE,
  VITAL_SIGN_TYPES,
} from './vitalSigns';
import type { VitalValues } from './vitalSigns';

/** What one field holds. */
export interface VitalEntry {
  type: VitalSignType;
  text: string;
  /** In the stored unit. Null when text is blank or not a number. */
  value: number | null;
  source: VitalSign['source'];
  /** `unchecked` leaves the decision to the plausible ranges. */
  review: 'unchecked' | 'flagged' | 'confirmed';
}

export type VitalEntries = Partial<Record<VitalSignType, VitalEntry>>;

/** A null value removes the stored reading. */
export type VitalChange = Pick<VitalEntry, 'type' | 'value' | 'source'>;

export function createTypedEntry(
  type: VitalSignType,
  text: string,
): VitalEntry {
  const number = parseDecimal(text);
  const value =
    number === null || number > MAX_VITAL_VALUE
      ? null
      : convertToStoredUnit(type, number);
  return { type, text, value, source: 'typed', review: 'unchecked' };
}

export function indexEntries(entries: VitalEntry[]): VitalEntries {
  return Object.fromEntries(entries.map(entry => [entry.type, entry]));
}

export function listEntries(entries: VitalEntries): VitalEntry[] {
  return VITAL_SIGN_TYPES.flatMap(type => entries[type] ?? []);
}

/** Returns the entries that are stored only once the nurse confirms them. */
export function listFlaggedEntries(entries: VitalEntries): VitalEntry[] {
  const numericEntries = listEntries(entries).filter(
    entry => entry.value !== null,
  );
  const values: VitalValues = Object.fromEntries(
    numericEntries.map(entry => [entry.type, entry.value]),
  );
  return numericEntries.filter(
    ({ type, review }) =>
      review === 'flagged' ||
      (review === 'unchecked' && !isPlausibleAmong(type, values)),
  );
}

/** Returns the writes that make the stored readings match the edited fields. */
export function listVitalChanges(
  storedEntries: VitalEntries,
  editedEntries: VitalEntries,
): VitalChange[] {
  const flaggedEntries = listFlaggedEntries({
    ...storedEntries,
    ...editedEntries,
  });
  return listEntries(editedEntries).flatMap(entry => {
    const { type, value, source } = entry;
    if (!flaggedEntries.includes(entry)) {
      return [{ type, value, source }];
    }
    // Typing "400" has stored 40 on the way. A misheard value replaces nothing.
    return source === 'typed' ? [{ type, value: null, source }] : [];
  });
}
