import { groupBy, partition } from 'es-toolkit';
import { parseBatchRow, type Db } from '../../database';
import {
  calculateCost,
  getSellableQuantity,
  getToday,
  hasPermission,
  isTransitId,
  mergeBatches,
  sumQuantities,
  toMajorUnits,
  type BatchQuantity,
  type Item,
} from '../../domain';
import { loadStoppedLots } from '../batches';
import { defineQuery, findMasterRecord, getBaseCurrency, getKeptRecord } from '../framework';
import { loadAverageCosts } from './averageCosts';
import { hasItemHistory } from './itemLifecycle';
import { redactItemCost, sortBatchesByExpiry, type StockedItem } from './itemQueries';
import { listUncostedItemIds } from './missingCosts';
import { findUndoableConversion } from './smallerUnit';

export interface ItemDetails extends StockedItem {
  groupName: string | null;
  /** Excludes expired batches, stopped lots and goods in transit. */
  sellableThousandths: number;
  transitThousandths: number;
  /** The cost of one base unit, in major units. Null when it is unknown or the user lacks `costs.view`. */
  averageCost: string | null;
  /** Summed over all warehouses, nearest expiry first. */
  batches: BatchQuantity[];
  warehouseQuantities: { warehouseId: string; quantityThousandths: number }[];
  hasHistory: boolean;
  /** Some of its goods were counted or sold without a cost. False for a user without `costs.view`. */
  isCostMissing: boolean;
  canUndoSmallerUnit: boolean;
}

async function findAverageCost(db: Db, item: Item): Promise<string | null> {
  const averageCost = (await loadAverageCosts(db, [item.id])).get(item.id);
  return averageCost ? toMajorUnits(calculateCost(averageCost, 1000), await getBaseCurrency(db)) : item.cost;
}

export const getItemDetails = defineQuery({
  permission: 'anyUser',
  async run({ db, user, platform }, requestedId: string): Promise<ItemDetails> {
    const item = await getKeptRecord(db, 'item', requestedId);
    const itemId = item.id;
    const group = item.groupId === null ? null : await findMasterRecord(db, 'itemGroup', item.groupId);
    const batchRows = await db.selectFrom('batch_balances').selectAll().where('itemId', '=', itemId).execute();
    const [transitRows, warehouseRows] = partition(batchRows, (row) => isTransitId(row.warehouseId));
    const rowsByWarehouse = Object.entries(groupBy(warehouseRows, (row) => row.warehouseId));
    const batches = sortBatchesByExpiry(mergeBatches(batchRows.map(parseBatchRow)));
    return {
      item: redactItemCost(user, item),
      groupName: group && !group.isDeleted ? group.name : null,
      quantityThousandths: sumQuantities(batchRows),
      sellableThousandths: getSellableQuantity(
        mergeBatches(warehouseRows.map(parseBatchRow)),
        getToday(platform.clock),
        (await loadStoppedLots(db))[itemId],
      ),
      transitThousandths: sumQuantities(transitRows),
      averageCost: hasPermission(user, 'costs.view') ? await findAverageCost(db, item) : null,
      batches,
      warehouseQuantities: rowsByWarehouse.map(([warehouseId, rows]) => ({
        warehouseId,
        quantityThousandths: sumQuantities(rows),
      })),
      hasHistory: await hasItemHistory(db, itemId),
      isCostMissing: hasPermission(user, 'costs.view') && (await listUncostedItemIds(db, [itemId])).length > 0,
      canUndoSmallerUnit: (await findUndoableConversion(db, item)) !== null,
    };
  },
});
