import type { BackgroundJob } from '../jobs/backgroundJob';

export const reportsJobs: BackgroundJob[] = [];
