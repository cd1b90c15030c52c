import { z } from 'zod';
import {
  batchEntryField,
  BusinessRuleError,
  idSchema,
  mergeBatches,
  toStoredCost,
  type BatchQuantity,
  type Currency,
  type Item,
  type StockLine,
} from '../../domain';
import { redactItemCost } from '../items';
import { defineQuery, getMasterRecord, loadBatchesByItem, type ServiceContext } from '../shared';

/** The typed quantities of one item's batches in one warehouse. */
export const itemBatchesInputSchema = z.object({
  itemId: idSchema,
  warehouseId: idSchema,
  batches: z.array(batchEntryField),
});
export type ItemBatchesInput = z.input<typeof itemBatchesInputSchema>;
export type ItemLocation = Pick<ItemBatchesInput, 'itemId' | 'warehouseId'>;

export interface WarehouseStock {
  item: Item;
  batches: BatchQuantity[];
}

export function buildStockLine(item: Item, batches: readonly BatchQuantity[], baseCurrency: Currency): StockLine {
  if (item.isService) throw new BusinessRuleError('serviceHasNoStock', { itemName: item.name });
  return {
    itemId: item.id,
    itemName: item.name,
    batches: mergeBatches(batches),
    unitCost: toStoredCost(item.cost, baseCurrency),
  };
}

export async function loadWarehouseBatches(
  { db }: ServiceContext,
  { itemId, warehouseId }: ItemLocation,
): Promise<BatchQuantity[]> {
  return (await loadBatchesByItem(db, warehouseId, [itemId])).get(itemId) ?? [];
}

export async function loadWarehouseStock(context: ServiceContext, location: ItemLocation): Promise<WarehouseStock> {
  const item = await getMasterRecord(context.db, 'item', location.itemId);
  return { item: redactItemCost(context.user, item), batches: await loadWarehouseBatches(context, location) };
}

export const getWarehouseStock = defineQuery({ permission: 'stock.manage', run: loadWarehouseStock });
