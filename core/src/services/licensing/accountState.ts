import { devicesResponseSchema, licenseResponseSchema, type DeviceRequest } from '@retail/common/api';
import { z } from 'zod';
import type { Db } from '../../database';
import { defineQuery, findLocalValue, listMasterRecords, runWrite, saveLocalValue, type Shop } from '../framework';
import { toDeviceRequest } from './pairedDevices';
import { findOwnerToken } from './tokens';

const ACCOUNT_STATE_ID = 'licenseAccount';

/** The server's last replies to this device. Only the owner's token can list `devices`. */
const accountStateSchema = devicesResponseSchema.extend({ license: licenseResponseSchema, refreshedAt: z.int() });
type AccountState = z.infer<typeof accountStateSchema>;

export interface AccountOverview {
  email: string;
  /** Null until the server has replied in this business. */
  state: AccountState | null;
  /** The shop's devices that the account does not have. */
  unregisteredDevices: DeviceRequest[];
}

export function findAccountState(db: Db): Promise<AccountState | null> {
  return findLocalValue(db, ACCOUNT_STATE_ID, accountStateSchema.nullable());
}

export function saveAccountState(shop: Shop, state: AccountState | null): Promise<void> {
  return runWrite(shop, (context) => saveLocalValue(context, ACCOUNT_STATE_ID, state));
}

/** Null unless the owner has signed in on this device. */
export const getAccountOverview = defineQuery({
  permission: 'license.manage',
  async run({ db, platform }): Promise<AccountOverview | null> {
    const ownerToken = await findOwnerToken(platform);
    if (!ownerToken) return null;
    const state = await findAccountState(db);
    const unregisteredDevices = (await listMasterRecords(db, 'device'))
      .filter(({ id, isRevoked }) => !isRevoked && !state?.devices.some(({ deviceId }) => deviceId === id))
      .map(toDeviceRequest);
    return { email: ownerToken.email, state, unregisteredDevices };
  },
});
