import { BusinessRuleError } from '../errors';
import type { Item } from '../masterData';
import { calculateDraftTotals, type DraftPricing, type PurchaseDraft } from '../purchases';
import type { InvoiceReview } from './invoiceReview';

// A review posts its main lines as a purchase or a return, and its reversed lines as the opposite document.

type ReviewedLines = Pick<InvoiceReview, 'draft' | 'sourceLines'>;

const NO_DISCOUNT = { kind: 'amount', value: '' } as const;

export function hasReversedLines({ sourceLines }: Pick<InvoiceReview, 'sourceLines'>): boolean {
  return sourceLines.some((line) => line?.isReversed);
}

/** A purchase draft cannot hold a return. */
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

/** The other lines remain without an amount, so that every line keeps its index. */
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
