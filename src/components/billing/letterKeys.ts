import type { TFunction } from 'i18next';

const TIME_SURCHARGE_KEYS = ['NIGHT', 'DEEP_NIGHT', 'SUNDAY'];

/** The keys of the night and Sunday surcharges are Chevet's own, and mean nothing to a nurse. */
export function isOfficialLetterKey(letterKey: string): boolean {
  return !TIME_SURCHARGE_KEYS.includes(letterKey);
}

/** A key introduced by a tariff newer than the app is its own name. */
export function getLetterKeyName(
  t: TFunction<'billing'>,
  letterKey: string,
): string {
  return t(`letterKeys.${letterKey}`, { defaultValue: letterKey });
}
