import type { RxDatabase, RxDocumentData, RxStorageInstance } from 'rxdb/plugins/core';
import type { CorePlatform, SqlConnection } from '../platform';
import { openCollections, type CollectionDocuments, type CollectionName, type Collections } from './collections';
import { runWithMasterDataCache } from './masterDataCache';
import { migrateDatabase } from './migrations';
import type { ProgressListener } from './projections/rebuildProjections';
import { upgradeProjections } from './projections/upgradeProjections';
import { createQueryBuilder, toSqlList, type Db } from './queryBuilder';
import { runInScratchDatabase } from './scratchDatabase';
import { OPEN_TRANSACTION_CONTEXT } from './storage/SqliteStorageInstance';
import { Writer } from './storage/Writer';

export interface Transaction {
  /** Sees the transaction's own writes. */
  db: Db;
  /** Inserts or replaces documents and updates their projections. A posted document cannot be replaced. */
  write<Name extends CollectionName>(collectionName: Name, documents: CollectionDocuments[Name][]): Promise<void>;
  removeLocalRecords(ids: string[]): Promise<void>;
}

export interface DatabaseChange {
  collectionName: CollectionName;
  ids: string[];
}

export interface Database {
  fileName: string;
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

function createTransaction(db: Db, collections: Collections): Transaction {
  async function writeDocuments(
    collectionName: CollectionName,
    documents: { id: string }[],
    isRemoval: boolean,
  ): Promise<void> {
    if (documents.length === 0) return;
    const ids = documents.map((document) => document.id);
    const storedRows =
      collectionName === 'posted_documents'
        ? []
        : await db
            .selectFrom(collectionName)
            .select(['id', 'revision', 'isRemoved'])
            .where('id', 'in', toSqlList(ids))
            .execute();
    const storedById = new Map(storedRows.map((row) => [row.id, row]));
    const writes = documents.map((fields) => {
      // RxDB assigns `_rev` and `_meta`.
      const document: RxDocumentData<{ id: string }> = {
        ...fields,
        _deleted: isRemoval,
        _attachments: {},
        _rev: '',
        _meta: { lwt: 1 },
      };
      const stored = storedById.get(fields.id);
      return { document, previous: stored && { ...document, _rev: stored.revision, _deleted: stored.isRemoved === 1 } };
    });
    const storage = collections[collectionName].storageInstance as RxStorageInstance<{ id: string }, unknown, unknown>;
    const [error] = (await storage.bulkWrite(writes, OPEN_TRANSACTION_CONTEXT)).error;
    if (error)
      throw new Error(`Write refused: collection=${collectionName}, id=${error.documentId}, status=${error.status}`);
  }

  return {
    db,
    write: (collectionName, documents) => writeDocuments(collectionName, documents, false),
    removeLocalRecords: (ids) =>
      writeDocuments(
        'local_data',
        ids.map((id) => ({ id })),
        true,
      ),
  };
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
