import { postDueRecurringExpenses } from '@retail/core/services/expenses';
import type { BackgroundJob, JobContext } from '../../platform/backgroundJob';

export const expensesJobs: BackgroundJob[] = [
  ({ session }: JobContext): Promise<void> => postDueRecurringExpenses(session),
];
