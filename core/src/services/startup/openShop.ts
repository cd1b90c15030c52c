import { hex } from '@scure/base';
import { openDatabase, type ProgressListener } from '../../database';
import { BusinessRuleError } from '../../domain';
import type { CorePlatform } from '../../platform';
import { createId, type Shop } from '../framework';
import { CATALOG_KEY, getActiveDatabaseFileName, getDatabaseKeyName } from './databaseCatalog';
import { hasMarker, writeMarker } from './markerFiles';
import { isDatabaseUnreadable } from './storageErrors';

const DEVICE_ID_KEY = 'deviceId';

export function createDatabaseKey({ crypto }: CorePlatform): string {
  return `x'${hex.encode(crypto.getRandomValues(new Uint8Array(32)))}'`;
}

async function hasTables({ sql }: CorePlatform, fileName: string, key: string): Promise<boolean> {
  const connection = await sql.openConnection({ fileName, key });
  try {
    await connection.execute('PRAGMA busy_timeout = 10000');
    return (await connection.execute('SELECT 1 FROM sqlite_master LIMIT 1')).length > 0;
  } finally {
    await connection.close();
  }
}

/** The raw SQLCipher key of a database file. A new file gets a random one. */
export async function getDatabaseKey(platform: CorePlatform, fileName: string): Promise<string> {
  const storageKey = getDatabaseKeyName(fileName);
  const storedKey = await platform.secureStorage.getItem(storageKey);
  if (storedKey) return storedKey;

  const key = createDatabaseKey(platform);
  // Only an empty file is readable with a new key. Storing it for any other file would hide that the key was lost.
  await hasTables(platform, fileName, key).catch((error: unknown) => {
    throw isDatabaseUnreadable(error) ? new BusinessRuleError('databaseKeyMissing') : error;
  });
  await platform.secureStorage.setItem(storageKey, key);
  return key;
}

/** Returns null for an entry that secure storage cannot decrypt. For values that can be entered or fetched again. */
export function findReadableEntry({ secureStorage }: CorePlatform, key: string): Promise<string | null> {
  return secureStorage.getItem(key).catch((error: unknown) => {
    if (!isDatabaseUnreadable(error)) throw error;
    return null;
  });
}

/**
 * Removes the entries that a restore needs and that secure storage cannot decrypt. Opening a shop never does this,
 * because the failure can be temporary.
 */
export async function removeUnreadableEntries(platform: CorePlatform): Promise<void> {
  for (const key of [CATALOG_KEY, DEVICE_ID_KEY]) {
    if ((await findReadableEntry(platform, key)) === null) await platform.secureStorage.removeItem(key);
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

/** SQLite would silently recreate a missing or empty file, and delete its write-ahead log. */
async function requireExistingData(platform: CorePlatform, fileName: string): Promise<void> {
  const { files, sql } = platform;
  const path = sql.getDatabasePath(fileName);
  const hasData =
    (await files.exists(path)) &&
    (await files.getSizeBytes(path)) > 0 &&
    (await hasTables(platform, fileName, await getDatabaseKey(platform, fileName)));
  if (!hasData) throw new BusinessRuleError('databaseDamaged');
  if ((await findDeviceId(platform)) === null) throw new BusinessRuleError('databaseKeyMissing');
}

/**
 * Opens the business in `requestedFileName`, or the active one. The caller closes `shop.database`.
 * `onRebuildProgress` is called only when an update of the app has outdated the projections.
 */
export async function openShop(
  platform: CorePlatform,
  requestedFileName?: string,
  onRebuildProgress?: ProgressListener,
): Promise<Shop> {
  const fileName = requestedFileName ?? (await getActiveDatabaseFileName(platform));
  const isCreated = await hasMarker(platform, fileName);
  if (isCreated) await requireExistingData(platform, fileName);
  const key = await getDatabaseKey(platform, fileName);
  const deviceId = await getDeviceId(platform);
  const database = await openDatabase(platform, { fileName, key }, onRebuildProgress);
  try {
    if (!isCreated) await writeMarker(platform, fileName);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { platform, database, deviceId };
}
