import { z } from 'zod';
import { openDatabase, rebuildProjections, type Database, type ProgressListener } from '../../database';
import { BusinessRuleError, SCHEMA_VERSION } from '../../domain';
import { scaleProgress, type CorePlatform, type SqlConnection } from '../../platform';
import { createId, parseInput } from '../framework';
import { createDatabaseKey, findStorageErrorCode, isDecryptionError } from '../startup';
import {
  BACKUP_FORMAT_VERSION,
  BACKUP_TABLE_NAMES,
  manifestSchema,
  manifestVersionsSchema,
  type BackupFile,
  type BackupManifest,
} from './backupFormat';
import { readMissingManifestFields, readUncompressedRows } from './firstFormat';
import { backupPasswordField, listPasswordCandidates } from './passwordFields';
import { isMistypedRecoveryCode } from './recoveryCodeText';
import { readBlocks } from './rowBlocks';

const PAGE_SIZE_BYTES = 4096;

interface DatabaseFile {
  fileName: string;
  key: string;
}

/** SQLCipher reports a page that fails authentication as a generic error, so any other failure means damage. */
function throwReadRefusal(error: unknown): never {
  throw new BusinessRuleError(findStorageErrorCode(error) === 'storageFull' ? 'storageFull' : 'backupDamaged');
}

async function readManifest(connection: SqlConnection): Promise<BackupManifest> {
  const content = await connection
    .execute('SELECT data FROM backup.manifest')
    .then(([row]) => manifestVersionsSchema.loose().parse(JSON.parse(String(row?.data))))
    .catch(throwReadRefusal);
  if (content.formatVersion > BACKUP_FORMAT_VERSION || content.schemaVersion > SCHEMA_VERSION)
    throw new BusinessRuleError('backupTooNew');
  const missingFields =
    content.formatVersion === 1 ? await readMissingManifestFields(connection, content).catch(throwReadRefusal) : {};
  return manifestSchema.parseAsync({ ...content, ...missingFields }).catch(throwReadRefusal);
}

async function attachBackup(connection: SqlConnection, { path, password }: BackupFile): Promise<void> {
  for (const candidate of listPasswordCandidates(password)) {
    try {
      await connection.execute('ATTACH ? AS backup KEY ?', [path, candidate]);
      return;
    } catch (error) {
      if (!isDecryptionError(error)) throwReadRefusal(error);
    }
  }
  const code = isMistypedRecoveryCode(password) ? 'recoveryCodeMistyped' : 'backupNotDecrypted';
  throw new BusinessRuleError(code, {}, 'password');
}

/** Runs `callback` on a new connection to `mainFile`, with the backup attached as the schema `backup`. */
async function runWithBackup<Result>(
  platform: CorePlatform,
  mainFile: DatabaseFile,
  backup: BackupFile,
  callback: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const { password } = parseInput(z.object({ password: backupPasswordField }), backup);
  const sizeBytes = await platform.files.getSizeBytes(backup.path);
  if (sizeBytes === 0 || sizeBytes % PAGE_SIZE_BYTES !== 0) throw new BusinessRuleError('backupIncomplete');

  const connection = await platform.sql.openConnection(mainFile);
  try {
    await attachBackup(connection, { path: backup.path, password });
    return await callback(connection);
  } finally {
    await connection.close();
  }
}

/** Reads only the manifest. Damage elsewhere in the file is found by a restore. */
export async function inspectBackup(platform: CorePlatform, backup: BackupFile): Promise<BackupManifest> {
  // The driver opens files only in its own directory, so the backup is attached to an empty database.
  const emptyFile = { fileName: `inspection-${createId(platform)}.db`, key: createDatabaseKey(platform) };
  try {
    return await runWithBackup(platform, emptyFile, backup, readManifest);
  } finally {
    await platform.sql.deleteDatabase(emptyFile.fileName);
  }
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
