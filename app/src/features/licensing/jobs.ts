import type { BackgroundJob } from '../jobs/backgroundJob';

export const licensingJobs: BackgroundJob[] = [];
