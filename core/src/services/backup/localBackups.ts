import { Mutex } from 'async-mutex';
import { orderBy } from 'es-toolkit';
import type { ProgressListener } from '../../database';
import { getLocalDateTime, getToday } from '../../domain';
import { isFutureTime } from '../../domain/clock';
import type { CorePlatform } from '../../platform';
import { getShopSettings, type Shop } from '../framework';
import { getSyncRole, isReceivingShop } from '../sync';
import { BACKUP_EXTENSION, buildBackupFileName } from './backupFormat';
import { getBackupPassword } from './backupPassword';
import { createBackup, isPartialFileName } from './createBackup';
import { selectExpiredBackups, type DatedBackup } from './selectExpiredBackups';

export interface LocalBackup extends DatedBackup {
  path: string;
  businessId: string;
}

const FIRST_DAY_INTERVAL_MS = 60 * 60_000;
const DIRECTORY_NAME_PREFIX = 'business-';
/** `<business name>-<date>-<createdAt>`, then the extension. */
const FILE_NAME_PATTERN = new RegExp(`-(\\d{4}-\\d\\d-\\d\\d)-(\\d+)\\${BACKUP_EXTENSION}$`);

// Without it, a daily backup that starts during a manual one would delete that one's partial file.
const rotationMutex = new Mutex();

function getRootDirectory({ files }: CorePlatform): string {
  return `${files.persistentDirectory}/backups`;
}

function buildBusinessDirectory(platform: CorePlatform, businessId: string): string {
  return `${getRootDirectory(platform)}/${DIRECTORY_NAME_PREFIX}${encodeURIComponent(businessId)}`;
}

export async function getBackupDirectory({ platform, database }: Shop): Promise<string> {
  return buildBusinessDirectory(platform, (await getShopSettings(database.reader)).businessId);
}

async function listBusinessBackups(platform: CorePlatform, businessIds: string[]): Promise<LocalBackup[]> {
  const backups: LocalBackup[] = [];
  for (const businessId of businessIds) {
    const directory = buildBusinessDirectory(platform, businessId);
    for (const name of await platform.files.listDirectory(directory)) {
      const [, date, createdAt] = FILE_NAME_PATTERN.exec(name) ?? [];
      if (date) backups.push({ path: `${directory}/${name}`, businessId, date, createdAt: Number(createdAt) });
    }
  }
  // A backup from a clock that was ahead would otherwise stay the newest until that date.
  return orderBy(backups, [({ createdAt }) => isFutureTime(platform.clock, createdAt), 'createdAt'], ['asc', 'desc']);
}

/** This business's backups on the device, newest first. */
export async function listLocalBackups({ platform, database }: Shop): Promise<LocalBackup[]> {
  return listBusinessBackups(platform, [(await getShopSettings(database.reader)).businessId]);
}

/** The backups of every business, newest first. Needs neither a database nor secure storage. */
export async function listAllLocalBackups(platform: CorePlatform): Promise<LocalBackup[]> {
  const names = await platform.files.listDirectory(getRootDirectory(platform));
  return listBusinessBackups(
    platform,
    names.map((name) => decodeURIComponent(name.slice(DIRECTORY_NAME_PREFIX.length))),
  );
}

/** Writes a backup in the business's directory, and only then deletes the expired ones. */
export function createLocalBackup(shop: Shop, password: string, onProgress?: ProgressListener): Promise<LocalBackup> {
  const { files, clock } = shop.platform;
  return rotationMutex.runExclusive(async () => {
    const { businessId, businessName } = await getShopSettings(shop.database.reader);
    const directory = buildBusinessDirectory(shop.platform, businessId);
    for (const name of await files.listDirectory(directory)) {
      if (isPartialFileName(name)) await files.remove(`${directory}/${name}`);
    }
    const createdAt = clock.now();
    const { date } = getLocalDateTime(clock, createdAt);
    const path = `${directory}/${buildBackupFileName(businessName, `${date}-${createdAt}`)}`;
    const [previous] = await listLocalBackups(shop);
    await createBackup(shop, { path, password, previousPath: previous?.path, onProgress });
    for (const expired of selectExpiredBackups(await listLocalBackups(shop), createdAt))
      await files.remove(expired.path);
    return { path, businessId, date, createdAt };
  });
}

/** Once a day. On the day of setup every hour, because the day's first backup is of an empty shop. */
async function isBackupDue(shop: Shop): Promise<boolean> {
  const { clock } = shop.platform;
  const today = getToday(clock);
  const newestOfToday = (await listLocalBackups(shop)).find(({ date }) => date === today);
  if (!newestOfToday) return true;
  const setupDate = getLocalDateTime(clock, (await getShopSettings(shop.database.reader)).createdAt).date;
  return setupDate === today && clock.now() - newestOfToday.createdAt >= FIRST_DAY_INTERVAL_MS;
}

/** Returns null if no backup is due, or the device is still receiving the shop's data. */
export async function createDailyBackup(shop: Shop, password?: string): Promise<LocalBackup | null> {
  if (isReceivingShop(await getSyncRole(shop.database.reader)) || !(await isBackupDue(shop))) return null;
  return createLocalBackup(shop, password ?? (await getBackupPassword(shop)));
}
