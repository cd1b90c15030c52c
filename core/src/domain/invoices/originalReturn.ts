import { groupBy, isEqual, partition, pick, sumBy } from 'es-toolkit';
import { mergeBatches, subtractBatches } from '../batches';
import { prorate, type CurrencyScale } from '../values';
import type { Invoice, InvoiceCredit, InvoiceLine } from './invoice';
import { deriveUnitPrice, getLineThousandths, sumReturnLines } from './returnLines';
import type { Settlement } from './settleInvoice';
import { settleReturn, type ReturnSettlementInput } from './settleReturn';

// What the correction of a return keeps of `original`.

export type ReturnAmounts = ReturnType<typeof sumReturnLines> & Pick<Invoice, 'freight' | 'discountPercent'>;

function hasSameGoods(a: readonly InvoiceLine[], b: readonly InvoiceLine[]): boolean {
  const listBatches = (lines: readonly InvoiceLine[]) => mergeBatches(lines.flatMap((line) => line.allocations));
  const isSameQuantity = sumBy(a, getLineThousandths) === sumBy(b, getLineThousandths);
  return isSameQuantity && subtractBatches(listBatches(a), listBatches(b)).length === 0;
}

/** `line` at the price that a supplier's credit note gave `originalLine`. */
function applyOwnPrice(
  line: InvoiceLine,
  originalLine: InvoiceLine,
  original: Invoice,
  currency: CurrencyScale,
): InvoiceLine {
  const scale = (amount: number): number => prorate(amount, getLineThousandths(line), getLineThousandths(originalLine));
  const [net, vat] = [scale(originalLine.net), scale(originalLine.vat)];
  const unitPrice = deriveUnitPrice(net + (original.pricesIncludeVat ? vat : 0), line.quantity, currency);
  const baseAmounts = { baseNet: scale(originalLine.baseNet), baseVat: scale(originalLine.baseVat) };
  return { ...line, ...baseAmounts, net, vat, unitPrice, vatRate: originalLine.vatRate, hasOwnPrice: true };
}

/**
 * The amounts of a return against an invoice, whose form gave `lines`. Goods that `original` returned too keep its
 * amounts. So do the lines and the freight of a credit note that are not on the invoice, which the form cannot show.
 */
export function keepReturnAmounts(
  original: Invoice,
  lines: readonly InvoiceLine[],
  currency: CurrencyScale,
): ReturnAmounts {
  const [unlinkedLines, linkedLines] = partition(original.lines, (line) => line.sourceLineIndex === undefined);
  const originalLinesByIndex = groupBy(linkedLines, (line) => String(line.sourceLineIndex));
  const keptLines = Object.entries(groupBy(lines, (line) => String(line.sourceLineIndex))).flatMap(
    ([index, newLines]) => {
      const originalLines = originalLinesByIndex[index] ?? [];
      if (hasSameGoods(originalLines, newLines)) return originalLines;
      const pricedLine = originalLines.find((line) => line.hasOwnPrice);
      return pricedLine ? newLines.map((line) => applyOwnPrice(line, pricedLine, original, currency)) : newLines;
    },
  );
  const allLines = [...keptLines, ...unlinkedLines];
  if (allLines.length === original.lines.length && allLines.every((line) => original.lines.includes(line)))
    return pick(original, ['lines', 'discount', 'discountPercent', 'freight', 'net', 'vat', 'total', 'baseTotal']);

  const amounts = sumReturnLines(allLines);
  const { freight } = original;
  const baseFreight = original.baseTotal - sumReturnLines(original.lines).baseTotal;
  return { ...amounts, freight, total: amounts.total + (freight ?? 0), baseTotal: amounts.baseTotal + baseFreight };
}

function repeatsRefund({ payments, credits }: Invoice, { method, refundCurrency }: ReturnSettlementInput): boolean {
  const [payment] = payments;
  if (!payment) return method === 'credit' || credits.every(({ openItemId }) => openItemId !== undefined);
  return method === (payment.accountType === 'bank' ? 'bank' : 'cash') && refundCurrency.id === payment.currency;
}

/** The credits by which `original` offsets the purchase of the same supplier's invoice, up to `total`. */
function listOffsets(original: Invoice, total: number): InvoiceCredit[] {
  const offset = original.credits.find(({ openItemId }) => openItemId && openItemId !== original.source?.id);
  if (!offset || total === 0) return [];
  const amount = Math.min(offset.amount, total);
  return [{ ...offset, amount, baseAmount: prorate(offset.baseAmount, amount, offset.amount) }];
}

/** Like `settleReturn`. `original` is the corrected return if it has the same party, and its settlement stays if it can. */
export function settleCorrectedReturn(input: ReturnSettlementInput, original: Invoice | null): Settlement {
  if (original?.currency !== input.currency.id) return settleReturn(input);
  if (
    isEqual(pick(original, ['total', 'baseTotal']), pick(input, ['total', 'baseTotal'])) &&
    repeatsRefund(original, input)
  )
    return pick(original, ['payments', 'credits', 'baseRounding']);
  const offsets = listOffsets(original, input.total);
  const settlement = settleReturn({
    ...input,
    total: input.total - sumBy(offsets, ({ amount }) => amount),
    baseTotal: input.baseTotal - sumBy(offsets, ({ baseAmount }) => baseAmount),
  });
  return { ...settlement, credits: [...offsets, ...settlement.credits] };
}
