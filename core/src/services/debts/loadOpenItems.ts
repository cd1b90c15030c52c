import { sql, type RawBuilder } from 'kysely';
import { toSqlList, type Db } from '../../database';
import type { IsoDate } from '../../domain';
import { applyDirection, sumOpenItems, type MoneyDirection, type OpenItem } from '../../domain/debts';
import { buildCursorFilter, buildPage, PAGE_SIZE, type Page, type PageRequest } from '../framework';

export interface PartyBalanceKey {
  partyId: string;
  currency: string;
}

/** The open items that money in `direction` settles: debts, and credit to refund. */
export interface SettleableItemFilter extends PartyBalanceKey {
  direction: MoneyDirection;
}

/** The open items of all parties, with the date from which each ages. */
export function selectOpenItems(today: IsoDate): RawBuilder<unknown> {
  return sql`
    SELECT item.*, iif(documents.id IS NULL, ${today}, item.dueDate) AS itemDate
    FROM open_items AS item LEFT JOIN documents ON documents.id = item.documentId`;
}

/** Oldest first. A payment can sync before its invoice, hence the outer join. */
function selectPartyItems(
  { partyId, currency }: PartyBalanceKey,
  indexName: string,
  condition: RawBuilder<unknown>,
): RawBuilder<OpenItem> {
  return sql`
    SELECT documentId, number AS documentNumber, item.dueDate, account, amount, baseAmount, coalesce(hlc, 0) AS itemHlc
    FROM open_items AS item INDEXED BY ${sql.id(indexName)} LEFT JOIN documents ON documents.id = documentId
    WHERE item.partyId = ${partyId} AND item.currency = ${currency} AND ${condition}
    ORDER BY item.dueDate, itemHlc, documentId`;
}

export async function loadOpenItems(db: Db, key: PartyBalanceKey): Promise<OpenItem[]> {
  return (await selectPartyItems(key, 'open_items_by_due_date', sql`true`).execute(db)).rows;
}

export async function loadChosenItems(db: Db, key: PartyBalanceKey, ids: readonly string[]): Promise<OpenItem[]> {
  return (await selectPartyItems(key, 'open_items_by_document', sql`documentId IN ${toSqlList(ids)}`).execute(db)).rows;
}

export async function loadSettleablePage(db: Db, request: SettleableItemFilter & PageRequest): Promise<Page<OpenItem>> {
  const condition = sql`sign(amount) = ${sql.lit(applyDirection(request.direction, 1))}
    AND ${buildCursorFilter(['item.dueDate', 'itemHlc', 'documentId'], '>', request.cursor)}`;
  const { rows } = await sql<OpenItem & { itemHlc: number }>`
    ${selectPartyItems(request, 'open_items_by_due_date', condition)} LIMIT ${sql.lit(PAGE_SIZE)}`.execute(db);
  return buildPage(rows, ({ dueDate, itemHlc, documentId }) => [dueDate, itemHlc, documentId]);
}

/** Enough of the oldest items to take `total`, or all of them. */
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
