import { readFileSync, writeFileSync } from 'node:fs';
import { createTemporaryFilePath, type CorePlatform } from '../src/platform';
import {
  createLocalBackup,
  listReplacedDatabases,
  restoreBackupWithPin,
  storeBackupPassword,
  undoRestore,
  type BackupFile,
} from '../src/services/backup';
import { closeFiscalYear } from '../src/services/fiscalYears';
import type { Session } from '../src/services/framework';
import { findOwnerSession } from '../src/services/startup';
import { addOwnerBoxEntry } from './accountFixtures';
import { openTestShop, OWNER_PIN } from './testShop';

export const BACKUP_PASSWORD = 'dates and tea 2027';

/** Writes a backup of `session`, and returns a copy of it on `platform`. */
export async function createTestBackup(session: Session, platform: CorePlatform = session.platform) {
  const backup = await createLocalBackup(session, BACKUP_PASSWORD);
  const path = await createTemporaryFilePath(platform, 'copy.retailbackup');
  writeFileSync(path, readFileSync(backup.path));
  return { path, password: BACKUP_PASSWORD };
}

export async function openOwnerSession<Platform extends CorePlatform>(platform: Platform) {
  return { ...(await findOwnerSession(await openTestShop(platform))), platform };
}

/** Restores `backup` over the shop of `session`, closes that shop, and returns the owner's session in the new one. */
export async function restoreOver(session: Session, backup: BackupFile) {
  await restoreBackupWithPin(session, { ...backup, pin: OWNER_PIN });
  await session.database.close();
  return openOwnerSession(session.platform);
}

export async function undoLastRestore(session: Session) {
  const [{ fileName }] = await listReplacedDatabases(session);
  await undoRestore(session, { fileName, pin: OWNER_PIN });
  await session.database.close();
  return openOwnerSession(session.platform);
}

/** A negative `offset` counts from the end of the file. */
export function invertByte(path: string, offset: number) {
  const bytes = readFileSync(path);
  bytes[(offset + bytes.length) % bytes.length] ^= 0xff;
  writeFileSync(path, bytes);
}

/**
 * Closes the year that ends on `endDate`. It first posts an audit event on that date, since only a year with a document
 * exists.
 */
export async function closeTestFiscalYear(session: Session, endDate = '2026-12-31') {
  await addOwnerBoxEntry(session, { kind: 'income', businessDate: endDate });
  await storeBackupPassword(session, BACKUP_PASSWORD);
  await closeFiscalYear(session, endDate);
}

/** A platform on which SQLite reports a full disk when a database outgrows `pageCount` pages or its current size. */
export function limitDatabaseSize<Platform extends CorePlatform>(platform: Platform, pageCount = 1): Platform {
  async function openConnection(file) {
    const connection = await platform.sql.openConnection(file);
    await connection.execute(`PRAGMA max_page_count = ${pageCount}`);
    return connection;
  }
  return { ...platform, sql: { ...platform.sql, openConnection } };
}

/** Makes `getItem` reject for each of `keys` until it is removed, as on Android after the loss of its keystore. */
export function invalidateEntries(secureStorage, keys: string[]) {
  const unreadableKeys = new Set(keys);
  const { getItem, removeItem } = secureStorage;
  const error = Object.assign(new Error('Decryption failed'), { code: 'E_INTERNAL_ERROR' });
  secureStorage.getItem = (key) => (unreadableKeys.has(key) ? Promise.reject(error) : getItem(key));
  secureStorage.removeItem = (key) => removeItem(key).then(() => unreadableKeys.delete(key));
}
