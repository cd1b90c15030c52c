import { groupBy, sumBy } from 'es-toolkit';
import { sql, type AliasedExpression } from 'kysely';
import type { Db, Tables } from '../../database';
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

type AgingRow = Pick<Tables['open_items'], 'partyId' | 'currency' | 'dueDate' | 'hasDueDate' | 'amount' | 'baseAmount'>;

const REVERSED_AMOUNTS = [sql<number>`-amount`.as('amount'), sql<number>`-baseAmount`.as('baseAmount')] as const;

async function ageOpenItems(
  db: Db,
  date: IsoDate,
  openItems: AliasedExpression<AgingRow, 'item'>,
): Promise<PartyAging[]> {
  const calendar = buildAgingCalendar(date);
  // Items with the same sign, overdue state and aging bucket are summed in SQL, so a party has only a few rows.
  const itemGroups = db
    .selectFrom(openItems)
    .select(({ fn }) => [
      'partyId',
      'currency',
      'hasDueDate',
      fn.min('dueDate').as('dueDate'),
      fn.sum<number>('amount').as('amount'),
      fn.sum<number>('baseAmount').as('baseAmount'),
    ])
    .groupBy((builder) => [
      'partyId',
      'currency',
      'hasDueDate',
      builder('amount', '>', 0),
      builder('dueDate', '<', date),
      ...calendar.cutoffDates.map((cutoffDate) => builder('dueDate', '>', cutoffDate)),
    ]);
  const rows = await db
    .selectFrom(itemGroups.as('itemGroup'))
    .leftJoin('parties', 'parties.id', 'partyId')
    .selectAll('itemGroup')
    .select('parties.name as partyName')
    .orderBy('parties.searchText')
    .orderBy('partyId')
    .orderBy('currency')
    .execute();

  const agings: PartyAging[] = [];
  await visitInSlices(Object.values(groupBy(rows, (row) => `${row.partyId} ${row.currency}`)), (groups) => {
    const [firstGroup] = groups;
    if (!firstGroup) return;
    agings.push({
      partyId: firstGroup.partyId,
      partyName: firstGroup.partyName ?? '',
      currency: firstGroup.currency,
      ...calculateAging(
        groups.map((group) => ({ ...group, hasDueDate: group.hasDueDate === 1 })),
        calendar,
      ),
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
  const allItems = db.selectFrom('open_items').selectAll();
  const items = partyId === undefined ? allItems : allItems.where('partyId', '=', partyId);
  return ageOpenItems(db, today, items.as('item'));
}

/**
 * Rows that sum, for each `documentId`, to its open amount at the end of `date`: the current open items, and the
 * reversal of every later document. Such a document added its settlements to the items that it settled, and its journal
 * line less those settlements to its own item.
 */
function selectPastItemParts(db: Db, date: IsoDate) {
  return db
    .with('later_settlements', (query) =>
      query.selectFrom('open_item_settlements').selectAll().where('businessDate', '>', date),
    )
    .selectFrom('open_items')
    .select(['partyId', 'currency', 'documentId', 'amount', 'baseAmount'])
    .unionAll((builder) =>
      builder
        .selectFrom('later_settlements')
        .select(['partyId', 'currency', 'openItemId as documentId'])
        .select(REVERSED_AMOUNTS),
    )
    .unionAll((builder) =>
      builder.selectFrom('later_settlements').select(['partyId', 'currency', 'documentId', 'amount', 'baseAmount']),
    )
    .unionAll((builder) =>
      builder
        .selectFrom('journal_lines')
        .select(['subledgerId as partyId', 'currency', 'documentId'])
        .select(REVERSED_AMOUNTS)
        .where('account', 'in', PARTY_ACCOUNTS)
        // With the IDs, SQLite seeks to `date` in `journal_lines_by_account` for each party, and reads no older line.
        .where('subledgerId', 'in', builder.selectFrom('parties').select('id'))
        .where('businessDate', '>', date),
    );
}

/** Like `loadAging`, for the end of the earlier day `date`. */
export function loadPastAging(db: Db, date: IsoDate): Promise<PartyAging[]> {
  const pastItems = db
    .selectFrom(selectPastItemParts(db, date).as('part'))
    .select(['partyId', 'currency', 'documentId'])
    .select(({ fn }) => [fn.sum<number>('amount').as('amount'), fn.sum<number>('baseAmount').as('baseAmount')])
    .groupBy(['partyId', 'currency', 'documentId'])
    .having((builder) => builder(builder.fn.sum('amount'), '<>', 0).or(builder.fn.sum('baseAmount'), '<>', 0));
  // As in `open_items`, an item whose document has not synced is not due.
  const datedItems = db
    .selectFrom(pastItems.as('pastItem'))
    .leftJoin('documents', 'documents.id', 'documentId')
    .selectAll('pastItem')
    .select(({ fn }) => fn.coalesce('dueDate', 'businessDate', sql.val(ALL_DATES.to)).as('dueDate'))
    .select(sql<number>`dueDate IS NOT NULL`.as('hasDueDate'));
  return ageOpenItems(db, date, datedItems.as('item'));
}
