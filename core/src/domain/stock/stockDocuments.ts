import { z } from 'zod';
import { documentHeaderSchema, type EffectsByType } from '../ledger';
import { dateSchema, decimalSchema, idSchema } from '../values';
import { batchQuantitySchema, UNTRACKED_BATCH } from './batch';
import type { StockMove } from './stockMove';
import { parseStoredCost } from './unitCost';

const countLineSchema = z.object({
  itemId: idSchema,
  itemName: z.string(),
  /** Unlisted batches are counted as zero. */
  batches: z.array(batchQuantitySchema),
  countedAt: z.object({ businessDate: dateSchema, hlc: z.int() }),
  /** Minor units per base unit: the cost of opening stock, or the fallback cost of a count. */
  unitCost: decimalSchema,
});
export type CountLine = z.infer<typeof countLineSchema>;

const countSchema = documentHeaderSchema.extend({
  warehouseId: idSchema,
  lines: z.array(countLineSchema),
  note: z.string(),
});

export const stockDocumentSchemas = [
  countSchema.extend({ type: z.literal('openingStock') }),
  countSchema.extend({ type: z.literal('stockCount') }),
] as const;

function buildCountMoves(count: z.infer<typeof countSchema>, kind: 'count' | 'opening'): StockMove[] {
  return count.lines.map((line) => ({
    ...UNTRACKED_BATCH,
    kind,
    itemId: line.itemId,
    warehouseId: count.warehouseId,
    quantityThousandths: 0,
    unitCost: parseStoredCost(line.unitCost),
    countedBatches: line.batches,
    countedAt: line.countedAt,
  }));
}

export const stockDocumentEffects: EffectsByType<z.infer<(typeof stockDocumentSchemas)[number]>> = {
  openingStock: { numberLetter: 'O', isVoidable: true, buildStockMoves: (count) => buildCountMoves(count, 'opening') },
  stockCount: { numberLetter: 'C', isVoidable: true, buildStockMoves: (count) => buildCountMoves(count, 'count') },
};
