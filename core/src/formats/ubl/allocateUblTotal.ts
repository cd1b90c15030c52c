import type { UblInvoice, UblLine } from '@retail/common/ubl';
import Big from 'big.js';
import { partition, sumBy } from 'es-toolkit';
import {
  BusinessRuleError,
  calculatePercentage,
  checkAmountLimit,
  distributeAmount,
  divideToInteger,
  formatAmount,
  toMinorUnits,
  type CurrencyScale,
} from '../../domain';

// Amounts are in minor units. If the file's total is negative, all of them are negated.

const RATE_DECIMAL_COUNT = 4;

/** A line's share of the total. `line` is null for the charges at a `vatRate` that no invoice line has. */
export interface AllocatedLine {
  line: UblLine | null;
  vatRate: string;
  amount: number;
}

export interface UblAllocation {
  /** True for a credit note and for an invoice with a negative total. */
  isReturn: boolean;
  pricesIncludeVat: boolean;
  lines: AllocatedLine[];
  /**
   * The lines whose sign is opposite to the total's. Their amounts are positive, and deducted from `vat` and `total`.
   */
  reversedLines: AllocatedLine[];
  vat: number;
  total: number;
}

interface FileAmounts {
  /** Converts one of the file's decimals to an amount. */
  toAmount: (decimal: string) => number;
  vat: number;
  total: number;
  /**
   * The largest difference that counts as rounding: one minor unit for each line and the total, plus `roundingAmount`.
   */
  tolerance: number;
}

function extractVat(gross: number, vatRate: string): number {
  return divideToInteger(new Big(gross).times(vatRate), new Big(vatRate).plus(100));
}

function checkVatRate(vatRate: string): string {
  if (new Big(vatRate).lt(0) || new Big(vatRate).gt(100))
    throw new BusinessRuleError('ublInvalidValue', { element: 'Percent', value: vatRate });
  return vatRate;
}

function calculateEffectiveRate({ vat, total }: FileAmounts): string {
  return vat > 0 && total > vat
    ? checkVatRate(
        new Big(vat)
          .times(100)
          .div(total - vat)
          .round(RATE_DECIMAL_COUNT)
          .toFixed(),
      )
    : '0';
}

/** Omits lines whose `quantity` and `netAmount` are both zero. They only refer to an advance payment. */
function listNetLines({ lines, taxSubtotals }: UblInvoice, amounts: FileAmounts): AllocatedLine[] {
  const defaultRate = taxSubtotals.length === 1 ? taxSubtotals[0]?.vatRate : null;
  const netLines = lines
    .filter(({ quantity, netAmount }) => quantity !== '0' || netAmount !== '0')
    .map((line) => ({
      line,
      vatRate: checkVatRate(line.vatRate ?? defaultRate ?? '0'),
      amount: amounts.toAmount(line.netAmount),
    }));
  if (netLines.length === 0) throw new BusinessRuleError('ublMissingElement', { element: 'InvoicedQuantity' });
  return netLines;
}

/** True for a negative `amount`. In a purchase also for a negative quantity, since a free line's `amount` is zero. */
function isReversed({ line, amount }: AllocatedLine, isReturn: boolean): boolean {
  if (isReturn || !line?.quantity.startsWith('-')) return amount < 0;
  if (amount > 0) throw new BusinessRuleError('ublInvalidValue', { element: 'InvoicedQuantity', value: line.quantity });
  return true;
}

function sumGrossByRate(netLines: readonly AllocatedLine[]): Map<string, number> {
  const netByRate = new Map<string, number>();
  for (const { vatRate, amount } of netLines) netByRate.set(vatRate, (netByRate.get(vatRate) ?? 0) + amount);
  return new Map([...netByRate].map(([vatRate, net]) => [vatRate, net + calculatePercentage(net, vatRate)]));
}

/**
 * Returns the gross amount of each VAT rate, after allowances and charges. It comes from `invoice.taxSubtotals` if
 * those cover the rate of every line, and otherwise from `lines` and `invoice.allowanceCharges`.
 */
function calculateGrossByRate(
  invoice: UblInvoice,
  lines: readonly AllocatedLine[],
  reversedGrossByRate: Map<string, number>,
  { toAmount, total, tolerance }: FileAmounts,
): Map<string, number> {
  const grossByRate = new Map<string, number>();
  const addGross = (vatRate: string, gross: number): unknown =>
    grossByRate.set(checkVatRate(vatRate), (grossByRate.get(vatRate) ?? 0) + gross);
  const addNet = (vatRate: string, net: number): unknown => addGross(vatRate, net + calculatePercentage(net, vatRate));
  for (const { vatRate, taxableAmount, taxAmount } of invoice.taxSubtotals) {
    const hasRate = vatRate !== null || taxAmount === '0';
    if (hasRate && taxableAmount !== null) addGross(vatRate ?? '0', toAmount(taxableAmount) + toAmount(taxAmount));
  }

  if (!lines.every(({ vatRate }) => grossByRate.has(vatRate))) {
    grossByRate.clear();
    for (const { vatRate, amount } of lines) addNet(vatRate, amount);
    for (const { isCharge, amount, vatRate } of invoice.allowanceCharges) {
      if (vatRate !== null) addNet(vatRate, (isCharge ? 1 : -1) * toAmount(amount));
    }
    return grossByRate;
  }
  for (const [vatRate, gross] of reversedGrossByRate) {
    if (grossByRate.has(vatRate)) addGross(vatRate, gross);
    const isRoundingResidue =
      (grossByRate.get(vatRate) ?? 0) <= tolerance && !lines.some((line) => line.vatRate === vatRate);
    if (isRoundingResidue) grossByRate.delete(vatRate);
  }
  const untaxedCharges = total - sumBy([...grossByRate], ([, gross]) => gross);
  // The remainder of `total` is charges without VAT or a rounding amount, unless the lines' own rounding explains it.
  if (untaxedCharges > invoice.lines.length + 1) addGross('0', untaxedCharges);
  return grossByRate;
}

/** Gives each line its share of the total, VAT included. */
function allocateGross(
  netLines: readonly AllocatedLine[],
  grossByRate: Map<string, number>,
  total: number,
): AllocatedLine[] {
  const shares = distributeAmount(
    total,
    [...grossByRate.values()].map((gross) => Math.max(gross, 0)),
  );
  const shareByRate = new Map([...grossByRate.keys()].map((vatRate, index) => [vatRate, shares[index] ?? 0]));
  const chargeLines = [...shareByRate]
    .filter(([vatRate, amount]) => amount > 0 && !netLines.some((line) => line.vatRate === vatRate))
    .map(([vatRate, amount]) => ({ line: null, vatRate, amount }));
  return distributeByRate([...netLines, ...chargeLines], shareByRate);
}

function distributeByRate(lines: readonly AllocatedLine[], amountByRate: Map<string, number>): AllocatedLine[] {
  const results = lines.map((line) => ({ ...line }));
  for (const [vatRate, amount] of amountByRate) {
    const rateLines = results.filter((line) => line.vatRate === vatRate);
    const shares = distributeAmount(
      amount,
      rateLines.map((line) => line.amount),
    );
    for (const [index, line] of rateLines.entries()) line.amount = shares[index] ?? 0;
  }
  return results;
}

function listRateTotals(grossLines: readonly AllocatedLine[]): { vatRate: string; net: number; vat: number }[] {
  return [...new Set(grossLines.map(({ vatRate }) => vatRate))].map((vatRate) => {
    const gross = sumBy(grossLines, (line) => (line.vatRate === vatRate ? line.amount : 0));
    const vat = extractVat(gross, vatRate);
    return { vatRate, net: gross - vat, vat };
  });
}

function sumAmounts(lines: readonly AllocatedLine[]): number {
  return sumBy(lines, ({ amount }) => amount);
}

function sumVat(grossLines: readonly AllocatedLine[]): number {
  return sumBy(listRateTotals(grossLines), ({ vat }) => vat);
}

/**
 * Distributes the supplier's total, with its allowances and charges, over the lines, so that an invoice of those line
 * amounts has exactly that total. The amounts are net, unless adding VAT to net amounts would miss the total by
 * rounding. Then they are gross, and `pricesIncludeVat` is true.
 */
export function allocateUblTotal(invoice: UblInvoice, currency: CurrencyScale): UblAllocation {
  // The final invoice repeats an advance invoice's amounts, so posting both would count them twice.
  if (invoice.type === 'advanceInvoice') throw new BusinessRuleError('ublAdvanceInvoice');
  const { totals } = invoice;
  const sign = totals.taxInclusiveAmount.startsWith('-') ? -1 : 1;
  const toAmount = (decimal: string): number => checkAmountLimit(toMinorUnits(new Big(decimal).times(sign), currency));
  const isReturn = invoice.type === 'creditNote' || sign < 0;
  const tolerance = invoice.lines.length + 1 + Math.abs(toAmount(totals.roundingAmount));
  const stated = { toAmount, tolerance, total: toAmount(totals.taxInclusiveAmount), vat: toAmount(totals.taxAmount) };

  function requireWithinTolerance(code: 'ublTotalsDiffer' | 'ublVatDiffers', expected: number, actual: number): void {
    if (Math.abs(expected - actual) <= tolerance) return;
    throw new BusinessRuleError(code, {
      statedAmount: formatAmount(expected, currency),
      calculatedAmount: formatAmount(actual, currency),
    });
  }

  const signedLines = listNetLines(invoice, stated);
  const adjustment = toAmount(totals.chargeAmount) - toAmount(totals.allowanceAmount);
  requireWithinTolerance('ublTotalsDiffer', stated.total, sumAmounts(signedLines) + adjustment + stated.vat);

  // Allowances, charges and rounding are distributed over `netLines` only. Reversed lines keep the file's amounts.
  const [negativeLines, netLines] = partition(signedLines, (line) => isReversed(line, isReturn));
  const reversedNetLines = negativeLines.map((line) => ({ ...line, amount: Math.abs(line.amount) }));
  const reversedGrossByRate = sumGrossByRate(reversedNetLines);
  const reversedGrossLines = distributeByRate(reversedNetLines, reversedGrossByRate);
  const reversedVat = sumVat(reversedGrossLines);
  const amounts = { ...stated, total: stated.total + sumAmounts(reversedGrossLines), vat: stated.vat + reversedVat };

  const grossByRate = calculateGrossByRate(invoice, netLines, reversedGrossByRate, amounts);
  let grossLines = allocateGross(netLines, grossByRate, amounts.total);
  if (listRateTotals(grossLines).length === 1 && Math.abs(sumVat(grossLines) - amounts.vat) > tolerance) {
    // The file states no rate, or deducts an allowance after VAT. The rate is then derived from `vat` and `total`.
    grossLines = grossLines.map((line) => ({ ...line, vatRate: calculateEffectiveRate(amounts) }));
  }
  const vat = sumVat(grossLines) - reversedVat;
  requireWithinTolerance('ublVatDiffers', stated.vat, vat);

  const rateTotals = listRateTotals(grossLines);
  const pricesIncludeVat = rateTotals.some((rate) => calculatePercentage(rate.net, rate.vatRate) !== rate.vat);
  const weightedLines = grossLines.map((line, index) => ({ ...line, amount: netLines[index]?.amount ?? line.amount }));
  const lines = pricesIncludeVat
    ? grossLines
    : distributeByRate(weightedLines, new Map(rateTotals.map(({ vatRate, net }) => [vatRate, net])));
  const reversedLines = pricesIncludeVat ? reversedGrossLines : reversedNetLines;
  return { isReturn, pricesIncludeVat, lines, reversedLines, vat, total: stated.total };
}
