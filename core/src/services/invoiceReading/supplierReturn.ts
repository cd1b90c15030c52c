import { sumBy, uniq } from 'es-toolkit';
import {
  BusinessRuleError,
  settleReturn,
  toDocumentReference,
  type DocumentOf,
  type InvoiceLine,
  type Settlement,
} from '../../domain';
import { applyCreditedAmounts, matchCreditedLine } from '../../domain/invoiceReading';
import {
  getOpenItem,
  loadReturnSource,
  prepareUnlinkedReturn,
  unlinkedReturnInputSchema,
  writeReturn,
  type PreparedReturn,
} from '../invoices';
import type { ParsedPurchaseInput, ParsedPurchaseLine } from '../purchases';
import { parseInput, requireApproval, requireConfirmation, type CommandContext } from '../framework';

/** A credit below this part of the purchase price may be a rebate, for which no goods go back. */
const MIN_CREDIT_RATIO = 0.9;

type CreditedLine = ParsedPurchaseLine & { isRebate: boolean };

/** The fields of a purchase, read as a return. Its first payment is the refund. */
export interface SupplierReturnInput extends ParsedPurchaseInput {
  lines: CreditedLine[];
}

interface RelatedPurchases {
  /** The purchase that the goods came from. */
  creditedPurchase?: DocumentOf<'purchase'> | null;
  /** The purchase on the same supplier's document, whose debt is reduced first. */
  offsetPurchase?: DocumentOf<'purchase'> | null;
}

/** A bonus quantity becomes a line without a price. */
function listReturnLines({ lines, chargesVat }: SupplierReturnInput): CreditedLine[] {
  const bonusLines = lines
    .map((line) => ({ ...line, quantity: line.bonusQuantity ?? '0', unitPrice: '0', discount: null }))
    .filter(({ quantity }) => quantity !== '0');
  return [...lines, ...bonusLines].map((line) => (chargesVat ? line : { ...line, vatRate: '0' }));
}

/** Builds a return with the supplier's amounts, whose goods leave at their average cost. */
export async function prepareSupplierReturn(
  context: CommandContext,
  input: SupplierReturnInput,
): Promise<PreparedReturn> {
  const inputLines = listReturnLines(input);
  const refund = input.payments[0] ?? { method: 'credit' };
  const prepared = await prepareUnlinkedReturn(context, 'purchaseReturn', {
    ...parseInput(unlinkedReturnInputSchema, { ...input, lines: inputLines, refund }),
    exchangeRate: input.exchangeRate,
  });
  const lines = prepared.fields.lines.map((line, index) =>
    inputLines[index]?.isRebate ? { ...line, allocations: [], baseCost: 0 } : line,
  );
  return { ...prepared, fields: { ...prepared.fields, lines } };
}

/** Makes the lines whose items are on `purchase` leave from its batches and at its cost. */
async function linkToPurchase(
  context: CommandContext,
  input: SupplierReturnInput,
  { invoiceContext, fields }: PreparedReturn,
  purchase: DocumentOf<'purchase'>,
): Promise<Pick<PreparedReturn['fields'], 'lines' | 'source'>> {
  if (invoiceContext.fields.businessDate < purchase.businessDate)
    throw new BusinessRuleError('returnDateTooEarly', { invoiceDate: purchase.businessDate }, 'businessDate');
  const { lines: purchaseLines } = await loadReturnSource(context, purchase.id);
  const pricing = { pricesIncludeVat: fields.pricesIncludeVat, currency: invoiceContext.currency };
  const inputLines = listReturnLines(input);
  const matches = fields.lines.map((line, index) => {
    const batch = inputLines[index];
    const field = `lines.${index}.quantity`;
    return {
      line,
      returnLines: batch && !batch.isRebate ? matchCreditedLine(purchaseLines, { line, batch, field }, pricing) : [],
    };
  });

  const sumGross = (lines: InvoiceLine[]): number => sumBy(lines, ({ net, vat }) => net + vat);
  const describeMatches = (selection: typeof matches): Record<string, string> => ({
    itemNames: uniq(selection.map(({ line }) => line.itemName)).join(' · '),
    number: purchase.number ?? '',
  });
  const underpriced = matches.filter(
    ({ line, returnLines }) => sumGross([line]) < sumGross(returnLines) * MIN_CREDIT_RATIO,
  );
  if (underpriced.length > 0) requireConfirmation(context, 'creditBelowPurchasePrice', describeMatches(underpriced));
  const unmatched = matches.filter(({ line, returnLines }) => returnLines.length === 0 && line.allocations.length > 0);
  if (unmatched.length > 0) requireApproval(context, 'creditedItemsNotOnPurchase', describeMatches(unmatched));

  return {
    source: toDocumentReference(purchase),
    lines: matches.flatMap(({ line, returnLines }) =>
      returnLines.length > 0 ? applyCreditedAmounts(returnLines, line, pricing) : line,
    ),
  };
}

async function settleWithPurchases(
  { db }: CommandContext,
  { invoiceContext, refund, fields }: PreparedReturn,
  { creditedPurchase, offsetPurchase }: RelatedPurchases,
): Promise<Settlement> {
  const currency = { ...invoiceContext.currency, exchangeRate: fields.exchangeRate };
  const currencies = { currency, refundCurrency: currency, baseCurrency: invoiceContext.baseCurrency };
  const { credits: offsets } = settleReturn({
    ...currencies,
    total: Math.min(fields.total, offsetPurchase?.total ?? 0),
    baseTotal: Math.min(fields.baseTotal, offsetPurchase?.baseTotal ?? 0),
    debt: offsetPurchase ? await getOpenItem(db, offsetPurchase) : undefined,
    method: 'credit',
  });
  const settlement = settleReturn({
    ...currencies,
    total: fields.total - sumBy(offsets, ({ amount }) => amount),
    baseTotal: fields.baseTotal - sumBy(offsets, ({ baseAmount }) => baseAmount),
    debt: creditedPurchase ? await getOpenItem(db, creditedPurchase) : undefined,
    method: refund.method,
  });
  return { ...settlement, credits: [...offsets, ...settlement.credits] };
}

/** Posts what a supplier credits. It reduces the debts of `purchases`, and only the rest is refunded. */
export async function writeSupplierReturn(
  context: CommandContext,
  input: SupplierReturnInput,
  purchases: RelatedPurchases,
): Promise<DocumentOf<'purchaseReturn'>> {
  const prepared = await prepareSupplierReturn(context, input);
  const link =
    purchases.creditedPurchase && (await linkToPurchase(context, input, prepared, purchases.creditedPurchase));
  const fields = { ...prepared.fields, ...link, ...(await settleWithPurchases(context, prepared, purchases)) };
  return { ...(await writeReturn(context, 'purchaseReturn', { ...prepared, fields })), type: 'purchaseReturn' };
}
