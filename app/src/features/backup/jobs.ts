import { createDailyBackup, findBackupPassword } from '@retail/core/services/backup';
import type { BackgroundJob, JobContext } from '../jobs/backgroundJob';

async function runDailyBackup({ session }: JobContext): Promise<void> {
  const password = await findBackupPassword(session);
  if (password !== null) await createDailyBackup(session, password);
}

export const backupJobs: BackgroundJob[] = [runDailyBackup];
