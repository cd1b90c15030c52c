import { sql } from 'kysely';
import type { Db } from '../queryBuilder';
import { buildProjectionSchemaStatements, PROJECTION_TABLE_NAMES } from '../schema/projectionSchema';
import { projectDocuments } from './projectDocuments';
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

const PROJECTORS = { master_data: projectMasterRecords, posted_documents: projectDocuments };

/** Projects the records after `startSequence`, and yields the completed fraction after each page. */
export async function* projectPages(
  db: Db,
  tableName: keyof typeof PROJECTORS,
  startSequence = 0,
): AsyncGenerator<number> {
  const collection = db.selectFrom(tableName).select(['sequence', 'data']);
  const lastSequence = (await collection.orderBy('sequence', 'desc').limit(1).executeTakeFirst())?.sequence ?? 0;
  let sequence = startSequence;
  while (sequence < lastSequence) {
    const rows = await collection.where('sequence', '>', sequence).orderBy('sequence').limit(PAGE_SIZE).execute();
    for (const records of parseInBatches(rows)) await PROJECTORS[tableName](db, records);
    sequence = rows.at(-1)?.sequence ?? lastSequence;
    yield sequence / lastSequence;
  }
}

export async function dropProjections(db: Db): Promise<void> {
  for (const tableName of PROJECTION_TABLE_NAMES) await db.schema.dropTable(tableName).ifExists().execute();
}

/** Creates the projection tables in the main schema, with the master records and without the documents. */
export async function createProjections(db: Db, onProgress?: ProgressListener): Promise<void> {
  for (const statement of buildProjectionSchemaStatements()) await sql.raw(statement).execute(db);
  for await (const fraction of projectPages(db, 'master_data')) onProgress?.(fraction);
}

export async function buildProjections(db: Db, onProgress?: ProgressListener): Promise<void> {
  // Only documents count as progress, but the listener can cancel before them too.
  await createProjections(db, () => onProgress?.(0));
  for await (const fraction of projectPages(db, 'posted_documents')) onProgress?.(fraction);
}

/** Recreates every projection. The caller holds a transaction. */
export async function rebuildProjections(db: Db, onProgress?: ProgressListener): Promise<void> {
  await dropProjections(db);
  await buildProjections(db, onProgress);
}
