import {
  hasPermission,
  type Currency,
  type Device,
  type MoneyAccount,
  type ShopSettings,
  type User,
  type Warehouse,
} from '../../domain';
import { defineQuery, getBaseCurrency, getCurrentDevice, getShopSettings, listMasterRecords } from '../framework';
import { loadBranchWarehouses } from '../warehouses';

/** The small master data that most screens need. */
export interface SessionState {
  user: User;
  settings: ShopSettings;
  device: Device;
  baseCurrency: Currency;
  /** Includes deleted currencies, which old documents still use. */
  currencies: Currency[];
  warehouses: Warehouse[];
  /** Empty in a shop with one branch. */
  branches: Warehouse[];
  /** Includes the owner box for the owner only. */
  moneyAccounts: MoneyAccount[];
}

export const getSessionState = defineQuery({
  permission: 'anyUser',
  async run(context): Promise<SessionState> {
    const { db, user } = context;
    const moneyAccounts = await listMasterRecords(db, 'moneyAccount');
    return {
      user,
      settings: await getShopSettings(db),
      device: await getCurrentDevice(context),
      baseCurrency: await getBaseCurrency(db),
      currencies: await listMasterRecords(db, 'currency', { includeDeleted: true }),
      warehouses: await listMasterRecords(db, 'warehouse'),
      branches: await loadBranchWarehouses(db),
      moneyAccounts: moneyAccounts.filter(({ type }) => type !== 'ownerBox' || hasPermission(user, 'ownerBox.access')),
    };
  },
});
