import { Mutex } from 'async-mutex';
import { orderBy } from 'es-toolkit';
import type { ProgressListener } from '../../database';
import { getLocalDateTime, getToday } from '../../domain';
import type { CorePlatform } from '../../platform';
import { getShopSettings, type Shop } from '../framework';
import { BACKUP_EXTENSION } from './backupFormat';
import { createBackup, PARTIAL_FILE_SUFFIX } from './createBackup';
import { selectExpiredBackups, type DatedBackup } from './selectExpiredBackups';

export interface LocalBackup extends DatedBackup {
  path: string;
}

/** `backup-<date>-<createdAt>`, then the extension. */
const FILE_NAME_PATTERN = new RegExp(`^backup-(\\d{4}-\\d\\d-\\d\\d)-(\\d+)\\${BACKUP_EXTENSION}$`);

// Without it, a daily backup that starts during a manual one would delete that one's partial file.
const rotationMutex = new Mutex();

function getRootDirectory({ files }: CorePlatform): string {
  return `${files.persistentDirectory}/backups`;
}

export async function getBackupDirectory({ platform, database }: Shop): Promise<string> {
  const { businessId } = await getShopSettings(database.reader);
  return `${getRootDirectory(platform)}/business-${encodeURIComponent(businessId)}`;
}

async function listDirectoryBackups({ files }: CorePlatform, directories: string[]): Promise<LocalBackup[]> {
  const backups: LocalBackup[] = [];
  for (const directory of directories) {
    for (const name of await files.listDirectory(directory)) {
      const [, date, createdAt] = FILE_NAME_PATTERN.exec(name) ?? [];
      if (date) backups.push({ path: `${directory}/${name}`, date, createdAt: Number(createdAt) });
    }
  }
  return orderBy(backups, ['createdAt'], ['desc']);
}

/** This business's backups on the device, newest first. */
export async function listLocalBackups(shop: Shop): Promise<LocalBackup[]> {
  return listDirectoryBackups(shop.platform, [await getBackupDirectory(shop)]);
}

/** The backups of every business, newest first. Needs neither a database nor secure storage. */
export async function listAllLocalBackups(platform: CorePlatform): Promise<LocalBackup[]> {
  const rootDirectory = getRootDirectory(platform);
  const directories = (await platform.files.listDirectory(rootDirectory)).map((name) => `${rootDirectory}/${name}`);
  return listDirectoryBackups(platform, directories);
}

/** Writes a backup in the business's directory, and only then deletes the expired ones. */
export function createLocalBackup(shop: Shop, password: string, onProgress?: ProgressListener): Promise<LocalBackup> {
  const { files, clock } = shop.platform;
  return rotationMutex.runExclusive(async () => {
    const directory = await getBackupDirectory(shop);
    for (const name of await files.listDirectory(directory)) {
      if (name.includes(PARTIAL_FILE_SUFFIX)) await files.remove(`${directory}/${name}`);
    }
    const createdAt = clock.now();
    const { date } = getLocalDateTime(clock, createdAt);
    const path = `${directory}/backup-${date}-${createdAt}${BACKUP_EXTENSION}`;
    await createBackup(shop, { path, password, onProgress });
    for (const expired of selectExpiredBackups(await listLocalBackups(shop), createdAt))
      await files.remove(expired.path);
    return { path, date, createdAt };
  });
}

/** Returns null if today already has a backup. */
export async function createDailyBackup(shop: Shop, password: string): Promise<LocalBackup | null> {
  const today = getToday(shop.platform.clock);
  const hasTodaysBackup = (await listLocalBackups(shop)).some(({ date }) => date === today);
  return hasTodaysBackup ? null : createLocalBackup(shop, password);
}
