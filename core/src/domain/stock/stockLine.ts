import { z } from 'zod';
import { batchQuantitySchema } from '../batches';
import type { StockMove, StockMoveKind } from '../ledger';
import { unitScaleSchema } from '../masterData';
import { idSchema, parseStoredCost, unitCostSchema } from '../values';

export const stockLineSchema = z.object({
  itemId: idSchema,
  itemName: z.string(),
  /** The base unit. Lines of schema version 2 have none. */
  unitName: z.string().optional(),
  unitScale: unitScaleSchema,
  batches: z.array(batchQuantitySchema),
  /** The cost of opening stock. In other documents, the cost that applies if the item has no average cost. */
  unitCost: unitCostSchema,
});
export type StockLine = z.infer<typeof stockLineSchema>;

export function buildBatchMoves(
  lines: StockLine[],
  kind: StockMoveKind,
  warehouseId: string,
  sign: 1 | -1,
): StockMove[] {
  return lines.flatMap(({ itemId, batches, unitCost, unitScale }) =>
    batches.map((batch) => ({
      ...batch,
      kind,
      itemId,
      warehouseId,
      unitScale,
      quantityThousandths: sign * batch.quantityThousandths,
      unitCost: parseStoredCost(unitCost),
    })),
  );
}

export function buildTransferMoves(lines: StockLine[], sourceId: string, targetId: string): StockMove[] {
  return [...buildBatchMoves(lines, 'transfer', sourceId, -1), ...buildBatchMoves(lines, 'transfer', targetId, 1)];
}
