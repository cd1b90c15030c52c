import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError } from '../../domain';
import { requirePlausibleDeviceDate } from '../deviceDate';
import { defineCommand, defineQuery, getShopSettings, runWrite, type Session, trustToday } from '../framework';
import { deleteDatabaseFile, openShop, setActiveDatabaseFileName } from '../startup';
import { saveIsRestored, switchSyncRole } from '../sync';
import { confirmOwnerPin, storeBackupPassword } from './backupPassword';
import {
  inheritDeviceState,
  loadReplacedDatabases,
  readDeviceState,
  saveReplacedDatabases,
  type ReplacedDatabase,
} from './deviceState';
import { auditRestore } from './restoreBackup';
import { saveRestoreNotice } from './restoreNotice';

async function getReplacedDatabase(db: Db, fileName: string): Promise<ReplacedDatabase> {
  const replaced = (await loadReplacedDatabases(db)).find((entry) => entry.fileName === fileName);
  if (!replaced) throw new BusinessRuleError('recordNotFound', { id: fileName });
  return replaced;
}

export const listReplacedDatabases = defineQuery({
  permission: 'backup.manage',
  run: ({ db }) => loadReplacedDatabases(db),
});

/**
 * Makes a replaced database the active one again. The current database joins the replaced ones, so what was entered
 * since the restore is not lost. Afterwards, close the session's database and call `openShop`.
 */
export async function undoRestore(
  session: Session,
  { fileName, pin }: { fileName: string; pin: string },
): Promise<void> {
  await confirmOwnerPin(session, pin);
  await requirePlausibleDeviceDate(session);
  const { replacedAt } = await getReplacedDatabase(session.database.reader, fileName);
  const shop = await openShop(session.platform, fileName);
  try {
    const { businessId } = await getShopSettings(shop.database.reader);
    const state = await readDeviceState(session);
    await runWrite(shop, async (context) => {
      // This database was last used before the restore, but the device has been in use since.
      await trustToday(context, null);
      await inheritDeviceState(context, fileName, state);
      // The devices that were paired since the restore have replaced the keys that this database knows.
      const needsPairing = state.businessId === businessId && state.isPaired;
      if (needsPairing) {
        await switchSyncRole(context, { type: 'off' });
        await saveIsRestored(context, true);
      }
      await saveRestoreNotice(context, {
        pinTime: replacedAt,
        violatedInvariants: [],
        needsPairing,
        needsChangeFiles: false,
      });
      await auditRestore(context, replacedAt);
    });
    if (state.businessId === businessId && state.backupPassword) await storeBackupPassword(shop, state.backupPassword);
  } finally {
    await shop.database.close();
  }
  await setActiveDatabaseFileName(session.platform, fileName);
}

export const deleteReplacedDatabase = defineCommand({
  permission: 'backup.manage',
  inputSchema: z.string(),
  async run(context, fileName) {
    await getReplacedDatabase(context.db, fileName);
    const databases = await loadReplacedDatabases(context.db);
    await saveReplacedDatabases(
      context,
      databases.filter((entry) => entry.fileName !== fileName),
    );
    await deleteDatabaseFile(context.platform, fileName);
  },
});
