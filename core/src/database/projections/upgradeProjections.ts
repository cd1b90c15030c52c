import { sql } from 'kysely';
import type { Db } from '../queryBuilder';
import { PROJECTION_VERSION } from '../schema/projectionSchema';
import type { Writer } from '../storage/Writer';
import { createProjections, dropProjections, projectDocumentPages, type ProgressListener } from './rebuildProjections';

/** Stored during an upgrade: the tables have the current schema, but not every document is projected yet. */
const INCOMPLETE_VERSION = -PROJECTION_VERSION;
const PAGES_PER_TRANSACTION = 25;

async function readVersion(db: Db): Promise<number> {
  return (await db.selectFrom('projection_version').select('version').executeTakeFirstOrThrow()).version;
}

async function writeVersion(db: Db, version: number): Promise<void> {
  await db.updateTable('projection_version').set({ version }).execute();
}

/** Documents are projected in the order of their `sequence`, so the last row of `documents` has the highest. */
async function readLastProjectedSequence(db: Db): Promise<number> {
  const lastId = db
    .selectFrom('documents')
    .select('id')
    .orderBy(sql`rowid`, 'desc')
    .limit(1);
  const row = await db.selectFrom('posted_documents').select('sequence').where('id', '=', lastId).executeTakeFirst();
  return row?.sequence ?? 0;
}

async function projectNextDocuments(db: Db, onProgress?: ProgressListener): Promise<void> {
  let pageCount = 0;
  for await (const fraction of projectDocumentPages(db, await readLastProjectedSequence(db))) {
    onProgress?.(fraction);
    if (++pageCount === PAGES_PER_TRANSACTION) return;
  }
  await writeVersion(db, PROJECTION_VERSION);
}

/** Reads the version in the transaction, since another process can be upgrading the same file. */
async function runUpgradeStep(db: Db, onProgress?: ProgressListener): Promise<void> {
  const version = await readVersion(db);
  if (version === PROJECTION_VERSION) return;
  if (version === INCOMPLETE_VERSION) return projectNextDocuments(db, onProgress);
  const isNewFile = version === 0;
  if (!isNewFile) onProgress?.(0);
  await dropProjections(db);
  await createProjections(db);
  await writeVersion(db, INCOMPLETE_VERSION);
}

/**
 * Rebuilds projections of another version. That takes minutes in a large shop, so it commits in steps: the write-ahead
 * log stays small, and a killed process loses only its last step.
 */
export async function upgradeProjections(writer: Writer, onProgress?: ProgressListener): Promise<void> {
  while ((await readVersion(writer.db)) !== PROJECTION_VERSION)
    await writer.runTransaction(() => runUpgradeStep(writer.db, onProgress));
}
