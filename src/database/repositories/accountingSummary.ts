import type { ExpenseCategory, Payer } from '../../api/schema';
import {
  getPeriodBounds,
  isYear,
  listMonths,
} from '../../domain/accounting/periods';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import { METRES_PER_KM } from '../../domain/accounting/sumBilledDistance';
import { PAYERS, sumAmounts } from '../../domain/claims/balances';
import { sumBy } from '../../domain/sumBy';
import type { Reader, Tables } from '../schema';
import { sumExpensesByCategory } from './expenses';
import { trackTotalSources } from './trackTotalSources';

export interface AccountingSummary {
  period: AccountingPeriod;
  /** By payment date, net of recoveries. It includes money that matches no invoice. */
  receivedCents: number;
  receivedByPayer: { payer: Payer; amountCents: number }[];
  /** Zero or negative. */
  recoveredCents: number;
  /** By care date. */
  billedCents: number;
  billedKm: number;
  distanceCents: number;
  spentCents: number;
  /** Largest first. */
  spentByCategory: { category: ExpenseCategory; amountCents: number }[];
  months: MonthTotals[];
}

export interface MonthTotals {
  month: AccountingPeriod;
  billedCents: number;
  receivedCents: number;
}

function listReceiptTotals(
  reader: Reader,
  period: AccountingPeriod,
): Promise<Tables['receiptTotal'][]> {
  return trackTotalSources(reader)
    .selectFrom('receiptTotal')
    .selectAll()
    .where(({ between }) => between('month', ...getPeriodBounds(period)))
    .execute();
}

function listBillingTotals(
  reader: Reader,
  period: AccountingPeriod,
): Promise<Tables['billingTotal'][]> {
  return reader
    .selectFrom('billingTotal')
    .selectAll()
    .where(({ between }) => between('month', ...getPeriodBounds(period)))
    .execute();
}

export async function getAccountingSummary(
  reader: Reader,
  period: AccountingPeriod,
): Promise<AccountingSummary> {
  const receipts = await listReceiptTotals(reader, period);
  const billings = await listBillingTotals(reader, period);
  const spentByCategory = await sumExpensesByCategory(reader, period);
  return {
    period,
    receivedCents: sumAmounts(receipts),
    receivedByPayer: PAYERS.map(payer => ({
      payer,
      amountCents: sumAmounts(receipts.filter(row => row.payer === payer)),
    })),
    recoveredCents: sumBy(receipts, row => row.recoveredCents),
    billedCents: sumBy(billings, row => row.totalCents),
    billedKm: sumBy(billings, row => row.distanceMetres) / METRES_PER_KM,
    distanceCents: sumBy(billings, row => row.distanceCents),
    spentCents: sumAmounts(spentByCategory),
    spentByCategory,
    months: (isYear(period) ? listMonths(period) : [period]).map(month => ({
      month,
      billedCents: billings.find(row => row.month === month)?.totalCents ?? 0,
      receivedCents: sumAmounts(receipts.filter(row => row.month === month)),
    })),
  };
}
