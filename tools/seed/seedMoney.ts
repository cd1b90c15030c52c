import { PARTY_ACCOUNTS, toMajorUnits, type IsoDate, type LedgerAccount } from '@retail/core/domain';
import { postMoneyTransfer } from '@retail/core/services/accounts';
import { postPayment, postReceipt } from '@retail/core/services/debts';
import { postExpense } from '@retail/core/services/expenses';
import { createId } from '@retail/core/services/framework';
import { getSubledgerBalances } from '@retail/core/services/ledger';
import { range } from 'es-toolkit';
import type { Simulation } from './simulation';

export const CASH_FLOAT = 250_000;

export function toAmountText(amount: number, currency: string): string {
  return toMajorUnits(amount, { decimals: currency === 'USD' ? 2 : 0 });
}

/** Returns the balance truncated to whole thousands, so that the seeded payments are round amounts. */
async function getRoundedBalance(
  { owner }: Simulation,
  accounts: readonly LedgerAccount[],
  subledgerId: string,
): Promise<number> {
  const [balance] = await getSubledgerBalances(owner.database.reader, accounts, subledgerId);
  return Math.trunc((balance?.amount ?? 0) / 1000) * 1000;
}

async function collectDebts(simulation: Simulation, attemptCount: number): Promise<void> {
  const { owner, random, customers } = simulation;
  for (const { id: partyId, currency } of range(attemptCount).map(() => random.pickElement(customers, 2))) {
    const debt = await getRoundedBalance(simulation, PARTY_ACCOUNTS, partyId);
    if (debt > 0)
      await postReceipt(owner, { id: createId(owner.platform), partyId, amount: toAmountText(debt, currency) });
  }
}

async function depositCash(simulation: Simulation): Promise<void> {
  const { owner, bankAccountId, cashRegisterId } = simulation;
  const amount = (await getRoundedBalance(simulation, ['cashRegister'], cashRegisterId)) - CASH_FLOAT;
  if (amount <= 0) return;
  await postMoneyTransfer(owner, {
    id: createId(owner.platform),
    sourceAccountId: cashRegisterId,
    destinationAccountId: bankAccountId,
    currency: 'IQD',
    amount: String(amount),
  });
}

async function paySuppliers(simulation: Simulation, attemptCount: number): Promise<void> {
  const { owner, random, items, bankAccountId } = simulation;
  for (const { supplier } of range(attemptCount).map(() => random.pickElement(items, 2))) {
    const debt = -(await getRoundedBalance(simulation, PARTY_ACCOUNTS, supplier.id));
    const amount = Math.min(debt, await getRoundedBalance(simulation, ['bank'], bankAccountId));
    if (amount <= 0) continue;
    await postPayment(owner, {
      id: createId(owner.platform),
      partyId: supplier.id,
      amount: String(amount),
      method: 'bank',
      accountId: bankAccountId,
    });
  }
}

/**
 * Posts a day's receipts and expense, scaled by `saleCount`. Before `lastDate` it also deposits cash and pays
 * suppliers.
 */
export async function seedMoney(simulation: Simulation, date: IsoDate, saleCount: number): Promise<void> {
  const { owner, random } = simulation;
  await collectDebts(simulation, Math.ceil(saleCount / 20));
  const cash = await getRoundedBalance(simulation, ['cashRegister'], simulation.cashRegisterId);
  const expenseAmount = Math.min(cash, saleCount * random.nextInteger(1, 6) * 500);
  if (expenseAmount > 0)
    await postExpense(owner, {
      id: createId(owner.platform),
      accountId: simulation.cashRegisterId,
      currency: 'IQD',
      categoryId: random.pickElement(simulation.expenseCategoryIds),
      amount: String(expenseAmount),
    });
  if (date === simulation.lastDate) return;
  await depositCash(simulation);
  await paySuppliers(simulation, Math.ceil(saleCount / 30));
}
