import { z } from 'zod';
import type { ProgressListener } from '../../database';
import type { DateRange } from '../../domain';
import { requirePlausibleDeviceDate } from '../deviceDate';
import { parseInput, type Shop } from '../framework';
import { getDatabaseKey } from '../startup';
import { BACKUP_TABLE_NAMES, type BackupFile, type BackupManifest } from './backupFormat';
import { createBlockFile, insertManifest } from './blockFile';
import { buildManifest } from './buildManifest';
import { newBackupPasswordField } from './passwordFields';
import { parseRecoveryCodes } from './recoveryCodeText';
import { reuseDocumentBlocks } from './reuseDocumentBlocks';
import { writeBlocks } from './rowBlocks';

const PARTIAL_FILE_SUFFIX = '.partial';

interface BackupRequest extends BackupFile {
  /** An earlier backup of the same database, whose compressed documents are reused. */
  previousPath?: string;
  /** Marks the file as the archive of that year. */
  fiscalYear?: DateRange;
  /** Throwing from it cancels the backup. */
  onProgress?: ProgressListener;
}

/** True for the files that a killed backup leaves. */
export function isPartialFileName(name: string): boolean {
  return name.endsWith(PARTIAL_FILE_SUFFIX) || name.endsWith(`${PARTIAL_FILE_SUFFIX}-journal`);
}

async function writeBackupFile(
  shop: Shop,
  { path, password, previousPath, fiscalYear, onProgress }: BackupRequest,
): Promise<BackupManifest> {
  const { platform } = shop;
  const { fileName } = shop.database;
  const connection = await platform.sql.openConnection({ fileName, key: await getDatabaseKey(platform, fileName) });
  try {
    await connection.execute('PRAGMA busy_timeout = 10000');
    await createBlockFile(connection, { path, password });
    let writtenCount = previousPath ? await reuseDocumentBlocks(shop, connection, { path: previousPath, password }) : 0;

    // A deferred transaction locks only the file that it writes, and reads one snapshot of the other.
    await connection.execute('BEGIN DEFERRED');
    const manifest = await buildManifest(shop, connection, fiscalYear);
    await insertManifest(connection, manifest);
    for (const tableName of BACKUP_TABLE_NAMES) {
      for await (const rowCount of writeBlocks(connection, tableName)) {
        writtenCount += rowCount;
        onProgress?.(writtenCount / manifest.rowCount);
      }
    }
    if (writtenCount !== manifest.rowCount)
      throw new Error(`Backup is incomplete: writtenCount=${writtenCount}, rowCount=${manifest.rowCount}`);
    await connection.execute('COMMIT');
    return manifest;
  } finally {
    await connection.close();
  }
}

/**
 * Writes an encrypted copy on a connection of its own, so that commands continue. `path` appears only when the copy is
 * complete. Checks no permission.
 */
export async function createBackup(shop: Shop, request: BackupRequest): Promise<BackupManifest> {
  const { files } = shop.platform;
  const { path } = request;
  const typedPassword = parseInput(z.object({ password: newBackupPasswordField }), request).password;
  const password = parseRecoveryCodes(typedPassword)[0] ?? typedPassword;
  await requirePlausibleDeviceDate(shop);
  const partialPath = path + PARTIAL_FILE_SUFFIX;
  await files.createDirectory(path.slice(0, path.lastIndexOf('/')));
  await files.remove(partialPath);
  try {
    const manifest = await writeBackupFile(shop, { ...request, path: partialPath, password });
    await files.moveFile(partialPath, path);
    return manifest;
  } finally {
    await files.remove(partialPath);
  }
}
