import type { Db } from '../../database';
import {
  checkAmountLimit,
  convertAmount,
  OWNER_BOX_ID,
  parseAmount,
  type ExchangeRate,
  type IsoDate,
  type MoneyAccount,
} from '../../domain';
import {
  calculateCarryingValue,
  shopAccountSchema,
  type CurrencyAmount,
  type MoneyMovement,
} from '../../domain/accounts';
import { applyDirection, type MoneyDirection } from '../../domain/debts';
import { getRateOnDate } from '../currencies';
import { getBaseCurrency, getMasterRecord, type ServiceContext } from '../framework';
import { getSubledgerBalances, type CurrencyBalance } from '../ledger';

type AccountKey = Pick<MoneyAccount, 'id' | 'type'>;

export const OWNER_BOX: AccountKey = { id: OWNER_BOX_ID, type: 'ownerBox' };

export async function getAccountBalance(db: Db, account: AccountKey, currency: string): Promise<CurrencyBalance> {
  const balances = await getSubledgerBalances(db, [account.type], account.id);
  return balances.find((balance) => balance.currency === currency) ?? { currency, amount: 0, baseAmount: 0 };
}

export async function parseCurrencyAmount(
  db: Db,
  decimal: string,
  currency: string,
  field = 'amount',
): Promise<number> {
  return parseAmount(decimal, await getMasterRecord(db, 'currency', currency), field);
}

/** The value in the base currency. `exchangeRate` defaults to the current rate. */
export async function getMarketValue(db: Db, money: CurrencyAmount, exchangeRate?: ExchangeRate): Promise<number> {
  const currency = await getMasterRecord(db, 'currency', money.currency);
  const ratedCurrency = { ...currency, exchangeRate: exchangeRate ?? currency.exchangeRate };
  return checkAmountLimit(convertAmount(money.amount, ratedCurrency, await getBaseCurrency(db)), 'amount');
}

/** The value in the base currency at the rate of `date`. A null `date` is today. */
export async function getValueOnDate(
  context: ServiceContext,
  money: CurrencyAmount,
  date: IsoDate | null,
): Promise<number> {
  return getMarketValue(context.db, money, await getRateOnDate(context, money.currency, date));
}

/** Values a movement of a cash register or a bank account. `marketValue` defaults to the value at the current rate. */
export async function buildMovement(
  db: Db,
  account: MoneyAccount,
  money: CurrencyAmount,
  marketValue?: number,
): Promise<MoneyMovement> {
  const balance = await getAccountBalance(db, account, money.currency);
  const baseAmount = calculateCarryingValue(balance, money.amount, marketValue ?? (await getMarketValue(db, money)));
  return { ...money, account: shopAccountSchema.parse(account), baseAmount };
}

/**
 * The base value at which `account` books `money` when it moves in `direction`. Undefined if that equals
 * `money.baseAmount`, because a document stores `carryingValue` only where it causes an exchange difference.
 */
export async function findCarryingValue(
  db: Db,
  account: AccountKey,
  direction: MoneyDirection,
  money: CurrencyBalance,
): Promise<number | undefined> {
  const balance = await getAccountBalance(db, account, money.currency);
  const marketDebit = applyDirection(direction, money.baseAmount);
  const debit = calculateCarryingValue(balance, applyDirection(direction, money.amount), marketDebit);
  return debit === marketDebit ? undefined : applyDirection(direction, debit);
}
