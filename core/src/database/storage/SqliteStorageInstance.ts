import type { Selectable } from 'kysely';
import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject, type Observable } from 'rxjs';
import { toSqlList, type Db } from '../queryBuilder';
import { replaceCollectionRows } from '../rowBatches';
import type { CollectionRow } from '../tables';
import { parseRecord, serializeRecord } from './recordData';
import type { Writer } from './Writer';

/** A write with this RxDB context joins the caller's open transaction. Any other write opens its own. */
export const OPEN_TRANSACTION_CONTEXT = 'open-transaction';

/** Checkpoint on `sequence`, not `_meta.lwt`: the device clock can move backwards. */
export interface Checkpoint {
  sequence: number;
}

export interface StorageConnections {
  writer: Writer;
  reader: Db;
}

export interface CollectionRules<Document> {
  /** An update or deletion is answered with a conflict. */
  isImmutable?: boolean;
  /** Runs in the transaction that stores `documents`. */
  project?: (db: Db, documents: Document[]) => Promise<void>;
}

type ChangeEvents<Document> = EventBulk<RxStorageChangeEvent<Document>, Checkpoint>;
type CreationParameters<Document> = RxStorageInstanceCreationParams<Document, unknown>;

function parseRow<Document>(row: Selectable<CollectionRow>): RxDocumentData<Document> {
  return {
    ...parseRecord<Document>(row.data),
    _rev: row.revision,
    _meta: { lwt: row.lastWriteTime },
    _deleted: row.isRemoved === 1,
    _attachments: {},
  };
}

/** RxDB's storage interface on the SQLite table that has the collection's name. */
export class SqliteStorageInstance<Document> implements RxStorageInstance<
  Document,
  StorageConnections,
  unknown,
  Checkpoint
> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: CreationParameters<Document>['schema'];
  readonly options = {};
  private readonly primaryPath: StringKeys<Document>;

  constructor(
    private readonly parameters: CreationParameters<Document>,
    readonly internals: StorageConnections,
    private readonly rules: CollectionRules<Document>,
    private readonly changes = new Subject<ChangeEvents<Document>>(),
    private readonly isInOpenTransaction = false,
  ) {
    this.databaseName = parameters.databaseName;
    this.collectionName = parameters.collectionName;
    this.schema = parameters.schema;
    this.primaryPath = getPrimaryFieldOfPrimaryKey(parameters.schema.primaryKey) as StringKeys<Document>;
  }

  /** Every collection table has the columns of `local_data`. */
  private get tableName(): 'local_data' {
    return this.collectionName as 'local_data';
  }

  /** A view of this storage whose reads and writes all join the caller's open transaction. */
  joinOpenTransaction(): SqliteStorageInstance<Document> {
    const { writer } = this.internals;
    return new SqliteStorageInstance(this.parameters, { writer, reader: writer.db }, this.rules, this.changes, true);
  }

  bulkWrite(writes: BulkWriteRow<Document>[], context: string): Promise<RxStorageBulkWriteResponse<Document>> {
    return this.isInOpenTransaction || context === OPEN_TRANSACTION_CONTEXT
      ? this.applyWrites(writes, context)
      : this.internals.writer.runTransaction(() => this.applyWrites(writes, context));
  }

  private async applyWrites(
    writes: BulkWriteRow<Document>[],
    context: string,
  ): Promise<RxStorageBulkWriteResponse<Document>> {
    const { writer } = this.internals;
    const ids = writes.map((write) => this.getId(write.document));
    if (new Set(ids).size !== ids.length)
      throw new Error(`Repeated ID in one write: collection=${this.collectionName}`);

    const stored = await this.selectByIds(writer.db, ids);
    const storedById = new Map(stored.map((document) => [this.getId(document), document]));
    const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk } = categorizeBulkWriteRows(
      this,
      this.primaryPath,
      storedById,
      // RxDB reports a write without `previous` as a conflict when its ID is already stored.
      this.rules.isImmutable ? writes.map(({ document }) => ({ document: { ...document, _deleted: false } })) : writes,
      context,
    );
    const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => document);
    if (documents.length > 0) {
      const rows = documents.map((document) => this.buildRow(document));
      eventBulk.checkpoint = { sequence: await replaceCollectionRows(writer.db, this.collectionName, rows) };
      await this.rules.project?.(writer.db, documents);
      writer.runAfterCommit(() => this.changes.next(eventBulk));
    }
    return { error: errors };
  }

  private getId(document: Document): string {
    return String(document[this.primaryPath]);
  }

  private buildRow(document: RxDocumentData<Document>): Omit<CollectionRow, 'sequence'> {
    const { _rev, _meta, _deleted, _attachments, ...data } = document;
    return {
      id: this.getId(document),
      revision: _rev,
      lastWriteTime: _meta.lwt,
      isRemoved: Number(_deleted),
      data: serializeRecord(data),
    };
  }

  private async selectByIds(db: Db, ids: string[]): Promise<RxDocumentData<Document>[]> {
    const rows = await db.selectFrom(this.tableName).selectAll().where('id', 'in', toSqlList(ids)).execute();
    return rows.map(parseRow<Document>);
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Document>[]> {
    const documents = await this.selectByIds(this.internals.reader, ids);
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  /** Scans the collection. Services query the projections instead. */
  async query({ query }: PreparedQuery<Document>): Promise<RxStorageQueryResult<Document>> {
    const rows = await this.internals.reader.selectFrom(this.tableName).selectAll().execute();
    const matches = rows
      .map(parseRow<Document>)
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query));
    return { documents: matches.slice(query.skip, query.skip + (query.limit ?? Infinity)) };
  }

  async count(preparedQuery: PreparedQuery<Document>): Promise<RxStorageCountResult> {
    return { count: (await this.query(preparedQuery)).documents.length, mode: 'fast' };
  }

  async getChangedDocumentsSince(
    limit: number,
    checkpoint?: Checkpoint | null,
  ): Promise<{ documents: RxDocumentData<Document>[]; checkpoint: Checkpoint }> {
    const sequence = checkpoint?.sequence ?? 0;
    const rows = await this.internals.reader
      .selectFrom(this.tableName)
      .selectAll()
      .where('sequence', '>', sequence)
      .orderBy('sequence')
      .limit(limit)
      .execute();
    return { documents: rows.map(parseRow<Document>), checkpoint: { sequence: rows.at(-1)?.sequence ?? sequence } };
  }

  changeStream(): Observable<ChangeEvents<Document>> {
    return this.changes.asObservable();
  }

  async cleanup(minimumDeletedTime: number): Promise<boolean> {
    const { writer } = this.internals;
    const deletion = writer.db
      .deleteFrom(this.tableName)
      .where('isRemoved', '=', 1)
      .where('lastWriteTime', '<', now() - minimumDeletedTime);
    await writer.runTransaction(() => deletion.execute());
    return true;
  }

  getAttachmentData(documentId: string): Promise<never> {
    return Promise.reject(new Error(`Attachments are unsupported: documentId=${documentId}`));
  }

  remove(): Promise<void> {
    return Promise.reject(new Error(`Removing a collection is unsupported: collection=${this.collectionName}`));
  }

  close(): Promise<void> {
    this.changes.complete();
    return Promise.resolve();
  }
}
