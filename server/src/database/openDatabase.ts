import { noop } from 'es-toolkit';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Migrator } from 'kysely/migration';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 5000;

/** `database` runs on `pool`, so `pool.end()` closes both. */
export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
}

export class DatabaseConnectionError extends Error {}

/** Connects to PostgreSQL and applies the pending migrations. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<DatabaseConnection> {
  const pool = await connectPool(databaseUrl);
  // Without a listener, an idle connection that PostgreSQL closes would end the process.
  pool.on('error', (error) => logger.error({ error }, 'Idle database connection failed'));
  const database = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrateDatabase(database);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { database: database.withPlugin(new CamelCasePlugin()), pool };
}

export async function connectPool(databaseUrl: string): Promise<pg.Pool> {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // A connection that fails while in use rejects its query, and also emits an error that would end the process.
  pool.on('connect', (client) => client.on('error', noop));
  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new DatabaseConnectionError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
}

/** Kysely holds an advisory lock while it migrates, so instances can start concurrently. */
async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`SELECT current_schema() AS name`.execute(database);
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
    // Without this option, Kysely skips creating its migration table if any other schema has one.
    migrationTableSchema: rows[0]?.name,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
