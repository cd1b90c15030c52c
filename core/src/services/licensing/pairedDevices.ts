import type { DeviceRequest, DevicesResponse } from '@retail/common/api';
import { z } from 'zod';
import type { Device } from '../../domain';
import { getFeatureSetting, listMasterRecords, runWrite, saveFeatureSetting, type ServiceContext } from '../framework';
import type { ServerContext } from './serverCommand';
import { ignoreRefusal } from './serverRequests';
import { callServerWithToken, findDeviceToken, saveDeviceToken } from './tokens';

type Account = DevicesResponse & { accountId: string };

/** The setting is true for a device that was removed from the account. It is then not registered again automatically. */
function getRemovalSettingName(deviceId: string): string {
  return `deviceToken:${deviceId}:isRemoved`;
}

function saveRemovalFlag({ session }: ServerContext, deviceId: string, isRemoved: boolean): Promise<void> {
  return runWrite(session, (context) => saveFeatureSetting(context, getRemovalSettingName(deviceId), isRemoved));
}

/** The server stores no business data, so it knows a device by its code alone. */
export function toDeviceRequest({ id, code }: Device): DeviceRequest {
  return { deviceId: id, deviceName: code };
}

export async function registerWithAccount(context: ServerContext, device: Device, accountId: string): Promise<void> {
  const token = await callServerWithToken(context, 'registerDevice', toDeviceRequest(device));
  await saveDeviceToken(context.session, device.id, { ...token, accountId });
  await saveRemovalFlag(context, device.id, false);
}

export async function removeFromAccount(context: ServerContext, deviceId: string): Promise<void> {
  await callServerWithToken(context, 'removeDevice', { deviceId });
  await saveRemovalFlag(context, deviceId, true);
  await saveDeviceToken(context.session, deviceId, null);
}

/** The paired devices that need a token of this account, and the unpaired ones that the account still has. */
export async function listDeviceChanges(
  { db, deviceId, platform }: ServiceContext,
  { accountId, devices }: Account,
): Promise<{ additions: Device[]; removals: Device[] }> {
  const additions: Device[] = [];
  const removals: Device[] = [];
  for (const device of await listMasterRecords(db, 'device')) {
    if (device.id === deviceId) continue;
    const token = await findDeviceToken(db, device.id);
    const hasValidToken = token?.accountId === accountId && Date.parse(token.expiresAt) > platform.clock.now();
    const isRemoved = await getFeatureSetting(db, getRemovalSettingName(device.id), z.boolean().default(false));
    // A device on which the owner signed in has no device token. Removing it from the account revokes its owner token.
    // `isRemoved` limits that to once, since the owner can later sign in on the device for another shop.
    const needsRemoval = !isRemoved && devices.some(({ deviceId: id }) => id === device.id);
    if (device.isRevoked && (token || needsRemoval)) removals.push(device);
    if (!device.isRevoked && !hasValidToken && !isRemoved) additions.push(device);
  }
  return { additions, removals };
}

/** Returns false if there was nothing to change. */
export async function updateDeviceTokens(context: ServerContext, account: Account): Promise<boolean> {
  const { additions, removals } = await listDeviceChanges(context, account);
  for (const { id } of removals) await removeFromAccount(context, id);
  // A device beyond the limit stays in the overview's `unregisteredDevices`.
  for (const device of additions) await registerWithAccount(context, device, account.accountId).catch(ignoreRefusal);
  return additions.length + removals.length > 0;
}
