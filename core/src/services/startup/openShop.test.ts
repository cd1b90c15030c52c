import { existsSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { beforeEach, expect, it } from 'vitest';
import { createTestBackup, invalidateEntries } from '../../../test/backupFixtures';
import { activateTestShop } from '../../../test/licenseFixtures';
import { createTestSession, openTestShop } from '../../../test/testShop';
import { openSqliteFile } from '../../node';
import { restoreBackup } from '../backup';
import { getLicenseStatus } from '../licensing';
import { findOwnerSession, findShopSettings, getDatabaseKey, openShop } from '.';

let platform, databasePath;
beforeEach(async () => {
  const session = await createTestSession();
  await session.database.close();
  platform = session.platform;
  databasePath = platform.sql.getDatabasePath('shop.db');
});

it('refuses to open when the database file is missing', async () => {
  rmSync(databasePath);

  await expect(openShop(platform)).rejects.toMatchObject({ code: 'databaseDamaged' });
});

it('does not recreate a missing database file', async () => {
  rmSync(databasePath);

  await expect(openShop(platform)).rejects.toThrow();

  expect(existsSync(databasePath)).toBe(false);
});

it('refuses a database of zero bytes', async () => {
  truncateSync(databasePath);

  await expect(openShop(platform)).rejects.toMatchObject({ code: 'databaseDamaged' });
});

it('keeps the write-ahead log of a database of zero bytes', async () => {
  truncateSync(databasePath);
  writeFileSync(`${databasePath}-wal`, 'frames');

  await expect(openShop(platform)).rejects.toMatchObject({ code: 'databaseDamaged' });

  expect(readFileSync(`${databasePath}-wal`, 'utf8')).toBe('frames');
});

it('refuses a database without tables, as after the loss of its first write-ahead log', async () => {
  rmSync(databasePath);
  const key = await getDatabaseKey(platform, 'shop.db');
  openSqliteFile(databasePath, key).exec('PRAGMA journal_mode = WAL').close();

  await expect(openShop(platform)).rejects.toMatchObject({ code: 'databaseDamaged' });
});

it.each(['databaseKey.shop.db', 'deviceId'])('refuses to open without the entry %s', async (key) => {
  await platform.secureStorage.removeItem(key);

  await expect(openShop(platform)).rejects.toMatchObject({ code: 'databaseKeyMissing' });
});

it('opens a backup that was restored over a missing database', async () => {
  const shop = await openShop(platform);
  const backup = await createTestBackup(shop).finally(() => shop.database.close());
  rmSync(databasePath);

  await restoreBackup(platform, backup);

  expect(await findShopSettings(await openTestShop(platform))).toMatchObject({ businessName: 'Al Noor' });
});

it('starts empty after a reinstallation that kept the keychain', async () => {
  rmSync(databasePath);
  rmSync(platform.files.persistentDirectory, { recursive: true });

  expect(await findShopSettings(await openTestShop(platform))).toBeNull();
});

it('stays activated when the licence in the keychain does not decrypt', async () => {
  const session = await findOwnerSession(await openTestShop(platform));
  await activateTestShop(session);

  invalidateEntries(platform.secureStorage, ['license']);

  expect(await getLicenseStatus(session)).toMatchObject({ state: 'active' });
});
