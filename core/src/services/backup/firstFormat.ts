import type { SqlConnection } from '../../platform';
import type { BackupManifest, BackupTableName } from './backupFormat';

// Format 1 has the uncompressed tables `master_data` and `posted_documents`, and fewer fields in its manifest.

const COLUMNS = 'sequence, id, revision, lastWriteTime, isRemoved, data';
const BATCH_ROW_COUNT = 2000;

type Connection = Pick<SqlConnection, 'execute'>;

/** The fields that `manifest` lacks. It records an open shift only for the device that wrote it. */
export async function readMissingManifestFields(
  connection: Connection,
  manifest: Record<string, unknown>,
): Promise<Pick<BackupManifest, 'databaseFileName' | 'devices' | 'isSynced'>> {
  const rows = await connection.execute(`SELECT id, data ->> 'code' AS code FROM backup.master_data
    WHERE data ->> 'kind' = 'device' AND NOT data ->> 'isRevoked' ORDER BY id`);
  const devices = rows.map(({ id, code }) => ({
    id: String(id),
    code: String(code),
    hasOpenShift: id === manifest.deviceId && manifest.hasOpenShift === true,
  }));
  return { databaseFileName: '', devices, isSynced: devices.some(({ id }) => id !== manifest.deviceId) };
}

/** Copies a table of `backup` into the empty one of `main`. Yields the row count of each batch. */
export async function* readUncompressedRows(
  connection: Connection,
  tableName: BackupTableName,
): AsyncGenerator<number> {
  if (tableName === 'local_data') return;
  const copyStatement = `INSERT INTO main.${tableName} (${COLUMNS}) SELECT ${COLUMNS} FROM backup.${tableName}
    WHERE sequence > (SELECT coalesce(max(sequence), 0) FROM main.${tableName})
    ORDER BY sequence LIMIT ${BATCH_ROW_COUNT} RETURNING sequence`;
  for (;;) {
    const inserted = await connection.execute(copyStatement);
    if (inserted.length === 0) return;
    yield inserted.length;
  }
}
