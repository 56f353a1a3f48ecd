import { isYear } from '../../domain/accounting/periods';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import type { Formatters } from '../../utils/formatters';

export function formatPeriod(
  period: AccountingPeriod,
  { formatDateAs }: Formatters,
): string {
  return isYear(period) ? period : formatDateAs(period, 'LLLL yyyy');
}
