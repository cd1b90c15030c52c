import { sortBy } from 'es-toolkit';
import { expressionBuilder, type Expression, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';
import { getDocumentEffects, type PostedDocument, type StockAmendment } from '../../domain';
import { selectMergedIds } from '../mergedRecords';
import type { Db } from '../queryBuilder';
import { replaceRows } from '../rowBatches';
import { toSqlTable } from '../sqlFragments';
import type { Tables } from '../tables';

type AmendmentRow = Tables['stock_amendments'];

function buildAmendmentRows(document: PostedDocument): AmendmentRow[] {
  const amendments = getDocumentEffects(document.type).buildStockAmendments?.(document) ?? [];
  return amendments.map((amendment) => {
    const { itemId, hlc, kind } = amendment;
    return { itemId, hlc, documentId: document.id, kind, data: JSON.stringify(amendment) };
  });
}

/** Stores the amendments of `added`, and deletes those of `removed`. Returns the IDs of the items that they concern. */
export async function projectStockAmendments(
  db: Db,
  { added, removed }: Record<'added' | 'removed', readonly PostedDocument[]>,
): Promise<string[]> {
  const addedRows = added.flatMap(buildAmendmentRows);
  const removedRows = removed.flatMap(buildAmendmentRows);
  await replaceRows(db, 'stock_amendments', addedRows);
  for (const { itemId, hlc, documentId } of removedRows) {
    await db
      .deleteFrom('stock_amendments')
      .where((builder) => builder.and({ itemId, hlc, documentId }))
      .execute();
  }
  return [...addedRows, ...removedRows].map(({ itemId }) => itemId);
}

/** In the order in which they apply. */
function parseAmendmentRows(rows: readonly Pick<AmendmentRow, 'hlc' | 'documentId' | 'data'>[]): StockAmendment[] {
  return sortBy(rows, ['hlc', 'documentId', 'data']).map(({ data }) => JSON.parse(data) as StockAmendment);
}

/** Parses a JSON array of rows of `stock_amendments`, as a subquery returns them. */
export function parseAmendmentJson(json: string): StockAmendment[] {
  return parseAmendmentRows(JSON.parse(json) as AmendmentRow[]);
}

/** A subquery of an item's amendments, and those of the items that were merged into it. Their units do not apply. */
export function selectAmendments(
  itemId: Expression<string>,
): SelectQueryBuilder<Tables, 'stock_amendments', Pick<AmendmentRow, 'hlc' | 'documentId' | 'data'>> {
  return expressionBuilder<Tables, never>()
    .selectFrom('stock_amendments')
    .select(['stock_amendments.hlc', 'stock_amendments.documentId', 'stock_amendments.data'])
    .where('stock_amendments.itemId', 'in', selectMergedIds(itemId))
    .where((builder) => builder('stock_amendments.kind', '<>', 'unit').or('stock_amendments.itemId', '=', itemId));
}

/** Returns a lookup of the amendments of each of `itemIds`, in the order in which they apply. */
export async function loadStockAmendments(
  db: Db,
  itemIds: readonly string[],
): Promise<(itemId: string) => StockAmendment[]> {
  const rows = await db
    .selectFrom(toSqlTable(itemIds).as('requested'))
    .select((builder) => [
      'value as itemId',
      jsonArrayFrom(selectAmendments(builder.ref('requested.value')))
        .$castTo<string>()
        .as('json'),
    ])
    .execute();
  const amendmentsByItem = new Map(rows.map(({ itemId, json }) => [itemId, parseAmendmentJson(json)]));
  return (itemId) => amendmentsByItem.get(itemId) ?? [];
}
