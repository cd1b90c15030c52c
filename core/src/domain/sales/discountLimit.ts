import Big from 'big.js';
import { differenceBy, sumBy } from 'es-toolkit';
import type { Invoice, InvoiceLine } from '../invoices';
import { calculatePercentage, toMinorUnits, type CurrencyScale } from '../values';

type DiscountedInvoice = Pick<Invoice, 'currency' | 'lines' | 'discount'>;

function sumDiscounts(invoice: DiscountedInvoice): number {
  return invoice.discount + sumBy(invoice.lines, (line) => line.discount);
}

/** The line's quantity times its price. */
export function calculateGrossAmount({ quantity, unitPrice }: InvoiceLine, currency: CurrencyScale): number {
  return toMinorUnits(new Big(quantity).times(unitPrice), currency);
}

/** True if a line's discount, or all discounts together, are more than `maxPercent` of the amount before discounts. */
export function exceedsDiscountLimit(invoice: DiscountedInvoice, currency: CurrencyScale, maxPercent: string): boolean {
  const totalDiscount = sumDiscounts(invoice);
  if (totalDiscount === 0) return false;
  const lines = invoice.lines.map((line) => {
    const gross = calculateGrossAmount(line, currency);
    return { gross, discount: line.discount, limit: calculatePercentage(gross, maxPercent) };
  });
  // Line discounts and an invoice discount of `maxPercent` round differently, so the larger total is the limit.
  const totalGross = sumBy(lines, (line) => line.gross);
  const lineLimitSum = sumBy(lines, (line) => line.limit);
  const totalLimit = Math.max(calculatePercentage(totalGross, maxPercent), lineLimitSum);
  return totalDiscount > totalLimit || lines.some((line) => line.discount > line.limit);
}

function getLineKey({ itemId, unitFactor, quantity, unitPrice, discount }: InvoiceLine): string {
  return [itemId, unitFactor, quantity, unitPrice, discount].join('|');
}

/** True if `sale` has every line of `quote` unchanged, and no further discount. */
export function isDiscountQuoted(sale: DiscountedInvoice, quote: DiscountedInvoice): boolean {
  return (
    sale.currency === quote.currency &&
    sumDiscounts(sale) <= sumDiscounts(quote) &&
    differenceBy(quote.lines, sale.lines, getLineKey).length === 0
  );
}
