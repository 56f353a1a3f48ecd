import { z } from 'zod';
import type { PatientPaymentFields } from '../../actions/claims/patientPayments';
import type { LocalDate } from '../../domain/dates';
import { withMessage } from '../../localization/describeIssue';
import { defineEuroAmount } from '../../utils/defineEuroAmount';

export const PAYMENT_METHODS = ['cash', 'cheque', 'transfer'] as const;

/** amountCents is typed in euros. */
type PatientPaymentInput = Omit<PatientPaymentFields, 'amountCents'> & {
  amountCents: string;
};

export function definePatientPaymentSchema(
  dueCents: number,
  today: LocalDate,
): z.ZodType<PatientPaymentFields, PatientPaymentInput> {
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
