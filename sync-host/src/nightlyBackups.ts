import { createDailyBackup, getBackupPassword, storeBackupPassword } from '@retail/core/services/backup';
import type { Shop } from '@retail/core/services/framework';
import { findOwnerSession } from '@retail/core/services/startup';
import { requireSyncRole } from '@retail/core/services/sync';
import { Mutex } from 'async-mutex';
import { describeError } from './describeError';
import { printLine, type Terminal } from './terminal';

const CHECK_INTERVAL_MS = 60 * 60_000;

/**
 * Makes one backup per calendar day: in the hour after midnight, or at the start if the computer was off then.
 * `newPassword` replaces the stored one. Returns the function that ends the schedule and awaits a running backup.
 */
export function scheduleNightlyBackups(
  { stdout, stderr }: Terminal,
  shop: Shop,
  newPassword: string | undefined,
): () => Promise<void> {
  async function createBackupIfDue(): Promise<void> {
    try {
      const { adoptedBusinessId } = await requireSyncRole(shop.database.reader, 'host');
      if (adoptedBusinessId !== null || !(await findOwnerSession(shop))) return;
      if (newPassword) await storeBackupPassword(shop, newPassword);
      const backup = await createDailyBackup(shop, await getBackupPassword(shop));
      if (backup) printLine(stdout, `Backup written: ${backup.path}`);
    } catch (error) {
      printLine(stderr, `No nightly backup was made. ${describeError(error)}`);
    }
  }

  const mutex = new Mutex();
  const startCheck = (): void => void mutex.runExclusive(createBackupIfDue);
  startCheck();
  const timer = setInterval(startCheck, CHECK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return mutex.waitForUnlock();
  };
}
