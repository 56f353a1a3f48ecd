import { z } from 'zod';
import { withMessage } from '../localization/describeIssue';

/** Parses a number typed with a decimal comma or point. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

/** Pasted or imported text can hold NUL, which PostgreSQL cannot store. */
export function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

export function defineRequiredText(maxLength: number): z.ZodString {
  return z.string().overwrite(removeNulCharacters).trim().min(1).max(maxLength);
}

/** Blank input becomes null. */
export function defineOptionalText(
  maxLength: number,
): z.ZodType<string | null, string> {
  return z
    .string()
    .overwrite(removeNulCharacters)
    .trim()
    .max(maxLength)
    .transform(text => (text === '' ? null : text));
}

export function defineDecimal(
  minimum: number,
  maximum: number,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1)
    .refine(
      text => parseDecimal(text) !== null,
      withMessage('common:validation.number'),
    )
    .transform(parseDecimal)
    .pipe(z.number().min(minimum).max(maximum));
}

export function defineInteger(
  minimum: number,
  maximum: number,
): z.ZodType<number, string> {
  return defineDecimal(minimum, maximum).refine(
    Number.isInteger,
    withMessage('common:validation.wholeNumber'),
  );
}
