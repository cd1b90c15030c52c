import { compact } from 'es-toolkit';
import { z } from 'zod';
import { UNTRACKED_BATCH, sumQuantities } from '../batches';
import {
  buildEventKey,
  documentHeaderSchema,
  getFirstVersionId,
  moveTimeSchema,
  type DocumentSummary,
  type EffectsByType,
  type StockMove,
} from '../ledger';
import { idSchema, parseStoredCost } from '../values';
import { buildBatchMoves, buildTransferMoves, stockLineSchema, type StockLine } from './stockLine';
import { buildReceiptMoves, getTransitId, transferReceiptSchema } from './transit';

export const MAX_STOCK_LINE_COUNT = 2000;

/** Unlisted batches are counted as zero. */
export const countLineSchema = stockLineSchema.extend({
  countedAt: moveTimeSchema,
  /** The items that the device knew to be merged into this one. The count leaves the stock of any other as it is. */
  mergedItemIds: z.array(idSchema).optional(),
});
export type CountLine = z.infer<typeof countLineSchema>;

export const writeOffReasonSchema = z.enum(['expired', 'damaged', 'lost', 'shopUse', 'other'], 'required');

const stockBodySchema = documentHeaderSchema.extend({
  warehouseId: idSchema,
  lines: z.array(stockLineSchema),
  note: z.string(),
});
const countSchema = stockBodySchema.extend({ lines: z.array(countLineSchema) });

export const stockDocumentSchemas = [
  countSchema.extend({ type: z.literal('openingStock') }),
  countSchema.extend({
    type: z.literal('stockCount'),
    /** In the later documents of a count that exceeds `MAX_STOCK_LINE_COUNT`. */
    firstPartId: idSchema.optional(),
  }),
  stockBodySchema.extend({
    type: z.literal('stockTransfer'),
    targetWarehouseId: idSchema,
    /** True if the goods reach the target only with a `transferReceipt`. */
    needsReceipt: z.boolean().optional(),
  }),
  transferReceiptSchema,
  stockBodySchema.extend({ type: z.literal('writeOff'), reason: writeOffReasonSchema }),
] as const;

export type StockDocument = z.infer<(typeof stockDocumentSchemas)[number]>;
export type StockDocumentType = StockDocument['type'];
export const STOCK_DOCUMENT_TYPES: StockDocumentType[] = stockDocumentSchemas.map((schema) => schema.shape.type.value);

const TITLE_ITEM_COUNT = 2;

export function buildItemsSummary({ lines }: { lines: { itemName: string }[] }): DocumentSummary {
  const itemNames = lines.slice(0, TITLE_ITEM_COUNT).map((line) => line.itemName);
  return { title: itemNames.join(' · ') + (lines.length > TITLE_ITEM_COUNT ? ' …' : '') };
}

export function buildOpeningLineKey(warehouseId: string, { itemName, batches }: StockLine): string {
  return buildEventKey('openingStock', warehouseId, itemName, sumQuantities(batches));
}

function buildCountMoves(count: z.infer<typeof countSchema>, kind: 'count' | 'opening'): StockMove[] {
  return count.lines.map((line) => ({
    ...UNTRACKED_BATCH,
    kind,
    itemId: line.itemId,
    warehouseId: count.warehouseId,
    quantityThousandths: 0,
    unitCost: parseStoredCost(line.unitCost),
    unitScale: line.unitScale,
    countedBatches: line.batches,
    countedAt: line.countedAt,
    mergedItemIds: line.mergedItemIds,
  }));
}

export const stockDocumentEffects: EffectsByType<StockDocument> = {
  openingStock: {
    buildSummary: buildItemsSummary,
    buildStockMoves: (count) => buildCountMoves(count, 'opening'),
    buildEventKeys: ({ warehouseId, lines }) => lines.map((line) => buildOpeningLineKey(warehouseId, line)),
  },
  stockCount: {
    buildSummary: (count) => ({ ...buildItemsSummary(count), companionIds: compact([count.firstPartId]) }),
    buildStockMoves: (count) => buildCountMoves(count, 'count'),
  },
  stockTransfer: {
    buildSummary: buildItemsSummary,
    buildStockMoves: (transfer) => {
      const { lines, warehouseId, targetWarehouseId, needsReceipt } = transfer;
      const destinationId = needsReceipt ? getTransitId(getFirstVersionId(transfer)) : targetWarehouseId;
      return buildTransferMoves(lines, warehouseId, destinationId);
    },
  },
  transferReceipt: {
    buildSummary: (receipt) => ({ ...buildItemsSummary(receipt), referenceId: receipt.transfer.id }),
    buildStockMoves: buildReceiptMoves,
  },
  writeOff: {
    buildSummary: buildItemsSummary,
    buildStockMoves: ({ lines, warehouseId }) => buildBatchMoves(lines, 'writeOff', warehouseId, -1),
  },
};
