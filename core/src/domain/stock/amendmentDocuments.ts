import { z } from 'zod';
import { batchIdentitySchema, isTrackedBatch, UNTRACKED_BATCH, type BatchIdentity } from '../batches';
import {
  documentHeaderSchema,
  moveTimeSchema,
  type EffectsByType,
  type StockAmendment,
  type StockMove,
} from '../ledger';
import { unitScaleSchema } from '../masterData';
import {
  costAmountSchema,
  counterSchema,
  dateSchema,
  idSchema,
  parseStoredCost,
  thousandthsSchema,
  unitCostSchema,
  ZERO_COST,
} from '../values';
import { buildItemsSummary } from './stockDocuments';

// These documents change how an item's earlier moves are read. The documents of those moves stay as they are.

const itemFields = { itemId: idSchema, itemName: z.string(), unitName: z.string(), unitScale: unitScaleSchema };

const batchCorrectionSchema = documentHeaderSchema.extend({
  type: z.literal('batchCorrection'),
  ...itemFields,
  oldBatch: batchIdentitySchema,
  newBatch: batchIdentitySchema,
  /** What each warehouse held of the batch. */
  stock: z.array(z.object({ warehouseId: idSchema, quantityThousandths: thousandthsSchema })),
});
type BatchCorrection = z.infer<typeof batchCorrectionSchema>;

const costLineSchema = z.object({
  ...itemFields,
  unitCost: unitCostSchema,
  /** The corrected average cost at the end of a locked period. The stock is revalued to it on the first open date. */
  revaluation: z
    .object({ time: moveTimeSchema, value: costAmountSchema, quantityThousandths: thousandthsSchema.positive() })
    .optional(),
});
export type CostCorrectionLine = z.infer<typeof costLineSchema>;

const costCorrectionSchema = documentHeaderSchema.extend({
  type: z.literal('costCorrection'),
  lines: z.array(costLineSchema),
  /** False if only missing costs are set. */
  replacesEnteredCost: z.boolean(),
  lockedThrough: dateSchema.nullable(),
});
type CostCorrection = z.infer<typeof costCorrectionSchema>;

const unitConversionSchema = documentHeaderSchema.extend({
  type: z.literal('unitConversion'),
  ...itemFields,
  unitScale: counterSchema.min(1),
  /** The base unit before the conversion. `unitName` and `unitScale` are those after it. */
  oldUnit: z.object({ id: idSchema, name: z.string(), unitScale: counterSchema.min(1) }),
  /** The stock before the conversion, in `oldUnit`. */
  quantityThousandths: thousandthsSchema,
});

export const amendmentDocumentSchemas = [batchCorrectionSchema, costCorrectionSchema, unitConversionSchema] as const;

export type AmendmentDocument = z.infer<(typeof amendmentDocumentSchemas)[number]>;
export const AMENDMENT_DOCUMENT_TYPES = amendmentDocumentSchemas.map((schema) => schema.shape.type.value);

/** With a fixed key order, so that the stored JSON is equal on every device. */
function copyBatch({ lotNumber, expiryDate }: BatchIdentity): BatchIdentity {
  return { lotNumber, expiryDate };
}

function buildBatchAmendments({ itemId, hlc, oldBatch, newBatch }: BatchCorrection): StockAmendment[] {
  if (!isTrackedBatch(oldBatch)) return [];
  return [{ kind: 'batch', itemId, hlc, oldBatch: copyBatch(oldBatch), newBatch: copyBatch(newBatch) }];
}

/** Stock without a lot or an expiry is moved, not renamed: its earlier sales need not have been of the new lot. */
function buildRelabelMoves({ itemId, unitScale, oldBatch, newBatch, stock }: BatchCorrection): StockMove[] {
  if (isTrackedBatch(oldBatch)) return [];
  return stock.flatMap(({ warehouseId, quantityThousandths }) => {
    const fields = { kind: 'batchCorrection', itemId, warehouseId, unitScale, unitCost: ZERO_COST } as const;
    // The new batch comes first, so that it supplies what an offline device has sold of the old one.
    return [
      { ...fields, ...newBatch, quantityThousandths },
      { ...fields, ...oldBatch, quantityThousandths: -quantityThousandths },
    ];
  });
}

export function buildCostAmendments(
  correction: Pick<CostCorrection, 'hlc' | 'lines' | 'replacesEnteredCost' | 'lockedThrough'>,
): StockAmendment[] {
  const { hlc, lines, replacesEnteredCost, lockedThrough } = correction;
  return lines.map(({ itemId, unitCost, unitScale }) => ({
    kind: 'cost',
    itemId,
    hlc,
    unitCost: parseStoredCost(unitCost),
    unitScale,
    replacesEnteredCost,
    lockedThrough,
  }));
}

function buildRevaluationMoves({ lines }: CostCorrection): StockMove[] {
  return lines.flatMap(({ itemId, unitScale, revaluation }): StockMove[] => {
    if (!revaluation) return [];
    const { time, ...unitCost } = revaluation;
    const fields = { kind: 'costCorrection', itemId, warehouseId: '', quantityThousandths: 0 } as const;
    return [{ ...fields, ...UNTRACKED_BATCH, unitCost, unitScale, countedAt: time }];
  });
}

export const amendmentDocumentEffects: EffectsByType<AmendmentDocument> = {
  batchCorrection: {
    buildSummary: ({ itemName }) => ({ title: itemName }),
    buildStockAmendments: buildBatchAmendments,
    buildStockMoves: buildRelabelMoves,
  },
  costCorrection: {
    buildSummary: buildItemsSummary,
    buildStockAmendments: buildCostAmendments,
    buildStockMoves: buildRevaluationMoves,
  },
  unitConversion: {
    buildSummary: ({ itemName }) => ({ title: itemName }),
    buildStockAmendments: ({ itemId, hlc, unitScale }) => [{ kind: 'unit', itemId, hlc, unitScale }],
  },
};
