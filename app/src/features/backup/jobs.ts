import type { BackgroundJob } from '../jobs/backgroundJob';

export const backupJobs: BackgroundJob[] = [];
