import { sortBy } from 'es-toolkit';
import { toSqlList, type ProgressListener } from '../../database';
import type { DocumentType } from '../../domain';
import { runWrite, type Shop, type WriteContext } from '../../services/framework';
import {
  getLastSequences,
  getSyncRole,
  mergeRanges,
  restoreRecordsInUse,
  SYNCED_COLLECTIONS,
  updateFileExchange,
  type FilePeer,
  type SequenceRange,
  type SyncedCollection,
  type UnsentChanges,
} from '../../services/sync';
import type { ReplicatedDocument } from '../protocol';
import { Replica } from '../replication/Replica';
import { retryDeadLetters } from '../replication/retryDeadLetters';
import { writePage } from '../replication/writePage';
import type { ChangeManifest } from './changeFileFormat';
import type { ChangeFile } from './readChangeFile';

type RangesByCollection = FilePeer['knownRanges'];

interface StoreOptions {
  pagesPerTransaction: number;
  onProgress?: ProgressListener;
}

async function* groupPages(
  pages: AsyncGenerator<ReplicatedDocument[]>,
  pageCount: number,
): AsyncGenerator<ReplicatedDocument[][]> {
  let group: ReplicatedDocument[][] = [];
  for await (const page of pages) {
    if (group.push(page) < pageCount) continue;
    yield group;
    group = [];
  }
  if (group.length > 0) yield group;
}

/** Stores `pages` in one transaction. Returns the documents that changed a row, and the local sequence of each ID. */
function storePages(shop: Shop, replica: Replica, collection: SyncedCollection, pages: ReplicatedDocument[][]) {
  return runWrite(shop, async (context) => {
    const previousSequence = (await getLastSequences(context.db))[collection];
    for (const page of pages)
      await writePage(page, replica.conflictHandler, (rows) => replica.masterWrite(context, rows));
    const ids = toSqlList(pages.flat().map(({ id }) => id));
    const rows = await context.db.selectFrom(collection).select(['id', 'sequence']).where('id', 'in', ids).execute();
    const sequenceById = new Map(rows.map(({ id, sequence }) => [id, sequence]));
    const newDocuments = pages.flat().filter(({ id }) => (sequenceById.get(id) ?? 0) > previousSequence);
    return { sequenceById, newDocuments };
  });
}

/** The sequences of the rows that are stored as the sender has them, and so need not be sent back. */
async function findEqualRanges(
  replica: Replica,
  documents: ReplicatedDocument[],
  sequenceById: Map<string, number>,
): Promise<SequenceRange[]> {
  const receivedById = new Map(documents.map((document) => [document.id, document]));
  const ranges = (await replica.findDocuments([...sequenceById.keys()])).flatMap((stored): SequenceRange[] => {
    const received = receivedById.get(stored.id);
    const sequence = sequenceById.get(stored.id);
    const isEqual = received && sequence && replica.conflictHandler.isEqual(stored, received, 'change-file');
    return isEqual ? [[sequence, sequence]] : [];
  });
  return mergeRanges(ranges);
}

/** Makes the sender the addressee of the next file, and stores what it has. */
async function recordStoredFile(
  context: WriteContext,
  { link, sender, mark, addressee }: ChangeManifest,
  equalRanges: RangesByCollection,
): Promise<void> {
  await updateFileExchange(context, link.id, ({ peers }) => {
    const previous = peers.find(({ epoch }) => epoch === sender.epoch);
    const acknowledgedFile = addressee?.receivedFile ?? previous?.acknowledgedFile ?? null;
    const getKnownRanges = (name: SyncedCollection): SequenceRange[] =>
      mergeRanges([
        [1, acknowledgedFile?.sequences[name] ?? 0],
        ...(previous?.knownRanges[name] ?? []),
        ...equalRanges[name],
      ]);
    const peer = {
      epoch: sender.epoch,
      deviceId: sender.deviceId,
      receivedFile: mark,
      acknowledgedFile,
      knownRanges: { master_data: getKnownRanges('master_data'), posted_documents: getKnownRanges('posted_documents') },
    };
    const otherPeers = peers.filter((other) => other !== previous);
    return {
      peers: [peer, ...otherPeers],
      addresseeEpoch: sender.epoch,
      isMerged: true,
      lastReceivedAt: context.platform.clock.now(),
    };
  });
}

/**
 * Writes the file's rows as Wi-Fi sync writes a pulled page, and returns what was new. The file is acknowledged only
 * after its last row, so an interrupted one can be received again.
 */
export async function storeChangeFile(
  shop: Shop,
  { manifest, readPages }: ChangeFile,
  { pagesPerTransaction, onProgress }: StoreOptions,
): Promise<UnsentChanges> {
  const side = (await getSyncRole(shop.database.reader)).type === 'client' ? 'client' : 'host';
  await retryDeadLetters(shop, side);
  const equalRanges: RangesByCollection = { master_data: [], posted_documents: [] };
  const countByType = new Map<DocumentType, number>();
  let recordCount = 0;
  let readCount = 0;
  for (const collection of SYNCED_COLLECTIONS) {
    const replica = new Replica(shop, collection, side);
    for await (const pages of groupPages(readPages(collection), pagesPerTransaction)) {
      const { sequenceById, newDocuments } = await storePages(shop, replica, collection, pages);
      equalRanges[collection].push(...(await findEqualRanges(replica, pages.flat(), sequenceById)));
      for (const document of newDocuments) {
        const type = document.type as DocumentType;
        if (collection === 'master_data') recordCount += 1;
        else if (type !== 'audit') countByType.set(type, (countByType.get(type) ?? 0) + 1);
      }
      readCount += pages.flat().length;
      onProgress?.(readCount / manifest.rowCount);
    }
  }
  await runWrite(shop, async (context) => {
    await restoreRecordsInUse(context);
    await recordStoredFile(context, manifest, equalRanges);
  });
  const documentCounts = [...countByType].map(([type, count]) => ({ type, count }));
  return { documentCounts: sortBy(documentCounts, [({ count }) => -count]), recordCount };
}
