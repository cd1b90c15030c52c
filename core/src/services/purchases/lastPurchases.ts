import { chunk, groupBy } from 'es-toolkit';
import { expressionBuilder, sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { loadDocumentsByIds, loadStockAmendments, toSqlList, toSqlTable, type Db, type Tables } from '../../database';
import {
  followMerges,
  getStockScales,
  hasPermission,
  listMerges,
  type DocumentOf,
  type StockAmendment,
} from '../../domain';
import { rescaleFactor } from '../../domain/items';
import type { LastPurchase } from '../../domain/purchases';
import { defineQuery } from '../framework';

const DOCUMENT_BATCH_SIZE = 25;

// `kind` is compared with a literal so that SQLite can use the partial index `purchase_moves_by_item`.
const IS_PURCHASE_MOVE = expressionBuilder<Tables, 'stock_moves'>()('kind', '=', sql.lit('purchase'));

function buildLastPurchase(
  purchase: DocumentOf<'purchase'>,
  itemId: string,
  amendments: readonly StockAmendment[],
): LastPurchase {
  const { id: documentId, businessDate, party, currency, pricesIncludeVat } = purchase;
  const lines = purchase.lines.filter((line) => followMerges(line.itemId, listMerges(amendments)) === itemId);
  // Prefer a priced line, since a line of free goods has a `unitPrice` of zero.
  const line = lines.find(({ unitPrice }) => unitPrice !== '0') ?? lines[0];
  if (!line) throw new Error(`Purchase move without a line: documentId=${documentId}, itemId=${itemId}`);
  const { unitId, unitName, unitPrice, vatRate } = line;
  const unitFactor = rescaleFactor(line.unitFactor, ...getStockScales(line, amendments));
  const lineFields = { itemId, unitId, unitName, unitFactor, unitPrice, vatRate };
  return { documentId, businessDate, party, currency, pricesIncludeVat, ...lineFields };
}

/** A subquery for the latest purchase move of `itemId`. The caller selects its column. */
export function selectLastPurchaseMove(
  db: Db,
  itemId: Expression<string>,
): SelectQueryBuilder<Tables, 'stock_moves', object> {
  return db
    .selectFrom('stock_moves')
    .where('stock_moves.itemId', '=', itemId)
    .where(IS_PURCHASE_MOVE)
    .orderBy('businessDate', 'desc')
    .orderBy('hlc', 'desc')
    .limit(sql.lit(1));
}

/** The latest effective purchase of each stocked item that has one, by item ID. Does not check `costs.view`. */
export async function loadLastPurchases(db: Db, itemIds: readonly string[]): Promise<Map<string, LastPurchase>> {
  const rows = await db
    .selectFrom(toSqlTable(itemIds).as('requested'))
    .select((builder) => [
      'value as itemId',
      selectLastPurchaseMove(db, builder.ref('requested.value')).select('documentId').as('documentId'),
    ])
    .execute();

  const getAmendments = await loadStockAmendments(db, itemIds);
  const lastPurchases = new Map<string, LastPurchase>();
  const purchasedRows = rows.flatMap(({ itemId, documentId }) => (documentId === null ? [] : { itemId, documentId }));
  const rowsByDocument = groupBy(purchasedRows, (row) => row.documentId);
  for (const ids of chunk(Object.keys(rowsByDocument), DOCUMENT_BATCH_SIZE)) {
    for (const purchase of await loadDocumentsByIds(db, ids, ['purchase'])) {
      for (const { itemId } of rowsByDocument[purchase.id] ?? [])
        lastPurchases.set(itemId, buildLastPurchase(purchase, itemId, getAmendments(itemId)));
    }
  }
  return lastPurchases;
}

/** Null for an item that was never bought, and for a user without `costs.view`. */
export const findLastPurchase = defineQuery({
  permission: 'purchases.manage',
  async run({ db, user }, itemId: string): Promise<LastPurchase | null> {
    if (!hasPermission(user, 'costs.view')) return null;
    return (await loadLastPurchases(db, [itemId])).get(itemId) ?? null;
  },
});

/** Those of `itemIds` that have a batch with an expiry date, or were last bought with one. */
export const listPerishableItemIds = defineQuery({
  permission: 'purchases.manage',
  async run({ db }, itemIds: readonly string[]): Promise<string[]> {
    const rows = await db
      .selectFrom('items')
      .select('id')
      .where('id', 'in', toSqlList(itemIds))
      .where((builder) => {
        const datedBatches = builder
          .selectFrom('batch_balances')
          .select('itemId')
          .whereRef('itemId', '=', 'items.id')
          .where('expiryDate', '<>', sql.lit(''));
        const lastExpiryDate = selectLastPurchaseMove(db, builder.ref('items.id')).select('expiryDate');
        return builder.exists(datedBatches).or(builder(lastExpiryDate, '<>', ''));
      })
      .execute();
    return rows.map((row) => row.id);
  },
});
