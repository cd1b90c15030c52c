import { sql } from 'kysely';
import type { Db } from '../queryBuilder';
import { projectDocuments } from './projectDocuments';
import { PROJECTION_SCHEMA_STATEMENTS, PROJECTION_TABLE_NAMES, PROJECTION_VERSION } from './projectionSchema';
import { projectMasterRecords } from './projectMasterRecords';

const PAGE_SIZE = 200;
/** Of JSON, about 50 five-line sales. Projecting much more at once would freeze the screen. */
const BATCH_CHARACTER_COUNT = 128_000;

/** Receives the completed fraction, from 0 to 1. Throwing from it cancels the work. */
export type ProgressListener = (fraction: number) => void;

function* parseInBatches(rows: readonly { data: string }[]): Generator<never[]> {
  let documents: never[] = [];
  let characterCount = 0;
  for (const { data } of rows) {
    if (characterCount >= BATCH_CHARACTER_COUNT) {
      yield documents;
      documents = [];
      characterCount = 0;
    }
    documents.push(JSON.parse(data) as never);
    characterCount += data.length;
  }
  yield documents;
}

async function projectCollection(
  db: Db,
  tableName: 'master_data' | 'posted_documents',
  project: (db: Db, documents: never[]) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  const collection = db.selectFrom(tableName).select(['sequence', 'data']);
  const lastSequence = (await collection.orderBy('sequence', 'desc').limit(1).executeTakeFirst())?.sequence ?? 0;
  let sequence = 0;
  while (sequence < lastSequence) {
    const rows = await collection.where('sequence', '>', sequence).orderBy('sequence').limit(PAGE_SIZE).execute();
    for (const documents of parseInBatches(rows)) await project(db, documents);
    sequence = rows.at(-1)?.sequence ?? lastSequence;
    onProgress?.(sequence / lastSequence);
  }
}

/** Creates the projection tables in the main schema, and fills them from `master_data` and `posted_documents`. */
export async function buildProjections(db: Db, onProgress?: ProgressListener): Promise<void> {
  for (const statement of PROJECTION_SCHEMA_STATEMENTS) await sql.raw(statement).execute(db);
  await projectCollection(db, 'master_data', projectMasterRecords);
  await projectCollection(db, 'posted_documents', projectDocuments, onProgress);
}

/** Recreates every projection. The caller holds a transaction. */
export async function rebuildProjections(db: Db, onProgress?: ProgressListener): Promise<void> {
  for (const tableName of PROJECTION_TABLE_NAMES) await db.schema.dropTable(tableName).ifExists().execute();
  await buildProjections(db, onProgress);
  await sql`UPDATE projection_version SET version = ${PROJECTION_VERSION}`.execute(db);
}

export async function rebuildOutdatedProjections(db: Db, onProgress?: ProgressListener): Promise<void> {
  const { rows } = await sql<{ version: number }>`SELECT version FROM projection_version`.execute(db);
  if (rows[0]?.version !== PROJECTION_VERSION) await rebuildProjections(db, onProgress);
}
