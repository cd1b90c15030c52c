import { sortBy } from 'es-toolkit';
import { BusinessRuleError, hasPermission, moneyAccountTypeSchema, type MoneyAccount } from '../../domain';
import { defineQuery, listMasterRecords, type ServiceContext } from '../framework';
import { getSubledgerBalances, type CurrencyBalance } from '../ledger';

export interface AccountBalances {
  account: MoneyAccount;
  /** The account's default currency, then every other one that it holds. */
  balances: CurrencyBalance[];
}

async function listVisibleAccounts({ db, user }: ServiceContext): Promise<MoneyAccount[]> {
  const accounts = await listMasterRecords(db, 'moneyAccount', { includeDeleted: true });
  return accounts.filter(({ type }) => type !== 'ownerBox' || hasPermission(user, 'ownerBox.access'));
}

export async function getVisibleAccount(context: ServiceContext, accountId: string): Promise<MoneyAccount> {
  const account = (await listVisibleAccounts(context)).find(({ id }) => id === accountId);
  if (!account) throw new BusinessRuleError('recordNotFound');
  return account;
}

async function loadBalances({ db }: ServiceContext, account: MoneyAccount): Promise<AccountBalances> {
  const { id, type, defaultCurrency } = account;
  const balances = await getSubledgerBalances(db, [type], id);
  const defaultBalance = balances.find(({ currency }) => currency === defaultCurrency);
  const otherBalances = balances.filter(({ currency, amount }) => currency !== defaultCurrency && amount !== 0);
  return {
    account,
    balances: [defaultBalance ?? { currency: defaultCurrency, amount: 0, baseAmount: 0 }, ...otherBalances],
  };
}

/** Cash registers, banks and then the owner box. A removed account is listed while it has a balance. */
export const listAccountBalances = defineQuery({
  permission: 'accounts.manage',
  async run(context): Promise<AccountBalances[]> {
    const accounts = sortBy(await listVisibleAccounts(context), [
      ({ type }) => moneyAccountTypeSchema.options.indexOf(type),
    ]);
    const rows = await Promise.all(accounts.map((account) => loadBalances(context, account)));
    return rows.filter(({ account, balances }) => !account.isDeleted || balances.some(({ amount }) => amount !== 0));
  },
});

export const getAccountBalances = defineQuery({
  permission: 'accounts.manage',
  run: async (context, accountId: string) => loadBalances(context, await getVisibleAccount(context, accountId)),
});
