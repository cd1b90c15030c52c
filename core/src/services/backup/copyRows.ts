import type { SqlConnection } from '../../platform';
import { BACKUP_TABLE_NAMES } from './backupFormat';

const COLUMNS = 'sequence, id, revision, lastWriteTime, isRemoved, data';
const BATCH_ROW_COUNT = 2000;

/** Copies both collections into the empty tables of `target`. `onBatch` gets the running row count. Returns the total. */
export async function copyRows(
  connection: Pick<SqlConnection, 'execute'>,
  { source, target }: Record<'source' | 'target', 'main' | 'backup'>,
  onBatch: (copiedCount: number) => void,
): Promise<number> {
  let copiedCount = 0;
  for (const tableName of BACKUP_TABLE_NAMES) {
    const copyStatement = `INSERT INTO ${target}.${tableName} (${COLUMNS})
      SELECT ${COLUMNS} FROM ${source}.${tableName}
      WHERE sequence > (SELECT coalesce(max(sequence), 0) FROM ${target}.${tableName})
      ORDER BY sequence LIMIT ${BATCH_ROW_COUNT}`;
    let batchCount: number;
    do {
      await connection.execute(copyStatement);
      batchCount = Number((await connection.execute('SELECT changes() AS rowCount'))[0]?.rowCount);
      copiedCount += batchCount;
      onBatch(copiedCount);
    } while (batchCount === BATCH_ROW_COUNT);
  }
  return copiedCount;
}
