import type { z } from 'zod';
import {
  BusinessRuleError,
  calculateCost,
  checkAmountLimit,
  decimalField,
  getBatchQuantityPath,
  getToday,
  idSchema,
  noteField,
  parseBatchEntries,
  parseStoredCost,
  subtractBatches,
  sumQuantities,
  type StockLine,
} from '../../domain';
import { definePostingCommand, getBaseCurrency, getMasterRecord, getNextHlc, postDocument } from '../shared';
import { buildStockLine, itemBatchesInputSchema, loadWarehouseBatches } from './stockLines';
import { getActiveWarehouse } from './warehouses';

const openingStockInputSchema = itemBatchesInputSchema.extend({
  id: idSchema,
  /** Of one base unit, in the base currency. It values only the quantity that the document adds. */
  cost: decimalField,
  note: noteField,
});
export type OpeningStockInput = z.input<typeof openingStockInputSchema>;

function checkOpeningValue(line: StockLine): void {
  const unitCost = parseStoredCost(line.unitCost);
  checkAmountLimit(unitCost.value, 'cost');
  checkAmountLimit(calculateCost(unitCost, sumQuantities(line.batches)), 'cost');
}

/** Sets an item's batches in one warehouse. The difference goes to opening equity. */
export const postOpeningStock = definePostingCommand({
  documentType: 'openingStock',
  permission: 'stock.manage',
  inputSchema: openingStockInputSchema,
  async run(context, input) {
    const { db, platform } = context;
    const { id, warehouseId, cost, note } = input;
    await getActiveWarehouse(db, warehouseId);
    const item = await getMasterRecord(db, 'item', input.itemId);
    const line = buildStockLine({ ...item, cost }, parseBatchEntries(item, input.batches), await getBaseCurrency(db));
    checkOpeningValue(line);
    if (subtractBatches(line.batches, await loadWarehouseBatches(context, input)).length === 0)
      throw new BusinessRuleError('openingStockUnchanged', {}, getBatchQuantityPath(0));

    const countedAt = { businessDate: getToday(platform.clock), hlc: await getNextHlc(context) };
    return postDocument(context, 'openingStock', { id, warehouseId, lines: [{ ...line, countedAt }], note });
  },
});
