import { rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import { LRUCache } from 'lru-cache';
import type { SqlConnection, SqlDriver, SqlRow } from '../platform';

/** Opens a file in the SQLCipher 4 format that op-sqlite writes on the phone. */
export function openSqliteFile(filePath: string, key: string): Sqlite.Database {
  const database = new Sqlite(filePath);
  database.pragma(`cipher = 'sqlcipher'`);
  database.pragma('legacy = 4');
  database.key(Buffer.from(key));
  return database;
}

function createConnection(database: Sqlite.Database): SqlConnection {
  const statements = new LRUCache<string, Sqlite.Statement>({ max: 500, memoMethod: (text) => database.prepare(text) });
  return {
    async execute(text, parameters = []) {
      const statement = statements.memo(text);
      if (statement.reader) return statement.all(parameters) as SqlRow[];
      statement.run(parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}

export function createNodeSqlDriver(dataDirectory: string): SqlDriver {
  const getDatabasePath = (fileName: string): string => path.resolve(dataDirectory, path.basename(fileName));
  return {
    async openConnection({ fileName, key }) {
      return createConnection(openSqliteFile(getDatabasePath(fileName), key));
    },
    getDatabasePath,
    async deleteDatabase(fileName) {
      for (const suffix of ['', '-wal', '-shm']) await rm(getDatabasePath(fileName + suffix), { force: true });
    },
  };
}
