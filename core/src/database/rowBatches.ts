import { CompiledQuery, sql, type Insertable, type RawBuilder } from 'kysely';
import type { Db } from './queryBuilder';
import type { CollectionRow, Tables } from './tables';

// The rows of a batch all have the columns of the first. They are bound as one JSON parameter, which has no limit on
// their number and keeps integers INTEGER on every driver. `jsonb_each` parses it once; with `json_each`, SQLite would
// print and parse a row again for each column.

interface SerializedRows {
  columns: string[];
  /** The SELECT list that reads `columns` from `jsonb_each(json)`. */
  selectList: string;
  json: string;
}

function serializeRows(rows: readonly object[]): SerializedRows {
  const columns = Object.keys(rows[0] ?? {});
  return {
    columns,
    selectList: columns.map((column, index) => `value ->> ${index} AS ${column}`).join(', '),
    json: JSON.stringify(rows.map((row) => columns.map((column) => (row as Record<string, unknown>)[column]))),
  };
}

/** A subquery that returns `rows`, which must not be empty. */
export function selectRows<Row extends object>(rows: readonly Row[]): RawBuilder<Row> {
  const { selectList, json } = serializeRows(rows);
  return sql`(SELECT ${sql.raw(selectList)} FROM jsonb_each(${json}))`;
}

/** A sale runs a dozen of these statements, so they skip the query builder. */
async function writeRows<Result>(db: Db, head: string, rows: readonly object[], tail = ''): Promise<Result[]> {
  if (rows.length === 0) return [];
  const { columns, selectList, json } = serializeRows(rows);
  // Without a WHERE clause, SQLite would parse the ON of ON CONFLICT as that of a join.
  const statement = `${head} (${columns.join(', ')}) SELECT ${selectList} FROM jsonb_each(?) WHERE true ${tail}`;
  return (await db.executeQuery<Result>(CompiledQuery.raw(statement, [json]))).rows;
}

/** Inserts `rows` in one statement. Each replaces a stored row with the same key. */
export async function replaceRows<Name extends keyof Tables>(
  db: Db,
  tableName: Name,
  rows: readonly Tables[Name][],
): Promise<void> {
  await writeRows(db, `REPLACE INTO ${tableName}`, rows);
}

/** Inserts `rows` in one statement. For a key that is already stored, it applies the SQL `assignments` instead. */
export async function upsertRows<Name extends keyof Tables>(
  db: Db,
  tableName: Name,
  rows: readonly Tables[Name][],
  assignments: string,
): Promise<void> {
  await writeRows(db, `INSERT INTO ${tableName}`, rows, `ON CONFLICT DO UPDATE SET ${assignments}`);
}

/** In one statement, sets the other columns of each of `rows` on the stored row that has its `id`. */
export async function updateRowsById<Name extends keyof Tables>(
  db: Db,
  tableName: Name,
  rows: readonly (Partial<Tables[Name]> & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, selectList, json } = serializeRows(rows);
  const assignments = columns.filter((column) => column !== 'id').map((column) => `${column} = change.${column}`);
  const statement = `UPDATE ${tableName} SET ${assignments.join(', ')}
    FROM (SELECT ${selectList} FROM jsonb_each(?)) AS change WHERE ${tableName}.id = change.id`;
  await db.executeQuery(CompiledQuery.raw(statement, [json]));
}

/** Like `replaceRows`. Every row gets a new `sequence`, which puts it after every checkpoint. Returns the highest. */
export async function replaceCollectionRows(
  db: Db,
  tableName: string,
  rows: readonly Insertable<CollectionRow>[],
): Promise<number> {
  const written = await writeRows<{ sequence: number }>(db, `REPLACE INTO ${tableName}`, rows, 'RETURNING sequence');
  return written.reduce((highest, { sequence }) => Math.max(highest, sequence), 0);
}
