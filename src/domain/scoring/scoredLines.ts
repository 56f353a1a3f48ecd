import type { InvoiceLine, TariffTable } from '../../api/schema';
import { sumBy } from '../sumBy';
import { getRateCents } from './tariffTables';

export const FULL_PERCENT = 100;

export type ScoredLine = Omit<
  InvoiceLine,
  'visitId' | 'performedAt' | 'prescriptionId' | 'fundRatePercent'
>;

type LineFields = Pick<ScoredLine, 'kind' | 'letterKey' | 'reason'> &
  Partial<Pick<ScoredLine, 'actCode' | 'coefficient' | 'percent' | 'rank'>>;

/** Coefficients and kilometres have two decimals; arithmetic on them is done in whole hundredths. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Both parameters are non-negative integers. */
export function divideRoundingHalfUp(
  dividend: number,
  divisor: number,
): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

function computeAmountCents(
  coefficient: number,
  unitRateCents: number,
  percent: number,
): number {
  return divideRoundingHalfUp(
    toHundredths(coefficient) * unitRateCents * percent,
    100 * FULL_PERCENT,
  );
}

export function createLine(
  table: TariffTable,
  {
    kind,
    letterKey,
    reason,
    actCode = null,
    coefficient = 1,
    percent = FULL_PERCENT,
    rank = null,
  }: LineFields,
): ScoredLine {
  const unitRateCents = getRateCents(table, letterKey);
  const amountCents = computeAmountCents(coefficient, unitRateCents, percent);
  return {
    kind,
    actCode,
    letterKey,
    coefficient,
    unitRateCents,
    percent,
    rank,
    amountCents,
    reason,
  };
}

export function sumAmountCents(
  lines: Pick<ScoredLine, 'amountCents'>[],
): number {
  return sumBy(lines, line => line.amountCents);
}
