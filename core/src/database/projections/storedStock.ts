import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';
import type { BatchQuantity, StockAmendment } from '../../domain';
import { precompileQuery, type ParameterBinder } from '../precompileQuery';
import type { Db } from '../queryBuilder';
import type { Tables } from '../tables';
import { parseAmendmentJson, selectAmendments } from './stockAmendments';
import { parseBatchRow } from './stockRows';

/** What the projections hold about an item, apart from its moves. */
export interface StoredStock {
  /** Undefined for an item without moves. */
  balance: Tables['item_balances'] | undefined;
  /** Null while the item's master record has not arrived. */
  minimumStockThousandths: number | null;
  batchesByWarehouse: Map<string, BatchQuantity[]>;
  amendments: StockAmendment[];
}

// One statement, since every sale runs it.
const selectStock = precompileQuery((db, bind: ParameterBinder<{ itemIds: readonly string[] }>) =>
  db
    .selectFrom(sql<{ value: string }>`json_each(${bind.value('itemIds')})`.as('requested'))
    .leftJoin('item_balances', 'item_balances.itemId', 'requested.value')
    .leftJoin('items', 'items.id', 'requested.value')
    .selectAll('item_balances')
    .select((builder) => {
      const batches = builder
        .selectFrom('batch_balances')
        .select(['warehouseId', 'lotNumber', 'expiryDate', 'quantityThousandths'])
        .whereRef('batch_balances.itemId', '=', 'requested.value');
      const amendments = selectAmendments(builder.ref('requested.value'));
      return [
        'requested.value as requestedId',
        'minimumStockThousandths',
        jsonArrayFrom(batches).$castTo<string>().as('batches'),
        jsonArrayFrom(amendments).$castTo<string>().as('amendments'),
      ];
    }),
);

function parseBatches(json: string): StoredStock['batchesByWarehouse'] {
  const rowsByWarehouse = groupBy(JSON.parse(json) as Tables['batch_balances'][], (row) => row.warehouseId);
  return new Map(Object.entries(rowsByWarehouse).map(([warehouseId, rows]) => [warehouseId, rows.map(parseBatchRow)]));
}

/** Returns a lookup of the stock of each of `itemIds`. */
export async function loadStoredStock(db: Db, itemIds: readonly string[]): Promise<(itemId: string) => StoredStock> {
  const rowByItem = new Map((await selectStock(db, { itemIds })).map((row) => [row.requestedId, row]));
  return (itemId) => {
    const row = rowByItem.get(itemId);
    if (!row) throw new Error(`Stock was not loaded: itemId=${itemId}`);
    const { requestedId, minimumStockThousandths, batches, amendments, ...balance } = row;
    return {
      balance: balance.itemId === null ? undefined : (balance as Tables['item_balances']),
      minimumStockThousandths,
      batchesByWarehouse: parseBatches(batches),
      amendments: parseAmendmentJson(amendments),
    };
  };
}
