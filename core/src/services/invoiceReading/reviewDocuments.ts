import { BusinessRuleError, toMajorUnits, type DocumentOf } from '../../domain';
import { hasReversedLines, type InvoiceReview } from '../../domain/invoiceReading';
import { confirmRepeatedNumber, purchaseInputSchema, writePurchase, type ParsedPurchaseInput } from '../purchases';
import { createId, parseInput, type CommandContext } from '../framework';
import { loadCreditedPurchase } from './creditedPurchase';
import { prepareSupplierReturn, writeSupplierReturn, type SupplierReturnInput } from './supplierReturn';

// The main lines and the reversed lines of a review are two documents, which offset each other on the supplier's account.

interface ReviewDocument<Type extends 'purchase' | 'purchaseReturn'> {
  document: DocumentOf<Type>;
  /** After the reversed lines. */
  total: number;
}

const CREDIT_PAYMENT = { method: 'credit', accountId: null, currency: null, amount: null } as const;

/** Calls `action` with the input of one document. A refusal's field keeps the index that its line has in the review. */
async function runWithLines<Result>(
  context: CommandContext,
  { draft, sourceLines }: InvoiceReview,
  selection: 'main' | 'reversed',
  action: (input: SupplierReturnInput) => Promise<Result>,
): Promise<Result> {
  const input = parseInput(purchaseInputSchema, draft);
  const isReversed = selection === 'reversed';
  if (isReversed && input.partyId === null) throw new BusinessRuleError('reversedLinesNeedSupplier');
  const lines = input.lines
    .map((line, reviewIndex) => ({ ...line, reviewIndex, isRebate: sourceLines[reviewIndex]?.isService ?? false }))
    .filter(({ reviewIndex }) => (sourceLines[reviewIndex]?.isReversed ?? false) === isReversed);
  if (lines.length === 0) throw new BusinessRuleError('reversedLinesExceedTotal');
  const ownFields = isReversed && {
    id: createId(context.platform),
    discount: null,
    freight: null,
    payments: [CREDIT_PAYMENT],
  };
  try {
    return await action({ ...input, ...ownFields, lines });
  } catch (error) {
    if (!(error instanceof BusinessRuleError) || !error.field?.startsWith('lines.')) throw error;
    const field = error.field.replace(/\d+/, (index) => String((lines[Number(index)] ?? lines[0])?.reviewIndex));
    throw new BusinessRuleError(error.code, error.parameters, field);
  }
}

/** Leaves `amount` unpaid, unless the payments leave everything on credit that they do not name. */
function addCredit(input: ParsedPurchaseInput, amount: string): ParsedPurchaseInput {
  const isRestOnCredit = input.payments.some((payment) => payment.method === 'credit' && payment.amount === null);
  return isRestOnCredit ? input : { ...input, payments: [{ ...CREDIT_PAYMENT, amount }, ...input.payments] };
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
    writePurchase(context, addCredit(input, toMajorUnits(fields.total, invoiceContext.currency))),
  );
  // The return follows the purchase, because it can take goods that the purchase brings.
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
  const originalRate = creditedPurchase && { exchangeRate: creditedPurchase.exchangeRate };
  const offsetPurchase = hasReversedLines(review)
    ? await runWithLines(context, review, 'reversed', (input) => writePurchase(context, { ...input, ...originalRate }))
    : null;
  const document = await runWithLines(context, review, 'main', (input) =>
    writeSupplierReturn(context, { ...input, ...originalRate }, { creditedPurchase, offsetPurchase }),
  );
  return { document, total: document.total - (offsetPurchase?.total ?? 0) };
}
