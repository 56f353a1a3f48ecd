import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Expense } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { Card } from '../Card';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';
import { AmountRow } from './AmountRow';

function ExpenseCardView({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation('accounting');
  const navigation = useNavigation<RootNavigation>();
  const { formatMoney, formatDate } = useFormatters();
  return (
    <Card
      gap="tiny"
      onPress={() =>
        navigation.navigate('ExpenseForm', { expenseId: expense.id })
      }
    >
      <AmountRow
        title={expense.label}
        amount={formatMoney(expense.amountCents)}
      />
      <Typography variant="secondary">
        {[
          formatDate(expense.spentOn),
          t(`categories.${expense.category}`),
        ].join(' · ')}
      </Typography>
    </Card>
  );
}

export const ExpenseCard = memoByValue(ExpenseCardView);
