import Big from 'big.js';
import { sumBy, uniqBy } from 'es-toolkit';
import type { Db } from '../../database';
import {
  hasDocumentType,
  INVOICE_TYPES,
  roundToInteger,
  type InvoiceLine,
  type PostedDocument,
  type RefusalFigure,
} from '../../domain';
import { buildAmountFigure, buildQuantityFigure, getMasterRecord } from '../framework';

function getUnitKey({ itemId, unitId }: InvoiceLine): string {
  return `${itemId}:${unitId}`;
}

/** The quantities and amounts of an invoice's items that its correction changes. A void has no `replacement`. */
export async function listApprovalFigures(
  db: Db,
  original: PostedDocument,
  replacement: PostedDocument | null,
): Promise<RefusalFigure[]> {
  if (!hasDocumentType(original, INVOICE_TYPES)) return [];
  const currency = await getMasterRecord(db, 'currency', original.currency);
  const oldLines = original.lines;
  const newLines = replacement && hasDocumentType(replacement, INVOICE_TYPES) ? replacement.lines : [];
  return uniqBy([...oldLines, ...newLines], getUnitKey).flatMap((firstLine) => {
    function compareLines(getValue: (line: InvoiceLine) => number) {
      const getUnitValue = (line: InvoiceLine): number =>
        getUnitKey(line) === getUnitKey(firstLine) ? getValue(line) : 0;
      return { name: firstLine.itemName, before: sumBy(oldLines, getUnitValue), value: sumBy(newLines, getUnitValue) };
    }
    const quantities = compareLines(({ quantity }) => roundToInteger(new Big(quantity).times(1000)));
    if (quantities.before !== quantities.value)
      return [buildQuantityFigure('quantity', firstLine.unitName, quantities)];
    const amounts = compareLines(({ net, vat }) => net + vat);
    return amounts.before === amounts.value ? [] : [buildAmountFigure('amount', currency, amounts)];
  });
}
