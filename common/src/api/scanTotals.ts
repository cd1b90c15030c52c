import Big from 'big.js';
import { hasScanLines, type ScanLine, type ScanResponse } from './scan';

/** The maximum error of one amount that is rounded to two decimals. */
const ROUNDING_TOLERANCE = 0.005;

function sumLines(lines: ScanLine[]): Big {
  return lines.reduce((sum, line) => sum.plus(Big(line.qty).times(line.unitPrice)), Big(0));
}

/** Negative for a credit note. */
export function calculateScanSubtotal({ lines, returnedLines }: Pick<ScanResponse, 'lines' | 'returnedLines'>): Big {
  return sumLines(lines).minus(sumLines(returnedLines));
}

/** Returns the VAT basis on which the lines sum to `scan.total`, or null if they do so on neither. */
export function matchPrintedTotal(
  scan: Pick<ScanResponse, 'lines' | 'returnedLines' | 'discount' | 'freight' | 'vat' | 'total'>,
): 'pricesExcludeVat' | 'pricesIncludeVat' | null {
  if (scan.total === null || !hasScanLines(scan)) return null;
  const difference = calculateScanSubtotal(scan)
    .abs()
    .minus(scan.discount ?? 0)
    .plus(scan.freight ?? 0)
    .minus(scan.total);
  const differenceWithVat = difference.plus(scan.vat ?? 0);
  // Each line, the discount and the VAT are rounded separately.
  const tolerance = ROUNDING_TOLERANCE * (scan.lines.length + scan.returnedLines.length + 2);
  if (differenceWithVat.abs().lte(tolerance)) return 'pricesExcludeVat';
  return difference.abs().lte(tolerance) ? 'pricesIncludeVat' : null;
}
