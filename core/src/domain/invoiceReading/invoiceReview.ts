import { z } from 'zod';
import { itemSchema, type Currency } from '../masterData';
import { draftLineSchema, purchaseDraftSchema } from '../purchases';
import { idSchema, toMinorUnits } from '../values';
import { getGoodsKey, supplierInvoiceSchema, supplierLineSchema } from './supplierInvoice';

export const itemLinkSchema = z.object({ itemId: idSchema, unitId: idSchema });
export type ItemLink = z.infer<typeof itemLinkSchema>;

export const scanFileSchema = z.object({
  id: z.uuid(),
  type: z.enum(['jpeg', 'pdf']),
  /** The display name of the file. */
  name: z.string(),
  sizeBytes: z.int(),
});
export type ScanFile = z.infer<typeof scanFileSchema>;

/** A purchase draft with the supplier's invoice from which it was built. The review's ID is `draft.id`. */
export const invoiceReviewSchema = z.object({
  source: supplierInvoiceSchema.omit({ lines: true, adjustments: true }),
  files: z.array(scanFileSchema),
  /** A line's `itemId` is empty until it is linked. */
  draft: purchaseDraftSchema.extend({ lines: z.array(draftLineSchema.extend({ itemId: z.string() })) }),
  /** One for each of the draft's lines. Null for a line that the user added. */
  sourceLines: z.array(supplierLineSchema.nullable()),
  /** The `getGoodsKey` of the lines whose unit the user has checked, in this review or an earlier one. */
  checkedGoodsKeys: z.array(z.string()),
  /** The items that are created in the transaction that posts the purchase. */
  newItems: z.array(itemSchema),
  /** The purchase that a credit note corrects. Empty means none, and null means a lookup by `referencedNumber`. */
  creditedPurchaseId: z.string().nullable().default(null),
});
export type InvoiceReview = z.output<typeof invoiceReviewSchema>;

type LinkedLines = Pick<InvoiceReview, 'draft' | 'sourceLines'>;

/** Links the line at `lineIndex`, and each unlinked line with the same `getGoodsKey`, such as another lot. */
export function linkReviewLine(
  { draft, sourceLines }: LinkedLines,
  lineIndex: number,
  link: ItemLink,
): LinkedLines['draft'] {
  const keys = sourceLines.map((line) => line && getGoodsKey(line));
  const lines = draft.lines.map((line, index) =>
    index === lineIndex || (line.itemId === '' && keys[index] === keys[lineIndex])
      ? { ...line, ...link, sellingPrices: [] }
      : line,
  );
  return { ...draft, lines };
}

/** Applies `links`, which has an entry for each line, to the lines that are still unlinked. */
export function fillReviewLinks(
  draft: LinkedLines['draft'],
  links: readonly (ItemLink | null)[],
): LinkedLines['draft'] {
  return {
    ...draft,
    lines: draft.lines.map((line, index) => (line.itemId === '' ? { ...line, ...links[index] } : line)),
  };
}

/** The supplier's amount in minor units if it differs from the calculated one, and otherwise null. */
export function findDifferingAmount(
  statedAmount: string | null | undefined,
  calculatedAmount: number | undefined,
  currency: Currency,
): number | null {
  if (!statedAmount || calculatedAmount === undefined) return null;
  const amount = toMinorUnits(statedAmount, currency);
  return amount === calculatedAmount ? null : amount;
}

/** True if the draft is in the supplier's currency, so that their amounts can be compared. */
export function hasSourceCurrency({ source, draft }: Pick<InvoiceReview, 'source' | 'draft'>): boolean {
  return source.currency === null || source.currency === draft.currency;
}
