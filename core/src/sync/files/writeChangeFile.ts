import type { Db, ProgressListener } from '../../database';
import { BusinessRuleError, getLocalDateTime, SCHEMA_VERSION } from '../../domain';
import { createTemporaryFilePath, type SqlConnection } from '../../platform';
import {
  buildBackupFileName,
  createBlockFile,
  insertBlock,
  insertManifest,
  runWithEmptyDatabase,
} from '../../services/backup';
import {
  authorizeUser,
  findMasterRecord,
  getShopSettings,
  runWrite,
  type Session,
  type Shop,
} from '../../services/framework';
import {
  countUnknownRows,
  findAddressee,
  findOtherWarehouseId,
  findRange,
  getBranchLink,
  isRevoked,
  SYNCED_COLLECTIONS,
  updateFileExchange,
  type FileExchange,
  type FilePeer,
  type SequenceRange,
  type SyncedCollection,
} from '../../services/sync';
import { MAX_PAGE_DOCUMENT_COUNT, type ReplicatedDocument } from '../protocol';
import { Replica } from '../replication/Replica';
import {
  CHANGE_FILE_EXTENSION,
  CHANGE_FILE_FORMAT_VERSION,
  requireSupportedSize,
  type ChangeManifest,
} from './changeFileFormat';
import { findDocumentIdAt } from './findDocumentIdAt';

export interface SendRequest {
  linkId: string;
  /** Includes what the other side has too, so that a new phone can join from the file. Only for the owner. */
  isComplete?: boolean;
  /** Throwing from it cancels the file. */
  onProgress?: ProgressListener;
}

interface Page {
  documents: ReplicatedDocument[];
  /** The sequence of the last row that was read or skipped. */
  sequence: number;
}

/** The rows of `collection` outside `knownRanges`, in the pages of Wi-Fi sync. */
async function* readUnknownPages(
  shop: Shop,
  collection: SyncedCollection,
  knownRanges: SequenceRange[],
): AsyncGenerator<Page> {
  const replica = new Replica(shop, collection, 'host');
  let sequence = 0;
  for (;;) {
    sequence = findRange(knownRanges, sequence + 1)?.[1] ?? sequence;
    const page = await replica.masterChangesSince({ sequence }, MAX_PAGE_DOCUMENT_COUNT);
    const rows = await shop.database.reader
      .selectFrom(collection)
      .select(['id', 'sequence'])
      .where('sequence', '>', sequence)
      .where('sequence', '<=', page.checkpoint.sequence)
      .execute();
    const knownIds = new Set(rows.filter((row) => findRange(knownRanges, row.sequence)).map(({ id }) => id));
    sequence = page.checkpoint.sequence;
    yield { documents: page.documents.filter(({ id }) => !knownIds.has(id)), sequence };
    if (!page.hasMore) return;
  }
}

async function writeRows(
  shop: Shop,
  connection: SqlConnection,
  addressee: FilePeer | undefined,
  onProgress?: ProgressListener,
) {
  const expectedCount = await countUnknownRows(shop.database.reader, addressee);
  const sequences = { master_data: 0, posted_documents: 0 };
  let rowCount = 0;
  // Master data is read last, so that it has the items and parties of a sale that is posted meanwhile.
  for (const tableName of [...SYNCED_COLLECTIONS].reverse()) {
    for await (const { documents, sequence } of readUnknownPages(
      shop,
      tableName,
      addressee?.knownRanges[tableName] ?? [],
    )) {
      sequences[tableName] = sequence;
      const lastId = documents.at(-1)?.id;
      if (lastId === undefined) continue;
      const json = JSON.stringify(documents);
      await insertBlock(connection, { tableName, lastSequence: sequence, lastId, rowCount: documents.length, json });
      rowCount += documents.length;
      onProgress?.(rowCount / Math.max(rowCount, expectedCount));
    }
  }
  return { sequences, rowCount };
}

async function findActiveAddressee(db: Db, exchange: FileExchange): Promise<FilePeer | undefined> {
  const peer = findAddressee(exchange);
  const device = peer && (await findMasterRecord(db, 'device', peer.deviceId));
  if (device?.isRevoked) throw new BusinessRuleError('changeFileAddresseeRevoked', { deviceCode: device.code });
  return peer;
}

function describeAddressee(peer: FilePeer | undefined): ChangeManifest['addressee'] {
  if (!peer) return null;
  return { epoch: peer.epoch, receivedFile: peer.receivedFile, acknowledgedNumber: peer.acknowledgedFile?.number ?? 0 };
}

/**
 * Writes a temporary file with every row that the other side of the link has not acknowledged, so that it replaces any
 * earlier one. Any user can: the file is encrypted, and only the owner sees its code.
 */
export async function writeChangeFile(
  session: Session,
  { linkId, isComplete, onProgress }: SendRequest,
): Promise<{ path: string; rowCount: number }> {
  const context = await authorizeUser(session, isComplete ? 'sync.manage' : 'anyUser');
  const { db, platform, deviceId } = context;
  if (await isRevoked(db, deviceId)) throw new BusinessRuleError('deviceRevoked');
  const link = await getBranchLink(db, linkId);
  const warehouseId = await findOtherWarehouseId(context, link);
  if (warehouseId === null) throw new BusinessRuleError('branchLinkRemoved');
  const { businessId, businessName } = await getShopSettings(db);
  const warehouseName = (await findMasterRecord(db, 'warehouse', warehouseId))?.name || businessName;
  const deviceCode = (await findMasterRecord(db, 'device', deviceId))?.code ?? null;

  const exchange = await runWrite(session, (writeContext) =>
    updateFileExchange(writeContext, linkId, ({ sentFileCount }) => ({ sentFileCount: sentFileCount + 1 })),
  );
  const addressee = isComplete ? undefined : await findActiveAddressee(db, exchange);
  const createdAt = platform.clock.now();
  const { date, time } = getLocalDateTime(platform.clock, createdAt);
  const suffix = `${date}-${time.replaceAll(':', '')}`;
  const path = await createTemporaryFilePath(
    platform,
    buildBackupFileName(warehouseName, suffix, CHANGE_FILE_EXTENSION),
  );

  async function writeContent(connection: SqlConnection): Promise<number> {
    await createBlockFile(connection, { path, password: link.code });
    await connection.execute('BEGIN DEFERRED');
    const { sequences, rowCount } = await writeRows(session, connection, addressee, onProgress);
    const lastDocumentId = await findDocumentIdAt(db, sequences.posted_documents);
    await insertManifest(connection, {
      formatVersion: CHANGE_FILE_FORMAT_VERSION,
      schemaVersion: SCHEMA_VERSION,
      businessId,
      link,
      sender: { epoch: exchange.epoch, deviceId, deviceCode },
      destination: { warehouseId, warehouseName },
      mark: { number: exchange.sentFileCount, createdAt, sequences, lastDocumentId },
      addressee: describeAddressee(addressee),
      rowCount,
    });
    await connection.execute('COMMIT');
    return rowCount;
  }

  try {
    const rowCount = await runWithEmptyDatabase(platform, writeContent);
    await requireSupportedSize(platform, path);
    await runWrite(session, (writeContext) =>
      updateFileExchange(writeContext, linkId, () => ({ lastSentAt: createdAt })),
    );
    return { path, rowCount };
  } catch (error) {
    await platform.files.remove(path);
    throw error;
  }
}
