import { z } from 'zod';
import type { ExpenseCategory } from '../../api/schema';
import { defineEuroAmount } from '../../utils/defineEuroAmount';
import { defineRequiredText } from '../../utils/fieldSchemas';

export const EXPENSE_CATEGORIES = [
  'vehicle',
  'supplies',
  'rent',
  'insurance',
  'contributions',
  'software',
  'training',
  'other',
] as const satisfies ExpenseCategory[];

/** amountCents is typed in euros. */
export const expenseFormSchema = z.object({
  label: defineRequiredText(200),
  amountCents: defineEuroAmount(),
  category: z.enum(EXPENSE_CATEGORIES),
  spentOn: z.string(),
});
