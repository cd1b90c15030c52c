import type { DeviceRequest, DevicesResponse } from '@retail/common/api';
import type { Database } from '../database/tables';
import { lockLicense } from './licenses';

export async function listDevices(database: Database, accountId: string): Promise<DevicesResponse['devices']> {
  const devices = await database
    .selectFrom('devices')
    .select(['deviceId', 'deviceName', 'registeredAt'])
    .where('accountId', '=', accountId)
    .orderBy('registeredAt')
    .execute();
  return devices.map((device) => ({ ...device, registeredAt: device.registeredAt.toISOString() }));
}

/** Renames a known device, or adds a new one. Returns false if the device limit prevents that. */
export function registerDevice(
  database: Database,
  accountId: string,
  { deviceId, deviceName }: DeviceRequest,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const { deviceCount, deviceLimit } = await lockLicense(transaction, accountId);
    const { numUpdatedRows } = await transaction
      .updateTable('devices')
      .set({ deviceName })
      .where((builder) => builder.and({ accountId, deviceId }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) return true;
    if (deviceCount >= deviceLimit) return false;

    await transaction.insertInto('devices').values({ accountId, deviceId, deviceName }).execute();
    await setDeviceCount(transaction, accountId, deviceCount + 1);
    return true;
  });
}

export function removeDevice(database: Database, accountId: string, deviceId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { deviceCount } = await lockLicense(transaction, accountId);
    await transaction
      .deleteFrom('sessions')
      .where((builder) => builder.and({ accountId, deviceId }))
      .execute();
    const { numDeletedRows } = await transaction
      .deleteFrom('devices')
      .where((builder) => builder.and({ accountId, deviceId }))
      .executeTakeFirstOrThrow();
    await setDeviceCount(transaction, accountId, deviceCount - Number(numDeletedRows));
  });
}

async function setDeviceCount(database: Database, accountId: string, deviceCount: number): Promise<void> {
  await database.updateTable('licenses').set({ deviceCount }).where('accountId', '=', accountId).execute();
}
