import Big from 'big.js';
import { distributeOverLines } from '../invoices';
import type { DraftLine, DraftTerms, DraftTotals } from '../purchases';
import { deriveUnitPrice } from './buildReviewLines';

/** A return has no discounts, bonus quantities or freight, so its quantities and prices absorb them. */
export function buildCreditNoteLines(lines: DraftLine[], totals: DraftTotals, terms: DraftTerms): DraftLine[] {
  const freightShares = distributeOverLines(totals.freight, totals.lines);
  return lines.map((line, index) => {
    const lineTotals = totals.lines[index];
    if (!lineTotals) throw new Error(`Line has no totals: lineIndex=${index}`);
    const { net, vat, line: pricedLine } = lineTotals;
    const quantity = new Big(pricedLine.quantity).plus(pricedLine.bonusQuantity).toFixed();
    const amount = net + (terms.pricesIncludeVat ? vat : 0) + (freightShares[index] ?? 0);
    return {
      ...line,
      quantity,
      unitPrice: deriveUnitPrice(amount, quantity, terms.currency),
      vatRate: pricedLine.vatRate,
    };
  });
}
