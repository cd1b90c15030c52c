import { refreshAccountIfDue } from '@retail/core/services/licensing';
import type { BackgroundJob } from '../../platform/backgroundJob';

const refreshLicense: BackgroundJob = async ({ session, platform }) => {
  if (platform.network.getState().isOnline) await refreshAccountIfDue(session, undefined, { server: platform });
};

export const licensingJobs: BackgroundJob[] = [refreshLicense];
