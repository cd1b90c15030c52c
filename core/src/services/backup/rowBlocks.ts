import { getPrefixEnd } from '../../database';
import type { SqlConnection } from '../../platform';
import { BACKED_UP_ID_PREFIXES } from '../framework';
import type { BackupTableName } from './backupFormat';
import { insertBlock, readBlockTexts } from './blockFile';

/** Compressing much more at once would freeze the screen. A larger row ends its block. */
const BLOCK_BYTE_COUNT = 128 * 1024;
const MAX_BLOCK_ROW_COUNT = 500;

const CONDITION_BY_TABLE: Record<BackupTableName, string> = {
  posted_documents: 'true',
  master_data: 'true',
  local_data: `isRemoved = 0 AND (${BACKED_UP_ID_PREFIXES.map(
    (prefix) => `id BETWEEN '${prefix}' AND '${getPrefixEnd(prefix)}'`,
  ).join(' OR ')})`,
};

type Connection = Pick<SqlConnection, 'execute'>;

/** The number of rows of `main` that belong in a backup. */
export async function countBackedUpRows(connection: Connection, tableName: BackupTableName): Promise<number> {
  const statement = `SELECT count(*) AS rowCount FROM main.${tableName} WHERE ${CONDITION_BY_TABLE[tableName]}`;
  return Number((await connection.execute(statement))[0]?.rowCount);
}

/** The `sequence` and `id` of the rows of the block that follows `afterSequence`. */
async function selectBlockRows(connection: Connection, tableName: BackupTableName, afterSequence: number) {
  const rows = await connection.execute(
    `SELECT sequence, id, octet_length(data) AS byteCount FROM main.${tableName}
      WHERE sequence > ? AND ${CONDITION_BY_TABLE[tableName]} ORDER BY sequence LIMIT ${MAX_BLOCK_ROW_COUNT}`,
    [afterSequence],
  );
  let byteCount = 0;
  for (const [index, row] of rows.entries()) {
    byteCount += Number(row.byteCount);
    if (byteCount >= BLOCK_BYTE_COUNT) return rows.slice(0, index + 1);
  }
  return rows;
}

/** Compresses the rows of `main` that `backup.blocks` does not have yet. Yields the row count of each block. */
export async function* writeBlocks(connection: Connection, tableName: BackupTableName): AsyncGenerator<number> {
  const [stored] = await connection.execute(
    'SELECT max(lastSequence) AS lastSequence FROM backup.blocks WHERE tableName = ?',
    [tableName],
  );
  let afterSequence = Number(stored?.lastSequence ?? 0);
  for (;;) {
    const rows = await selectBlockRows(connection, tableName, afterSequence);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    const lastSequence = Number(lastRow.sequence);
    const [block] = await connection.execute(
      `SELECT json_group_array(json_array(sequence, id, revision, lastWriteTime, isRemoved, json(data))) AS json
        FROM main.${tableName} WHERE sequence > ? AND sequence <= ? AND ${CONDITION_BY_TABLE[tableName]}`,
      [afterSequence, lastSequence],
    );
    const json = String(block?.json);
    await insertBlock(connection, { tableName, lastSequence, lastId: String(lastRow.id), rowCount: rows.length, json });
    afterSequence = lastSequence;
    yield rows.length;
  }
}

/** Inserts the rows of `backup.blocks` into the empty table of `main`. Yields the row count of each block. */
export async function* readBlocks(connection: Connection, tableName: BackupTableName): AsyncGenerator<number> {
  for await (const json of readBlockTexts(connection, tableName)) {
    const inserted = await connection.execute(
      `INSERT INTO main.${tableName} (sequence, id, revision, lastWriteTime, isRemoved, data)
        SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5 FROM jsonb_each(?)
        RETURNING sequence`,
      [json],
    );
    yield inserted.length;
  }
}
