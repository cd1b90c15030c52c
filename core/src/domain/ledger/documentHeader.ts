import { z } from 'zod';
import { batchQuantitySchema } from '../batches';
import { schemaVersionSchema, unitScaleSchema } from '../masterData';
import { counterSchema, currencyCodeSchema, dateSchema, idSchema, timestampSchema } from '../values';

/** Marks a document that a void or a correction posted. */
const correctionMarkSchema = z.object({
  /** The first version of the document that was voided or corrected. */
  firstVersionId: idSchema,
  /**
   * The IDs of the corrections from that version up to and including this one. Two offline devices continue the same
   * path with different IDs, and only the documents of the lower ID are effective.
   */
  path: z.array(idSchema).min(1),
});
export type CorrectionMark = z.infer<typeof correctionMarkSchema>;

/** Names another document. */
export const documentLinkSchema = z.object({ id: idSchema, number: z.string().nullable() });
export type DocumentLink = z.infer<typeof documentLinkSchema>;

export const moveTimeSchema = z.object({ businessDate: dateSchema, hlc: counterSchema });

/**
 * Corrects a count for goods that moved on the other side of it than their document's date says. `batches` are added to
 * what was counted: the document's moves if the count precedes the goods, and their negation if it follows them.
 */
const stockCountAdjustmentSchema = z.object({
  itemId: idSchema,
  warehouseId: idSchema,
  countedAt: moveTimeSchema,
  batches: z.array(batchQuantitySchema),
  unitScale: unitScaleSchema,
});
export type StockCountAdjustment = z.infer<typeof stockCountAdjustmentSchema>;

/** Starts a `deduplicationKey` that covers a document's figures, so that its copies never need a review. */
export const IDENTICAL_COPY_PREFIX = 'identical:';

export const documentHeaderSchema = z.object({
  id: idSchema,
  schemaVersion: schemaVersionSchema,
  /** `{deviceCode}-{letter}-{sequence}`, or null for a type without a number letter. */
  number: z
    .string()
    .regex(/^[A-Z]{1,3}-[A-Z]{1,2}-\d+$/)
    .nullable(),
  businessDate: dateSchema,
  postedAt: timestampSchema,
  /** Hybrid logical clock. It orders documents within a business date. Do not read it as a time. */
  hlc: counterSchema,
  deviceId: idSchema,
  userId: idSchema,
  userName: z.string(),
  shiftId: idSchema.nullable(),
  /** Absent for the main branch. Read it with `getBranchKey`. */
  branchKey: idSchema.optional(),
  baseCurrency: currencyCodeSchema,
  /** Of the unvoided documents that share a key, only the earliest is effective. */
  deduplicationKey: z.string().optional(),
  /** The voided document whose next version this is, and whose `DocumentPosition` it has. */
  replaces: documentLinkSchema.extend({ rulesVersion: schemaVersionSchema }).optional(),
  correction: correctionMarkSchema.optional(),
  stockCountAdjustments: z.array(stockCountAdjustmentSchema).optional(),
  /** The `hlc` of the cash count that found this document's cash before the document was entered. */
  cashCountedAt: counterSchema.optional(),
  /** Set if the opening balances of a later date already include this document's money. */
  isInOpeningBalance: z.literal(true).optional(),
});
export type DocumentHeader = z.infer<typeof documentHeaderSchema>;

/** The order of a document among stock moves and counts, and the shift, user and branch whose totals include it. */
export type DocumentPosition = Pick<
  DocumentHeader,
  'hlc' | 'shiftId' | 'userId' | 'userName' | 'schemaVersion' | 'deviceId' | 'branchKey'
>;

/** The schema version whose rules give a document its meaning. A replacement keeps its original's. */
export function getRulesVersion({ schemaVersion, replaces }: DocumentHeader): number {
  return replaces?.rulesVersion ?? schemaVersion;
}

export function getFirstVersionId({ id, replaces, correction }: DocumentHeader): string {
  return replaces && correction ? correction.firstVersionId : id;
}

/** Identifies another document and its position in the order of stock moves. */
export const documentReferenceSchema = documentHeaderSchema.pick({
  id: true,
  number: true,
  businessDate: true,
  hlc: true,
});
export type DocumentReference = z.infer<typeof documentReferenceSchema>;

export function toDocumentReference({ id, number, businessDate, hlc }: DocumentReference): DocumentReference {
  return { id, number, businessDate, hlc };
}

export type DocumentStatus = 'effective' | 'voided' | 'duplicate';
