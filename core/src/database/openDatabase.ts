import type { RxDatabase } from 'rxdb/plugins/core';
import type { CorePlatform, SqlConnection } from '../platform';
import { openCollections, type CollectionName, type Collections } from './collections';
import { runWithMasterDataCache } from './masterDataCache';
import { migrateDatabase } from './migrations';
import type { ProgressListener } from './projections/rebuildProjections';
import { upgradeProjections } from './projections/upgradeProjections';
import { createQueryBuilder, type Db } from './queryBuilder';
import { runInScratchDatabase } from './scratchDatabase';
import { Writer } from './storage/Writer';
import { createTransaction, type Transaction } from './transaction';

export interface DatabaseChange {
  collectionName: CollectionName;
  ids: string[];
}

export interface Database {
  fileName: string;
  /** True for an opened archive, whose `runTransaction` refuses. */
  isReadOnly: boolean;
  rxDatabase: RxDatabase<Collections>;
  /** A second connection that sees committed data and never delays a write. */
  reader: Db;
  /** Runs a long read on a connection of its own, which sees no later commit and delays no other query. */
  readSnapshot<Result>(callback: (db: Db) => Promise<Result>): Promise<Result>;
  /**
   * Like `readSnapshot`, but the snapshot is attached as the schema `stored` to an empty temporary database, in which
   * `callback` can create tables.
   */
  runInScratchDatabase<Result>(callback: (db: Db) => Promise<Result>): Promise<Result>;
  /** Transactions are serialized and not reentrant. A rejected `callback` writes nothing. */
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit, local or replicated. Returns the function that unsubscribes. */
  subscribeToChanges(listener: (change: DatabaseChange) => void): () => void;
  close(): Promise<void>;
}

export const CONNECTION_PRAGMAS = [
  'busy_timeout = 10000',
  'journal_mode = WAL',
  'synchronous = FULL',
  'cache_size = -32000',
  // The write-ahead log would otherwise keep the size of the largest transaction, such as a rebuild.
  'journal_size_limit = 16000000',
  // Sorts and statement journals would otherwise spill into temporary files.
  'temp_store = MEMORY',
];

async function configureConnection(connection: SqlConnection): Promise<void> {
  for (const pragma of CONNECTION_PRAGMAS) await connection.execute(`PRAGMA ${pragma}`);
}

/** Opens or creates an encrypted database file, migrates it, and rebuilds outdated projections. */
export async function openDatabase(
  platform: Pick<CorePlatform, 'sql' | 'crypto'>,
  file: { fileName: string; key: string },
  onRebuildProgress?: ProgressListener,
): Promise<Database> {
  const connections: SqlConnection[] = [];
  async function openConnection(): Promise<SqlConnection> {
    const connection = await platform.sql.openConnection(file);
    connections.push(connection);
    await configureConnection(connection);
    return connection;
  }

  try {
    const writer = new Writer(await openConnection());
    await writer.runTransaction(() => migrateDatabase(writer.db));
    await upgradeProjections(writer, onRebuildProgress);
    const readConnection = await openConnection();
    const reader = createQueryBuilder(readConnection);
    const rxDatabase = await openCollections({ writer, reader }, platform.crypto);
    const transaction = createTransaction(writer.db, rxDatabase.collections);

    return {
      fileName: file.fileName,
      isReadOnly: false,
      rxDatabase,
      reader,
      async readSnapshot(callback) {
        const connection = await platform.sql.openConnection(file);
        try {
          await configureConnection(connection);
          await connection.execute('BEGIN');
          return await callback(createQueryBuilder(connection));
        } finally {
          await connection.close();
        }
      },
      runInScratchDatabase: (callback) => runInScratchDatabase(platform.sql, file, callback),
      runTransaction: (callback) =>
        writer.runTransaction(() => runWithMasterDataCache(writer.db, () => callback(transaction))),
      subscribeToChanges(listener) {
        const subscription = rxDatabase.eventBulks$.subscribe(({ collectionName, events }) => {
          listener({ collectionName: collectionName as CollectionName, ids: events.map((event) => event.documentId) });
        });
        return () => subscription.unsubscribe();
      },
      async close() {
        await rxDatabase.close();
        await readConnection.close();
        await writer.close();
      },
    };
  } catch (error) {
    await Promise.all(connections.map((connection) => connection.close()));
    throw error;
  }
}
