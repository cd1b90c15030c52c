import { sql, type RawBuilder } from 'kysely';
import { getToday, PARTY_ACCOUNTS, type IsoDate } from '../../domain';
import { applyDirection, type MoneyDirection } from '../../domain/debts';
import { requireBalanceAccess, VIEW_PARTIES } from '../parties';
import {
  buildCursorFilter,
  buildPage,
  buildSearchFilter,
  defineQuery,
  PAGE_SIZE,
  requirePermission,
  type Page,
  type PageRequest,
  type ServiceContext,
} from '../framework';
import { listOffsetCurrencies } from './creditAllocation';
import { VIEW_DEBTS, VIEW_PAYABLES } from './debtAccess';
import { loadAging, type PartyAging } from './loadAging';

interface DebtSearch extends PageRequest {
  direction: MoneyDirection;
  /** Matches the party's name and phone number. */
  searchText?: string;
}

/** Both amounts are positive. `overdue` is the part of `amount` that was due before today. */
export interface DebtTotal {
  currency: string;
  amount: number;
  overdue: number;
}

export interface DebtRow extends DebtTotal {
  partyId: string;
  partyName: string;
  /** Of the oldest open item. */
  dueDate: IsoDate;
}

/** The balances that money in `direction` settles. Credit offsets the oldest debts, as in `calculateAging`. */
function selectDebts({ user, platform }: ServiceContext, direction: MoneyDirection): RawBuilder<unknown> {
  if (direction === 'out') requirePermission(user, VIEW_PAYABLES);
  const sign = sql.lit(applyDirection(direction, 1));
  return sql`(
    SELECT *, max(0, amount - ${sign} * (
      SELECT coalesce(sum(amount), 0) FROM open_items INDEXED BY open_items_by_due_date
      WHERE partyId = debt.partyId AND currency = debt.currency AND sign(amount) = ${sign}
        AND dueDate >= ${getToday(platform.clock)}
    )) AS overdue FROM (
      SELECT partyId, currency, dueDate, sign * (
        SELECT sum(amount) FROM account_balances
        WHERE account IN (${sql.join(PARTY_ACCOUNTS)}) AND subledgerId = partyId AND currency = oldest_debts.currency
      ) AS amount FROM oldest_debts WHERE sign = ${sign}
    ) AS debt WHERE amount > 0
  )`;
}

/** Who owes the shop (`in`), or whom the shop owes (`out`), oldest debt first. */
export const listDebts = defineQuery({
  permission: VIEW_DEBTS,
  async run(context, { direction, searchText, cursor }: DebtSearch): Promise<Page<DebtRow>> {
    const { rows } = await sql<DebtRow>`
      SELECT debt.*, coalesce(name, '') AS partyName
      FROM ${selectDebts(context, direction)} AS debt LEFT JOIN parties ON parties.id = partyId
      WHERE ${buildSearchFilter('searchText', searchText)} IS NOT false
        AND ${buildCursorFilter(['dueDate', 'partyId', 'currency'], '>', cursor)}
      ORDER BY dueDate, partyId, currency LIMIT ${sql.lit(PAGE_SIZE)}`.execute(context.db);
    return buildPage(rows, ({ dueDate, partyId, currency }) => [dueDate, partyId, currency]);
  },
});

/** The sums of all rows of `listDebts` in each currency. */
export const getDebtTotals = defineQuery({
  permission: VIEW_DEBTS,
  async run(context, direction: MoneyDirection): Promise<DebtTotal[]> {
    const { rows } = await sql<DebtTotal>`
      SELECT currency, sum(amount) AS amount, sum(overdue) AS overdue
      FROM ${selectDebts(context, direction)} GROUP BY currency ORDER BY currency`.execute(context.db);
    return rows;
  },
});

export interface PartyDebts {
  agings: PartyAging[];
  /** True when `offsetPartyDebts` has something to settle. */
  canOffset: boolean;
}

export const getPartyDebts = defineQuery({
  permission: VIEW_PARTIES,
  async run(context, partyId: string): Promise<PartyDebts> {
    const { db, platform } = context;
    await requireBalanceAccess(context, partyId);
    return {
      agings: await loadAging(db, getToday(platform.clock), partyId),
      canOffset: (await listOffsetCurrencies(db, partyId)).length > 0,
    };
  },
});
