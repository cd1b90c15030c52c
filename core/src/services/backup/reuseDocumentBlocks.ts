import type { SqlConnection } from '../../platform';
import type { Shop } from '../framework';
import { BACKUP_FORMAT_VERSION, type BackupFile } from './backupFormat';

/** Selects nothing unless `previous` was made from this database file, and each block ends at the same row there. */
const COPY_STATEMENT = `INSERT INTO backup.blocks SELECT * FROM previous.blocks
  WHERE tableName = 'posted_documents'
    AND EXISTS (SELECT 1 FROM previous.manifest WHERE data ->> 'formatVersion' = ${BACKUP_FORMAT_VERSION}
      AND data ->> 'deviceId' = ? AND data ->> 'databaseFileName' = ?)
    AND NOT EXISTS (SELECT 1 FROM previous.blocks AS block WHERE tableName = 'posted_documents'
      AND lastId IS NOT (SELECT id FROM main.posted_documents WHERE sequence = block.lastSequence))`;

/**
 * Copies the document blocks of `previous` into the empty `backup.blocks`, and returns their row count. Documents never
 * change, so a daily backup then compresses only the new ones. Call it outside a transaction.
 */
export async function reuseDocumentBlocks(
  { platform, database, deviceId }: Shop,
  connection: SqlConnection,
  previous: BackupFile,
): Promise<number> {
  // ATTACH would create a missing file.
  if (!(await platform.files.exists(previous.path))) return 0;
  try {
    await connection.execute('ATTACH ? AS previous KEY ?', [previous.path, previous.password]);
    await connection.execute(COPY_STATEMENT, [deviceId, database.fileName]);
  } catch {
    // `previous` is damaged, or has another password or format. The failed statement wrote nothing.
    return 0;
  }
  return Number((await connection.execute('SELECT total(rowCount) AS rowCount FROM backup.blocks'))[0]?.rowCount);
}
