import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { loadKeptIds, loadRecordMerges, loadStatedDocuments, type Db } from '../../database';
import {
  findContinuedId,
  findKeptUnit,
  hasDocumentType,
  keepStatedRecords,
  listItemIds,
  listPartyIds,
  type MasterRecordOf,
  type PostedDocument,
} from '../../domain';
import { getMasterRecord, loadMasterRecords } from './masterData';
import { buildSearchFilter } from './pagination';

// A draft, an open form or a link can name a party or an item that has been merged away since.

export async function getKeptId(db: Db, id: string): Promise<string> {
  return (await loadKeptIds(db, [id]))(id);
}

/** The record with this ID, or the one that it was merged into. */
export async function getKeptRecord<Kind extends 'party' | 'item'>(
  db: Db,
  kind: Kind,
  id: string,
): Promise<MasterRecordOf<Kind>> {
  return getMasterRecord(db, kind, await getKeptId(db, id));
}

/** `lines` with the kept item and its unit of the same size. A line without one is returned as it is, and still posts. */
export async function followItemMerges<Line extends { itemId: string; unitId: string }>(
  db: Db,
  lines: readonly Line[],
): Promise<Line[]> {
  const itemIds = lines.map(({ itemId }) => itemId);
  const getKeptItemId = await loadKeptIds(db, itemIds);
  const mergedIds = itemIds.filter((itemId) => getKeptItemId(itemId) !== itemId);
  if (mergedIds.length === 0) return [...lines];

  const merges = await loadRecordMerges(db, mergedIds);
  const getItem = await loadMasterRecords(db, 'item', [...mergedIds, ...mergedIds.map(getKeptItemId)]);
  return lines.map((line) => {
    const merge = merges.find(({ sourceId }) => sourceId === line.itemId);
    if (!merge) return line;
    const source = getItem(line.itemId);
    const unit = source.units.find(({ id }) => id === line.unitId);
    const keptUnit = unit && findKeptUnit(source, unit, getItem(merge.keptId), merge);
    return keptUnit ? { ...line, itemId: merge.keptId, unitId: keptUnit.id } : line;
  });
}

/** Like `buildSearchFilter` on `tableName`. A record also matches by the text of one that was merged into it. */
export function buildRecordSearchFilter(tableName: 'parties' | 'items', searchText = ''): RawBuilder<SqlBool> {
  const ownFilter = buildSearchFilter(`${tableName}.searchText`, searchText);
  if (searchText === '') return ownFilter;
  // `CROSS JOIN` fixes the join order: SQLite would otherwise read every record.
  return sql`(${ownFilter} OR ${sql.ref(`${tableName}.id`)} IN (
    SELECT keptId FROM merged_records CROSS JOIN ${sql.table(tableName)} AS merged
    WHERE merged.id = sourceId AND ${buildSearchFilter('merged.searchText', searchText)}))`;
}

/** `document` as it is stored: with the merges that a count includes, and the records of the document it continues. */
export async function buildStatedDocument(db: Db, document: PostedDocument): Promise<PostedDocument> {
  if (hasDocumentType(document, ['stockCount', 'openingStock'])) {
    const merges = await loadRecordMerges(db, listItemIds(document));
    const lines = document.lines.map((line) => {
      const mergedItemIds = merges.filter(({ keptId }) => keptId === line.itemId).map(({ sourceId }) => sourceId);
      return mergedItemIds.length > 0 ? { ...line, mergedItemIds } : line;
    });
    return { ...document, lines };
  }
  const continuedId = findContinuedId(document);
  if (continuedId === undefined) return document;
  const merges = await loadRecordMerges(db, [...listPartyIds(document), ...listItemIds(document)]);
  const [continued] = merges.length > 0 ? await loadStatedDocuments(db, [continuedId]) : [];
  return continued ? keepStatedRecords(document, continued, merges) : document;
}
