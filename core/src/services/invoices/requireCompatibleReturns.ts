import { isEqual, pick, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { loadDocuments, withIndex, type Db } from '../../database';
import {
  BusinessRuleError,
  DEBT_INVOICE_TYPES,
  getLineThousandths,
  hasDocumentType,
  listSourceLines,
  matchInvoiceLines,
  RETURN_TYPES,
  subtractBatches,
  type DocumentOf,
  type Invoice,
  type InvoiceLine,
  type PostedDocument,
  type ReturnSourceType,
  type SourceLine,
} from '../../domain';
import { restateDocument, restateDocuments } from '../items';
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

/** The refusal of a `replacement` that contradicts one of `returns`, whose `sourceLineIndex` refers to `original`. */
function findReturnRefusal(
  original: Invoice,
  replacement: Invoice,
  returns: readonly Invoice[],
): BusinessRuleError | null {
  if (returns.length === 0) return null;
  const numbers = returns.map(({ number }) => number).join(' · ');
  if (!isEqual(getHeaderTerms(original), getHeaderTerms(replacement)))
    return new BusinessRuleError('correctionChangesReturnedInvoice', { numbers });
  const newIndexes = matchInvoiceLines(original.lines, replacement.lines);
  const conflict = listSourceLines(original, returns).find(
    (sourceLine, index) => !coversReturns(sourceLine, replacement.lines[newIndexes[index] ?? -1]),
  );
  if (!conflict) return null;
  return new BusinessRuleError('correctionChangesReturnedLine', { numbers, itemName: conflict.line.itemName });
}

/** The returns of a corrected invoice stay as they are, so this refuses a `replacement` that contradicts one of them. */
export async function requireCompatibleReturns(
  db: Db,
  original: PostedDocument,
  replacement: PostedDocument,
): Promise<void> {
  if (!hasDocumentType(original, DEBT_INVOICE_TYPES) || !hasDocumentType(replacement, DEBT_INVOICE_TYPES)) return;
  const refusal = findReturnRefusal(original, replacement, await listEffectiveReturns(db, original));
  if (refusal) throw refusal;
}

/** The returns that an offline device posted against `original`, and that its `replacement` contradicts. Oldest first. */
export async function listContradictedReturns(
  db: Db,
  original: DocumentOf<ReturnSourceType>,
  replacement: DocumentOf<ReturnSourceType>,
): Promise<Invoice[]> {
  const [oldVersion, newVersion] = [await restateDocument(db, original), await restateDocument(db, replacement)];
  const query = db
    .selectFrom(withIndex('documents', 'documents_by_reference'))
    .where('referenceId', '=', original.id)
    .where('type', 'in', RETURN_TYPES)
    .where('status', '=', sql.lit('effective'))
    .orderBy('hlc');
  const returns = await restateDocuments(db, await loadDocuments(query, RETURN_TYPES));
  return returns.filter((document) => findReturnRefusal(oldVersion, newVersion, [document]));
}
