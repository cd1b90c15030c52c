import { z } from 'zod';
import { currencyCodeSchema, dateSchema, decimalSchema, idSchema } from '../values';
import { recordHeaderSchema } from './recordHeader';

const expenseCategorySchema = recordHeaderSchema.extend({ kind: z.literal('expenseCategory'), name: z.string() });
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

export const recurrencePeriodSchema = z.enum(['monthly', 'weekly']);

/** The next date is derived from the posted occurrences, so posting one does not modify this record. */
const recurringExpenseSchema = recordHeaderSchema.extend({
  kind: z.literal('recurringExpense'),
  categoryId: idSchema.nullable(),
  accountId: idSchema,
  currency: currencyCodeSchema,
  /** In major units, including VAT. */
  amount: decimalSchema,
  vatRate: decimalSchema,
  note: z.string(),
  period: recurrencePeriodSchema,
  anchorDate: dateSchema,
  endDate: dateSchema.nullable(),
  /** The branch that bears it when it is paid from a bank. The default is the main branch. */
  branchId: idSchema.optional(),
});
export type RecurringExpense = z.infer<typeof recurringExpenseSchema>;

export const expenseRecordSchemas = [expenseCategorySchema, recurringExpenseSchema] as const;
