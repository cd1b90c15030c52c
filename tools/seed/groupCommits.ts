import { CONNECTION_PRAGMAS } from '@retail/core/database';
import type { SqlConnection, SqlDriver } from '@retail/core/platform';

/** An interrupted seeding starts again, so it needs no durability. The app restores its own pragmas when it opens. */
const SEEDING_PRAGMAS = ['journal_mode = MEMORY', 'synchronous = OFF', 'cache_size = -600000', 'temp_store = MEMORY'];
const APP_PRAGMA_STATEMENTS = CONNECTION_PRAGMAS.map((pragma) => `PRAGMA ${pragma}`);

async function groupConnectionCommits(connection: SqlConnection, groupSize: number): Promise<SqlConnection> {
  for (const pragma of SEEDING_PRAGMAS) await connection.execute(`PRAGMA ${pragma}`);
  let pendingCount = 0;
  return {
    async execute(statement, parameters) {
      if (APP_PRAGMA_STATEMENTS.includes(statement)) return [];
      // The transaction of the previous commands is still open.
      if (statement.startsWith('BEGIN') && pendingCount > 0) return [];
      if (statement === 'COMMIT') {
        pendingCount += 1;
        if (pendingCount < groupSize) return [];
      }
      if (statement === 'COMMIT' || statement === 'ROLLBACK') pendingCount = 0;
      return connection.execute(statement, parameters);
    },
    async close() {
      if (pendingCount > 0) await connection.execute('COMMIT');
      pendingCount = 0;
      await connection.close();
    },
  };
}

/**
 * Commits `groupSize` commands at once, which saves most of the time to seed.
 * All callers share one connection, so that queries see the uncommitted commands.
 * A failed command also discards those before it, and must end the seeding.
 */
export function groupCommits(driver: SqlDriver, groupSize = 10_000): SqlDriver {
  let sharedConnection: SqlConnection | undefined;
  return {
    ...driver,
    async openConnection(options) {
      sharedConnection ??= await groupConnectionCommits(await driver.openConnection(options), groupSize);
      const connection = sharedConnection;
      return {
        ...connection,
        close() {
          sharedConnection = undefined;
          return connection.close();
        },
      };
    },
  };
}
