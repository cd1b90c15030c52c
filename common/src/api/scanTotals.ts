import Big from 'big.js';
import type { ScanResponse } from './scan';

/** The most that rounding to two decimals changes one printed amount. */
const ROUNDING_TOLERANCE = 0.005;

/** Tells how the lines add up to the printed total, or returns null if they do not. */
export function matchPrintedTotal(
  scan: Pick<ScanResponse, 'lines' | 'discount' | 'vat' | 'total'>,
): 'pricesExcludeVat' | 'pricesIncludeVat' | null {
  if (scan.total === null || scan.lines.length === 0) return null;
  const subtotal = scan.lines.reduce((sum, line) => sum.plus(Big(line.qty).times(line.unitPrice)), Big(0));
  const difference = subtotal.minus(scan.discount ?? 0).minus(scan.total);
  const differenceWithVat = difference.plus(scan.vat ?? 0);
  // Each line, the discount and the VAT are rounded separately.
  const tolerance = ROUNDING_TOLERANCE * (scan.lines.length + 2);
  if (differenceWithVat.abs().lte(tolerance)) return 'pricesExcludeVat';
  return difference.abs().lte(tolerance) ? 'pricesIncludeVat' : null;
}
