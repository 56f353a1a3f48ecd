import type { Expense } from '../../api/schema';
import { getPeriodBounds } from '../../domain/accounting/periods';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import type { Reader } from '../schema';

/** Most recent first. */
export function listExpenses(
  reader: Reader,
  period: AccountingPeriod,
  limit: number,
): Promise<Expense[]> {
  return reader
    .selectFrom('expense')
    .selectAll()
    .where(({ between }) => between('spentOn', ...getPeriodBounds(period)))
    .orderBy('spentOn', 'desc')
    .orderBy('label')
    .limit(limit)
    .execute();
}

/** Largest first. A category without expenses is left out. */
export function sumExpensesByCategory(
  reader: Reader,
  period: AccountingPeriod,
): Promise<Pick<Expense, 'category' | 'amountCents'>[]> {
  return reader
    .selectFrom('expense')
    .select(({ fn }) => [
      'category',
      fn.sum<number>('amountCents').as('amountCents'),
    ])
    .where(({ between }) => between('spentOn', ...getPeriodBounds(period)))
    .groupBy('category')
    .orderBy(({ fn }) => fn.sum('amountCents'), 'desc')
    .execute();
}
