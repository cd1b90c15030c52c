import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import type { DocumentType } from '../../domain';
import { findLocalValue, saveLocalValue, type WriteContext } from '../framework';
import { SYNC_ID_PREFIX } from './syncState';

const CHECKPOINTS_ID = `${SYNC_ID_PREFIX}checkpoints`;

/** Master data comes first, so that a document's items and parties arrive before it. */
export const SYNCED_COLLECTIONS = ['master_data', 'posted_documents'] as const;
export const syncedCollectionSchema = z.enum(SYNCED_COLLECTIONS);
export type SyncedCollection = z.infer<typeof syncedCollectionSchema>;

export const sequencesSchema = z.record(syncedCollectionSchema, z.int());
export type Sequences = z.infer<typeof sequencesSchema>;

const checkpointsSchema = z.object({
  /** The epoch of the host's database. The sequences below mean nothing in another one. */
  hostEpoch: z.string().nullable(),
  /** This device has stored the host's rows up to these sequences of the host. */
  pulled: sequencesSchema,
  /** The host has stored this device's rows up to these local sequences. */
  pushed: sequencesSchema,
  /** The ID of the host's document at `pulled.posted_documents`. */
  lastPulledDocumentId: z.string().nullable(),
});
export type Checkpoints = z.infer<typeof checkpointsSchema>;

export function createInitialCheckpoints(hostEpoch: string | null): Checkpoints {
  return {
    hostEpoch,
    pulled: { master_data: 0, posted_documents: 0 },
    pushed: { master_data: 0, posted_documents: 0 },
    lastPulledDocumentId: null,
  };
}

export async function getCheckpoints(db: Db): Promise<Checkpoints> {
  return (await findLocalValue(db, CHECKPOINTS_ID, checkpointsSchema)) ?? createInitialCheckpoints(null);
}

export function saveCheckpoints(context: WriteContext, checkpoints: Checkpoints): Promise<void> {
  return saveLocalValue(context, CHECKPOINTS_ID, checkpoints);
}

export function getLastSequences(db: Db): Promise<Sequences> {
  const columns = SYNCED_COLLECTIONS.map((name) => {
    const lastSequence = db.selectFrom(name).select(db.fn.max('sequence').as('sequence'));
    return db.fn.coalesce(lastSequence, sql.lit(0)).as(name);
  });
  return db.selectNoFrom(columns).executeTakeFirstOrThrow();
}

export function sumSequences(sequences: Sequences): number {
  return sumBy(SYNCED_COLLECTIONS, (name) => sequences[name]);
}

export async function countUnsentChanges(db: Db): Promise<number> {
  const lastSequences = await getLastSequences(db);
  // A page that is pulled between the two reads moves the checkpoint past `lastSequences`.
  return Math.max(0, sumSequences(lastSequences) - sumSequences((await getCheckpoints(db)).pushed));
}

export interface UnsentChanges {
  /** The most frequent type first. Audit events are left out. */
  documentCounts: { type: DocumentType; count: number }[];
  recordCount: number;
}

export async function summarizeUnsentChanges(db: Db): Promise<UnsentChanges> {
  const { pushed } = await getCheckpoints(db);
  const countRows = db.fn.countAll<number>().as('count');
  const unsentIds = db.selectFrom('posted_documents').select('id').where('sequence', '>', pushed.posted_documents);
  const documentCounts = await db
    .selectFrom('documents')
    .select(['type', countRows])
    .where('id', 'in', unsentIds)
    .groupBy('type')
    .orderBy('count', 'desc')
    .execute();
  const records = db.selectFrom('master_data').select(countRows).where('sequence', '>', pushed.master_data);
  return {
    documentCounts: documentCounts.filter(({ type }) => type !== 'audit'),
    recordCount: (await records.executeTakeFirstOrThrow()).count,
  };
}
