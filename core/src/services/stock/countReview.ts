import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { loadStockAmendments, parseStockMoveRow, type Db } from '../../database';
import {
  adjustCountedBatches,
  amendMove,
  calculateCost,
  hasPermission,
  parseStoredCost,
  revertLaterMoves,
  subtractBatches,
  sumQuantities,
  type CountLine,
  type OrderedStockMove,
} from '../../domain';
import { loadBatchesByItem } from '../batches';
import { buildCursorFilter, buildSearchFilter, defineQuery, PAGE_SIZE, type Page } from '../framework';
import { loadAverageCosts } from '../items';
import {
  HAS_DRAFT_LINE,
  LINE_CHUNK_SIZE,
  listCountedItemIds,
  listUncountedStockedItemIds,
  loadDraftLines,
  requireCountDraft,
  type CountDraft,
} from './countDraft';
import { loadLaterMoves } from './countTime';
import type { StockSearch } from './itemRows';
import { buildLineChanges, type LineChange, type LineEffect } from './lineChanges';
import { selectMovesByTime } from './moveQueries';

export interface CountReview extends CountDraft {
  countedItemCount: number;
  /** The items of the count's group that have stock and were not counted. */
  uncountedItemCount: number;
  differingItemCount: number;
  /** The differences valued at the current average cost. Null for a user without `costs.view`. */
  values: { shortage: number; surplus: number } | null;
  /** The items that the count adds without a cost, in order of name. Empty for a user without `costs.view`. */
  uncostedItems: Record<'itemId' | 'itemName' | 'unitName', string>[];
}

interface EstimatedEffect extends LineEffect {
  /** True if the line adds goods that have no cost. */
  isCostMissing: boolean;
}

/** The `countAdjustment` moves of documents that were posted while `lines` were in the draft. */
async function loadAdjustments(db: Db, lines: readonly CountLine[]): Promise<OrderedStockMove[]> {
  const countTimes = lines.map(({ itemId, countedAt }) => ({ itemId, ...countedAt }));
  const rows = await selectMovesByTime(db, '=', countTimes).where('kind', '=', 'countAdjustment').execute();
  return rows.map((row) => parseStockMoveRow(row).stated);
}

/** The effects of the lines of `itemIds` that differ from the recorded stock. */
async function estimateDifferences(db: Db, warehouseId: string, itemIds: string[]): Promise<EstimatedEffect[]> {
  const lines = await loadDraftLines(db, itemIds);
  const batchesByItem = await loadBatchesByItem(db, warehouseId, itemIds);
  const getLaterMoves = await loadLaterMoves(db, warehouseId, lines);
  const adjustmentsByItem = groupBy(await loadAdjustments(db, lines), (move) => move.itemId);
  const getAmendments = await loadStockAmendments(db, itemIds);
  const averageCosts = await loadAverageCosts(db, itemIds);
  const effects = lines.map((line) => {
    const { itemId, countedAt } = line;
    const amendments = getAmendments(itemId);
    const adjustments = (adjustmentsByItem[itemId] ?? []).map((move) => amendMove(move, amendments));
    const countedBatches = adjustCountedBatches({ ...countedAt, warehouseId }, line.batches, adjustments);
    const recordedBatches = revertLaterMoves(batchesByItem.get(itemId) ?? [], getLaterMoves(itemId));
    const batchChanges = subtractBatches(countedBatches, recordedBatches);
    const changeThousandths = sumQuantities(batchChanges);
    const unitCost = averageCosts.get(itemId) ?? parseStoredCost(line.unitCost);
    const isCostMissing =
      changeThousandths > 0 && unitCost.value === 0 && !amendments.some(({ kind }) => kind === 'cost');
    return { line, batchChanges, isCostMissing, value: calculateCost(unitCost, changeThousandths) };
  });
  return effects.filter(({ batchChanges }) => batchChanges.length > 0);
}

/** The totals of the differences that posting the draft would book. */
export const getCountReview = defineQuery({
  permission: 'stock.manage',
  usesSnapshot: true,
  async run(context): Promise<CountReview> {
    const { db, user } = context;
    const draft = await requireCountDraft(db);
    const countedItemIds = await listCountedItemIds(db);
    let differingItemCount = 0;
    const values = { shortage: 0, surplus: 0 };
    const uncostedItems: CountReview['uncostedItems'] = [];
    for (const itemIds of chunk(countedItemIds, LINE_CHUNK_SIZE)) {
      const effects = await estimateDifferences(db, draft.warehouseId, itemIds);
      for (const { value, line, isCostMissing } of effects) {
        if (isCostMissing)
          uncostedItems.push({ itemId: line.itemId, itemName: line.itemName, unitName: line.unitName ?? '' });
        if (value < 0) values.shortage -= value;
        else values.surplus += value;
      }
      differingItemCount += effects.length;
    }
    return {
      ...draft,
      countedItemCount: countedItemIds.length,
      uncountedItemCount: (await listUncountedStockedItemIds(db, draft)).length,
      differingItemCount,
      values: hasPermission(user, 'costs.view') ? values : null,
      uncostedItems: hasPermission(user, 'costs.view') ? uncostedItems : [],
    };
  },
});

/** Differences are calculated in TypeScript, so a page takes whole chunks of lines until it has `PAGE_SIZE` rows. */
export const listCountDifferences = defineQuery({
  permission: 'stock.manage',
  usesSnapshot: true,
  async run(context, { searchText, cursor = null }: StockSearch): Promise<Page<LineChange>> {
    const { db } = context;
    const { warehouseId } = await requireCountDraft(db);
    const effects: LineEffect[] = [];
    let nextCursor = cursor;
    do {
      const rows = await db
        .selectFrom('items')
        .select(['id', 'searchText'])
        .where(buildSearchFilter('searchText', searchText))
        .where(HAS_DRAFT_LINE)
        .where(buildCursorFilter(['searchText', 'id'], '>', nextCursor))
        .orderBy('searchText')
        .orderBy('id')
        .limit(sql.lit(LINE_CHUNK_SIZE))
        .execute();
      const itemIds = rows.map((row) => row.id);
      effects.push(...(await estimateDifferences(db, warehouseId, itemIds)));
      const lastRow = rows[LINE_CHUNK_SIZE - 1];
      nextCursor = lastRow ? [lastRow.searchText, lastRow.id] : null;
    } while (nextCursor && effects.length < PAGE_SIZE);
    return { rows: await buildLineChanges(context, effects), nextCursor };
  },
});
