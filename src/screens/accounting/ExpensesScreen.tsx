import Plus from 'lucide-react-native/icons/plus';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseCard } from '../../components/accounting/ExpenseCard';
import { PeriodSwitcher } from '../../components/accounting/PeriodSwitcher';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import {
  listExpenses,
  sumExpensesByCategory,
} from '../../database/repositories/expenses';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import { sumAmounts } from '../../domain/claims/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

function CategoryTotals({
  year,
}: {
  year: AccountingPeriod;
}): ReactElement | null {
  const { t } = useTranslation('accounting');
  const { formatMoney } = useFormatters();
  const totals = useQuery(sumExpensesByCategory, year).data ?? [];
  const totalCents = sumAmounts(totals);
  if (totals.length === 0) {
    return null;
  }
  return (
    <Card>
      <Typography variant="display">{formatMoney(totalCents)}</Typography>
      {totals.map(({ category, amountCents }) => (
        <Column key={category} gap="tiny">
          <DetailRow
            label={t(`categories.${category}`)}
            value={formatMoney(amountCents)}
          />
          <ProgressBar
            label={t(`categories.${category}`)}
            value={amountCents}
            max={totalCents}
          />
        </Column>
      ))}
    </Card>
  );
}

export function ExpensesScreen({
  route,
  navigation,
}: ScreenProps<'Expenses'>): ReactElement {
  const { t } = useTranslation('accounting');
  const { year } = route.params;
  const query = usePagedQuery(listExpenses, year);
  return (
    <Screen
      header={
        <ScreenHeader title={t('expenses.title')}>
          <PeriodSwitcher
            period={year}
            onChange={newYear => navigation.setParams({ year: newYear })}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t('expenses.add')}
          glyph={Plus}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={<CategoryTotals year={year} />}
        renderItem={expense => <ExpenseCard expense={expense} />}
        emptyState={
          <EmptyState
            glyph={ReceiptEuro}
            title={t('expenses.emptyTitle', { year })}
            message={t('expenses.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
