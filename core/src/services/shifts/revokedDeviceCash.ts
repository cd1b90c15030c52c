import { uniqBy } from 'es-toolkit';
import { defineQuery, listMasterRecords } from '../framework';
import { getSubledgerBalances, type CurrencyBalance } from '../ledger';

export interface RevokedDeviceCash extends CurrencyBalance {
  deviceCode: string;
  cashRegisterId: string;
}

/** The cash that remains in the registers of revoked devices, unless an active device has the same `cashRegisterId`. */
export const listRevokedDeviceCash = defineQuery({
  permission: 'accounts.manage',
  async run({ db }): Promise<RevokedDeviceCash[]> {
    const devices = await listMasterRecords(db, 'device');
    const activeRegisterIds = devices.filter(({ isRevoked }) => !isRevoked).map((device) => device.cashRegisterId);
    const rows: RevokedDeviceCash[] = [];
    for (const { code, cashRegisterId } of uniqBy(devices, (device) => device.cashRegisterId)) {
      if (activeRegisterIds.includes(cashRegisterId)) continue;
      const balances = await getSubledgerBalances(db, ['cashRegister'], cashRegisterId);
      rows.push(...balances.map((balance) => ({ ...balance, deviceCode: code, cashRegisterId })));
    }
    return rows.filter(({ amount }) => amount > 0);
  },
});
