import { sql } from 'kysely';
import { toSqlList, type Db } from '../../database';
import { cleanText } from '../../formats/spreadsheets';
import { buildCursorFilter, createId, type Cursor, type ServiceContext } from '../framework';
import type { ImportedKind, ImportedRecord } from './importer';

const RECORD_PAGE_SIZE = 200;
const TABLE_BY_KIND = { item: 'items', party: 'parties' } as const;

function loadPage(db: Db, kind: ImportedKind, cursor: Cursor | null) {
  return db
    .selectFrom(db.dynamic.table(TABLE_BY_KIND[kind]).as('record'))
    .innerJoin('master_data', 'master_data.id', 'record.id')
    .select(['record.id', 'searchText', 'data'])
    .where(buildCursorFilter(['searchText', 'record.id'], '>', cursor))
    .where('isDeleted', '=', 0)
    .orderBy('searchText')
    .orderBy('record.id')
    .limit(sql.lit(RECORD_PAGE_SIZE))
    .execute();
}

/** Calls `visitPage` with the items or parties that are not deleted, in order of name. */
export async function visitRecordPages<Kind extends ImportedKind>(
  db: Db,
  kind: Kind,
  visitPage: (records: ImportedRecord<Kind>[]) => Promise<void> | void,
): Promise<void> {
  let cursor: Cursor | null = null;
  do {
    const rows = await loadPage(db, kind, cursor);
    await visitPage(rows.map((row) => JSON.parse(row.data) as ImportedRecord<Kind>));
    const lastRow = rows[RECORD_PAGE_SIZE - 1];
    cursor = lastRow ? [lastRow.searchText, lastRow.id] : null;
  } while (cursor);
}

/** Loads those of `ids` that exist and are not deleted. */
export async function findRecords<Kind extends ImportedKind>(
  db: Db,
  kind: Kind,
  ids: readonly string[],
): Promise<Map<string, ImportedRecord<Kind>>> {
  const rows = await db.selectFrom('master_data').select('data').where('id', 'in', toSqlList(ids)).execute();
  const records = rows.map((row) => JSON.parse(row.data) as ImportedRecord<Kind>);
  const otherKindRecord = records.find((record) => record.kind !== kind);
  if (otherKindRecord)
    throw new Error(`Import targets a record of another kind: id=${otherKindRecord.id}, kind=${kind}`);
  return new Map(records.filter(({ isDeleted }) => !isDeleted).map((record) => [record.id, record]));
}

/** Keeps the stored text for a blank cell, and for one that differs only by the characters that reading removes. */
export function mergeText(previousText: string | undefined, cellText: string | undefined): string {
  const storedText = previousText ?? '';
  return cellText === undefined || cleanText(cellText) === cleanText(storedText) ? storedText : cellText;
}

/**
 * A new record's ID is derived from its content, so that two offline devices that import one file create each record once.
 * The returned function keeps one of `derivedIds`, unless a record that was since renamed or deleted has it.
 */
export async function prepareUnusedIds(
  { db, platform }: ServiceContext,
  derivedIds: readonly string[],
): Promise<(derivedId: string) => string> {
  const rows = await db.selectFrom('master_data').select('id').where('id', 'in', toSqlList(derivedIds)).execute();
  const usedIds = new Set(rows.map(({ id }) => id));
  return (derivedId) => (usedIds.has(derivedId) ? createId(platform) : derivedId);
}
