import { postExchangeAdjustments } from '@retail/core/services/accounts';
import type { BackgroundJob, JobContext } from '../../platform/backgroundJob';

export const accountsJobs: BackgroundJob[] = [
  ({ session }: JobContext): Promise<void> => postExchangeAdjustments(session, undefined),
];
