import { expressionBuilder, sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Tables } from '../../database';
import type { IsoDate } from '../../domain';
import { selectBatchQuantity } from './batchQueries';
import { selectStoppedLots } from './stoppedLots';

/** A condition on `batch_balances`: the batch has stock, and expired before `date`. */
export function buildExpiredFilter(date: IsoDate): Expression<SqlBool> {
  const builder = expressionBuilder<Tables, 'batch_balances'>();
  // SQLite uses the partial index `batch_balances_by_expiry` only if its condition appears with a literal.
  return builder('expiryDate', '<>', sql.lit('')).and('quantityThousandths', '>', 0).and('expiryDate', '<', date);
}

/**
 * A subquery for a query on `items`: the item's stock over all warehouses, without expired batches and stopped lots.
 * A negative batch always reduces it.
 */
export function selectSellableQuantity(date: IsoDate): ReturnType<typeof selectBatchQuantity> {
  const isStopped = sql<SqlBool>`quantityThousandths > 0 AND (itemId, lotNumber) IN ${selectStoppedLots()}`;
  return selectBatchQuantity().where((builder) => builder.not(builder.or([buildExpiredFilter(date), isStopped])));
}

/** The items that have an expired batch or a stopped lot. */
export function selectUnsellableItemIds(
  date: IsoDate,
): SelectQueryBuilder<Tables, 'batch_balances', { itemId: string }> {
  const builder = expressionBuilder<Tables, never>();
  return builder
    .selectFrom('batch_balances')
    .select('itemId')
    .where(buildExpiredFilter(date))
    .unionAll(builder.selectFrom(selectStoppedLots().as('stoppedLot')).select('itemId'));
}
