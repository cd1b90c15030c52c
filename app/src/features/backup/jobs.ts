import { copyNewestBackup, createDailyBackup } from '@retail/core/services/backup';
import type { BackgroundJob, JobContext } from '../../platform/backgroundJob';
import { setBackupFailureTime } from './backupFailure';

/** Writes the backup if it is due, and copies the newest one to the chosen directory. Home reports either failure. */
export async function runDailyBackup({ session, platform }: Omit<JobContext, 'i18n'>): Promise<void> {
  try {
    await createDailyBackup(session);
    setBackupFailureTime(session.database, null);
  } catch (error) {
    setBackupFailureTime(session.database, platform.clock.now());
    throw error;
  }
  await copyNewestBackup(session, platform.externalDirectories);
}

export const backupJobs: BackgroundJob[] = [runDailyBackup];
