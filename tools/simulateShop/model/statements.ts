import { groupBy, sumBy } from 'es-toolkit';
import { DOLLAR_BANK, LOCAL_BANK } from './catalog';
import { calculateItemCosts, type ItemCosts } from './costing';
import type { RealShop } from './RealShop';
import type { AmountName } from './transaction';

export function sumAmounts(shop: RealShop, name: AmountName, date: string): number {
  return sumBy(shop.listTransactions(date), ({ amounts }) => amounts[name] ?? 0);
}

export function sumItemCosts(shop: RealShop, name: keyof ItemCosts, date: string): number {
  return sumBy(shop.listGoods(), ({ id }) => calculateItemCosts(shop, id, date)[name]);
}

export function calculateVatDue(shop: RealShop, date: string): number {
  return sumAmounts(shop, 'outputVat', date) - sumAmounts(shop, 'inputVat', date) - sumAmounts(shop, 'vatPaid', date);
}

/** Money and debts at the rate of `date`. Cash, banks, customers and suppliers are each converted as one sum. */
function sumMoneyAndDebts(shop: RealShop, date: string): number {
  const changes = shop.listTransactions(date).flatMap(({ moneyMoves, debtChanges }) => [
    ...moneyMoves.map((move) => ({
      ...move,
      kind: [LOCAL_BANK, DOLLAR_BANK].includes(move.accountId) ? 'bank' : 'cash',
    })),
    ...debtChanges.map((change) => ({ ...change, kind: shop.getParty(change.partyId).role })),
  ]);
  const groups = Object.values(groupBy(changes, ({ kind, currency }) => `${kind} ${currency}`));
  return sumBy(groups, (group) => {
    const total = sumBy(group, ({ amount }) => amount);
    return shop.getValue(total, group[0]?.currency ?? '', date);
  });
}

/** What the shop has, less what it owes. */
export function calculateNetAssets(shop: RealShop, date: string): number {
  return sumMoneyAndDebts(shop, date) + sumItemCosts(shop, 'value', date) - calculateVatDue(shop, date);
}

/** What the shop has beyond the owner's own money and goods. It needs no rule for exchange differences or rounding. */
export function calculateNetProfit(shop: RealShop, date: string): number {
  const ownerFunding = sumAmounts(shop, 'ownerFunding', date) + sumItemCosts(shop, 'openingValue', date);
  return calculateNetAssets(shop, date) - ownerFunding;
}
