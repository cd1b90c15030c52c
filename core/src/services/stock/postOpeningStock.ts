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
  type MoveTime,
  type StockLine,
} from '../../domain';
import {
  definePostingCommand,
  getBaseCurrency,
  getMasterRecord,
  getNextHlc,
  postDocument,
  type CommandContext,
} from '../shared';
import { moveLinesToOpenPeriod } from './countTime';
import { buildStockLine, getVoidedDocument, itemBatchesInputSchema, loadWarehouseBatches } from './stockLines';
import { getActiveWarehouse } from './warehouses';

const openingStockInputSchema = itemBatchesInputSchema.extend({
  id: idSchema,
  /** Of one base unit, in the base currency. It values only the quantity that the document adds. */
  cost: decimalField,
  note: noteField,
  /** A voided opening stock. The new one takes effect at the same time, so later sales are costed from it. */
  sourceDocumentId: idSchema.optional(),
});
export type OpeningStockInput = z.input<typeof openingStockInputSchema>;

function checkOpeningValue(line: StockLine): void {
  const unitCost = parseStoredCost(line.unitCost);
  checkAmountLimit(unitCost.value, 'cost');
  checkAmountLimit(calculateCost(unitCost, sumQuantities(line.batches)), 'cost');
}

async function resolveOpeningTime(
  context: CommandContext,
  input: z.output<typeof openingStockInputSchema>,
  line: StockLine,
): Promise<MoveTime> {
  if (input.sourceDocumentId) {
    const source = await getVoidedDocument(context, input.sourceDocumentId, 'openingStock');
    const sourceLine = source.lines.find(({ itemId }) => itemId === line.itemId);
    if (sourceLine) return sourceLine.countedAt;
  }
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
