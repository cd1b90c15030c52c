import { expressionBuilder, sql, type Expression, type RawBuilder } from 'kysely';
import type { Tables } from '../../database';
import { getToday, PARTY_ACCOUNTS, type IsoDate } from '../../domain';
import type { MoneyDirection } from '../../domain/debts';
import {
  buildCursorFilter,
  buildPage,
  buildRecordSearchFilter,
  defineQuery,
  PAGE_LIMIT,
  requirePermission,
  type Page,
  type PageRequest,
  type ServiceContext,
} from '../framework';
import { sumUnclearedCheques } from '../money';
import { requireBalanceAccess, VIEW_PARTIES } from '../parties';
import { listOffsetCurrencies } from './creditAllocation';
import { findCurrencyOffsetDraft, type CurrencyOffsetDraft } from './currencyOffset';
import { VIEW_DEBTS, VIEW_PAYABLES } from './debtAccess';
import { loadAging, type PartyAging } from './loadAging';
import { buildSettleableFilter, SETTLEABLE_AMOUNT_SIGNS } from './loadOpenItems';

interface DebtSearch extends PageRequest {
  direction: MoneyDirection;
  /** Matches the party's name and phone number. */
  searchText?: string;
}

/** Both amounts are positive. `overdue` is the part of `amount` that has a due date before today. */
export interface DebtTotal {
  currency: string;
  amount: number;
  overdue: number;
}

export interface DebtRow extends DebtTotal {
  partyId: string;
  partyName: string;
  /** The date from which the oldest open item ages. */
  dueDate: IsoDate;
  /** The sum of the debts that have no due date. */
  undatedAmount: number;
}

/** Converts a ledger amount, which is positive when the party owes the shop, to what is owed in `direction`. */
function toOwedAmount(direction: MoneyDirection, ledgerAmount: Expression<unknown>): RawBuilder<number> {
  return direction === 'in' ? sql`coalesce(${ledgerAmount}, 0)` : sql`-coalesce(${ledgerAmount}, 0)`;
}

/**
 * One row for each party and currency whose net balance is owed in `direction`. Credit offsets the oldest debts, as in
 * `calculateAging`, so `overdue` is what remains of `amount` after the items that are not due yet or have no due date.
 */
function selectDebts({ db, user, platform }: ServiceContext, direction: MoneyDirection) {
  if (direction === 'out') requirePermission(user, VIEW_PAYABLES);
  const builder = expressionBuilder<Tables, 'oldest_debts'>();
  const balance = builder
    .selectFrom('account_balances')
    .select(({ fn }) => fn.sum('amount').as('amount'))
    .where('account', 'in', PARTY_ACCOUNTS)
    .whereRef('subledgerId', '=', 'oldest_debts.partyId')
    .whereRef('currency', '=', 'oldest_debts.currency');
  const notDueBalance = builder
    .selectFrom('open_items')
    .select(({ fn }) => fn.sum('amount').as('amount'))
    .whereRef('partyId', '=', 'oldest_debts.partyId')
    .whereRef('currency', '=', 'oldest_debts.currency')
    .where(buildSettleableFilter(direction))
    .where('dueDate', '>=', getToday(platform.clock))
    .where('hasDueDate', '=', sql.lit(1));
  const undatedBalance = builder
    .selectFrom('undated_debts')
    .select('amount')
    .whereRef('partyId', '=', 'oldest_debts.partyId')
    .whereRef('currency', '=', 'oldest_debts.currency')
    .whereRef('sign', '=', 'oldest_debts.sign');
  const undatedAmount = toOwedAmount(direction, undatedBalance);
  const amount = toOwedAmount(direction, balance);
  const overdue = sql<number>`max(0, ${amount} - ${toOwedAmount(direction, notDueBalance)} - ${undatedAmount})`;
  return db
    .selectFrom('oldest_debts')
    .select(['partyId', 'currency', 'dueDate', amount.as('amount'), overdue.as('overdue')])
    .select(undatedAmount.as('undatedAmount'))
    .where('oldest_debts.sign', '=', SETTLEABLE_AMOUNT_SIGNS[direction])
    .where(amount, '>', 0);
}

/** The receivables (`in`) or the payables (`out`) by party and currency, oldest due date first. */
export const listDebts = defineQuery({
  permission: VIEW_DEBTS,
  async run(context, { direction, searchText, cursor }: DebtSearch): Promise<Page<DebtRow>> {
    const rows = await selectDebts(context, direction)
      .leftJoin('parties', 'parties.id', 'partyId')
      .select(({ fn }) => fn.coalesce('name', sql.val('')).as('partyName'))
      // A debt can sync before its party. It then has no name to search, and is always listed.
      .where((builder) => builder('parties.id', 'is', null).or(buildRecordSearchFilter('parties', searchText)))
      .where(buildCursorFilter(['dueDate', 'partyId', 'currency'], '>', cursor))
      .orderBy('dueDate')
      .orderBy('partyId')
      .orderBy('currency')
      .limit(PAGE_LIMIT)
      .execute();
    return buildPage(rows, ({ dueDate, partyId, currency }) => [dueDate, partyId, currency]);
  },
});

/** The sums of all rows of `listDebts` in each currency. */
export const getDebtTotals = defineQuery({
  permission: VIEW_DEBTS,
  run: (context, direction: MoneyDirection): Promise<DebtTotal[]> =>
    context.db
      .selectFrom(selectDebts(context, direction).as('debt'))
      .select(({ fn }) => ['currency', fn.sum<number>('amount').as('amount'), fn.sum<number>('overdue').as('overdue')])
      .groupBy('currency')
      .orderBy('currency')
      .execute(),
});

export interface PartyDebts {
  agings: PartyAging[];
  /** True when `offsetPartyDebts` has something to settle. */
  canOffset: boolean;
  /** The input of `postCurrencyOffset`, if the party has opposite balances in two currencies. */
  currencyOffset: CurrencyOffsetDraft | null;
}

export const getPartyDebts = defineQuery({
  permission: VIEW_PARTIES,
  async run(context, partyId: string): Promise<PartyDebts> {
    const { db, platform } = context;
    await requireBalanceAccess(context, partyId);
    return {
      agings: await loadAging(db, getToday(platform.clock), partyId),
      canOffset: (await listOffsetCurrencies(db, partyId)).length > 0,
      currencyOffset: await findCurrencyOffsetDraft(db, partyId),
    };
  },
});

export const getUnclearedCheques = defineQuery({ permission: VIEW_PARTIES, run: sumUnclearedCheques });
