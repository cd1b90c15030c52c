import { hex } from '@scure/base';
import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';
import { getPrefixEnd } from '../../database';
import type { SqlConnection } from '../../platform';
import { BACKED_UP_ID_PREFIXES } from '../framework';
import type { BackupTableName } from './backupFormat';

// A block is the zlib stream of a JSON array of consecutive rows. It crosses the SQL driver as hexadecimal text.

export const CREATE_BLOCKS_STATEMENT = `CREATE TABLE backup.blocks (tableName TEXT NOT NULL,
  lastSequence INTEGER NOT NULL, lastId TEXT NOT NULL, rowCount INTEGER NOT NULL, data BLOB NOT NULL) STRICT`;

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
    await connection.execute('INSERT INTO backup.blocks VALUES (?, ?, ?, ?, unhex(?))', [
      tableName,
      lastSequence,
      String(lastRow.id),
      rows.length,
      hex.encode(zlibSync(strToU8(String(block?.json)))),
    ]);
    afterSequence = lastSequence;
    yield rows.length;
  }
}

/** Inserts the rows of `backup.blocks` into the empty table of `main`. Yields the row count of each block. */
export async function* readBlocks(connection: Connection, tableName: BackupTableName): AsyncGenerator<number> {
  let afterRowId = 0;
  for (;;) {
    const [block] = await connection.execute(
      `SELECT rowid AS rowId, hex(data) AS data FROM backup.blocks
        WHERE rowid > ? AND tableName = ? ORDER BY rowid LIMIT 1`,
      [afterRowId, tableName],
    );
    if (!block) return;
    const inserted = await connection.execute(
      `INSERT INTO main.${tableName} (sequence, id, revision, lastWriteTime, isRemoved, data)
        SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5 FROM jsonb_each(?)
        RETURNING sequence`,
      [strFromU8(unzlibSync(hex.decode(String(block.data))))],
    );
    afterRowId = Number(block.rowId);
    yield inserted.length;
  }
}
