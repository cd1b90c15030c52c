import { sql, type Expression } from 'kysely';
import type { Db } from '../../database';

const BATCH_ROW_COUNT = 1000;

/**
 * Runs `query` once and converts its rows a batch at a time, since receiving a row for every item at once would block
 * the UI thread. `db` must be a snapshot, whose connection no other caller shares.
 */
export async function loadInBatches<Row, Result>(
  db: Db,
  query: Expression<Row>,
  convertRow: (row: Row) => Result,
): Promise<Result[]> {
  await db.schema.createTable('report_rows').temporary().as(query).execute();
  const results: Result[] = [];
  let rows: Row[];
  do {
    // The columns of `report_rows` are those of `query`, so the schema has no type for it.
    ({ rows } = await sql<Row>`
      SELECT * FROM report_rows WHERE rowid > ${results.length}
      ORDER BY rowid LIMIT ${sql.lit(BATCH_ROW_COUNT)}`.execute(db));
    results.push(...rows.map(convertRow));
  } while (rows.length === BATCH_ROW_COUNT);
  await db.schema.dropTable('temp.report_rows').execute();
  return results;
}
