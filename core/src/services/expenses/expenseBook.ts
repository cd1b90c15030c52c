import { sumBy } from 'es-toolkit';
import type { DateRange } from '../../domain';
import type { ExpenseEntryType } from '../../domain/expenses';
import {
  buildDocumentCondition,
  chooseDocumentIndex,
  readDocumentPage,
  selectDocumentRows,
  type DocumentListRow,
  type DocumentRowQuery,
} from '../documents';
import {
  defineQuery,
  listMasterRecords,
  searchPages,
  type Page,
  type PageRequest,
  type SearchRequest,
  type ServiceContext,
} from '../framework';

export interface ExpenseBookFilter extends PageRequest {
  type: ExpenseEntryType;
  range: DateRange;
}

export interface CategoryTotal {
  /** An empty string for entries without a category. */
  categoryId: string;
  name: string | null;
  /** In the base currency, including VAT. */
  total: number;
}

/** In the base currency. `net` is the amount in the profit and loss report. */
export interface ExpenseTotals {
  total: number;
  net: number;
  vat: number;
  /** Largest first. */
  categories: CategoryTotal[];
}

async function selectEntries(
  context: ServiceContext,
  { type, range, cursor }: ExpenseBookFilter,
): Promise<DocumentRowQuery> {
  const filter = { types: [type], range, cursor };
  const query = selectDocumentRows(context.db, chooseDocumentIndex(context.user, filter));
  return query.where(await buildDocumentCondition(context, filter));
}

function filterByCategory(query: DocumentRowQuery, categoryId: string): DocumentRowQuery {
  return query.where(
    (builder) => builder.selectFrom('expense_entries').select('categoryId').whereRef('documentId', '=', 'documents.id'),
    '=',
    categoryId,
  );
}

/** Totals of the entries that the user may see. */
export const getExpenseTotals = defineQuery({
  permission: 'expenses.manage',
  async run(context, filter: ExpenseBookFilter): Promise<ExpenseTotals> {
    const query = await selectEntries(context, filter);
    const rows = await query
      .innerJoin('expense_entries', 'documentId', 'documents.id')
      .clearSelect()
      .select(({ fn }) => ['categoryId', fn.sum<number>('baseTotal').as('total'), fn.sum<number>('baseVat').as('vat')])
      .where('status', '=', 'effective')
      .groupBy('categoryId')
      .orderBy('total', 'desc')
      .execute();
    const categories = await listMasterRecords(context.db, 'expenseCategory', { includeDeleted: true });
    const nameById = new Map(categories.map(({ id, name }) => [id, name]));
    const total = sumBy(rows, (row) => row.total);
    const vat = sumBy(rows, (row) => row.vat);
    return {
      total,
      net: total - vat,
      vat,
      categories: rows.map((row) => ({
        categoryId: row.categoryId,
        name: nameById.get(row.categoryId) ?? null,
        total: row.total,
      })),
    };
  },
});

/** The expense book, newest first. `searchText` matches the category, the note and both numbers. */
export const listExpenseEntries = defineQuery({
  permission: 'expenses.manage',
  run(context, search: ExpenseBookFilter & SearchRequest & { categoryId?: string }): Promise<Page<DocumentListRow>> {
    const { categoryId } = search;
    return searchPages(
      search,
      async (cursor) => {
        const query = await selectEntries(context, { ...search, cursor });
        const categoryQuery = categoryId === undefined ? query : filterByCategory(query, categoryId);
        return readDocumentPage(categoryQuery.select('externalNumber'), cursor);
      },
      (row) => [row.title, row.number, row.externalNumber].join(' '),
    );
  },
});
