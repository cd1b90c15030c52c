import { sql, type AliasedExpression, type RawBuilder, type SqlBool } from 'kysely';
import { toSqlList, withIndex, type Db, type Tables } from '../../database';
import type { IsoDate } from '../../domain';
import { sumOpenItems, type MoneyDirection, type OpenItem } from '../../domain/debts';
import { buildCursorFilter, buildPage, PAGE_LIMIT, type Page, type PageRequest } from '../framework';

export interface PartyBalanceKey {
  partyId: string;
  currency: string;
}

/** The open items that money in `direction` settles: debts, and credit to refund. */
export interface SettleableItemFilter extends PartyBalanceKey {
  direction: MoneyDirection;
}

/** The sign of the `amount` of the open items that money in each direction settles. */
export const SETTLEABLE_AMOUNT_SIGNS = { in: 1, out: -1 } as const;

/** A condition on `open_items`. It has `sign(amount)` and not `amount > 0`, to match `open_items_by_due_date`. */
export function buildSettleableFilter(direction: MoneyDirection): RawBuilder<SqlBool> {
  return sql`sign(amount) = ${sql.lit(SETTLEABLE_AMOUNT_SIGNS[direction])}`;
}

/** Through the primary key, SQLite would read and sort all of a party's items for each page. */
const ITEMS_BY_DUE_DATE = withIndex('open_items', 'open_items_by_due_date', 'item');

/** Oldest first. A payment can sync before its invoice, hence the outer join. */
function selectPartyItems(
  db: Db,
  { partyId, currency }: PartyBalanceKey,
  items: AliasedExpression<Tables['open_items'], 'item'>,
) {
  return db
    .selectFrom(items)
    .leftJoin('documents', 'documents.id', 'documentId')
    .select(['documentId', 'number as documentNumber', 'item.dueDate', 'account', 'amount', 'baseAmount'])
    .select(({ fn }) => fn.coalesce('hlc', sql.lit(0)).as('itemHlc'))
    .where('item.partyId', '=', partyId)
    .where('item.currency', '=', currency)
    .orderBy('item.dueDate')
    .orderBy('itemHlc')
    .orderBy('documentId');
}

export function loadOpenItems(db: Db, key: PartyBalanceKey): Promise<OpenItem[]> {
  return selectPartyItems(db, key, ITEMS_BY_DUE_DATE).execute();
}

export function loadChosenItems(db: Db, key: PartyBalanceKey, ids: readonly string[]): Promise<OpenItem[]> {
  const chosenItems = db.selectFrom('open_items').selectAll().where('documentId', 'in', toSqlList(ids));
  return selectPartyItems(db, key, chosenItems.as('item')).execute();
}

export async function loadSettleablePage(db: Db, request: SettleableItemFilter & PageRequest): Promise<Page<OpenItem>> {
  const rows = await selectPartyItems(db, request, ITEMS_BY_DUE_DATE)
    .where(buildSettleableFilter(request.direction))
    .where(buildCursorFilter(['item.dueDate', 'itemHlc', 'documentId'], '>', request.cursor))
    .limit(PAGE_LIMIT)
    .execute();
  return buildPage(rows, ({ dueDate, itemHlc, documentId }) => [dueDate, itemHlc, documentId]);
}

/** Loads pages of settleable items, oldest first, until their amounts sum to at least `total` or none is left. */
export async function loadOldestItems(db: Db, filter: SettleableItemFilter, total: number): Promise<OpenItem[]> {
  const items: OpenItem[] = [];
  let remainder = total;
  let cursor: PageRequest['cursor'];
  do {
    const page = await loadSettleablePage(db, { ...filter, cursor });
    items.push(...page.rows);
    remainder -= sumOpenItems(page.rows).amount;
    cursor = page.nextCursor;
  } while (cursor && remainder > 0);
  return items;
}

export interface DatedBalance extends PartyBalanceKey {
  itemDate: IsoDate;
  amount: number;
}

/** Every party's open items, summed by currency and due date. An item whose document has not synced is due `today`. */
export function listDatedBalances(db: Db, today: IsoDate): Promise<DatedBalance[]> {
  return db
    .selectFrom('open_items as item')
    .leftJoin('documents', 'documents.id', 'documentId')
    .select((builder) => [
      'item.partyId',
      'item.currency',
      builder.case().when('documents.id', 'is', null).then(today).elseRef('item.dueDate').end().as('itemDate'),
      builder.fn.sum<number>('amount').as('amount'),
    ])
    .groupBy(['item.partyId', 'item.currency', 'itemDate'])
    .having(({ fn }) => fn.sum('amount'), '<>', 0)
    .orderBy('item.partyId')
    .orderBy('item.currency')
    .orderBy('itemDate')
    .execute();
}
