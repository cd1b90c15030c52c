import { postDueRecurringExpenses } from '@retail/core/services/expenses';
import type { BackgroundJob } from '../jobs/backgroundJob';

export const expensesJobs: BackgroundJob[] = [({ session }) => postDueRecurringExpenses(session)];
