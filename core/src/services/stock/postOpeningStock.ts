import type { z } from 'zod';
import {
  BusinessRuleError,
  calculateCost,
  checkAmountLimit,
  decimalField,
  fromStoredCost,
  getBatchQuantityPath,
  getToday,
  hasPermission,
  idSchema,
  noteField,
  parseBatchEntries,
  parseStoredCost,
  subtractBatches,
  sumQuantities,
  type BatchQuantity,
  type CountLine,
  type MoveTime,
  type StockLine,
} from '../../domain';
import {
  definePostingCommand,
  defineQuery,
  findOriginal,
  getBaseCurrency,
  getMasterRecord,
  getNextHlc,
  postDocument,
  type CommandContext,
  type ServiceContext,
} from '../framework';
import { getActiveWarehouse } from '../warehouses';
import { moveLinesToOpenPeriod } from './countTime';
import {
  buildStockLine,
  getStockDocument,
  itemBatchesInputSchema,
  loadWarehouseBatches,
  loadWarehouseStock,
  type WarehouseStock,
} from './stockLines';

const openingStockInputSchema = itemBatchesInputSchema.extend({
  id: idSchema,
  /** The cost of one base unit, in the base currency. It values only the quantity that the document adds. */
  cost: decimalField,
  note: noteField,
});
export type OpeningStockInput = z.input<typeof openingStockInputSchema>;

export interface OpeningSource extends Pick<OpeningStockInput, 'itemId' | 'warehouseId'> {
  /** An opening stock to correct. */
  sourceDocumentId?: string;
}

async function findSourceLine(context: ServiceContext, source: OpeningSource): Promise<CountLine | undefined> {
  if (!source.sourceDocumentId) return undefined;
  const { lines } = await getStockDocument(context, source.sourceDocumentId, 'openingStock');
  return lines.find(({ itemId }) => itemId === source.itemId);
}

function checkOpeningValue(line: StockLine): void {
  const unitCost = parseStoredCost(line.unitCost);
  checkAmountLimit(unitCost.value, 'cost');
  checkAmountLimit(calculateCost(unitCost, sumQuantities(line.batches)), 'cost');
}

/** A correction keeps the original's time, so that later sales are costed from it. */
async function resolveOpeningTime(context: CommandContext, input: OpeningSource, line: StockLine): Promise<MoveTime> {
  const original = findOriginal(context, ['openingStock']);
  if (original?.lines[1]) throw new BusinessRuleError('notCorrectable');
  if (original?.lines[0]) return original.lines[0].countedAt;
  if (subtractBatches(line.batches, await loadWarehouseBatches(context, input)).length === 0)
    throw new BusinessRuleError('openingStockUnchanged', {}, getBatchQuantityPath(0));
  return { businessDate: getToday(context.platform.clock), hlc: await getNextHlc(context) };
}

/** Sets an item's batches in one warehouse. The difference goes to opening equity. */
export const postOpeningStock = definePostingCommand({
  documentType: 'openingStock',
  permission: 'stock.manage',
  inputSchema: openingStockInputSchema,
  async run(context, input) {
    const { db } = context;
    const { id, warehouseId, cost, note } = input;
    await getActiveWarehouse(db, warehouseId);
    const item = await getMasterRecord(db, 'item', input.itemId);
    const line = buildStockLine({ ...item, cost }, parseBatchEntries(item, input.batches), await getBaseCurrency(db));
    checkOpeningValue(line);
    const countedAt = await resolveOpeningTime(context, input, line);
    const lines = await moveLinesToOpenPeriod(context, warehouseId, [{ ...line, countedAt }]);
    return postDocument(context, 'openingStock', { id, warehouseId, lines, note });
  },
});

export interface OpeningDefaults {
  stock: WarehouseStock;
  batches: BatchQuantity[];
  /** Blank for a user without `costs.view`. */
  cost: string;
}

/** The initial content of the form: the item's current batches and cost, or those of the document to correct. */
export const getOpeningDefaults = defineQuery({
  permission: 'stock.manage',
  async run(context, source: OpeningSource): Promise<OpeningDefaults> {
    const stock = await loadWarehouseStock(context, source);
    const line = await findSourceLine(context, source);
    if (!line) return { stock, batches: stock.batches, cost: stock.item.cost ?? '' };
    const cost = fromStoredCost(line.unitCost, await getBaseCurrency(context.db));
    return { stock, batches: line.batches, cost: hasPermission(context.user, 'costs.view') ? cost : '' };
  },
});
