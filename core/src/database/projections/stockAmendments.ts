import { groupBy, mapValues, sortBy } from 'es-toolkit';
import { getDocumentEffects, type PostedDocument, type StockAmendment } from '../../domain';
import { toSqlList, type Db } from '../queryBuilder';
import { replaceRows } from '../rowBatches';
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
  return sortBy(rows, ['hlc', 'documentId']).map(({ data }) => JSON.parse(data) as StockAmendment);
}

/** Parses a JSON array of rows of `stock_amendments`, as a subquery returns them. */
export function parseAmendmentJson(json: string): StockAmendment[] {
  return parseAmendmentRows(JSON.parse(json) as AmendmentRow[]);
}

/** Returns a lookup of the amendments of each of `itemIds`, in the order in which they apply. */
export async function loadStockAmendments(
  db: Db,
  itemIds: readonly string[],
): Promise<(itemId: string) => StockAmendment[]> {
  const rows = await db.selectFrom('stock_amendments').selectAll().where('itemId', 'in', toSqlList(itemIds)).execute();
  const amendmentsByItem = mapValues(
    groupBy(rows, (row) => row.itemId),
    parseAmendmentRows,
  );
  return (itemId) => amendmentsByItem[itemId] ?? [];
}
