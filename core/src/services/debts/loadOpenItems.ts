import { sql, type RawBuilder } from 'kysely';
import { getToday, type IsoDate } from '../../domain';
import type { OpenItem } from '../../domain/debts';
import type { ServiceContext } from '../shared';

/** The open items of one party or of all, with the date from which each ages. */
export function selectOpenItems(today: IsoDate, partyId?: string): RawBuilder<unknown> {
  // A payment can sync before its invoice, hence the outer join.
  return sql`
    SELECT item.*, number, hlc, coalesce(documents.dueDate, businessDate, ${today}) AS itemDate
    FROM open_items AS item LEFT JOIN documents ON documents.id = item.documentId
    WHERE ${partyId === undefined ? sql`true` : sql`item.partyId = ${partyId}`}`;
}

/** Oldest first. */
export async function loadOpenItems(context: ServiceContext, partyId: string, currency: string): Promise<OpenItem[]> {
  const { rows } = await sql<OpenItem>`
    SELECT documentId, number AS documentNumber, itemDate AS dueDate, account, amount, baseAmount
    FROM (${selectOpenItems(getToday(context.platform.clock), partyId)})
    WHERE currency = ${currency} ORDER BY itemDate, hlc, documentId`.execute(context.db);
  return rows;
}
