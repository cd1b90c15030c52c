import { sortBy, sumBy } from 'es-toolkit';
import { countDays } from './arithmetic';
import type { RealShop } from './RealShop';
import type { Transaction } from './transaction';

/** The unpaid part of an invoice, or the unused part of a payment. It is positive when the party owes the shop. */
export interface OpenDebt {
  transaction: Transaction;
  dueDate: string;
  amount: number;
}

/** Settles `invoice` and then the oldest of `debts` with `newDebt`, and adds what remains. Returns the settled parts. */
function addDebt(debts: OpenDebt[], newDebt: OpenDebt, invoice?: Transaction): OpenDebt[] {
  const settledParts: OpenDebt[] = [];
  let remainder = newDebt.amount;
  for (const debt of sortBy(debts, [({ transaction }) => transaction !== invoice, 'dueDate'])) {
    if (debt.amount * remainder >= 0) continue;
    const amount = Math.sign(debt.amount) * Math.min(Math.abs(remainder), Math.abs(debt.amount));
    settledParts.push({ ...debt, amount });
    debt.amount -= amount;
    remainder += amount;
  }
  debts.push({ ...newDebt, amount: remainder });
  return settledParts;
}

/** A party's debts in one currency at the end of `date`. */
export function listOpenDebts(shop: RealShop, partyId: string, currency: string, date = shop.today): OpenDebt[] {
  const debts: OpenDebt[] = [];
  const settledPartsByPayment = new Map<Transaction, OpenDebt[]>();
  for (const transaction of shop.listTransactions(date)) {
    for (const change of transaction.debtChanges) {
      if (change.partyId !== partyId || change.currency !== currency) continue;
      const { amount, dueDate = transaction.date, invoice, undoes } = change;
      const reopenedParts = (undoes && settledPartsByPayment.get(undoes)) ?? [];
      for (const part of reopenedParts) addDebt(debts, part);
      const newDebt = { transaction, dueDate, amount: amount - sumBy(reopenedParts, (part) => part.amount) };
      settledPartsByPayment.set(transaction, addDebt(debts, newDebt, invoice));
    }
  }
  return debts.filter(({ amount }) => amount !== 0);
}

export function getPartyBalance(shop: RealShop, partyId: string, currency: string, date = shop.today): number {
  return sumBy(listOpenDebts(shop, partyId, currency, date), ({ amount }) => amount);
}

/** False for a transaction that only adds to a debt. */
export function includesSettlement(shop: RealShop, transaction: Transaction): boolean {
  return transaction.debtChanges.some(({ partyId, currency, amount, dueDate }) => {
    const debt = listOpenDebts(shop, partyId, currency).find((open) => open.transaction === transaction);
    return dueDate === undefined || debt?.amount !== amount;
  });
}

export function sumDebtsByAge(debts: readonly OpenDebt[], date: string): Record<string, number> {
  const sumBetween = (firstDay: number, lastDay: number): number =>
    sumBy(debts, ({ dueDate, amount }) => {
      const daysPastDue = countDays(dueDate, date);
      return daysPastDue >= firstDay && daysPastDue <= lastDay ? amount : 0;
    });
  return {
    notDue: sumBetween(-Infinity, -1),
    days0To30: sumBetween(0, 30),
    days31To60: sumBetween(31, 60),
    days61To90: sumBetween(61, 90),
    over90Days: sumBetween(91, Infinity),
  };
}
