import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../database';
import {
  calculateCost,
  hasPermission,
  parseStoredCost,
  revertLaterMoves,
  subtractBatches,
  sumQuantities,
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

export interface CountReview extends CountDraft {
  countedItemCount: number;
  /** The items of the count's group that have stock and were not counted. */
  uncountedItemCount: number;
  differingItemCount: number;
  /** The differences valued at the current average cost. Null for a user without `costs.view`. */
  values: { shortage: number; surplus: number } | null;
}

/** The effects of the lines of `itemIds` that differ from the recorded stock. */
async function estimateDifferences(db: Db, warehouseId: string, itemIds: string[]): Promise<LineEffect[]> {
  const lines = await loadDraftLines(db, itemIds);
  const batchesByItem = await loadBatchesByItem(db, warehouseId, itemIds);
  const getLaterMoves = await loadLaterMoves(db, warehouseId, lines);
  const averageCosts = await loadAverageCosts(db, itemIds);
  const effects = lines.map((line) => {
    const recordedBatches = revertLaterMoves(batchesByItem.get(line.itemId) ?? [], getLaterMoves(line.itemId));
    const batchChanges = subtractBatches(line.batches, recordedBatches);
    const unitCost = averageCosts.get(line.itemId) ?? parseStoredCost(line.unitCost);
    return { line, batchChanges, value: calculateCost(unitCost, sumQuantities(batchChanges)) };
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
    for (const itemIds of chunk(countedItemIds, LINE_CHUNK_SIZE)) {
      const effects = await estimateDifferences(db, draft.warehouseId, itemIds);
      for (const { value } of effects) {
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
