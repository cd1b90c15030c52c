import { nodeExternalDirectories } from '@retail/core/node';
import { copyNewestBackup, createDailyBackup, setExternalDirectory } from '@retail/core/services/backup';
import type { Shop } from '@retail/core/services/framework';
import { findOwnerSession } from '@retail/core/services/startup';
import { SYNC_ROLE_ID } from '@retail/core/services/sync';
import { Mutex } from 'async-mutex';
import { findHostPassword } from './backupPassword';
import { describeError } from './describeError';
import { printLine, type Terminal } from './terminal';

const CHECK_INTERVAL_MS = 60 * 60_000;

/**
 * Makes one backup per calendar day: in the hour after midnight, at the start if the computer was off then, or as soon
 * as an empty host has received its business. Copies it to the absolute path `backupDirectory`, if given. Returns the
 * function that ends the schedule and awaits a running backup.
 */
export function scheduleNightlyBackups(
  { stdout, stderr }: Terminal,
  shop: Shop,
  backupDirectory?: string,
): () => Promise<void> {
  async function createBackupIfDue(): Promise<void> {
    const session = await findOwnerSession(shop);
    if (!session) return;
    const backup = await createDailyBackup(shop, await findHostPassword(shop.platform));
    if (backup) printLine(stdout, `Backup written: ${backup.path}`);
    if (!backupDirectory) return;
    await setExternalDirectory(session, { bookmark: backupDirectory, name: backupDirectory, isRemote: false });
    await copyNewestBackup(shop, nodeExternalDirectories);
  }

  const mutex = new Mutex();
  const reportFailure = (error: unknown): void => printLine(stderr, `Nightly backup failed. ${describeError(error)}`);
  const startCheck = (): void => void mutex.runExclusive(() => createBackupIfDue().catch(reportFailure));
  startCheck();
  const timer = setInterval(startCheck, CHECK_INTERVAL_MS);
  const unsubscribe = shop.database.subscribeToChanges(({ ids }) => ids.includes(SYNC_ROLE_ID) && startCheck());
  return () => {
    clearInterval(timer);
    unsubscribe();
    return mutex.waitForUnlock();
  };
}
