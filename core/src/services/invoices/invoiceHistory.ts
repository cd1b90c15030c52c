import { listVersionIds, loadDocuments, loadDocumentsByIds, toSqlList, type Db } from '../../database';
import {
  getInvoiceTraits,
  matchInvoiceLines,
  RETURN_TYPE_BY_SOURCE,
  toDocumentReference,
  type DocumentOf,
  type Invoice,
  type InvoiceCredit,
  type ReturnSourceType,
} from '../../domain';
import { applyDirection } from '../../domain/debts';
import { restateDocuments } from '../items';

/**
 * Converts `debit`, an amount on the party's account, so that it is positive while an invoice of `type` is unsettled.
 */
export function toOwedAmount({ type }: Pick<Invoice, 'type'>, debit: number): number {
  return applyDirection(getInvoiceTraits(type).paymentDirection, debit);
}

/** The unsettled part of an invoice: the debt of a sale or purchase, or the unused credit of a return. */
export async function getOpenItem(db: Db, invoice: Pick<Invoice, 'id' | 'type'>): Promise<Required<InvoiceCredit>> {
  const row = await db
    .selectFrom('open_items')
    .select(['amount', 'baseAmount'])
    .where('documentId', '=', invoice.id)
    .executeTakeFirst();
  const { amount = 0, baseAmount = 0 } = row ?? {};
  return {
    openItemId: invoice.id,
    amount: toOwedAmount(invoice, amount),
    baseAmount: toOwedAmount(invoice, baseAmount),
  };
}

/** `document`, a return, with the `sourceLineIndex` that each line has in `source`, the latest version of its invoice. */
export async function followLatestSource(
  db: Db,
  document: Invoice,
  source: DocumentOf<ReturnSourceType>,
): Promise<Invoice> {
  if (!document.source || document.source.id === source.id) return document;
  const [replaced] = await restateDocuments(db, await loadDocumentsByIds(db, [document.source.id], [source.type]));
  if (!replaced) return document;
  const newIndexes = matchInvoiceLines(replaced.lines, source.lines);
  const lines = document.lines.map((line) => ({ ...line, sourceLineIndex: newIndexes[line.sourceLineIndex ?? -1] }));
  const credits = document.credits.map((credit) =>
    credit.openItemId === replaced.id ? { ...credit, openItemId: source.id } : credit,
  );
  return { ...document, lines, credits, source: toDocumentReference(source) };
}

/** The restated returns against any version of the restated `source`. Their `sourceLineIndex` refers to its lines. */
export async function listEffectiveReturns(db: Db, source: DocumentOf<ReturnSourceType>): Promise<Invoice[]> {
  const returnType = RETURN_TYPE_BY_SOURCE[source.type];
  const query = db
    .selectFrom('documents')
    .where('referenceId', 'in', toSqlList(await listVersionIds(db, source.id)))
    .where('type', '=', returnType)
    .where('status', '=', 'effective');
  const returns = await restateDocuments(db, await loadDocuments(query, [returnType]));
  return Promise.all(returns.map((document) => followLatestSource(db, document, source)));
}
