import type { z } from 'zod';
import { withMessage } from '../localization/describeIssue';
import { defineDecimal } from './fieldSchemas';
import type { Formatters } from './formatters';

const MAX_EUROS = 1_000_000;

/** Reads an amount typed in euros, and returns cents. */
export function defineEuroAmount(): z.ZodType<number, string> {
  return defineDecimal(0.01, MAX_EUROS)
    .refine(
      euros => Number(euros.toFixed(2)) === euros,
      withMessage('claims:errors.fractionOfCent'),
    )
    .transform(euros => Math.round(euros * 100));
}

/** Returns cents as the nurse would type them: 1204,50. */
export function formatEuroInput(
  cents: number,
  { formatNumber }: Pick<Formatters, 'formatNumber'>,
): string {
  const decimalSeparator = formatNumber(0.5).charAt(1);
  return (cents / 100).toFixed(2).replace('.', decimalSeparator);
}
