import type { Expense } from '../../api/schema';
import type { EntityDefinition } from '../EntityDefinition';

export const expenseEntity: EntityDefinition<Expense> = {
  columns: {
    id: 'text',
    category: 'text',
    label: 'text',
    amountCents: 'number',
    spentOn: 'text',
  },
};
