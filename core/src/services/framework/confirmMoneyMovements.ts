import {
  getDocumentEffects,
  hasPermission,
  isRecurringExpense,
  moneyAccountTypeSchema,
  type JournalLine,
  type MoneyAccount,
  type PostedDocument,
} from '../../domain';
import { getSubledgerBalances } from '../ledger';
import { requireConfirmation } from './authorization';
import type { CommandContext } from './context';
import { getMasterRecord } from './masterData';
import { buildAmountFigure } from './refusalFigures';

/** What one document adds to one currency of a cash register, a bank account or the owner box. */
type MoneyChange = Pick<JournalLine, 'account' | 'subledgerId' | 'currency' | 'amount' | 'baseAmount'>;

const OVERDRAFT_CODES = {
  cashRegister: 'insufficientCash',
  bank: 'bankOverdrawn',
  ownerBox: 'ownerBoxOverdrawn',
} as const;

export function listMoneyChanges(document: PostedDocument): MoneyChange[] {
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  const changeByKey = new Map<string, MoneyChange>();
  for (const { account, subledgerId, currency, amount, baseAmount } of lines) {
    if (!moneyAccountTypeSchema.options.some((type) => type === account)) continue;
    const key = `${subledgerId} ${currency}`;
    const change = changeByKey.get(key) ?? { account, subledgerId, currency, amount: 0, baseAmount: 0 };
    changeByKey.set(key, { ...change, amount: change.amount + amount, baseAmount: change.baseAmount + baseAmount });
  }
  return [...changeByKey.values()].filter(({ amount }) => amount !== 0);
}

async function getBalance(
  { db }: CommandContext,
  { account, subledgerId, currency }: Pick<MoneyChange, 'account' | 'subledgerId' | 'currency'>,
): Promise<number> {
  const balances = await getSubledgerBalances(db, [account], subledgerId);
  return balances.find((balance) => balance.currency === currency)?.amount ?? 0;
}

async function confirmOverdraft(context: CommandContext, change: MoneyChange): Promise<void> {
  const { db, user } = context;
  const balanceAfter = await getBalance(context, change);
  if (balanceAfter >= 0) return;
  const { type, name } = await getMasterRecord(db, 'moneyAccount', change.subledgerId);
  const currency = await getMasterRecord(db, 'currency', change.currency);
  const balances = { before: balanceAfter - change.amount, value: balanceAfter };
  // A cashier must not learn the expected cash before counting it, nor a bank's balance.
  const figures = hasPermission(user, 'accounts.manage') ? [buildAmountFigure('balance', currency, balances)] : [];
  requireConfirmation(context, OVERDRAFT_CODES[type], { accountName: name, currency: currency.id }, figures);
}

/**
 * Requires a confirmation to use a bank account in a currency that it neither was opened in nor holds. `storedChange`
 * is what the transaction has already added to that balance.
 */
export async function confirmAccountCurrency(
  context: CommandContext,
  { id, type, name, defaultCurrency }: MoneyAccount,
  currency: string,
  storedChange = 0,
): Promise<void> {
  if (type !== 'bank' || currency === defaultCurrency) return;
  const balance = await getBalance(context, { account: type, subledgerId: id, currency });
  if (balance !== storedChange) return;
  requireConfirmation(context, 'accountCurrencyDiffers', {
    accountName: name,
    accountCurrency: defaultCurrency,
    currency,
  });
}

/**
 * Requires a confirmation if `document`, which the transaction has already stored, overdrew a money account or used a
 * bank account in another currency.
 */
export async function confirmMoneyMovements(context: CommandContext, document: PostedDocument): Promise<void> {
  if (isRecurringExpense(document)) return;
  // The only money that a sale pays out is change, and a negative opening balance is entered as an overdraft.
  const canOverdraw = document.type === 'sale' || document.type === 'accountOpening';
  for (const change of listMoneyChanges(document)) {
    if (change.account === 'bank') {
      const account = await getMasterRecord(context.db, 'moneyAccount', change.subledgerId);
      await confirmAccountCurrency(context, account, change.currency, change.amount);
    }
    if (change.amount < 0 && !canOverdraw) await confirmOverdraft(context, change);
  }
}
