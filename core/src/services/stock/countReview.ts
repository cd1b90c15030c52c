import { sortBy, sum } from 'es-toolkit';
import { parseItemBalanceRow, toSqlList, type Db } from '../../database';
import {
  calculateCost,
  hasPermission,
  negate,
  parseStoredCost,
  revertLaterMoves,
  subtractBatches,
  sumQuantities,
  type CountLine,
} from '../../domain';
import { defineQuery, loadBatchesByItem } from '../shared';
import { listDraftLines, listUncountedStockedItemIds, requireCountDraft, type CountDraft } from './countDraft';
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

async function estimateEffects(db: Db, warehouseId: string, lines: CountLine[]): Promise<LineEffect[]> {
  const itemIds = lines.map((line) => line.itemId);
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
  async run(context): Promise<CountReview> {
    const { db, user } = context;
    const draft = await requireCountDraft(db);
    const lines = sortBy(await listDraftLines(db), ['itemName']);
    const effects = (await estimateEffects(db, draft.warehouseId, lines)).filter(
      ({ batchChanges }) => batchChanges.length > 0,
    );
    const values = {
      shortage: negate(sum(effects.map(({ value }) => Math.min(value, 0)))),
      surplus: sum(effects.map(({ value }) => Math.max(value, 0))),
    };
    return {
      ...draft,
      countedItemCount: lines.length,
      uncountedItemCount: (await listUncountedStockedItemIds(db, draft)).length,
      differences: await buildLineChanges(context, effects),
      values: hasPermission(user, 'costs.view') ? values : null,
    };
  },
});
