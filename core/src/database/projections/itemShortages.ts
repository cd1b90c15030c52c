import { toSqlList, type Db } from '../queryBuilder';
import type { StoredStock } from './storedStock';

/** Decides again for each of `itemIds` whether it is in `item_shortages`. */
export async function updateItemShortages(db: Db, itemIds: readonly string[]): Promise<void> {
  if (itemIds.length === 0) return;
  await db.deleteFrom('item_shortages').where('id', 'in', toSqlList(itemIds)).execute();
  const shortItems = db
    .selectFrom('items')
    .leftJoin('item_balances', 'itemId', 'id')
    .select(['id', 'searchText'])
    .where('id', 'in', toSqlList(itemIds))
    .where((builder) => builder.and({ isActive: 1, isDeleted: 0, isService: 0 }))
    .whereRef((builder) => builder.fn.coalesce('balanceThousandths', builder.lit(0)), '<=', 'minimumStockThousandths');
  await db.insertInto('item_shortages').columns(['id', 'searchText']).expression(shortItems).execute();
}

/** False if the change of an item's balance to `newThousandths` cannot start or end a shortage. */
export function mayChangeShortage(stored: StoredStock, newThousandths: number): boolean {
  if (!stored.balance) return true;
  const minimum = stored.minimumStockThousandths ?? 0;
  const wasShort = stored.balance.balanceThousandths <= minimum;
  const isShort = newThousandths <= minimum;
  return wasShort !== isShort;
}
