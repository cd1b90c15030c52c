import { partition } from 'es-toolkit';
import { toSqlList } from '../../database';
import type { BranchSelection } from '../../domain';
import { defineQuery, getShopSettings, listMasterRecords } from '../framework';
import type { CurrencyBalance } from '../ledger';

/** The cash in the registers of a branch's devices, or of all devices. The base currency is first. */
export const getBranchCash = defineQuery({
  permission: 'reports.view',
  async run({ db }, selection: BranchSelection | void): Promise<Omit<CurrencyBalance, 'baseAmount'>[]> {
    const { baseCurrency } = await getShopSettings(db);
    const cashRegisterIds = (await listMasterRecords(db, 'device'))
      .filter(({ warehouseId }) => warehouseId === (selection?.branchId ?? warehouseId))
      .map(({ cashRegisterId }) => cashRegisterId);
    const balances = await db
      .selectFrom('account_balances')
      .select(({ fn }) => ['currency', fn.sum<number>('amount').as('amount')])
      .where('account', '=', 'cashRegister')
      .where('subledgerId', 'in', toSqlList(cashRegisterIds))
      .groupBy('currency')
      .execute();
    const [baseBalances, foreignBalances] = partition(balances, ({ currency }) => currency === baseCurrency);
    return [
      baseBalances[0] ?? { currency: baseCurrency, amount: 0 },
      ...foreignBalances.filter(({ amount }) => amount !== 0),
    ];
  },
});
