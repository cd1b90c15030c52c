import { isEqual } from 'es-toolkit';
import type { Db } from '../../database';
import { runWrite, type Shop } from '../../services/framework';
import {
  createInitialCheckpoints,
  getCheckpoints,
  getLastSequences,
  recordCompletedSync,
  requireSyncRole,
  restoreRecordsInUse,
  saveCheckpoints,
  saveSyncRole,
  sumSequences,
  SYNCED_COLLECTIONS,
  type Checkpoints,
  type Sequences,
  type SyncedCollection,
} from '../../services/sync';
import { compareHostClock } from '../compareHostClock';
import type { HostConnection } from '../connectToHost';
import { MAX_PAGE_DOCUMENT_COUNT, type EndpointOutput, type ReplicatedDocument } from '../protocol';
import { Replica } from './Replica';
import { requireRestoreReview } from './restoreReview';
import { retryDeadLetters } from './retryDeadLetters';
import { writePage } from './writePage';

/** A joining device pulls `master_data`, and so its users, last. It then cannot post before it has every document. */
const JOINING_ORDER = ['posted_documents', 'master_data'] as const;

/**
 * A commit encrypts and writes every index page that it touched, which costs more than the documents themselves. A
 * joining device commits rarely, since no sale can be waiting for its transaction.
 */
export const JOINING_PAGES_PER_TRANSACTION = 32;

type PulledPage = EndpointOutput<'masterChangesSince'>;

interface PullOptions {
  collection: SyncedCollection;
  maxPageCount: number;
  /** Receives the checkpoint after each page, except the last one that the host has. */
  onPage: (pulled: Sequences) => void;
}

/** False if the host's data directory was replaced by an older copy, which has the same epoch but fewer documents. */
async function hasLastPulledDocument(host: HostConnection, checkpoints: Checkpoints): Promise<boolean> {
  if (checkpoints.lastPulledDocumentId === null) return true;
  const checkpoint = { sequence: checkpoints.pulled.posted_documents - 1 };
  const page = await host.call('masterChangesSince', { collection: 'posted_documents', checkpoint, batchSize: 1 });
  return page.documents[0]?.id === checkpoints.lastPulledDocumentId;
}

/** Call once for each connection. Resets the checkpoints if they belong to another database than the host's current one. */
export async function prepareReplication(shop: Shop, host: HostConnection): Promise<void> {
  await requireRestoreReview(shop, host);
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

/**
 * Advances the push checkpoint past the rows of the pulled `page`, so they are not sent back. It stays if storing the
 * page also wrote another row, such as a merged record or a conflict log entry, which must be pushed.
 */
async function getPushCheckpointAfterPull(
  db: Db,
  collection: SyncedCollection,
  { pushed }: Checkpoints,
  page: ReplicatedDocument[],
): Promise<number> {
  const rows = await db
    .selectFrom(collection)
    .select(['id', 'sequence'])
    .$if(collection === 'master_data', (query) => query.select('data'))
    .where('sequence', '>', pushed[collection])
    .execute();
  const pulledById = new Map(page.map((document) => [document.id, document]));
  const isPulled = ({ id, data }: { id: string; data?: string }): boolean =>
    data ? isEqual({ ...(JSON.parse(data) as object), _deleted: false }, pulledById.get(id)) : pulledById.has(id);
  if (!rows.every(isPulled)) return pushed[collection];
  return Math.max(pushed[collection], ...rows.map(({ sequence }) => sequence));
}

/** Stores `pages` and their checkpoint in one transaction. */
function storePages(shop: Shop, pages: PulledPage[], { collection, onPage }: PullOptions): Promise<void> {
  const replica = new Replica(shop, collection, 'client');
  return runWrite(shop, async (context) => {
    const checkpoints = await getCheckpoints(context.db);
    for (const { documents, checkpoint, hasMore } of pages) {
      const hasUnsentRows = (await getLastSequences(context.db))[collection] > checkpoints.pushed[collection];
      await writePage(documents, replica.conflictHandler, (rows) => replica.masterWrite(context, rows));
      checkpoints.pulled[collection] = checkpoint.sequence;
      if (collection === 'posted_documents') checkpoints.lastPulledDocumentId = documents.at(-1)?.id ?? null;
      if (!hasUnsentRows)
        checkpoints.pushed[collection] = await getPushCheckpointAfterPull(
          context.db,
          collection,
          checkpoints,
          documents,
        );
      if (hasMore) onPage(checkpoints.pulled);
    }
    await saveCheckpoints(context, checkpoints);
  });
}

/** Returns whether the host has more. The pages that arrived before a failed request are stored too. */
async function pullPages(shop: Shop, host: HostConnection, options: PullOptions): Promise<boolean> {
  const { collection, maxPageCount } = options;
  const pages: PulledPage[] = [];
  let checkpoint = { sequence: (await getCheckpoints(shop.database.reader)).pulled[collection] };
  try {
    while (pages.length < maxPageCount) {
      const page = await host.call('masterChangesSince', {
        collection,
        checkpoint,
        batchSize: MAX_PAGE_DOCUMENT_COUNT,
      });
      if (page.documents.length > 0) pages.push(page);
      if (!page.hasMore) return false;
      checkpoint = page.checkpoint;
    }
    return true;
  } finally {
    if (pages.length > 0) await storePages(shop, pages, options);
  }
}

/** Exchanges all changes with the host. `onProgress` gets the pulled fraction between the pages of a long download. */
export async function replicateChanges(
  shop: Shop,
  host: HostConnection,
  onProgress?: (fraction: number) => void,
): Promise<EndpointOutput<'complete'>> {
  const db = shop.database.reader;
  const role = await requireSyncRole(db, 'client');
  await compareHostClock(shop, host);
  await pushChanges(shop, host);

  const { sequences } = await host.call('status', null);
  const { pulled } = await getCheckpoints(db);
  const maxPageCount = role.isJoining ? JOINING_PAGES_PER_TRANSACTION : 1;
  const onPage = (checkpoint: Sequences): void =>
    onProgress?.(Math.min(1, sumSequences(checkpoint) / sumSequences(sequences)));
  for (const collection of role.isJoining ? JOINING_ORDER : SYNCED_COLLECTIONS) {
    if (pulled[collection] === sequences[collection]) continue;
    while (await pullPages(shop, host, { collection, maxPageCount, onPage })) {
      // Pushes between pages, so that a local sale reaches the host during a long download.
      await pushChanges(shop, host);
    }
  }
  await runWrite(shop, restoreRecordsInUse);
  await pushChanges(shop, host);

  const report = await host.call('complete', null);
  if (role.isJoining) await runWrite(shop, (context) => saveSyncRole(context, { ...role, isJoining: false }));
  await recordCompletedSync(shop, role.hostId, report.lastSyncAtByDevice);
  return report;
}
