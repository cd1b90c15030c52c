import { z } from 'zod';
import {
  batchEntryField,
  BusinessRuleError,
  idSchema,
  mergeBatches,
  toStoredCost,
  type BatchQuantity,
  type Currency,
  type DocumentOf,
  type Item,
  type StockDocumentType,
  type StockLine,
} from '../../domain';
import { loadBatchesByItem } from '../batches';
import { defineQuery, getMasterRecord, getVisibleDocument, type ServiceContext } from '../framework';
import { redactItemCost, sortBatchesByExpiry, restateDocument } from '../items';
import { loadResendableBatches } from './transitRules';

/** The entered quantities of one item's batches in one warehouse. */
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
    unitName: item.units[0].name,
    unitScale: item.unitScale,
    batches: mergeBatches(batches),
    unitCost: toStoredCost(item.cost, baseCurrency),
  };
}

export async function getStockDocument<Type extends StockDocumentType>(
  context: ServiceContext,
  id: string,
  type: Type,
): Promise<DocumentOf<Type>> {
  const { document } = await getVisibleDocument(context, id, [type]);
  return restateDocument(context.db, document);
}

export async function loadWarehouseBatches(
  { db }: ServiceContext,
  { itemId, warehouseId }: ItemLocation,
): Promise<BatchQuantity[]> {
  return sortBatchesByExpiry((await loadBatchesByItem(db, warehouseId, [itemId])).get(itemId) ?? []);
}

export async function loadWarehouseStock(context: ServiceContext, location: ItemLocation): Promise<WarehouseStock> {
  const item = await getMasterRecord(context.db, 'item', location.itemId);
  const getResendableBatches = await loadResendableBatches(context, location.warehouseId);
  const batches = mergeBatches([...(await loadWarehouseBatches(context, location)), ...getResendableBatches(item.id)]);
  return { item: redactItemCost(context.user, item), batches };
}

export const getWarehouseStock = defineQuery({ permission: 'stock.manage', run: loadWarehouseStock });
