import type { BackgroundJob } from '../jobs/backgroundJob';

export const chequesJobs: BackgroundJob[] = [];
