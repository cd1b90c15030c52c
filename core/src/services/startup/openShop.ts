import { hex } from '@scure/base';
import { openDatabase } from '../../database';
import { BusinessRuleError } from '../../domain';
import type { CorePlatform } from '../../platform';
import { createId, type Shop } from '../shared';
import { getActiveDatabaseFileName, getDatabaseKeyName } from './databaseCatalog';
import { isDatabaseUnreadable } from './storageErrors';

export function createDatabaseKey({ crypto }: CorePlatform): string {
  return `x'${hex.encode(crypto.getRandomValues(new Uint8Array(32)))}'`;
}

/** The raw SQLCipher key of a database file. A new file gets a random one. */
export async function getDatabaseKey(platform: CorePlatform, fileName: string): Promise<string> {
  const storageKey = getDatabaseKeyName(fileName);
  const storedKey = await platform.secureStorage.getItem(storageKey);
  if (storedKey) return storedKey;

  const key = createDatabaseKey(platform);
  // Only an empty file is readable with a new key. Storing it for any other file would hide that the key was lost.
  const connection = await platform.sql.openConnection({ fileName, key });
  try {
    await connection.execute('SELECT count(*) FROM sqlite_master');
  } catch (error) {
    throw isDatabaseUnreadable(error) ? new BusinessRuleError('databaseKeyMissing') : error;
  } finally {
    await connection.close();
  }
  await platform.secureStorage.setItem(storageKey, key);
  return key;
}

export async function getDeviceId(platform: CorePlatform): Promise<string> {
  const storedId = await platform.secureStorage.getItem('deviceId');
  if (storedId) return storedId;
  const deviceId = createId(platform);
  await platform.secureStorage.setItem('deviceId', deviceId);
  return deviceId;
}

/** Opens the business in `requestedFileName`, or the active one. The caller closes `shop.database`. */
export async function openShop(platform: CorePlatform, requestedFileName?: string): Promise<Shop> {
  const fileName = requestedFileName ?? (await getActiveDatabaseFileName(platform));
  const key = await getDatabaseKey(platform, fileName);
  const deviceId = await getDeviceId(platform);
  return { platform, database: await openDatabase(platform, { fileName, key }), deviceId };
}
