import { openDatabase, rebuildProjections, type Database, type ProgressListener } from '../../database';
import { BusinessRuleError, SCHEMA_VERSION } from '../../domain';
import { scaleProgress, type CorePlatform, type SqlConnection } from '../../platform';
import {
  BACKUP_FORMAT_VERSION,
  BACKUP_TABLE_NAMES,
  manifestSchema,
  type BackupFile,
  type BackupManifest,
} from './backupFormat';
import { attachBlockFile, readVersionedManifest, runWithBlockFile, throwReadRefusal } from './blockFile';
import { readMissingManifestFields, readUncompressedRows } from './firstFormat';
import { readBlocks } from './rowBlocks';

interface DatabaseFile {
  fileName: string;
  key: string;
}

async function readManifest(connection: SqlConnection): Promise<BackupManifest> {
  const content = await readVersionedManifest(connection);
  if (content.formatVersion > BACKUP_FORMAT_VERSION || content.schemaVersion > SCHEMA_VERSION)
    throw new BusinessRuleError('backupTooNew');
  const missingFields =
    content.formatVersion === 1 ? await readMissingManifestFields(connection, content).catch(throwReadRefusal) : {};
  return manifestSchema.parseAsync({ ...content, ...missingFields }).catch(throwReadRefusal);
}

/** Runs `callback` on a new connection to `mainFile`, with the backup attached as the schema `backup`. */
async function runWithBackup<Result>(
  platform: CorePlatform,
  mainFile: DatabaseFile,
  backup: BackupFile,
  callback: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await platform.sql.openConnection(mainFile);
  try {
    await attachBlockFile(platform, connection, backup);
    return await callback(connection);
  } finally {
    await connection.close();
  }
}

/** Reads only the manifest. Damage elsewhere in the file is found by a restore. */
export function inspectBackup(platform: CorePlatform, backup: BackupFile): Promise<BackupManifest> {
  return runWithBlockFile(platform, backup, readManifest);
}

async function importRows(connection: SqlConnection, onProgress: ProgressListener): Promise<BackupManifest> {
  const manifest = await readManifest(connection);
  const readRows = manifest.formatVersion === 1 ? readUncompressedRows : readBlocks;
  let importedCount = 0;
  await connection.execute('BEGIN DEFERRED');
  for (const tableName of BACKUP_TABLE_NAMES) {
    const batches = readRows(connection, tableName);
    for (;;) {
      // Not `for await`: an error of `onProgress` is a cancellation, not damage.
      const batch = await batches.next().catch(throwReadRefusal);
      if (batch.done) break;
      importedCount += batch.value;
      onProgress(importedCount / manifest.rowCount);
    }
  }
  if (importedCount !== manifest.rowCount) throw new BusinessRuleError('backupDamaged');
  await connection.execute('COMMIT');
  return manifest;
}

/** Copies a backup into the new database `file` and builds its projections. The caller closes and deletes it. */
export async function importBackup(
  platform: CorePlatform,
  backup: BackupFile,
  file: DatabaseFile,
  onProgress?: ProgressListener,
): Promise<{ database: Database; manifest: BackupManifest }> {
  const database = await openDatabase(platform, file);
  try {
    const manifest = await runWithBackup(platform, file, backup, (connection) =>
      importRows(connection, scaleProgress(onProgress, 0, 0.2)),
    );
    await database.runTransaction(({ db }) => rebuildProjections(db, scaleProgress(onProgress, 0.2, 1)));
    return { database, manifest };
  } catch (error) {
    await database.close();
    throw error;
  }
}
