import { groupBy, pick, sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { toSqlList, type Db } from '../../database';
import { ALL_DATES, PARTY_ACCOUNTS, type IsoDate } from '../../domain';
import { buildAgingCalendar, calculateAging, type Aging } from '../../domain/debts';
import { visitInSlices } from '../../platform';

export interface PartyAging extends Aging {
  partyId: string;
  partyName: string;
  currency: string;
  /** `balance` in the base currency, at the rates of its documents. */
  baseBalance: number;
}

interface ItemGroup extends Pick<PartyAging, 'partyId' | 'partyName' | 'currency'> {
  dueDate: IsoDate;
  amount: number;
  baseAmount: number;
}

/** `openItems` has the columns of `open_items`. */
async function ageOpenItems(db: Db, date: IsoDate, openItems: RawBuilder<unknown>): Promise<PartyAging[]> {
  const calendar = buildAgingCalendar(date);
  // Items that age alike are summed in SQL.
  const { rows } = await sql<ItemGroup>`
    SELECT itemGroup.*, coalesce(parties.name, '') AS partyName FROM (
      SELECT partyId, currency, min(dueDate) AS dueDate, sum(amount) AS amount, sum(baseAmount) AS baseAmount
      FROM ${openItems}
      GROUP BY partyId, currency, amount > 0, dueDate < ${date},
        ${sql.join(calendar.cutoffDates.map((cutoffDate) => sql`dueDate > ${cutoffDate}`))}
    ) AS itemGroup LEFT JOIN parties ON parties.id = partyId
    ORDER BY parties.searchText, partyId, currency`.execute(db);

  const agings: PartyAging[] = [];
  await visitInSlices(Object.values(groupBy(rows, (row) => `${row.partyId} ${row.currency}`)), (groups) => {
    agings.push({
      ...pick(groups[0] as ItemGroup, ['partyId', 'partyName', 'currency']),
      ...calculateAging(groups, calendar),
      baseBalance: sumBy(groups, ({ baseAmount }) => baseAmount),
    });
  });
  return agings.filter(({ balance }) => balance !== 0);
}

/**
 * The aging of every non-zero balance, or of one party's, by party name and currency. Deleted parties are included.
 * A positive balance is a receivable and a negative one a payable, whatever the party's type.
 */
export function loadAging(db: Db, today: IsoDate, partyId?: string): Promise<PartyAging[]> {
  return ageOpenItems(db, today, partyId === undefined ? sql`open_items` : sql`open_items WHERE partyId = ${partyId}`);
}

/** Like `loadAging` for the end of an earlier day. It undoes what later documents settled and opened. */
export function loadPastAging(db: Db, date: IsoDate): Promise<PartyAging[]> {
  // A document's journal line is its own item plus what it settled of other items.
  const openItems = sql`(
    SELECT item.*, coalesce(dueDate, businessDate, ${ALL_DATES.to}) AS dueDate FROM (
      WITH later_settlements AS (SELECT * FROM open_item_settlements WHERE businessDate > ${date})
      SELECT partyId, currency, documentId, sum(amount) AS amount, sum(baseAmount) AS baseAmount FROM (
        SELECT partyId, currency, documentId, amount, baseAmount FROM open_items
        UNION ALL SELECT partyId, currency, openItemId, -amount, -baseAmount FROM later_settlements
        UNION ALL SELECT partyId, currency, documentId, amount, baseAmount FROM later_settlements
        UNION ALL SELECT subledgerId, currency, documentId, -amount, -baseAmount FROM journal_lines
          WHERE account IN ${toSqlList(PARTY_ACCOUNTS)} AND businessDate > ${date}
            AND subledgerId IN (SELECT id FROM parties)
      ) GROUP BY partyId, currency, documentId HAVING sum(amount) <> 0 OR sum(baseAmount) <> 0
    ) AS item LEFT JOIN documents ON documents.id = documentId
  )`;
  return ageOpenItems(db, date, openItems);
}
