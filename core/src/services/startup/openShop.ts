import { hex } from '@scure/base';
import { openDatabase } from '../../database';
import { BusinessRuleError } from '../../domain';
import type { CorePlatform } from '../../platform';
import { createId, type Shop } from '../shared';
import { CATALOG_KEY, getActiveDatabaseFileName, getDatabaseKeyName } from './databaseCatalog';
import { isDatabaseUnreadable } from './storageErrors';

const DEVICE_ID_KEY = 'deviceId';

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

/**
 * Removes the entries that a restore needs and that secure storage cannot decrypt. Opening a shop never does this,
 * because the failure can be temporary.
 */
export async function removeUnreadableEntries({ secureStorage }: CorePlatform): Promise<void> {
  for (const key of [CATALOG_KEY, DEVICE_ID_KEY]) {
    await secureStorage.getItem(key).catch((error: unknown) => {
      if (!isDatabaseUnreadable(error)) throw error;
      return secureStorage.removeItem(key);
    });
  }
}

export function findDeviceId({ secureStorage }: CorePlatform): Promise<string | null> {
  return secureStorage.getItem(DEVICE_ID_KEY);
}

export async function getDeviceId(platform: CorePlatform): Promise<string> {
  const storedId = await findDeviceId(platform);
  if (storedId) return storedId;
  const deviceId = createId(platform);
  await platform.secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** Opens the business in `requestedFileName`, or the active one. The caller closes `shop.database`. */
export async function openShop(platform: CorePlatform, requestedFileName?: string): Promise<Shop> {
  const fileName = requestedFileName ?? (await getActiveDatabaseFileName(platform));
  const key = await getDatabaseKey(platform, fileName);
  const deviceId = await getDeviceId(platform);
  return { platform, database: await openDatabase(platform, { fileName, key }), deviceId };
}
