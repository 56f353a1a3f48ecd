import type { Expense } from '../../api/schema';
import {
  deleteRecord,
  insertRecord,
  updateRecord,
} from '../../database/writeRecords';
import { createId } from '../../domain/identifiers/recordIds';
import { pickChangedFields } from '../../domain/pickChangedFields';
import type { ActionContext } from '../Action';

type ExpenseFields = Omit<Expense, 'id'>;

export async function createExpense(
  { transaction }: ActionContext,
  fields: ExpenseFields,
): Promise<void> {
  await insertRecord(transaction, 'expense', { ...fields, id: createId() });
}

/** original is the expense as the form first showed it. */
export async function updateExpense(
  { transaction }: ActionContext,
  original: Expense,
  fields: ExpenseFields,
): Promise<void> {
  await updateRecord(
    transaction,
    'expense',
    original.id,
    pickChangedFields(original, fields),
  );
}

export async function deleteExpense(
  { transaction }: ActionContext,
  expenseId: string,
): Promise<void> {
  await deleteRecord(transaction, 'expense', expenseId);
}
