import type {
  Invoice,
  InvoiceLine,
  Patient,
  Prescription,
  TariffTable,
} from '../../api/schema';
import { groupBy } from '../groupBy';
import {
  divideRoundingHalfUp,
  FULL_PERCENT,
  sumAmountCents,
} from './scoredLines';

export type Shares = Pick<
  Invoice,
  | 'totalCents'
  | 'fundShareCents'
  | 'complementaryShareCents'
  | 'patientShareCents'
>;

type RatedAmount = Pick<InvoiceLine, 'amountCents' | 'fundRatePercent'>;

export function getFundRatePercent(
  table: TariffTable,
  patient: Pick<Patient, 'fundScheme' | 'fullExemption'>,
  prescription: Pick<Prescription, 'exemption'> | null,
): number {
  const isExempt = patient.fullExemption || Boolean(prescription?.exemption);
  return table.fundRatePercents[isExempt ? 'exempt' : patient.fundScheme];
}

/** The fund's share is rounded once per rate, on the subtotal of that rate's lines. */
function computeFundShareCents(lines: RatedAmount[]): number {
  let shareCents = 0;
  for (const [ratePercent, rateLines] of groupBy(
    lines,
    line => line.fundRatePercent,
  )) {
    shareCents += divideRoundingHalfUp(
      sumAmountCents(rateLines) * ratePercent,
      FULL_PERCENT,
    );
  }
  return shareCents;
}

export function computeShares(
  lines: RatedAmount[],
  remainderPayer: 'complementary' | 'patient',
): Shares {
  const totalCents = sumAmountCents(lines);
  const fundShareCents = computeFundShareCents(lines);
  const remainderCents = totalCents - fundShareCents;
  return {
    totalCents,
    fundShareCents,
    complementaryShareCents:
      remainderPayer === 'complementary' ? remainderCents : 0,
    patientShareCents: remainderPayer === 'patient' ? remainderCents : 0,
  };
}
