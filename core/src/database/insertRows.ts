import { CompiledQuery } from 'kysely';
import type { Db } from './queryBuilder';

/**
 * Inserts rows of one shape in one statement. They travel as one JSON parameter, which has no limit on their number
 * and keeps integers INTEGER on every driver. Without `conflictClause`, a row replaces the one with the same key.
 */
export async function insertRows(
  db: Db,
  tableName: string,
  rows: readonly object[],
  conflictClause = '',
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const values = rows.map((row) => columns.map((column) => (row as Record<string, unknown>)[column]));
  // With `json_each`, SQLite would print and parse the row again for each column.
  // `WHERE true` resolves SQLite's parsing ambiguity between a join's ON and ON CONFLICT.
  const statement = `${conflictClause ? 'INSERT' : 'REPLACE'} INTO ${tableName} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM jsonb_each(?) WHERE true ${conflictClause}`;
  await db.executeQuery(CompiledQuery.raw(statement, [JSON.stringify(values)]));
}
