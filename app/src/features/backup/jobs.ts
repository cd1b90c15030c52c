import { createDailyBackup, findBackupPassword } from '@retail/core/services/backup';
import type { BackgroundJob, JobContext } from '../../platform/backgroundJob';
import { setBackupFailureTime } from './backupFailure';

async function runDailyBackup({ session, platform }: JobContext): Promise<void> {
  try {
    const password = await findBackupPassword(session);
    if (password !== null) await createDailyBackup(session, password);
    setBackupFailureTime(session.database, null);
  } catch (error) {
    setBackupFailureTime(session.database, platform.clock.now());
    throw error;
  }
}

export const backupJobs: BackgroundJob[] = [runDailyBackup];
