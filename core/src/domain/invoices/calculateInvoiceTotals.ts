import Big from 'big.js';
import { groupBy, sumBy } from 'es-toolkit';
import { BusinessRuleError } from '../errors';
import {
  calculatePercentage,
  checkAmountLimit,
  distributeAmount,
  divideToInteger,
  parseAmount,
  toMinorUnits,
  type CurrencyScale,
} from '../values';

/** `value` is a decimal string: major units of the invoice's currency, or a percentage. */
export interface Discount {
  kind: 'amount' | 'percent';
  value: string;
}

export interface PricedLine {
  quantity: string;
  unitPrice: string;
  vatRate: string;
  discount?: Discount | null;
}

export interface InvoicePricing<Line extends PricedLine> {
  lines: readonly Line[];
  discount?: Discount | null;
  pricesIncludeVat: boolean;
  currency: CurrencyScale;
}

export interface LineTotals<Line> {
  line: Line;
  /** The line's own discount. */
  discount: number;
  /** Quantity × price less the line's own discount. */
  amount: number;
  net: number;
  vat: number;
}

export interface InvoiceTotals<Line> {
  lines: LineTotals<Line>[];
  /** The sum of the lines' `amount`. */
  subtotal: number;
  /** The invoice discount. */
  discount: number;
  net: number;
  vat: number;
  total: number;
}

function calculateDiscount(
  amount: number,
  discount: PricedLine['discount'],
  currency: CurrencyScale,
  field: string,
): number {
  if (!discount) return 0;
  const discountAmount =
    discount.kind === 'percent'
      ? calculatePercentage(amount, discount.value)
      : parseAmount(discount.value, currency, field);
  if (discountAmount > amount) throw new BusinessRuleError('discountExceedsAmount', {}, field);
  return discountAmount;
}

/** Distributes `amount` in proportion to the lines' `net`, or to their quantities when every `net` is zero. */
export function distributeOverLines(amount: number, lines: readonly LineTotals<PricedLine>[]): number[] {
  return distributeAmount(
    amount,
    lines.map((totals) => totals.net),
    lines.map((totals) => new Big(totals.line.quantity).times(1000).round(0, Big.roundUp).toNumber()),
  );
}

export function calculateInvoiceTotals<Line extends PricedLine>(pricing: InvoicePricing<Line>): InvoiceTotals<Line> {
  const { currency, pricesIncludeVat } = pricing;
  const lines = pricing.lines.map((line, index) => {
    const gross = toMinorUnits(new Big(line.quantity).times(line.unitPrice), currency);
    checkAmountLimit(gross, `lines.${index}.unitPrice`);
    const discount = calculateDiscount(gross, line.discount, currency, `lines.${index}.discount.value`);
    return { line, discount, amount: gross - discount, net: gross - discount, vat: 0 };
  });

  const subtotal = checkAmountLimit(sumBy(lines, (totals) => totals.amount));
  const discount = calculateDiscount(subtotal, pricing.discount, currency, 'discount.value');
  const discountShares = distributeOverLines(discount, lines);
  for (const [index, totals] of lines.entries()) totals.net -= discountShares[index] ?? 0;

  for (const [vatRate, rateLines] of Object.entries(groupBy(lines, (totals) => totals.line.vatRate))) {
    const taxableAmount = new Big(sumBy(rateLines, (totals) => totals.net));
    const rateVat = divideToInteger(taxableAmount.times(vatRate), pricesIncludeVat ? new Big(vatRate).plus(100) : 100);
    const vatShares = distributeOverLines(rateVat, rateLines);
    for (const [index, totals] of rateLines.entries()) {
      totals.vat = vatShares[index] ?? 0;
      if (pricesIncludeVat) totals.net -= totals.vat;
    }
  }

  const net = sumBy(lines, (totals) => totals.net);
  const vat = sumBy(lines, (totals) => totals.vat);
  return { lines, subtotal, discount, net, vat, total: checkAmountLimit(net + vat) };
}
