import { z } from 'zod';
import { recordHeaderSchema } from './recordHeader';

const expenseCategorySchema = recordHeaderSchema.extend({ kind: z.literal('expenseCategory'), name: z.string() });
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

export const expenseRecordSchemas = [expenseCategorySchema] as const;
