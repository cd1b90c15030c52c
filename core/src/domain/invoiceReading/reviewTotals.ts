import { BusinessRuleError } from '../errors';
import type { Item } from '../masterData';
import { calculateDraftTotals, type DraftPricing, type PurchaseDraft } from '../purchases';
import type { InvoiceReview } from './invoiceReview';

// An invoice posts as a purchase, and its `isReversed` lines as a return. For a credit note, the two are swapped.

type ReviewedLines = Pick<InvoiceReview, 'draft' | 'sourceLines'>;

const NO_DISCOUNT = { kind: 'amount', value: '' } as const;

export function hasReversedLines({ sourceLines }: Pick<InvoiceReview, 'sourceLines'>): boolean {
  return sourceLines.some((line) => line?.isReversed);
}

/** False if any line posts as a return, which a purchase draft cannot store. */
export function canSaveAsDraft(review: Pick<InvoiceReview, 'source' | 'sourceLines'>): boolean {
  return !review.source.isCreditNote && !hasReversedLines(review);
}

/** True for a line that is posted as a return. */
export function isCreditedLine(
  { source, sourceLines }: Pick<InvoiceReview, 'source' | 'sourceLines'>,
  lineIndex: number,
): boolean {
  return source.isCreditNote !== (sourceLines[lineIndex]?.isReversed ?? false);
}

/** Blanks the quantity of the lines that do not match `isReversed`. Removing them would change the line indexes. */
function selectLines({ draft, sourceLines }: ReviewedLines, isReversed: boolean): PurchaseDraft {
  const lines = draft.lines.map((line, index) =>
    (sourceLines[index]?.isReversed ?? false) === isReversed ? line : { ...line, quantity: '', discount: NO_DISCOUNT },
  );
  return isReversed ? { ...draft, lines, discount: NO_DISCOUNT, freight: '' } : { ...draft, lines };
}

/** Like `calculateDraftTotals`, with the reversed lines deducted from `net`, `vat` and `total`. */
export function calculateReviewTotals(
  review: ReviewedLines,
  pricing: DraftPricing,
  itemById: ReadonlyMap<string, Pick<Item, 'taxClass'>>,
): ReturnType<typeof calculateDraftTotals> {
  const main = calculateDraftTotals(selectLines(review, false), pricing, itemById);
  if (main.error || !hasReversedLines(review)) return main;
  const { totals: reversed, error } = calculateDraftTotals(selectLines(review, true), pricing, itemById);
  if (error) return { error };
  const { lines, net, vat, total } = main.totals;
  if (reversed.total > total) return { error: new BusinessRuleError('reversedLinesExceedTotal') };
  return {
    totals: {
      ...main.totals,
      lines: lines.map((line, index) => (review.sourceLines[index]?.isReversed && reversed.lines[index]) || line),
      net: net - reversed.net,
      vat: vat - reversed.vat,
      total: total - reversed.total,
    },
  };
}
