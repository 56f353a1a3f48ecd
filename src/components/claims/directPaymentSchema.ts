import { z } from 'zod';
import type { DirectPaymentFields } from '../../actions/claims/manualPayments';
import type { LocalDate } from '../../domain/dates';
import { withMessage } from '../../localization/describeIssue';
import { defineEuroAmount } from '../../utils/defineEuroAmount';

export const PAYMENT_METHODS = ['cash', 'cheque', 'transfer'] as const;

type DirectPaymentValues = Omit<DirectPaymentFields, 'payer'>;

/** amountCents is typed in euros. */
type DirectPaymentInput = Omit<DirectPaymentValues, 'amountCents'> & {
  amountCents: string;
};

export function defineDirectPaymentSchema(
  dueCents: number,
  today: LocalDate,
): z.ZodType<DirectPaymentValues, DirectPaymentInput> {
  return z.object({
    amountCents: defineEuroAmount().refine(
      cents => cents <= dueCents,
      withMessage('claims:errors.paymentAboveDue'),
    ),
    method: z.enum(PAYMENT_METHODS),
    paidOn: z
      .string()
      .refine(
        date => date <= today,
        withMessage('claims:errors.futurePayment'),
      ),
  });
}
