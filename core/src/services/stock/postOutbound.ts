import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import {
  batchQuantitySchema,
  BusinessRuleError,
  getBatchQuantity,
  idSchema,
  MAX_STOCK_LINE_COUNT,
  mergeBatches,
  noteField,
  writeOffReasonSchema,
  type StockLine,
} from '../../domain';
import { loadBatchesByItem } from '../batches';
import {
  definePostingCommand,
  findOriginal,
  getBaseCurrency,
  loadMasterRecords,
  postDocument,
  type ServiceContext,
} from '../framework';
import { getActiveWarehouse } from '../warehouses';
import {
  convertLineBatches,
  followLineMerges,
  isCountedSinceOriginal,
  requireBatchQuantity,
  sumItemBatches,
} from './outboundLines';
import { buildStockLine } from './stockLines';
import { loadResendableBatches, needsReceipt, requireCompatibleReceipt } from './transitRules';

const outboundLineSchema = z.object({
  itemId: idSchema,
  /** The unit of `batches`. Defaults to the base unit. */
  unitName: z.string().optional(),
  batches: z.array(batchQuantitySchema.extend({ quantityThousandths: z.int().positive('mustBePositive') })).min(1),
});

const outboundInputSchema = z.object({
  id: idSchema,
  warehouseId: idSchema,
  lines: z.array(outboundLineSchema).min(1, 'stockLinesRequired').max(MAX_STOCK_LINE_COUNT, 'tooManyStockLines'),
  note: noteField,
});
export type OutboundInput = z.input<typeof outboundInputSchema>;

/** Merges the input into one line per item. Refuses a quantity above the stock of its batch, and above the original's. */
async function resolveLines(context: ServiceContext, { warehouseId, lines }: OutboundInput): Promise<StockLine[]> {
  const { db } = context;
  const original = findOriginal(context, ['stockTransfer', 'writeOff']);
  const originalLines = original?.warehouseId === warehouseId ? original.lines : [];
  await getActiveWarehouse(db, warehouseId);
  const linesByItem = groupBy(await followLineMerges(db, lines), (line) => line.itemId);
  const getItem = await loadMasterRecords(db, 'item', Object.keys(linesByItem));
  const batchesByItem = await loadBatchesByItem(db, warehouseId, Object.keys(linesByItem));
  const getResendableBatches = await loadResendableBatches(context, warehouseId);
  const baseCurrency = await getBaseCurrency(db);
  const stockLines: StockLine[] = [];
  for (const [itemId, itemLines] of Object.entries(linesByItem)) {
    const batches = mergeBatches([...(batchesByItem.get(itemId) ?? []), ...getResendableBatches(itemId)]);
    const stock = { item: getItem(itemId), batches };
    const line = buildStockLine(
      stock.item,
      itemLines.flatMap((itemLine) => convertLineBatches(stock.item, itemLine)),
      baseCurrency,
    );
    stockLines.push(line);
    if (await isCountedSinceOriginal(context, { itemId, warehouseId })) continue;
    const originalBatches = sumItemBatches(originalLines, itemId);
    for (const batch of line.batches) {
      if (batch.quantityThousandths > getBatchQuantity(originalBatches, batch)) requireBatchQuantity(stock, batch);
    }
  }
  return stockLines;
}

export const postStockTransfer = definePostingCommand({
  documentType: 'stockTransfer',
  permission: 'stock.manage',
  inputSchema: outboundInputSchema.extend({ targetWarehouseId: idSchema }),
  async run(context, input) {
    if (input.targetWarehouseId === input.warehouseId)
      throw new BusinessRuleError('sameWarehouse', {}, 'targetWarehouseId');
    await getActiveWarehouse(context.db, input.targetWarehouseId, 'targetWarehouseId');
    const transfer = await postDocument(context, 'stockTransfer', {
      ...input,
      lines: await resolveLines(context, input),
      ...((await needsReceipt(context, input)) && { needsReceipt: true }),
    });
    await requireCompatibleReceipt(context, transfer);
    return transfer;
  },
});

export const postWriteOff = definePostingCommand({
  documentType: 'writeOff',
  permission: 'stock.manage',
  inputSchema: outboundInputSchema.extend({ reason: writeOffReasonSchema }),
  async run(context, input) {
    if (input.reason === 'other' && input.note === '') throw new BusinessRuleError('required', {}, 'note');
    return postDocument(context, 'writeOff', { ...input, lines: await resolveLines(context, input) });
  },
});
