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

/** A party's debts in one currency. Each change settles the invoice that it names, and then the oldest. */
export function listOpenDebts(shop: RealShop, partyId: string, currency: string, date = shop.today): OpenDebt[] {
  const debts: OpenDebt[] = [];
  for (const transaction of shop.listTransactions(date)) {
    for (const change of transaction.debtChanges) {
      if (change.partyId !== partyId || change.currency !== currency) continue;
      let remainder = change.amount;
      for (const debt of sortBy(debts, [(open) => open.transaction !== change.invoice, 'dueDate'])) {
        if (debt.amount * remainder >= 0) continue;
        const settledAmount = Math.sign(remainder) * Math.min(Math.abs(remainder), Math.abs(debt.amount));
        debt.amount += settledAmount;
        remainder -= settledAmount;
      }
      debts.push({ transaction, dueDate: change.dueDate ?? transaction.date, amount: remainder });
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
