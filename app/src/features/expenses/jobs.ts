import { postDueRecurringExpenses } from '@retail/core/services/expenses';
import type { BackgroundJob, JobContext } from '../jobs/backgroundJob';

export const expensesJobs: BackgroundJob[] = [
  ({ session }: JobContext): Promise<void> => postDueRecurringExpenses(session),
];
