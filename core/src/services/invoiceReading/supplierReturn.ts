import { sumBy, uniq } from 'es-toolkit';
import {
  BusinessRuleError,
  formatDecimal,
  settleReturn,
  toDocumentReference,
  type DocumentOf,
  type InvoiceLine,
  type RefusalFigure,
  type Settlement,
} from '../../domain';
import { addReturnedLines, applyCreditedAmounts, matchCreditedLine } from '../../domain/invoiceReading';
import {
  getOpenItem,
  loadReturnSource,
  prepareUnlinkedReturn,
  unlinkedReturnInputSchema,
  writeReturn,
  type PreparedReturn,
} from '../invoices';
import type { ParsedPurchaseInput, ParsedPurchaseLine } from '../purchases';
import { buildAmountFigure, parseInput, requireApproval, requireConfirmation, type CommandContext } from '../framework';

/**
 * A credit below this fraction of the purchase price needs confirmation: it may be a rebate, which returns no goods.
 */
const MIN_CREDIT_RATIO = 0.9;

type CreditedLine = ParsedPurchaseLine & { isRebate: boolean };

/** A return entered in the fields of a purchase. `payments[0]` is its refund. */
export interface SupplierReturnInput extends ParsedPurchaseInput {
  lines: CreditedLine[];
}

interface RelatedPurchases {
  /** The earlier purchase in which the returned goods were bought. */
  creditedPurchase?: DocumentOf<'purchase'> | null;
  /** The purchase posted from the other lines of the same review. The return reduces its debt first. */
  offsetPurchase?: DocumentOf<'purchase'> | null;
}

/** A return has no `bonusQuantity`, so each one is appended as a line with a `unitPrice` of zero. */
function listReturnLines({ lines, chargesVat }: SupplierReturnInput): CreditedLine[] {
  const bonusLines = lines
    .map((line) => ({ ...line, quantity: line.bonusQuantity ?? '0', unitPrice: '0', discount: null }))
    .filter(({ quantity }) => quantity !== '0');
  return [...lines, ...bonusLines].map((line) => (chargesVat ? line : { ...line, vatRate: '0' }));
}

/**
 * Builds a return with the supplier's amounts. Stock is removed at its average cost, and a rebate line removes none.
 */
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

/** Gives each line whose item is on `purchase` the batches and the cost of that purchase. */
async function linkToPurchase(
  context: CommandContext,
  input: SupplierReturnInput,
  { invoiceContext, fields }: PreparedReturn,
  purchase: DocumentOf<'purchase'>,
): Promise<Pick<PreparedReturn['fields'], 'lines' | 'source'>> {
  if (invoiceContext.fields.businessDate < purchase.businessDate)
    throw new BusinessRuleError('returnDateTooEarly', { invoiceDate: purchase.businessDate }, 'businessDate');
  let purchaseLines = (await loadReturnSource(context, purchase.id)).lines;
  const pricing = { pricesIncludeVat: fields.pricesIncludeVat, currency: invoiceContext.currency };
  const inputLines = listReturnLines(input);
  const matches: { line: InvoiceLine; returnLines: InvoiceLine[] }[] = [];
  for (const [index, line] of fields.lines.entries()) {
    const batch = inputLines[index];
    const field = `lines.${index}.quantity`;
    const returnLines =
      batch && !batch.isRebate ? matchCreditedLine(purchaseLines, { line, batch, field }, pricing) : [];
    purchaseLines = addReturnedLines(purchaseLines, returnLines);
    matches.push({ line, returnLines });
  }

  const sumGross = (lines: InvoiceLine[]): number => sumBy(lines, ({ net, vat }) => net + vat);
  const describeMatches = (selection: typeof matches): Record<string, string> => ({
    itemNames: uniq(selection.map(({ line }) => line.itemName)).join(' · '),
    number: purchase.number ?? '',
  });
  const underpricedMatches = matches.filter(
    ({ line, returnLines }) => sumGross([line]) < sumGross(returnLines) * MIN_CREDIT_RATIO,
  );
  if (underpricedMatches.length > 0) {
    const figures = underpricedMatches.map(({ line, returnLines }) =>
      buildAmountFigure('credit', pricing.currency, {
        name: line.itemName,
        before: sumGross(returnLines),
        value: sumGross([line]),
      }),
    );
    requireConfirmation(context, 'creditBelowPurchasePrice', describeMatches(underpricedMatches), figures);
  }
  const unmatchedLines = matches.filter(
    ({ line, returnLines }) => returnLines.length === 0 && line.allocations.length > 0,
  );
  if (unmatchedLines.length > 0) {
    const figures = unmatchedLines.map(({ line: { itemName: name, quantity, unitName } }): RefusalFigure => ({
      label: 'quantity',
      name,
      value: formatDecimal(quantity),
      unitName,
    }));
    requireApproval(context, 'creditedItemsNotOnPurchase', describeMatches(unmatchedLines), figures);
  }

  return {
    source: toDocumentReference(purchase),
    lines: matches.flatMap(({ line, returnLines }) =>
      returnLines.length > 0 ? applyCreditedAmounts(returnLines, line, pricing) : line,
    ),
  };
}

/**
 * Applies the return's total to the debt of `offsetPurchase`, then to that of `creditedPurchase`, then to the refund.
 */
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

/**
 * Posts a supplier's credit as a purchase return. It reduces the debts of `purchases`, and the remainder is refunded.
 */
export async function writeSupplierReturn(
  context: CommandContext,
  input: SupplierReturnInput,
  purchases: RelatedPurchases,
): Promise<DocumentOf<'purchaseReturn'>> {
  const prepared = await prepareSupplierReturn(context, input);
  const { creditedPurchase } = purchases;
  const linkedFields = creditedPurchase ? await linkToPurchase(context, input, prepared, creditedPurchase) : {};
  const fields = { ...prepared.fields, ...linkedFields, ...(await settleWithPurchases(context, prepared, purchases)) };
  return { ...(await writeReturn(context, 'purchaseReturn', { ...prepared, fields })), type: 'purchaseReturn' };
}
