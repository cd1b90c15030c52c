import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { COUNT_MOVE_CONDITION, createJsonFieldSelector, toSqlList, withIndex, type Db } from '../../database';
import {
  countLineSchema,
  rescaleQuantity,
  sumQuantities,
  type IsoDate,
  type ShelfCount,
  type StockedBatch,
  type StockMove,
} from '../../domain';
import { findLocalValue, loadLocalValues } from './localData';
import { getMasterRecord } from './masterData';

// A device has at most one unposted count. Each line is its own local record, so saving one does not rewrite the rest.
export const COUNT_DRAFT_ID = 'stockCountDraft';
export const COUNT_LINE_ID_PREFIX = 'stockCountLine:';

export type StockLocation = Pick<StockedBatch, 'itemId' | 'warehouseId'>;

export function getLocationKey({ itemId, warehouseId }: StockLocation): string {
  return `${itemId}/${warehouseId}`;
}

export async function getStockedQuantity(db: Db, { itemId, warehouseId }: StockLocation): Promise<number> {
  const query = db.selectFrom('batch_balances').select('quantityThousandths');
  return sumQuantities(await query.where((builder) => builder.and({ itemId, warehouseId })).execute());
}

const selectMoveField = createJsonFieldSelector<StockMove>('details');

async function loadPostedCounts(
  db: Db,
  itemIds: string[],
  statedItemIds: string[],
  from: IsoDate,
): Promise<(ShelfCount & StockLocation)[]> {
  const rows = await db
    // The primary key would also read every sale since `from`.
    .selectFrom(withIndex('stock_moves', 'count_moves_by_item', 'count'))
    .select(['itemId', 'warehouseId', 'businessDate', 'hlc', 'kind', 'quantityThousandths as differenceThousandths'])
    .select((builder) => {
      const earlierMoves = builder
        .selectFrom('stock_moves')
        .select('kind')
        .whereRef('itemId', '=', 'count.itemId')
        .whereRef('businessDate', '<=', 'count.businessDate')
        .whereRef('hlc', '<', 'count.hlc');
      return builder.exists(earlierMoves).as('hasEarlierMoves');
    })
    .where(sql.raw<SqlBool>(COUNT_MOVE_CONDITION))
    .where('itemId', 'in', toSqlList(itemIds))
    .where('businessDate', '>=', from)
    .where((builder) => {
      const countedItemId = builder.fn.coalesce(selectMoveField('statedItemId'), 'itemId');
      const mergedItemIds = sql<{ value: string }>`json_each(details, '$.mergedItemIds')`.as('merged');
      const statedIds = toSqlList(statedItemIds);
      const statedMergedIds = builder
        .selectFrom(mergedItemIds)
        .select('merged.value')
        .where('merged.value', 'in', statedIds);
      return builder(countedItemId, 'in', statedIds).or(builder.exists(statedMergedIds));
    })
    .execute();
  return rows.map(({ kind, hasEarlierMoves, ...count }) => {
    const countKind = hasEarlierMoves ? 'count' : 'first';
    return { ...count, isPosted: true, kind: kind === 'opening' ? kind : countKind };
  });
}

/** The lines of this device's unposted count. They take effect at the time at which they were counted. */
async function loadDraftCounts(db: Db, itemIds: string[], from: IsoDate): Promise<(ShelfCount & StockLocation)[]> {
  const draft = await findLocalValue(db, COUNT_DRAFT_ID, z.object({ warehouseId: z.string() }));
  if (!draft) return [];
  const lines = await loadLocalValues(
    db,
    itemIds.map((itemId) => COUNT_LINE_ID_PREFIX + itemId),
    countLineSchema,
  );
  const counts: (ShelfCount & StockLocation)[] = [];
  for (const { itemId, countedAt, batches, unitScale } of lines.filter((line) => line.countedAt.businessDate >= from)) {
    const location = { itemId, warehouseId: draft.warehouseId };
    const laterMoves = await db
      .selectFrom('stock_moves')
      .select('quantityThousandths')
      .where((builder) => builder.and(location))
      .where(sql<SqlBool>`(businessDate, hlc) > (${countedAt.businessDate}, ${countedAt.hlc})`)
      .execute();
    const item = await getMasterRecord(db, 'item', itemId);
    const foundThousandths = rescaleQuantity(sumQuantities(batches), unitScale, item.unitScale);
    const recordedThousandths = (await getStockedQuantity(db, location)) - sumQuantities(laterMoves);
    counts.push({
      ...location,
      ...countedAt,
      kind: 'count',
      isPosted: false,
      differenceThousandths: foundThousandths - recordedThousandths,
    });
  }
  return counts;
}

/**
 * The counts and opening stocks of `itemIds` from the date `from` on, in move order, by `getLocationKey`. Of merged items,
 * only those that included one of `statedItemIds`.
 */
export async function loadShelfCounts(
  db: Db,
  itemIds: string[],
  from: IsoDate,
  statedItemIds = itemIds,
): Promise<Record<string, (ShelfCount & StockLocation)[]>> {
  const counts = [
    ...(await loadPostedCounts(db, itemIds, statedItemIds, from)),
    ...(await loadDraftCounts(db, itemIds, from)),
  ];
  // The draft of a count's correction repeats that count's lines, each with the same `hlc`.
  const distinctCounts = uniqBy(counts, (count) => `${getLocationKey(count)}/${count.hlc}`);
  return groupBy(sortBy(distinctCounts, ['businessDate', 'hlc']), getLocationKey);
}
