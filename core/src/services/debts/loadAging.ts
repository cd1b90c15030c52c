import { groupBy, pick, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../database';
import type { IsoDate } from '../../domain';
import { buildAgingCalendar, calculateAging, type Aging } from '../../domain/debts';
import { selectOpenItems } from './loadOpenItems';

export interface PartyAging extends Aging {
  partyId: string;
  partyName: string;
  /** The party's normalized name and phone number. */
  searchText: string;
  currency: string;
  /** `balance` in the base currency, at the rates of its documents. */
  baseBalance: number;
}

interface ItemGroup extends Pick<PartyAging, 'partyId' | 'partyName' | 'searchText' | 'currency'> {
  dueDate: IsoDate;
  amount: number;
  baseAmount: number;
}

/**
 * The aging of every non-zero balance, or of one party's, by party name and currency. Deleted parties are included.
 * A positive balance is a receivable and a negative one a payable, whatever the party's type.
 */
export async function loadAging(db: Db, today: IsoDate, partyId?: string): Promise<PartyAging[]> {
  const calendar = buildAgingCalendar(today);
  // Items that age alike are summed in SQL.
  const { rows } = await sql<ItemGroup>`
    SELECT itemGroup.*, coalesce(parties.name, '') AS partyName, coalesce(parties.searchText, '') AS searchText FROM (
      SELECT partyId, currency, min(itemDate) AS dueDate, sum(amount) AS amount, sum(baseAmount) AS baseAmount
      FROM (${selectOpenItems(today, partyId)})
      GROUP BY partyId, currency, amount > 0, itemDate < ${today},
        ${sql.join(calendar.cutoffDates.map((cutoffDate) => sql`itemDate > ${cutoffDate}`))}
    ) AS itemGroup LEFT JOIN parties ON parties.id = partyId
    ORDER BY parties.searchText, partyId, currency`.execute(db);

  return Object.values(groupBy(rows, (row) => `${row.partyId} ${row.currency}`))
    .map((groups) => ({
      ...pick(groups[0] as ItemGroup, ['partyId', 'partyName', 'searchText', 'currency']),
      ...calculateAging(groups, calendar),
      baseBalance: sumBy(groups, ({ baseAmount }) => baseAmount),
    }))
    .filter(({ balance }) => balance !== 0);
}
