import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { loadDocumentsByIds, type Db } from '../../database';
import {
  addCalendarDays,
  ALL_DATES,
  getDocumentEffects,
  type IsoDate,
  type PostedDocument,
  type TaxCategory,
} from '../../domain';
import { PAGE_SIZE, type Cursor, type Page, type ServiceContext } from '../framework';
import type { AccountDocumentRow } from './accountDocuments';
import { buildDocumentCondition, readDocumentPage, selectDocumentRows, type DocumentFilter } from './documentRows';

export interface TaxSearch extends DocumentFilter {
  taxCategory: TaxCategory;
}

/** The latest day from `from` to `to` on which the tax report has an amount in `taxCategory`. */
async function findLastTaxDate(
  db: Db,
  taxCategory: TaxCategory,
  from: IsoDate,
  to: IsoDate,
): Promise<IsoDate | undefined> {
  const day = await db
    .selectFrom('daily_tax_totals')
    .select('businessDate')
    .where((builder) => builder.between('businessDate', from, to))
    .where((builder) => builder.and(taxCategory))
    .orderBy('businessDate', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return day?.businessDate;
}

/** The document's VAT in `taxCategory`, or its net amount if that has no VAT. Null if it has no such line. */
function findTaxAmount(document: PostedDocument, { direction, taxClass, vatRate }: TaxCategory): number | null {
  const lines = (getDocumentEffects(document.type).buildTaxLines?.(document) ?? []).filter(
    (line) => line.direction === direction && line.taxClass === taxClass && line.vatRate === vatRate,
  );
  return lines.length === 0 ? null : sumBy(lines, ({ net, vat }) => (vatRate === '0' ? net : vat));
}

/** One page of the documents of `date`, less those without a line in `search.taxCategory`. */
async function readDayPage(
  context: ServiceContext,
  search: TaxSearch,
  date: IsoDate,
  cursor: Cursor | null,
): Promise<Page<AccountDocumentRow>> {
  const condition = await buildDocumentCondition(context, { types: search.types, range: { from: date, to: date } });
  const query = selectDocumentRows(context.db, 'documents_by_type').where('status', '=', sql.lit('effective'));
  const { rows, nextCursor } = await readDocumentPage(query.where(condition), cursor);
  const documents = await loadDocumentsByIds(
    context.db,
    rows.map(({ id }) => id),
  );
  const amountById = new Map(documents.map((document) => [document.id, findTaxAmount(document, search.taxCategory)]));
  const taxRows = rows.flatMap((row) => {
    const accountAmount = amountById.get(row.id) ?? null;
    return accountAmount === null ? [] : [{ ...row, accountAmount }];
  });
  return { rows: taxRows, nextCursor };
}

/**
 * The documents behind one row of the tax report, newest first. No table has each document's tax lines, since every sale
 * would write to it, so this reads the documents of the days on which the row has an amount.
 */
export async function readTaxPage(context: ServiceContext, search: TaxSearch): Promise<Page<AccountDocumentRow>> {
  const { taxCategory, range = ALL_DATES } = search;
  const rows: AccountDocumentRow[] = [];
  let cursor = search.cursor ?? null;
  while (rows.length < PAGE_SIZE) {
    const date = await findLastTaxDate(context.db, taxCategory, range.from, String(cursor?.[0] ?? range.to));
    if (date === undefined) return { rows, nextCursor: null };
    const page = await readDayPage(context, search, date, cursor);
    rows.push(...page.rows);
    // No `hlc` is as high as this cursor's, so the whole previous day follows it.
    cursor = page.nextCursor ?? [addCalendarDays(date, -1), Number.MAX_SAFE_INTEGER, 0];
  }
  return { rows, nextCursor: cursor };
}
