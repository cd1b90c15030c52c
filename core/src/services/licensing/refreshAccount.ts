import type { DevicesResponse, LicenseResponse } from '@retail/common/api';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { cachedLicenseSchema } from '../../domain/licensing';
import { compareClock, disputeDeviceDate } from '../deviceDate';
import type { Shop } from '../framework';
import { findAccountState, saveAccountState } from './accountState';
import { storeLicense } from './cachedLicense';
import { listDeviceChanges, updateDeviceTokens } from './pairedDevices';
import { defineServerCommand, type ServerContext } from './serverCommand';
import { ignoreRefusal } from './serverRequests';
import { callServerWithToken, findOwnerToken, findCurrentToken, refreshCurrentToken } from './tokens';

/** Registers newly paired devices with the account, removes revoked ones, and returns the resulting list. */
async function syncAccountDevices(
  context: ServerContext,
  { accountId, isDeviceRegistered }: LicenseResponse,
): Promise<DevicesResponse['devices']> {
  const { devices } = await callServerWithToken(context, 'listDevices', {});
  const hasChanged = isDeviceRegistered && (await updateDeviceTokens(context, { accountId, devices }));
  return hasChanged ? (await callServerWithToken(context, 'listDevices', {})).devices : devices;
}

async function compareServerClock(shop: Shop, time: number): Promise<void> {
  if (!(await compareClock(shop, time))) await disputeDeviceDate(shop, 'server', time);
}

async function fetchAndStoreAccount(context: ServerContext): Promise<LicenseResponse> {
  const { session, platform } = context;
  const license = await callServerWithToken(context, 'getLicense', {});
  if (license.serverTime) await compareServerClock(session, Date.parse(license.serverTime));
  const refreshedAt = platform.clock.now();
  if (license.isDeviceRegistered)
    await storeLicense(session, cachedLicenseSchema.parse({ ...license, verifiedAt: refreshedAt }));

  const isOwner = (await findOwnerToken(platform)) !== null;
  const devices = isOwner ? await syncAccountDevices(context, license) : [];
  await saveAccountState(session, { license, devices, refreshedAt });
  return license;
}

async function isRefreshDue(context: ServerContext): Promise<boolean> {
  if (!(await findCurrentToken(context))) return false;
  const state = await findAccountState(context.db);
  if (!state || state.license.payment?.status === 'pending') return true;
  if (Math.abs(context.platform.clock.now() - state.refreshedAt) >= millisecondsInDay) return true;
  if (!state.license.isDeviceRegistered || !(await findOwnerToken(context.platform))) return false;
  const { additions, removals } = await listDeviceChanges(context, { ...state.license, devices: state.devices });
  return removals.length > 0 || (additions.length > 0 && state.devices.length < state.license.deviceLimit);
}

/** Fetches and caches the licence. On the owner's phone it also obtains the tokens of paired devices. */
export const refreshAccount = defineServerCommand({
  permission: 'license.manage',
  inputSchema: z.void(),
  run: fetchAndStoreAccount,
});

/** Due daily, while a payment is pending, and after pairing changes. A failed refresh stays due. */
export const refreshAccountIfDue = defineServerCommand({
  permission: 'license.manage',
  inputSchema: z.void(),
  async run(context): Promise<void> {
    if (!(await isRefreshDue(context))) return;
    await refreshCurrentToken(context)
      .then(() => fetchAndStoreAccount(context))
      .catch(ignoreRefusal);
  },
});
