import { z } from 'zod';
import { withMessage } from '../../localization/describeIssue';
import { normalizeIdentifier } from '../identifiers/normalizeIdentifier';

function hasDigitCount(text: string, digitCount: number): boolean {
  return text.length === digitCount && /^\d+$/.test(text);
}

/** A number of digitCount digits, typed with or without separators. */
export function defineDigits(digitCount: number): z.ZodType<string, string> {
  return z
    .string()
    .transform(normalizeIdentifier)
    .refine(
      text => hasDigitCount(text, digitCount),
      withMessage('auth:errors.digitCount', { digitCount }),
    );
}

/** Blank input becomes null. */
export function defineOptionalDigits(
  digitCount: number,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(defineDigits(digitCount).nullable());
}
