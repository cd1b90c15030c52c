import type { SqlConnection, SqlDriver } from '@retail/core/platform';

const TRANSACTIONS_PER_COMMIT = 1000;

function groupConnectionCommits(connection: SqlConnection): SqlConnection {
  let pendingCount = 0;
  return {
    async execute(statement, parameters) {
      // The second caller repeats the first one's pragmas, which SQLite refuses inside a transaction.
      if (pendingCount > 0 && /^(BEGIN|PRAGMA)/.test(statement)) return [];
      if (statement === 'COMMIT' && ++pendingCount < TRANSACTIONS_PER_COMMIT) return [];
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
 * Commits many commands at once, which halves the time to seed. All callers share one connection, so that queries see
 * the uncommitted commands. A failed command also discards those before it, and must end the seeding.
 */
export function groupCommits(driver: SqlDriver): SqlDriver {
  let sharedConnection: SqlConnection | undefined;
  return {
    ...driver,
    async openConnection(options) {
      const connection = (sharedConnection ??= groupConnectionCommits(await driver.openConnection(options)));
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
