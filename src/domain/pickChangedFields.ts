import { dequal } from 'dequal';

/**
 * Returns the fields of edited that differ from original. A form saves only these,
 * so that it keeps what another phone changed while it was open.
 */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) => !dequal(value, original[field as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
