import type { Db } from '../../database';
import { runWrite, type Shop } from '../../services/shared';
import {
  createInitialCheckpoints,
  getCheckpoints,
  getLastSequences,
  recordCompletedSync,
  requireSyncRole,
  saveCheckpoints,
  saveSyncRole,
  sumSequences,
  SYNCED_COLLECTIONS,
  type Checkpoints,
  type SyncedCollection,
} from '../../services/sync';
import type { HostConnection } from '../connectToHost';
import { MAX_PAGE_DOCUMENT_COUNT, type EndpointOutput, type ReplicatedDocument } from '../protocol';
import { Replica } from './Replica';
import { retryDeadLetters } from './retryDeadLetters';
import { writePage } from './writePage';

/** A new device gets its users and its own record last, so it cannot post before it has every document. */
const JOINING_ORDER = ['posted_documents', 'master_data'] as const;

/** A data directory that was replaced by an older copy of itself keeps its epoch, but not its last documents. */
async function hasLastPulledDocument(host: HostConnection, checkpoints: Checkpoints): Promise<boolean> {
  if (checkpoints.lastPulledDocumentId === null) return true;
  const checkpoint = { sequence: checkpoints.pulled.posted_documents - 1 };
  const page = await host.call('masterChangesSince', { collection: 'posted_documents', checkpoint, batchSize: 1 });
  return page.documents[0]?.id === checkpoints.lastPulledDocumentId;
}

/** Call once for each connection. If the host's database is not the one of the checkpoints, everything is exchanged again. */
export async function prepareReplication(shop: Shop, host: HostConnection): Promise<void> {
  await retryDeadLetters(shop, 'client');
  const checkpoints = await getCheckpoints(shop.database.reader);
  if (checkpoints.hostEpoch === host.epoch && (await hasLastPulledDocument(host, checkpoints))) return;
  await runWrite(shop, (context) => saveCheckpoints(context, createInitialCheckpoints(host.epoch)));
}

async function pushChanges(shop: Shop, host: HostConnection): Promise<void> {
  const lastSequences = await getLastSequences(shop.database.reader);
  const checkpoints = await getCheckpoints(shop.database.reader);
  for (const collection of SYNCED_COLLECTIONS) {
    const replica = new Replica(shop, collection, 'client');
    while (checkpoints.pushed[collection] < lastSequences[collection]) {
      const page = await replica.masterChangesSince(
        { sequence: checkpoints.pushed[collection] },
        MAX_PAGE_DOCUMENT_COUNT,
      );
      await writePage(page.documents, replica.conflictHandler, (rows) =>
        host.call('masterWrite', { collection, rows }),
      );
      checkpoints.pushed[collection] = page.checkpoint.sequence;
      await runWrite(shop, (context) => saveCheckpoints(context, checkpoints));
    }
  }
}

/** The push checkpoint past the rows of a page that was just pulled. A conflict log entry among them must still be sent. */
async function skipPulledRows(
  db: Db,
  collection: SyncedCollection,
  { pushed }: Checkpoints,
  page: ReplicatedDocument[],
): Promise<number> {
  const rows = await db
    .selectFrom(collection)
    .select(['id', 'sequence'])
    .where('sequence', '>', pushed[collection])
    .execute();
  const pulledIds = new Set(page.map(({ id }) => id));
  if (rows.some(({ id }) => !pulledIds.has(id))) return pushed[collection];
  return Math.max(pushed[collection], ...rows.map(({ sequence }) => sequence));
}

/** Stores the next page and its checkpoint in one transaction. Returns whether the host has more. */
async function pullPage(shop: Shop, host: HostConnection, collection: SyncedCollection): Promise<boolean> {
  const replica = new Replica(shop, collection, 'client');
  const checkpoints = await getCheckpoints(shop.database.reader);
  const checkpoint = { sequence: checkpoints.pulled[collection] };
  const page = await host.call('masterChangesSince', { collection, checkpoint, batchSize: MAX_PAGE_DOCUMENT_COUNT });
  const lastDocument = page.documents.at(-1);
  if (!lastDocument) return false;

  await runWrite(shop, async (context) => {
    const hasUnsentRows = (await getLastSequences(context.db))[collection] > checkpoints.pushed[collection];
    await writePage(page.documents, replica.conflictHandler, (rows) => replica.masterWrite(context, rows));
    checkpoints.pulled[collection] = page.checkpoint.sequence;
    if (collection === 'posted_documents') checkpoints.lastPulledDocumentId = lastDocument.id;
    if (!hasUnsentRows)
      checkpoints.pushed[collection] = await skipPulledRows(context.db, collection, checkpoints, page.documents);
    await saveCheckpoints(context, checkpoints);
  });
  return page.hasMore;
}

/** Exchanges all changes with the host. `onProgress` gets the pulled fraction between the pages of a long download. */
export async function replicateChanges(
  shop: Shop,
  host: HostConnection,
  onProgress?: (fraction: number) => void,
): Promise<EndpointOutput<'complete'>> {
  const db = shop.database.reader;
  const role = await requireSyncRole(db, 'client');
  await pushChanges(shop, host);

  const { sequences } = await host.call('status', null);
  const { pulled } = await getCheckpoints(db);
  for (const collection of role.isJoining ? JOINING_ORDER : SYNCED_COLLECTIONS) {
    if (pulled[collection] === sequences[collection]) continue;
    while (await pullPage(shop, host, collection)) {
      onProgress?.(Math.min(1, sumSequences((await getCheckpoints(db)).pulled) / sumSequences(sequences)));
      // A sale does not wait for the end of a long download.
      await pushChanges(shop, host);
    }
  }
  await pushChanges(shop, host);

  const report = await host.call('complete', null);
  if (role.isJoining) await runWrite(shop, (context) => saveSyncRole(context, { ...role, isJoining: false }));
  await recordCompletedSync(shop, role.hostId, report.lastSyncAtByDevice);
  return report;
}
