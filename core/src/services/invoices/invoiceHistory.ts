import { loadDocuments, type Db } from '../../database';
import {
  getInvoiceTraits,
  RETURN_TYPE_BY_SOURCE,
  type DocumentOf,
  type Invoice,
  type InvoiceCredit,
  type ReturnSourceType,
} from '../../domain';
import { applyDirection } from '../../domain/debts';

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

export function listEffectiveReturns(db: Db, source: DocumentOf<ReturnSourceType>): Promise<Invoice[]> {
  const returnType = RETURN_TYPE_BY_SOURCE[source.type];
  const query = db
    .selectFrom('documents')
    .where('referenceId', '=', source.id)
    .where('type', '=', returnType)
    .where('status', '=', 'effective');
  return loadDocuments(query, [returnType]);
}
