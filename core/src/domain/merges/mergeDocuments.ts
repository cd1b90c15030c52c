import { z } from 'zod';
import { UNTRACKED_BATCH } from '../batches';
import { documentHeaderSchema, type DocumentSummary, type EffectsByType, type StockMove } from '../ledger';
import { partySchema } from '../masterData';
import { counterSchema, idSchema, rateSchema, ZERO_COST } from '../values';

// A merge says that `source` is a duplicate of `target`. Whatever names `source` is then projected under `target`.

const recordLinkSchema = z.object({ id: idSchema, name: z.string() });

export const CONTACT_FIELDS = ['phone', 'address', 'taxNumber'] as const;

const partyMergeSchema = documentHeaderSchema.extend({
  type: z.literal('partyMerge'),
  source: recordLinkSchema,
  target: recordLinkSchema,
  /** The details that `target` lacked and took from `source`. */
  copiedFields: partySchema.pick({ phone: true, address: true, taxNumber: true }).partial(),
});

const mergedItemSchema = recordLinkSchema.extend({ unitName: z.string(), unitScale: counterSchema.min(1) });

const itemMergeSchema = documentHeaderSchema.extend({
  type: z.literal('itemMerge'),
  source: mergedItemSchema,
  target: mergedItemSchema,
  /** How many base units of `target` the base unit of `source` holds. A whole number. */
  factor: rateSchema,
  /** The warehouses in which one of the items had a negative batch. */
  warehouseIds: z.array(idSchema),
  /** The units that `target` gained. */
  addedUnitIds: z.array(idSchema),
  /** The barcodes that `target` gained, each with the unit of `source` that had it. */
  movedBarcodes: z.array(z.object({ unitId: idSchema, barcode: z.string() })),
});
export type ItemMerge = z.infer<typeof itemMergeSchema>;

export const mergeDocumentSchemas = [partyMergeSchema, itemMergeSchema] as const;

export type MergeDocument = z.infer<(typeof mergeDocumentSchemas)[number]>;
export const MERGE_TYPES = mergeDocumentSchemas.map((schema) => schema.shape.type.value);

function buildSummary({ source, target }: MergeDocument): DocumentSummary {
  return { title: `${source.name} + ${target.name}` };
}

/** The first move joins the two values. Each other one settles the negative batches of a warehouse. */
function buildStockMoves({ target, warehouseIds }: ItemMerge): StockMove[] {
  return ['', ...warehouseIds].map((warehouseId) => ({
    ...UNTRACKED_BATCH,
    kind: 'merge',
    itemId: target.id,
    warehouseId,
    quantityThousandths: 0,
    unitCost: ZERO_COST,
  }));
}

export const mergeDocumentEffects: EffectsByType<MergeDocument> = {
  partyMerge: { buildSummary },
  itemMerge: { buildSummary, buildStockMoves },
};
