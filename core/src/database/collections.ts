import { hex } from '@scure/base';
import { isEqual } from 'es-toolkit';
import {
  createRxDatabase,
  randomToken,
  RXDB_VERSION,
  rxStorageInstanceToReplicationHandler,
  type RxCollection,
  type RxConflictHandler,
  type RxDatabase,
  type RxJsonSchema,
  type RxReplicationHandler,
  type RxStorage,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import type { MasterRecord, PostedDocument } from '../domain';
import { mergeRecords } from '../domain/recordMerge';
import type { WebCrypto } from '../platform';
import { projectDocuments } from './projections/projectDocuments';
import { projectMasterRecords } from './projections/projectMasterRecords';
import {
  SqliteStorageInstance,
  type Checkpoint,
  type CollectionRules,
  type StorageConnections,
} from './storage/SqliteStorageInstance';

export interface LocalRecord {
  id: string;
  value: unknown;
}

export interface CollectionDocuments {
  posted_documents: PostedDocument;
  master_data: MasterRecord;
  local_data: LocalRecord;
}

export type CollectionName = keyof CollectionDocuments;
export type Collections = { [Name in CollectionName]: RxCollection<CollectionDocuments[Name]> };

const RULES_BY_COLLECTION: Record<string, CollectionRules<never>> = {
  posted_documents: { isImmutable: true, project: projectDocuments },
  master_data: { project: projectMasterRecords },
};

/** Posted documents are immutable, so two with one ID are equal and the stored one is kept. */
const postedDocumentConflictHandler: RxConflictHandler<PostedDocument> = {
  isEqual: (a, b) => a.id === b.id,
  resolve: ({ realMasterState }) => Promise.resolve(realMasterState),
};

const masterRecordConflictHandler: RxConflictHandler<MasterRecord> = {
  isEqual,
  resolve: ({ newDocumentState: incoming, realMasterState: stored }) =>
    Promise.resolve({ ...mergeRecords(stored, incoming), _deleted: false }),
};

/** RxDB needs only the primary key. The zod schemas in `domain` define and validate the other fields. */
export const COLLECTION_SCHEMA: RxJsonSchema<{ id: string }> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: { id: { type: 'string', maxLength: 200 } },
  required: ['id'],
};

function createSqliteStorage(connections: StorageConnections): RxStorage<StorageConnections, unknown> {
  return {
    name: 'retail-sqlite',
    rxdbVersion: RXDB_VERSION,
    createStorageInstance<Document>(parameters: RxStorageInstanceCreationParams<Document, unknown>) {
      const rules = (RULES_BY_COLLECTION[parameters.collectionName] ?? {}) as CollectionRules<Document>;
      return Promise.resolve(new SqliteStorageInstance(parameters, connections, rules));
    },
  };
}

export async function openCollections(
  connections: StorageConnections,
  crypto: WebCrypto,
): Promise<RxDatabase<Collections>> {
  const rxDatabase = await createRxDatabase<Collections>({
    // RxDB refuses a name that is already open in this process. The connections select the file.
    name: `shop-${randomToken()}`,
    storage: createSqliteStorage(connections),
    multiInstance: false,
    async hashFunction(input) {
      if (typeof input !== 'string') throw new Error('Attachments are unsupported: hash input is not a string');
      return hex.encode(new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(input))));
    },
  });
  await rxDatabase.addCollections({
    posted_documents: { schema: COLLECTION_SCHEMA, conflictHandler: postedDocumentConflictHandler },
    master_data: { schema: COLLECTION_SCHEMA, conflictHandler: masterRecordConflictHandler },
    local_data: { schema: COLLECTION_SCHEMA },
  });
  return rxDatabase;
}

type ReplicationHandler<Document> = RxReplicationHandler<Document, Checkpoint | null>;

/**
 * RxDB's replication protocol on `collection`. `masterChangesSince` reads committed data. `masterWrite` must run inside
 * `Database.runTransaction`, so that a page commits together with its checkpoint and its conflict log entries.
 */
export function createReplicationHandler<Document>(
  collection: RxCollection<Document>,
): Pick<ReplicationHandler<Document>, 'masterChangesSince' | 'masterWrite'> {
  const storage = collection.storageInstance.originalStorageInstance as SqliteStorageInstance<Document>;
  const createHandler = (instance: SqliteStorageInstance<Document>): ReplicationHandler<Document> =>
    rxStorageInstanceToReplicationHandler(instance, collection.conflictHandler, collection.database.token);
  return {
    masterChangesSince: (checkpoint, batchSize) => createHandler(storage).masterChangesSince(checkpoint, batchSize),
    masterWrite: (rows) => createHandler(storage.joinOpenTransaction()).masterWrite(rows),
  };
}
