import { BusinessRuleError, toMajorUnits, type DocumentOf } from '../../domain';
import { hasReversedLines, type InvoiceReview } from '../../domain/invoiceReading';
import { confirmRepeatedNumber, purchaseInputSchema, writePurchase, type ParsedPurchaseInput } from '../purchases';
import { createId, parseInput, type CommandContext } from '../framework';
import { loadCreditedPurchase } from './creditedPurchase';
import { prepareSupplierReturn, writeSupplierReturn, type SupplierReturnInput } from './supplierReturn';

// A review's lines with `isReversed` are posted as a second document: a return beside a purchase, or a purchase beside
// a credit note. The two offset each other on the supplier's account.

interface ReviewDocument<Type extends 'purchase' | 'purchaseReturn'> {
  document: DocumentOf<Type>;
  /** `document.total` less the total of the reversed lines. */
  total: number;
}

const CREDIT_PAYMENT = { method: 'credit', accountId: null, currency: null, amount: null } as const;

type LineSelection = 'main' | 'reversed';

interface ReviewLinesInput extends SupplierReturnInput {
  /** `reviewIndex` is the line's index in the review. */
  lines: (SupplierReturnInput['lines'][number] & { reviewIndex: number })[];
}

/** The main document keeps the draft's ID, discount, freight and payments. The reversed one is wholly on credit. */
function buildLinesInput(context: CommandContext, review: InvoiceReview, selection: LineSelection): ReviewLinesInput {
  const { draft, sourceLines } = review;
  const input = parseInput(purchaseInputSchema, draft);
  const isReversed = selection === 'reversed';
  if (isReversed && input.partyId === null) throw new BusinessRuleError('reversedLinesNeedSupplier');
  const lines = input.lines
    .map((line, reviewIndex) => ({ ...line, reviewIndex, isRebate: sourceLines[reviewIndex]?.isService ?? false }))
    .filter(({ reviewIndex }) => (sourceLines[reviewIndex]?.isReversed ?? false) === isReversed);
  if (lines.length === 0) throw new BusinessRuleError('reversedLinesExceedTotal');
  if (!isReversed) return { ...input, lines };
  return { ...input, lines, id: createId(context.platform), discount: null, freight: null, payments: [CREDIT_PAYMENT] };
}

/** Replaces the index in a `field` such as `lines.0.quantity` with the index of that line in the review. */
function toReviewField(field: string, { lines }: ReviewLinesInput): string {
  return field.replace(/\d+/, (index) => {
    // A return has extra lines for bonus goods, whose refusals are shown at the first line.
    const line = lines[Number(index)] ?? lines[0];
    return String(line?.reviewIndex);
  });
}

/** Calls `action` with the input of one of the two documents, and reports its refusals at the review's lines. */
async function runWithLines<Result>(
  context: CommandContext,
  review: InvoiceReview,
  selection: LineSelection,
  action: (input: SupplierReturnInput) => Promise<Result>,
): Promise<Result> {
  const input = buildLinesInput(context, review, selection);
  try {
    return await action(input);
  } catch (error) {
    if (!(error instanceof BusinessRuleError) || !error.field?.startsWith('lines.')) throw error;
    throw new BusinessRuleError(error.code, error.parameters, toReviewField(error.field, input));
  }
}

/**
 * Adds a credit payment of `amount`, the debt that the return of the reversed lines then settles. None is added if
 * `input.payments` has a credit payment with a blank `amount`, which already leaves the whole remainder on credit.
 */
function addCreditPayment(input: ParsedPurchaseInput, amount: string): ParsedPurchaseInput {
  const isRemainderOnCredit = input.payments.some((payment) => payment.method === 'credit' && payment.amount === null);
  return isRemainderOnCredit ? input : { ...input, payments: [{ ...CREDIT_PAYMENT, amount }, ...input.payments] };
}

export async function writeReviewedPurchase(
  context: CommandContext,
  review: InvoiceReview,
): Promise<ReviewDocument<'purchase'>> {
  if (!hasReversedLines(review)) {
    const document = await writePurchase(context, parseInput(purchaseInputSchema, review.draft));
    return { document, total: document.total };
  }
  await confirmRepeatedNumber(context, 'purchaseReturn', review.draft);
  const { invoiceContext, fields } = await runWithLines(context, review, 'reversed', (input) =>
    prepareSupplierReturn(context, input),
  );
  const document = await runWithLines(context, review, 'main', (input) =>
    writePurchase(context, addCreditPayment(input, toMajorUnits(fields.total, invoiceContext.currency))),
  );
  // The return is posted after the purchase, because it can remove stock that the purchase adds.
  await runWithLines(context, review, 'reversed', (input) =>
    writeSupplierReturn(context, input, { offsetPurchase: document }),
  );
  return { document, total: document.total - fields.total };
}

export async function writeReviewedCreditNote(
  context: CommandContext,
  review: InvoiceReview,
): Promise<ReviewDocument<'purchaseReturn'>> {
  await confirmRepeatedNumber(context, 'purchaseReturn', review.draft);
  const creditedPurchase = await loadCreditedPurchase(context.db, review);
  const originalRate = creditedPurchase ? { exchangeRate: creditedPurchase.exchangeRate } : {};
  const offsetPurchase = hasReversedLines(review)
    ? await runWithLines(context, review, 'reversed', (input) => writePurchase(context, { ...input, ...originalRate }))
    : null;
  const document = await runWithLines(context, review, 'main', (input) =>
    writeSupplierReturn(context, { ...input, ...originalRate }, { creditedPurchase, offsetPurchase }),
  );
  return { document, total: document.total - (offsetPurchase?.total ?? 0) };
}
