import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import { compact } from 'es-toolkit';
import { sql, type AliasedRawBuilder, type RawBuilder, type SqlBool } from 'kysely';
import { toSqlList, type Db } from '../../database';
import {
  addCalendarMonths,
  getToday,
  hasPermission,
  INVOICE_TYPES,
  isSupplierInvoice,
  type AccessRule,
  type InvoiceType,
  type IsoDate,
  type User,
} from '../../domain';
import {
  buildDocumentCondition,
  chooseDocumentIndex,
  DOCUMENT_LIST_COLUMNS,
  expandDocumentNumber,
  readDocumentPage,
  selectDocumentRows,
  type DocumentFilter,
  type DocumentListRow,
  type DocumentRowQuery,
} from '../documents';
import {
  buildCursorFilter,
  buildPage,
  defineQuery,
  listMasterRecords,
  PAGE_SIZE,
  type Page,
  type ServiceContext,
} from '../shared';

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

const OPEN_AMOUNT = sql<number>`max(0, (
  SELECT coalesce(sum(amount), 0) FROM open_items AS item WHERE item.documentId = documents.id
) * CASE type WHEN 'sale' THEN 1 WHEN 'purchase' THEN -1 ELSE 0 END)`;

function buildStatusFilter(status: InvoiceStatus | undefined, today: IsoDate): RawBuilder<SqlBool> {
  switch (status) {
    case 'paid':
      return sql`status = 'effective' AND type IN ('sale', 'purchase') AND ${OPEN_AMOUNT} = 0`;
    case 'unpaid':
      return sql`${OPEN_AMOUNT} > 0`;
    case 'overdue':
      // As in aging, an invoice without a due date is due on its own date.
      return sql`coalesce(dueDate, businessDate) < ${today} AND ${OPEN_AMOUNT} > 0`;
    case 'voided':
      return sql`status = 'voided'`;
    case undefined:
      return sql`true`;
  }
}

function selectDebtColumns(
  today: IsoDate,
): [AliasedRawBuilder<number, 'openAmount'>, AliasedRawBuilder<SqlBool, 'isOverdue'>] {
  return [OPEN_AMOUNT.as('openAmount'), buildStatusFilter('overdue', today).as('isOverdue')];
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
  return selectDocumentRows(
    db,
    search.status === 'voided' ? 'voided_documents_by_type' : chooseDocumentIndex(user, search),
  );
}

async function buildInvoiceCondition(
  context: ServiceContext,
  search: InvoiceSearch,
  today: IsoDate,
): Promise<RawBuilder<SqlBool>> {
  const types = search.type ? [search.type] : INVOICE_TYPES;
  return sql`${await buildDocumentCondition(context, { ...search, types })} AND ${buildStatusFilter(search.status, today)}`;
}

/** Reads open items, which skips every settled invoice. IDs are UUIDv7, so their order is the order of entry. */
async function readDebtPage(
  context: ServiceContext,
  search: InvoiceSearch,
  today: IsoDate,
): Promise<Page<InvoiceListRow>> {
  const { type, partyId, cursor } = search;
  let query = context.db
    .selectFrom('open_items')
    .crossJoin('documents')
    .select([...DOCUMENT_LIST_COLUMNS, ...selectDebtColumns(today)])
    .whereRef('documents.id', '=', 'open_items.documentId')
    .where(await buildInvoiceCondition(context, { ...search, cursor: null }, today))
    .where(buildCursorFilter(['open_items.documentId'], '<', cursor));
  // Each of the two conditions has an index in the order of the page, so only one is given.
  if (partyId) query = query.where('open_items.partyId', '=', partyId);
  else if (type)
    query = query.where('open_items.account', '=', sql.lit(isSupplierInvoice(type) ? 'payable' : 'receivable'));
  const rows = await query.orderBy('open_items.documentId', 'desc').limit(PAGE_SIZE).execute();
  return buildPage(rows, (row) => [row.id]);
}

/** True when the search covers only one number, one shift or one month, whatever the number of invoices. */
function hasFewCandidates(user: User, { searchText, range }: InvoiceSearch): boolean {
  const isWithinMonth = !!range && range.to < addCalendarMonths(range.from, 1);
  return !!searchText || isWithinMonth || !hasPermission(user, 'documents.viewAll');
}

export const listInvoices = defineQuery({
  permission: VIEW_INVOICES,
  async run(context, input: InvoiceSearch): Promise<Page<InvoiceListRow>> {
    const search = { ...input, searchText: input.searchText?.trim() };
    const today = getToday(context.platform.clock);
    const listsDebts = search.status === 'unpaid' || search.status === 'overdue';
    if (listsDebts && !hasFewCandidates(context.user, search)) return readDebtPage(context, search, today);

    const candidates = await selectCandidates(context, search);
    const condition = await buildInvoiceCondition(context, search, today);
    return readDocumentPage(candidates.select(selectDebtColumns(today)).where(condition), search.cursor);
  },
});

/** The choices of the list's user filter. Disabled users stay, since their invoices do. */
export const listInvoiceUsers = defineQuery({
  permission: 'documents.viewAll',
  async run({ db }): Promise<Pick<User, 'id' | 'name'>[]> {
    return (await listMasterRecords(db, 'user', { includeDeleted: true })).map(({ id, name }) => ({ id, name }));
  },
});
