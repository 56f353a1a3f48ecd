import type { InvoiceLine } from '../../api/schema';
import { sumAmounts } from '../claims/balances';
import { sumBy } from '../sumBy';

export const METRES_PER_KM = 1000;

/** Sums the kilometre allowances, whose coefficient is the distance. Unpaid kilometres do not count. */
export function sumBilledDistance(lines: InvoiceLine[]): {
  distanceMetres: number;
  distanceCents: number;
} {
  const distanceLines = lines.filter(
    ({ letterKey, amountCents }) =>
      (letterKey === 'IK' || letterKey === 'IKM') && amountCents > 0,
  );
  return {
    distanceMetres: sumBy(distanceLines, line =>
      Math.round(line.coefficient * METRES_PER_KM),
    ),
    distanceCents: sumAmounts(distanceLines),
  };
}
