import { sql } from 'kysely';
import { BusinessRuleError } from '../domain';
import type { Db } from './queryBuilder';

const COLLECTION_COLUMNS = `sequence INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE,
  revision TEXT NOT NULL, lastWriteTime REAL NOT NULL, isRemoved INTEGER NOT NULL, data TEXT NOT NULL`;

/**
 * The statements of each format version, in order. A released entry never changes. Projections are not migrated:
 * `PROJECTION_VERSION` rebuilds them.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE _rxdb_internal (${COLLECTION_COLUMNS}) STRICT`,
    `CREATE TABLE posted_documents (${COLLECTION_COLUMNS}) STRICT`,
    `CREATE TABLE master_data (${COLLECTION_COLUMNS}, kind TEXT AS (data ->> 'kind')) STRICT`,
    `CREATE INDEX master_data_by_kind ON master_data (kind)`,
    `CREATE TABLE local_data (${COLLECTION_COLUMNS}) STRICT`,
    `CREATE TABLE projection_version (version INTEGER NOT NULL) STRICT`,
    `INSERT INTO projection_version VALUES (0)`,
  ],
];

/** Applies the missing migrations. The caller holds a transaction. */
export async function migrateDatabase(db: Db): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new BusinessRuleError('databaseTooNew');
  if (storedVersion === MIGRATIONS.length) return;

  for (const statement of MIGRATIONS.slice(storedVersion).flat()) await sql.raw(statement).execute(db);
  await sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`).execute(db);
}
