import { chunk } from 'es-toolkit';
import { parseItemBalanceRow, toSqlList, type Db } from '../../database';
import {
  calculateCost,
  hasPermission,
  parseStoredCost,
  revertLaterMoves,
  subtractBatches,
  sumQuantities,
} from '../../domain';
import { defineQuery, loadBatchesByItem } from '../shared';
import {
  LINE_CHUNK_SIZE,
  listCountedItemIds,
  listUncountedStockedItemIds,
  loadDraftLines,
  requireCountDraft,
  type CountDraft,
} from './countDraft';
import { loadLaterMoves } from './countTime';
import { buildLineChanges, type LineChange, type LineEffect } from './lineChanges';

export interface CountReview extends CountDraft {
  countedItemCount: number;
  /** The items of the count's group that have stock and were not counted. */
  uncountedItemCount: number;
  differences: LineChange[];
  /** At the current average cost. Null for a user without `costs.view`. */
  values: { shortage: number; surplus: number } | null;
}

async function estimateEffects(db: Db, warehouseId: string, itemIds: string[]): Promise<LineEffect[]> {
  const lines = await loadDraftLines(db, itemIds);
  const batchesByItem = await loadBatchesByItem(db, warehouseId, itemIds);
  const getLaterMoves = await loadLaterMoves(db, warehouseId, lines);
  const balances = await db.selectFrom('item_balances').selectAll().where('itemId', 'in', toSqlList(itemIds)).execute();
  const averageCosts = new Map(balances.map((row) => [row.itemId, parseItemBalanceRow(row).averageCost]));
  return lines.map((line) => {
    const recordedBatches = revertLaterMoves(batchesByItem.get(line.itemId) ?? [], getLaterMoves(line.itemId));
    const batchChanges = subtractBatches(line.batches, recordedBatches);
    const unitCost = averageCosts.get(line.itemId) ?? parseStoredCost(line.unitCost);
    return { line, batchChanges, value: calculateCost(unitCost, sumQuantities(batchChanges)) };
  });
}

/** What posting the draft would change. */
export const getCountReview = defineQuery({
  permission: 'stock.manage',
  usesSnapshot: true,
  async run(context): Promise<CountReview> {
    const { db, user } = context;
    const draft = await requireCountDraft(db);
    const countedItemIds = await listCountedItemIds(db);
    const differences: LineChange[] = [];
    const values = { shortage: 0, surplus: 0 };
    for (const itemIds of chunk(countedItemIds, LINE_CHUNK_SIZE)) {
      const effects = (await estimateEffects(db, draft.warehouseId, itemIds)).filter(
        ({ batchChanges }) => batchChanges.length > 0,
      );
      for (const { value } of effects) values[value < 0 ? 'shortage' : 'surplus'] += Math.abs(value);
      differences.push(...(await buildLineChanges(context, effects)));
    }
    return {
      ...draft,
      countedItemCount: countedItemIds.length,
      uncountedItemCount: (await listUncountedStockedItemIds(db, draft)).length,
      differences,
      values: hasPermission(user, 'costs.view') ? values : null,
    };
  },
});
