import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createExpense,
  deleteExpense,
  updateExpense,
} from '../../actions/accounting/expenses';
import type { Expense } from '../../api/schema';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FallbackScreen } from '../../components/FallbackScreen';
import {
  FormChoiceField,
  FormDateField,
  FormTextField,
} from '../../components/form/FormFields';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getOptionalRecord } from '../../database/repositories/optionalRecord';
import {
  EXPENSE_CATEGORIES,
  expenseFormSchema,
} from '../../domain/accounting/expenseFormSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootNavigation, ScreenProps } from '../../navigation/types';
import { formatEuroInput } from '../../utils/defineEuroAmount';
import { showSuccessToast } from '../../utils/toasts';

function ExpenseForm({ expense }: { expense: Expense | null }): ReactElement {
  const { t } = useTranslation(['accounting', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const formatters = useFormatters();
  const today = useToday();
  const [original] = useState(expense);
  const [isConfirming, setIsConfirming] = useState(false);
  const { form, submit } = useValidatedForm({
    schema: expenseFormSchema,
    defaultValues: original
      ? {
          ...original,
          amountCents: formatEuroInput(original.amountCents, formatters),
        }
      : { label: '', amountCents: '', category: 'vehicle', spentOn: today },
    async onSubmit(fields) {
      await (original
        ? runAction(updateExpense, original, fields)
        : runAction(createExpense, fields));
      navigation.popTo('Expenses', { year: fields.spentOn.slice(0, 4) });
      showSuccessToast(t('expenses.saved'));
    },
  });
  const remove = useTask(async (expenseId: string) => {
    await runAction(deleteExpense, expenseId);
    navigation.goBack();
    showSuccessToast(t('expenses.deleted'));
  });

  return (
    <Screen
      header={
        <ScreenHeader title={t(original ? 'expenses.edit' : 'expenses.new')} />
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="amountCents"
        label={t('expenses.amount')}
        unit="€"
        inputMode="decimal"
      />
      <FormTextField
        control={form.control}
        name="label"
        label={t('expenses.label')}
      />
      <FormChoiceField
        control={form.control}
        name="category"
        label={t('expenses.category')}
        options={EXPENSE_CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
        }))}
      />
      <FormDateField
        control={form.control}
        name="spentOn"
        label={t('expenses.date')}
      />
      {original && (
        <Button
          label={t('expenses.delete')}
          glyph={Trash}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {original && isConfirming && (
        <ConfirmSheet
          title={t('expenses.deleteTitle')}
          message={original.label}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={() => remove.run(original.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <UnsavedChangesGuard
        isActive={
          form.formState.isDirty && !submit.isRunning && !remove.isRunning
        }
      />
    </Screen>
  );
}

export function ExpenseFormScreen({
  route,
}: ScreenProps<'ExpenseForm'>): ReactElement {
  const { t } = useTranslation('accounting');
  const query = useQuery(
    getOptionalRecord<'expense'>,
    'expense',
    route.params?.expenseId,
  );
  return query.data === undefined ? (
    <FallbackScreen title={t('expenses.title')} query={query} />
  ) : (
    <ExpenseForm expense={query.data} />
  );
}
