import { isEqual, pick, sumBy } from 'es-toolkit';
import type { Db } from '../../database';
import {
  BusinessRuleError,
  DEBT_INVOICE_TYPES,
  getLineThousandths,
  hasDocumentType,
  listSourceLines,
  matchInvoiceLines,
  subtractBatches,
  type Invoice,
  type InvoiceLine,
  type PostedDocument,
  type SourceLine,
} from '../../domain';
import { listEffectiveReturns } from './invoiceHistory';

function getHeaderTerms(invoice: Invoice): unknown {
  return [invoice.party?.id, pick(invoice, ['businessDate', 'currency', 'exchangeRate'])];
}

function getLineTerms(line: InvoiceLine): unknown {
  return pick(line, ['unitPrice', 'unitFactor', 'vatRate', 'discountPercent']);
}

/** True if `newLine` is the old line, or has its price and still covers the goods and the amounts that were returned. */
function coversReturns({ line, returnedLines }: SourceLine, newLine: InvoiceLine | undefined): boolean {
  if (returnedLines.length === 0) return true;
  if (!newLine || !isEqual(getLineTerms(line), getLineTerms(newLine))) return false;
  const sumGross = (lines: InvoiceLine[]): number => sumBy(lines, ({ net, vat }) => net + vat);
  const returnedBatches = returnedLines.flatMap(({ allocations }) => allocations);
  const isUnchanged = sumGross([newLine]) === sumGross([line]) && isEqual(newLine.allocations, line.allocations);
  return (
    isUnchanged ||
    (getLineThousandths(newLine) >= sumBy(returnedLines, getLineThousandths) &&
      sumGross([newLine]) >= sumGross(returnedLines) &&
      subtractBatches(newLine.allocations, returnedBatches).every((batch) => batch.quantityThousandths > 0))
  );
}

/** The returns of a corrected invoice stay as they are, so this refuses a `replacement` that contradicts one of them. */
export async function requireCompatibleReturns(
  db: Db,
  original: PostedDocument,
  replacement: PostedDocument,
): Promise<void> {
  if (!hasDocumentType(original, DEBT_INVOICE_TYPES) || !hasDocumentType(replacement, DEBT_INVOICE_TYPES)) return;
  const returns = await listEffectiveReturns(db, original);
  if (returns.length === 0) return;

  const numbers = returns.map(({ number }) => number).join(' · ');
  if (!isEqual(getHeaderTerms(original), getHeaderTerms(replacement)))
    throw new BusinessRuleError('correctionChangesReturnedInvoice', { numbers });
  const newIndexes = matchInvoiceLines(original.lines, replacement.lines);
  const conflict = listSourceLines(original, returns).find(
    (sourceLine, index) => !coversReturns(sourceLine, replacement.lines[newIndexes[index] ?? -1]),
  );
  if (conflict)
    throw new BusinessRuleError('correctionChangesReturnedLine', { numbers, itemName: conflict.line.itemName });
}
