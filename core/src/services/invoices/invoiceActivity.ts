import { listVersionIds, toSqlList } from '../../database';
import {
  DEBT_INVOICE_TYPES,
  getReturnableThousandths,
  hasDocumentType,
  INVOICE_TYPES,
  listSourceLines,
  negate,
  type Invoice,
} from '../../domain';
import { buildDocumentCondition, DOCUMENT_LIST_COLUMNS, getReadableDocument, type DocumentListRow } from '../documents';
import { defineQuery, type ServiceContext } from '../framework';
import { restateDocument } from '../items';
import { getOpenItem, listEffectiveReturns, toOwedAmount } from './invoiceHistory';

/** An invoice's open amount and related documents. The lists hold only the documents that the user may see. */
export interface InvoiceActivity {
  /** In the invoice's currency. Negative when more was paid than is owed, as after a void. */
  openAmount: number;
  /** The returns of a sale or purchase, or the sales that converted a quote, voided ones included. */
  dependents: DocumentListRow[];
  /** The later documents, other than its own returns, that settled a part of the invoice. */
  settlements: (DocumentListRow & { settledAmount: number })[];
  isReturnable: boolean;
  /** The number of the effective sale that converted a quote, even if the user may not open that sale. */
  convertedNumber: string | null;
}

async function listSettlements(
  context: ServiceContext,
  invoice: Invoice,
  versionIds: readonly string[],
): Promise<InvoiceActivity['settlements']> {
  const rows = await context.db
    .selectFrom('open_item_settlements')
    .innerJoin('documents', 'documents.id', 'documentId')
    .select([...DOCUMENT_LIST_COLUMNS, 'amount'])
    .where('openItemId', '=', invoice.id)
    .where((builder) => builder('referenceId', 'is', null).or('referenceId', 'not in', toSqlList(versionIds)))
    .where(await buildDocumentCondition(context))
    .orderBy('hlc')
    .execute();
  return rows.map(({ amount, ...row }) => ({ ...row, settledAmount: negate(toOwedAmount(invoice, amount)) }));
}

async function hasReturnableLines({ db }: ServiceContext, invoice: Invoice): Promise<boolean> {
  if (!hasDocumentType(invoice, DEBT_INVOICE_TYPES)) return false;
  const sourceLines = listSourceLines(await restateDocument(db, invoice), await listEffectiveReturns(db, invoice));
  return sourceLines.some((line) => getReturnableThousandths(line) > 0);
}

export const getInvoiceActivity = defineQuery({
  permission: 'anyUser',
  async run(context, invoiceId: string): Promise<InvoiceActivity> {
    const { document: invoice, status } = await getReadableDocument(context, invoiceId, INVOICE_TYPES);
    const versionIds = await listVersionIds(context.db, invoiceId);
    const dependents = context.db
      .selectFrom('documents')
      .select(DOCUMENT_LIST_COLUMNS)
      .where('referenceId', 'in', toSqlList(versionIds));
    const conversion = await dependents
      .where('type', 'in', DEBT_INVOICE_TYPES)
      .where('status', '=', 'effective')
      .executeTakeFirst();
    return {
      openAmount: (await getOpenItem(context.db, invoice)).amount,
      dependents: await dependents
        .where(await buildDocumentCondition(context, { types: INVOICE_TYPES }))
        .orderBy('hlc')
        .execute(),
      settlements: await listSettlements(context, invoice, versionIds),
      isReturnable: status === 'effective' && (await hasReturnableLines(context, invoice)),
      convertedNumber: conversion?.number ?? null,
    };
  },
});
