import { z } from 'zod';
import { withMessage } from '../../localization/describeIssue';
import { defineDigits } from './defineDigits';

export const MIN_PASSWORD_LENGTH = 10;
export const RESET_CODE_LENGTH = 8;

const MAX_EMAIL_LENGTH = 254;
/** The limit of bcrypt. */
const MAX_PASSWORD_BYTES = 72;

function countUtf8Bytes(text: string): number {
  // encodeURIComponent writes each byte as itself or as one %XX escape.
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

const emailSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_EMAIL_LENGTH)
  .refine(
    text => z.email().safeParse(text).success,
    withMessage('auth:errors.email'),
  );

const passwordSchema = z
  .string()
  .min(1)
  .refine(
    text => countUtf8Bytes(text) <= MAX_PASSWORD_BYTES,
    withMessage('auth:errors.passwordTooLong'),
  );

// The server counts code points, not UTF-16 units.
const newPasswordSchema = passwordSchema.refine(
  text => [...text].length >= MIN_PASSWORD_LENGTH,
  withMessage('common:validation.tooShort', { limit: MIN_PASSWORD_LENGTH }),
);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetCodeSchema = z.object({
  code: defineDigits(RESET_CODE_LENGTH),
});
export const resetCompletionSchema = z.object({
  newPassword: newPasswordSchema,
});
export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export const accountDeletionSchema = z.object({
  currentPassword: passwordSchema,
});
