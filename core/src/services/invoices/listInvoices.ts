import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import { compact } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { toSqlList, type Db } from '../../database';
import { getToday, INVOICE_TYPES, type AccessRule, type InvoiceType, type IsoDate, type User } from '../../domain';
import {
  buildDocumentCondition,
  chooseDocumentIndex,
  expandDocumentNumber,
  readDocumentPage,
  selectDocumentRows,
  type DocumentFilter,
  type DocumentListRow,
  type DocumentRowQuery,
} from '../documents';
import { defineQuery, listMasterRecords, type Page, type ServiceContext } from '../framework';

export const VIEW_INVOICES: AccessRule = ['sales.create', 'sales.return', 'purchases.manage', 'documents.viewAll'];

export const INVOICE_STATUSES = ['paid', 'unpaid', 'overdue', 'voided'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export interface InvoiceSearch extends Omit<DocumentFilter, 'types'> {
  type?: InvoiceType;
  status?: InvoiceStatus;
  partyId?: string;
  /** A whole or partial document number, or a supplier's invoice number. */
  searchText?: string;
}

export interface InvoiceListRow extends DocumentListRow {
  /** What is still owed on a sale or purchase, in its currency. */
  openAmount: number;
  isOverdue: SqlBool;
}

function buildStatusFilter(status: InvoiceStatus | undefined, today: IsoDate): RawBuilder<SqlBool> {
  switch (status) {
    case 'paid':
      return sql`status = 'effective' AND type IN ('sale', 'purchase') AND openAmount = 0`;
    case 'unpaid':
      return sql`openAmount > 0`;
    case 'overdue':
      // As in aging, an invoice without a due date is due on its own date.
      return sql`coalesce(dueDate, businessDate) < ${today} AND openAmount > 0`;
    case 'voided':
      return sql`status = 'voided'`;
    case undefined:
      return sql`true`;
  }
}

async function listMatchingNumbers(db: Db, searchText: string): Promise<string[]> {
  const text = removeDirectionMarks(searchText);
  const purchases = await db
    .selectFrom('documents')
    .select('number')
    .where(sql`externalNumber COLLATE NOCASE`, 'in', [text, normalizeDigits(text)])
    .where('externalNumber', 'is not', null)
    .execute();
  return [...(await expandDocumentNumber(db, text)), ...compact(purchases.map(({ number }) => number))];
}

async function selectCandidates({ db, user }: ServiceContext, search: InvoiceSearch): Promise<DocumentRowQuery> {
  if (search.searchText) {
    return selectDocumentRows(db, 'documents_by_number').where(
      'number',
      'in',
      toSqlList(await listMatchingNumbers(db, search.searchText)),
    );
  }
  if (search.status === 'voided') return selectDocumentRows(db, 'voided_documents_by_type');
  const indexName = chooseDocumentIndex(user, search);
  const listsDebts = search.status === 'unpaid' || search.status === 'overdue';
  // A shift has few documents, so its index has no counterpart for unpaid ones.
  return selectDocumentRows(db, listsDebts && indexName !== 'documents_by_shift' ? `unpaid_${indexName}` : indexName);
}

export const listInvoices = defineQuery({
  permission: VIEW_INVOICES,
  async run(context, input: InvoiceSearch): Promise<Page<InvoiceListRow>> {
    const search = { ...input, searchText: input.searchText?.trim() };
    const today = getToday(context.platform.clock);
    const types = search.type ? [search.type] : INVOICE_TYPES;
    const query = (await selectCandidates(context, search))
      .select(['openAmount', buildStatusFilter('overdue', today).as('isOverdue')])
      .where(await buildDocumentCondition(context, { ...search, types }))
      .where(buildStatusFilter(search.status, today));
    return readDocumentPage(query, search.cursor);
  },
});

/** The choices of the list's user filter. Disabled users stay, since their invoices do. */
export const listInvoiceUsers = defineQuery({
  permission: 'documents.viewAll',
  async run({ db }): Promise<Pick<User, 'id' | 'name'>[]> {
    return (await listMasterRecords(db, 'user', { includeDeleted: true })).map(({ id, name }) => ({ id, name }));
  },
});
