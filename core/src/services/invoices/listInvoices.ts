import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import { compact } from 'es-toolkit';
import { expressionBuilder, sql, type AliasableExpression, type SqlBool } from 'kysely';
import { ignoreCase, toSqlList, type Db, type Tables } from '../../database';
import {
  DEBT_INVOICE_TYPES,
  getToday,
  INVOICE_TYPES,
  type AccessRule,
  type InvoiceType,
  type IsoDate,
  type User,
} from '../../domain';
import {
  chooseDocumentIndex,
  expandDocumentNumber,
  readVisiblePage,
  selectDocumentRows,
  type ConversionColumn,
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

export interface InvoiceListRow extends DocumentListRow, ConversionColumn {
  /** What is still owed on a sale or purchase, in its currency. */
  openAmount: number;
  isOverdue: SqlBool;
}

function buildStatusFilter(status: InvoiceStatus | undefined, today: IsoDate): AliasableExpression<SqlBool> {
  const builder = expressionBuilder<Tables, 'documents'>();
  // SQLite uses the partial indexes of unpaid and voided documents only if their conditions appear with a literal.
  const isUnpaid = builder('openAmount', '>', sql.lit(0));
  switch (status) {
    case 'paid':
      return builder.and({ status: 'effective', openAmount: 0 }).and('type', 'in', DEBT_INVOICE_TYPES);
    case 'unpaid':
      return isUnpaid;
    case 'overdue':
      return builder('dueDate', 'is not', null).and('dueDate', '<', today).and(isUnpaid);
    case 'voided':
      return builder('status', '=', sql.lit('voided'));
    case undefined:
      return builder.lit(true);
  }
}

async function listMatchingNumbers(db: Db, searchText: string): Promise<string[]> {
  const text = removeDirectionMarks(searchText);
  const purchases = await db
    .selectFrom('documents')
    .select('number')
    .where((builder) => builder(ignoreCase(builder.ref('externalNumber')), 'in', [text, normalizeDigits(text)]))
    .where('externalNumber', 'is not', null)
    .execute();
  return [...(await expandDocumentNumber(db, text)), ...compact(purchases.map(({ number }) => number))];
}

/** Forces the most selective index. Given `searchText`, SQLite would choose the one on `type` and read every invoice. */
async function selectCandidates({ db, user }: ServiceContext, search: InvoiceSearch): Promise<DocumentRowQuery> {
  if (search.searchText) {
    const numbers = await listMatchingNumbers(db, search.searchText);
    return selectDocumentRows(db, 'documents_by_number').where('number', 'in', toSqlList(numbers));
  }
  if (search.status === 'voided') return selectDocumentRows(db, 'voided_documents_by_type');
  const indexName = chooseDocumentIndex(user, search);
  const isUnpaidOnly = search.status === 'unpaid' || search.status === 'overdue';
  // A shift has few documents, so its index has no counterpart for unpaid ones.
  return selectDocumentRows(db, isUnpaidOnly && indexName !== 'documents_by_shift' ? `unpaid_${indexName}` : indexName);
}

export const listInvoices = defineQuery({
  permission: VIEW_INVOICES,
  async run(context, input: InvoiceSearch): Promise<Page<InvoiceListRow>> {
    const search = { ...input, searchText: input.searchText?.trim() };
    const today = getToday(context.platform.clock);
    const types = search.type ? [search.type] : INVOICE_TYPES;
    return readVisiblePage(context, { ...search, types }, async (filter) =>
      (await selectCandidates(context, filter))
        .select(['openAmount', buildStatusFilter('overdue', today).as('isOverdue')])
        .where(buildStatusFilter(search.status, today)),
    );
  },
});

/** The choices of the list's user filter. Includes deactivated and deleted users, since their invoices remain. */
export const listInvoiceUsers = defineQuery({
  permission: 'documents.viewAll',
  async run({ db }): Promise<Pick<User, 'id' | 'name'>[]> {
    return (await listMasterRecords(db, 'user', { includeDeleted: true })).map(({ id, name }) => ({ id, name }));
  },
});
