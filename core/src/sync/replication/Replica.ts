import { sql } from 'kysely';
import { writeDocToDocState, type RxCollection, type RxConflictHandler } from 'rxdb/plugins/core';
import { createReplicationHandler, type Checkpoint } from '../../database';
import { BusinessRuleError, type MasterRecord, type PostedDocument } from '../../domain';
import { getLockedThrough, type Shop, type WriteContext } from '../../services/framework';
import {
  flagReceivedDocuments,
  getLastSequences,
  restoreLastActiveOwner,
  logConflicts,
  removeRevokedPeers,
  saveDeadLetter,
  separateCashRegisters,
  type SyncedCollection,
} from '../../services/sync';
import type { EndpointOutput, ReplicatedDocument, WriteRow } from '../protocol';
import { findValidationFailure, hasNewerSchema } from './validateDocument';

/** Validating much more at once would freeze the screen. A larger document gets a page of its own. */
const MAX_PAGE_BYTES = 128 * 1024;

export type ReplicaSide = 'host' | 'client';

/** This device's copy of one collection: RxDB's replication handler, with validation and logging around its writes. */
export class Replica {
  readonly conflictHandler: RxConflictHandler<ReplicatedDocument>;
  private readonly rxCollection: RxCollection<ReplicatedDocument>;
  private readonly handler: ReturnType<typeof createReplicationHandler<ReplicatedDocument>>;

  constructor(
    private readonly shop: Shop,
    private readonly collection: SyncedCollection,
    private readonly side: ReplicaSide,
  ) {
    this.rxCollection = shop.database.rxDatabase.collections[collection] as unknown as RxCollection<ReplicatedDocument>;
    this.conflictHandler = this.rxCollection.conflictHandler;
    this.handler = createReplicationHandler(this.rxCollection);
  }

  /** The committed versions of those of `ids` that exist, in the form in which they replicate. */
  async findDocuments(ids: string[]): Promise<ReplicatedDocument[]> {
    const documents = await this.rxCollection.storageInstance.findDocumentsById(ids, true);
    return documents.map((document) => writeDocToDocState(document, false, false));
  }

  async masterChangesSince(checkpoint: Checkpoint, batchSize: number): Promise<EndpointOutput<'masterChangesSince'>> {
    const page = await this.handler.masterChangesSince(checkpoint, await this.limitBatchSize(checkpoint, batchSize));
    const lastSequences = await getLastSequences(this.shop.database.reader);
    const { sequence } = page.checkpoint ?? checkpoint;
    return { documents: page.documents, checkpoint: { sequence }, hasMore: sequence < lastSequences[this.collection] };
  }

  /** Writes in the transaction of `context`, and returns the stored version of each row that was not written. */
  async masterWrite(context: WriteContext, rows: WriteRow[]): Promise<ReplicatedDocument[]> {
    if (rows.some((row) => hasNewerSchema(row.newDocumentState)))
      throw new BusinessRuleError(this.side === 'host' ? 'hostOutdated' : 'syncAppOutdated');
    const validRows = await this.moveInvalidRowsToDeadLetters(context, rows);
    const mergedRows = await Promise.all(validRows.map((row) => this.mergeWithAssumedState(row)));
    const lockedThrough = await getLockedThrough(context.db);

    const conflicts = await this.handler.masterWrite(mergedRows);
    const conflictIds = new Set(conflicts.map(({ id }) => id));
    const writtenRows = mergedRows.filter((row) => !conflictIds.has(row.newDocumentState.id));
    if (this.collection === 'master_data') {
      await this.handleWrittenMasterRecords(context, writtenRows);
    } else {
      const documents = writtenRows.map((row) => row.newDocumentState as unknown as PostedDocument);
      await flagReceivedDocuments(context, documents, lockedThrough);
    }
    return conflicts;
  }

  /** A client of schema version 2 sends its whole record to replace the host's, which would drop the host's edits. */
  private async mergeWithAssumedState(row: WriteRow): Promise<WriteRow> {
    const { newDocumentState, assumedMasterState: realMasterState } = row;
    if (!realMasterState || findValidationFailure(this.collection, realMasterState) !== null) return row;
    const merged = await this.conflictHandler.resolve({ newDocumentState, realMasterState }, 'master-write');
    return { ...row, newDocumentState: merged };
  }

  /** The number of rows after `sequence` that fit in `MAX_PAGE_BYTES`, from 1 to `batchSize`. */
  private async limitBatchSize({ sequence }: Checkpoint, batchSize: number): Promise<number> {
    const rows = await this.shop.database.reader
      .selectFrom(this.collection)
      .select(sql<number>`octet_length(data)`.as('byteCount'))
      .where('sequence', '>', sequence)
      .orderBy('sequence')
      .limit(batchSize)
      .execute();
    let pageBytes = 0;
    for (const [index, { byteCount }] of rows.entries()) {
      pageBytes += byteCount;
      if (pageBytes > MAX_PAGE_BYTES) return Math.max(1, index);
    }
    return Math.max(1, rows.length);
  }

  /** Stores the invalid rows as dead letters and returns the others. */
  private async moveInvalidRowsToDeadLetters(context: WriteContext, rows: WriteRow[]): Promise<WriteRow[]> {
    const { collection } = this;
    const validRows: WriteRow[] = [];
    for (const row of rows) {
      const document = row.newDocumentState;
      const reason = findValidationFailure(collection, document);
      if (reason === null) validRows.push(row);
      else await saveDeadLetter(context, { collection, document, reason, receivedAt: context.platform.clock.now() });
    }
    return validRows;
  }

  /** Logs conflicts. The host also keeps an active owner, deletes revoked devices' keys and separates shared registers. */
  private async handleWrittenMasterRecords(context: WriteContext, rows: WriteRow[]): Promise<void> {
    const replacements = rows
      .filter((row) => row.assumedMasterState)
      .map((row) => ({
        winner: row.newDocumentState as unknown as MasterRecord,
        loser: row.assumedMasterState as unknown as MasterRecord,
      }));
    for (const versions of replacements) await logConflicts(context, versions);
    if (this.side === 'client') return;
    await restoreLastActiveOwner(context, replacements);
    if (!rows.some(({ newDocumentState: { kind } }) => kind === 'device' || kind === 'moneyAccount')) return;
    await removeRevokedPeers(context);
    await separateCashRegisters(context, context.deviceId);
  }
}
