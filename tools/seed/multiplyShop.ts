import { cpSync } from 'node:fs';
import path from 'node:path';
import { createQueryBuilder, type CollectionName, type Db } from '@retail/core/database';
import type { PostedDocument } from '@retail/core/domain';
import { createNodePlatform } from '@retail/core/node';
import { getActiveDatabaseFileName, getDatabaseKey, openShop } from '@retail/core/services/startup';
import { range } from 'es-toolkit';
import { groupCommits } from './groupCommits';

const PAGE_SIZE = 50;
const PAGES_PER_COMMIT = 100;
const UUID_PATTERN = /\b[\da-f]{8}-[\da-f-]{27}/g;
const HLC_PATTERN = /"hlc":(\d+)/g;
const DOCUMENT_NUMBER_PATTERN = /"([A-Z]+-[A-Z]+)-(\d+)"/g;

interface MultiplyOptions {
  sourceDirectory: string;
  dataDirectory: string;
  /** At most 256, since a copy's index replaces the last two hex digits of each ID. */
  copyCount: number;
  onProgress?: (fraction: number) => void;
}

/** Rewrites the document IDs, numbers and `hlc` values in `json`, references included, for the copy `copyIndex`. */
function copyDocument(json: string, masterIds: Set<string>, copyIndex: number, copyCount: number): PostedDocument {
  const idSuffix = copyIndex.toString(16).padStart(2, '0');
  const interleaveSequence = (sequence: string): number => (Number(sequence) - 1) * copyCount + copyIndex + 1;
  const copy = json
    .replace(UUID_PATTERN, (id) => (masterIds.has(id) ? id : id.slice(0, -2) + idSuffix))
    .replace(HLC_PATTERN, (_match, hlc: string) => `"hlc":${interleaveSequence(hlc)}`)
    .replace(
      DOCUMENT_NUMBER_PATTERN,
      (_match, prefix: string, sequence: string) => `"${prefix}-${interleaveSequence(sequence)}"`,
    );
  return JSON.parse(copy) as PostedDocument;
}

async function* readPages(
  db: Db,
  collectionName: CollectionName,
): AsyncGenerator<{ texts: string[]; fraction: number }> {
  const collection = db.selectFrom(collectionName).select(['sequence', 'data']).where('isRemoved', '=', 0);
  const lastSequence = (await collection.orderBy('sequence', 'desc').limit(1).executeTakeFirst())?.sequence ?? 0;
  for (const start of range(0, lastSequence, PAGE_SIZE)) {
    const rows = await collection
      .where((builder) => builder.between('sequence', start + 1, start + PAGE_SIZE))
      .execute();
    yield { texts: rows.map((row) => row.data), fraction: start / lastSequence };
  }
}

/**
 * Builds a shop that posted every document of a seeded one `copyCount` times, on the same dates. The copies go through
 * the real storage and projections in batches, as in a sync, which is several times faster than posting each.
 */
export async function multiplyShop({
  sourceDirectory,
  dataDirectory,
  copyCount,
  onProgress,
}: MultiplyOptions): Promise<void> {
  const sourcePlatform = createNodePlatform(sourceDirectory);
  const fileName = await getActiveDatabaseFileName(sourcePlatform);
  const key = await getDatabaseKey(sourcePlatform, fileName);
  cpSync(sourceDirectory, dataDirectory, {
    recursive: true,
    filter: (file) => !path.basename(file).startsWith(fileName),
  });
  const sourceConnection = await sourcePlatform.sql.openConnection({ fileName, key });
  const source = createQueryBuilder(sourceConnection);
  const platform = createNodePlatform(dataDirectory);
  const { database } = await openShop({ ...platform, sql: groupCommits(platform.sql, PAGES_PER_COMMIT) });
  try {
    for (const collectionName of ['master_data', 'local_data'] as const) {
      for await (const { texts } of readPages(source, collectionName)) {
        const records = texts.map((text) => JSON.parse(text) as never);
        await database.runTransaction((transaction) => transaction.write(collectionName, records));
      }
    }
    const masterIds = new Set((await source.selectFrom('master_data').select('id').execute()).map(({ id }) => id));
    for await (const { texts, fraction } of readPages(source, 'posted_documents')) {
      const documents = texts.flatMap((text) =>
        range(copyCount).map((index) => copyDocument(text, masterIds, index, copyCount)),
      );
      await database.runTransaction((transaction) => transaction.write('posted_documents', documents));
      onProgress?.(fraction);
    }
  } finally {
    await database.close();
    await sourceConnection.close();
  }
}
