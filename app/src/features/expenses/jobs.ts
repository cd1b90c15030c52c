import type { BackgroundJob } from '../jobs/backgroundJob';

export const expensesJobs: BackgroundJob[] = [];
