import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { getToday } from '../../domain';
import { AGING_BUCKETS, applyDirection, getOldestBucket, type MoneyDirection } from '../../domain/debts';
import { VIEW_PARTIES } from '../parties';
import { defineQuery, requirePermission } from '../shared';
import { listOffsetScopes } from './creditAllocation';
import { VIEW_DEBTS, VIEW_PAYABLES } from './debtAccess';
import { loadAging, type PartyAging } from './loadAging';

export interface DebtList {
  /** The sums of `rows` in each currency. */
  totals: Pick<PartyAging, 'currency' | 'balance' | 'overdue'>[];
  /** Overdue debts first, then by age and size. */
  rows: PartyAging[];
}

/** Who owes the shop (`in`), or whom the shop owes (`out`). */
export const listDebts = defineQuery({
  permission: VIEW_DEBTS,
  usesSnapshot: true,
  async run({ db, user, platform }, { direction }: { direction: MoneyDirection }): Promise<DebtList> {
    if (direction === 'out') requirePermission(user, VIEW_PAYABLES);
    const agings = await loadAging(db, getToday(platform.clock));
    const rows = agings.filter(({ balance }) => applyDirection(direction, balance) > 0);
    const totals = Object.entries(groupBy(rows, ({ currency }) => currency)).map(([currency, currencyRows]) => ({
      currency,
      balance: sumBy(currencyRows, ({ balance }) => balance),
      overdue: sumBy(currencyRows, ({ overdue }) => overdue),
    }));
    return {
      totals: orderBy(totals, ['currency'], ['asc']),
      rows: orderBy(
        rows,
        [
          ({ overdue }) => Number(overdue !== 0),
          (row) => AGING_BUCKETS.indexOf(getOldestBucket(row)),
          ({ baseBalance }) => Math.abs(baseBalance),
        ],
        ['desc'],
      ),
    };
  },
});

export interface PartyDebts {
  agings: PartyAging[];
  /** True when `offsetPartyDebts` has something to settle. */
  canOffset: boolean;
}

export const getPartyDebts = defineQuery({
  permission: VIEW_PARTIES,
  async run({ db, platform }, partyId: string): Promise<PartyDebts> {
    return {
      agings: await loadAging(db, getToday(platform.clock), partyId),
      canOffset: (await listOffsetScopes(db, partyId, ['currency'])).length > 0,
    };
  },
});
