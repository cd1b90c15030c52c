import type { BulkWriteRow, RxDocumentData, RxStorageInstance } from 'rxdb/plugins/core';
import type { CollectionDocuments, CollectionName, Collections } from './collections';
import { toSqlList, type Db } from './queryBuilder';
import { OPEN_TRANSACTION_CONTEXT } from './storage/SqliteStorageInstance';

export interface Transaction {
  /** Sees the transaction's own writes. */
  db: Db;
  /** Inserts or replaces documents and updates their projections. A posted document cannot be replaced. */
  write<Name extends CollectionName>(collectionName: Name, documents: CollectionDocuments[Name][]): Promise<void>;
  removeLocalRecords(ids: string[]): Promise<void>;
}

interface Identified {
  id: string;
}

function loadRevisions(db: Db, collectionName: CollectionName, ids: readonly string[]) {
  return db
    .selectFrom(collectionName)
    .select(['id', 'revision', 'isRemoved'])
    .where('id', 'in', toSqlList(ids))
    .execute();
}

/** RxDB accepts an update only if its `previous` has the stored revision. */
async function buildWriteRows(
  db: Db,
  collectionName: CollectionName,
  records: readonly Identified[],
  isRemoval: boolean,
): Promise<BulkWriteRow<Identified>[]> {
  const ids = records.map(({ id }) => id);
  // A posted document is only ever inserted, so it has no stored revision.
  const storedRows = collectionName === 'posted_documents' ? [] : await loadRevisions(db, collectionName, ids);
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  return records.map((record) => {
    // RxDB assigns `_rev` and `_meta`.
    const document: RxDocumentData<Identified> = {
      ...record,
      _deleted: isRemoval,
      _attachments: {},
      _rev: '',
      _meta: { lwt: 1 },
    };
    const stored = storedById.get(record.id);
    return { document, previous: stored && { ...document, _rev: stored.revision, _deleted: stored.isRemoved === 1 } };
  });
}

/** Writes through RxDB's storage into the transaction that is open on `db`. */
export function createTransaction(db: Db, collections: Collections): Transaction {
  async function writeRecords(
    collectionName: CollectionName,
    records: Identified[],
    isRemoval: boolean,
  ): Promise<void> {
    if (records.length === 0) return;
    const writeRows = await buildWriteRows(db, collectionName, records, isRemoval);
    const storage = collections[collectionName].storageInstance as RxStorageInstance<Identified, unknown, unknown>;
    const [error] = (await storage.bulkWrite(writeRows, OPEN_TRANSACTION_CONTEXT)).error;
    if (error)
      throw new Error(`Write refused: collection=${collectionName}, id=${error.documentId}, status=${error.status}`);
  }

  return {
    db,
    write: (collectionName, documents) => writeRecords(collectionName, documents, false),
    removeLocalRecords(ids) {
      const records = ids.map((id) => ({ id }));
      return writeRecords('local_data', records, true);
    },
  };
}
