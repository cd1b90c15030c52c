import { sql } from 'kysely';
import type { Db } from '../queryBuilder';
import { buildProjectionSchemaStatements, PROJECTION_TABLE_NAMES } from '../schema/projectionSchema';
import { parseRecord } from '../storage/recordData';
import { projectDocuments } from './projectDocuments';
import { projectMasterRecords } from './projectMasterRecords';

const PAGE_SIZE = 200;
/** The stored size of about 50 five-line sales. Projecting much more at once would freeze the screen. */
const BATCH_CHARACTER_COUNT = 128_000;

/** Receives the completed fraction, from 0 to 1. Throwing from it cancels the work. */
export type ProgressListener = (fraction: number) => void;

/** Splits `rows` into batches of about `BATCH_CHARACTER_COUNT`, and parses each only when it is needed. */
function* parseInBatches<Value>(rows: readonly { data: string }[]): Generator<Value[]> {
  let records: Value[] = [];
  let characterCount = 0;
  for (const { data } of rows) {
    if (characterCount >= BATCH_CHARACTER_COUNT) {
      yield records;
      records = [];
      characterCount = 0;
    }
    records.push(parseRecord<Value>(data));
    characterCount += data.length;
  }
  yield records;
}

/** Projects the records after `startSequence`, and yields the completed fraction after each page. */
async function* projectPages<Value>(
  db: Db,
  tableName: 'master_data' | 'posted_documents',
  projectRecords: (db: Db, records: Value[]) => Promise<void>,
  startSequence: number,
): AsyncGenerator<number> {
  const collection = db.selectFrom(tableName).select(['sequence', 'data']);
  const lastSequence = (await collection.orderBy('sequence', 'desc').limit(1).executeTakeFirst())?.sequence ?? 0;
  let sequence = startSequence;
  while (sequence < lastSequence) {
    const rows = await collection.where('sequence', '>', sequence).orderBy('sequence').limit(PAGE_SIZE).execute();
    for (const records of parseInBatches<Value>(rows)) await projectRecords(db, records);
    sequence = rows.at(-1)?.sequence ?? lastSequence;
    yield sequence / lastSequence;
  }
}

/** Projects the posted documents after `startSequence`, and yields the completed fraction after each page. */
export function projectDocumentPages(db: Db, startSequence = 0): AsyncGenerator<number> {
  return projectPages(db, 'posted_documents', projectDocuments, startSequence);
}

export async function dropProjections(db: Db): Promise<void> {
  for (const tableName of PROJECTION_TABLE_NAMES) await db.schema.dropTable(tableName).ifExists().execute();
}

/** Creates the projection tables in the main schema, and projects the master records but no document. */
export async function createProjections(db: Db, onProgress?: ProgressListener): Promise<void> {
  for (const statement of buildProjectionSchemaStatements()) await sql.raw(statement).execute(db);
  for await (const fraction of projectPages(db, 'master_data', projectMasterRecords, 0)) onProgress?.(fraction);
}

export async function buildProjections(db: Db, onProgress?: ProgressListener): Promise<void> {
  // Master records do not count as progress. Reporting 0 lets `onProgress` cancel while they are projected.
  await createProjections(db, () => onProgress?.(0));
  for await (const fraction of projectDocumentPages(db)) onProgress?.(fraction);
}

/** Recreates every projection. The caller holds a transaction. */
export async function rebuildProjections(db: Db, onProgress?: ProgressListener): Promise<void> {
  await dropProjections(db);
  await buildProjections(db, onProgress);
}
