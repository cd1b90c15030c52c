import type { Database, ProgressListener } from '../../database';
import { BusinessRuleError } from '../../domain';
import { listMasterRecords, type Session } from '../framework';
import {
  createDatabaseFileName,
  createDatabaseKey,
  deleteDisposableDatabases,
  findOwnerSession,
  markDatabaseDisposable,
} from '../startup';
import type { BackupFile, BackupManifest } from './backupFormat';
import { requireBackupPermission } from './backupPassword';
import { importBackup } from './readBackup';

export interface Archive {
  manifest: BackupManifest;
  /** The archived owner's session. Every write is refused, and closing its database deletes the working copy. */
  session: Session;
}

/** Opens an archive or a backup for reading, in a working copy whose key is never stored. */
export async function openArchive(
  currentSession: Session,
  request: BackupFile & { onProgress?: ProgressListener },
): Promise<Archive> {
  await requireBackupPermission(currentSession);
  const { platform } = currentSession;
  const file = { fileName: createDatabaseFileName(platform), key: createDatabaseKey(platform) };
  // The working copy of an open archive is disposable, so the next line would delete it.
  if (currentSession.database.isReadOnly) throw new BusinessRuleError('archiveReadOnly');
  await deleteDisposableDatabases(platform);
  await markDatabaseDisposable(platform, file.fileName);

  const imported = await importBackup(platform, request, file, request.onProgress).catch(async (error: unknown) => {
    await platform.sql.deleteDatabase(file.fileName);
    throw error;
  });
  const { manifest } = imported;
  const database: Database = {
    ...imported.database,
    isReadOnly: true,
    runTransaction: () => Promise.reject(new BusinessRuleError('archiveReadOnly')),
    close: () => imported.database.close().then(() => platform.sql.deleteDatabase(file.fileName)),
  };

  // A computer that hosts sync writes backups too, and need not have a device record.
  const devices = await listMasterRecords(database.reader, 'device');
  const device = devices.find(({ id }) => id === manifest.deviceId) ?? devices[0];
  const session = device && (await findOwnerSession({ platform, database, deviceId: device.id }));
  if (session) return { manifest, session };
  await database.close();
  throw new BusinessRuleError('backupInconsistent');
}
