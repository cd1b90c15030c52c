import { findMasterRecord, listMasterRecords, saveMasterRecord, type WriteContext } from '../framework';
import { createRandomDeviceCode, registerDevice } from '../startup';
import { findDeviceRecords, type DeviceRecords } from './deviceState';

/** Random, because the next free letter may belong to a device that was added or restored after the backup. */
async function createUnusedCode({ db, platform }: WriteContext): Promise<string> {
  const devices = await listMasterRecords(db, 'device', { includeDeleted: true });
  for (;;) {
    const code = createRandomDeviceCode({ platform });
    if (devices.every((device) => device.code !== code)) return code;
  }
}

/** Writes the device's code, cash register and warehouse to the restored database: the backup can predate them. */
export async function preserveDeviceRecords(
  context: WriteContext,
  { device, cashRegister, warehouse }: DeviceRecords,
): Promise<void> {
  for (const record of [cashRegister, warehouse]) {
    if (!(await findMasterRecord(context.db, record.kind, record.id)))
      await context.transaction.write('master_data', [record]);
  }
  await saveMasterRecord(context, 'device', device);
}

/**
 * Gives a new code to a device whose issued numbers are unknown. It takes over the register of `replacedDeviceId`, or
 * keeps its own if the backup has one. The replaced device is revoked, which lets a manager close its shift from here.
 * Any other device gets a new register, and sells from `warehouseId`.
 */
export async function assignNewDeviceCode(
  context: WriteContext,
  replacedDeviceId: string | null,
  warehouseId: string,
): Promise<void> {
  const { db, deviceId: id } = context;
  const code = await createUnusedCode(context);
  const records = await findDeviceRecords(db, replacedDeviceId ?? id);
  if (!records) {
    await registerDevice(context, { id, code, warehouseId });
    return;
  }
  const { device, cashRegister } = records;
  if (device.id !== id) await saveMasterRecord(context, 'device', { ...device, isRevoked: true });
  await saveMasterRecord(context, 'device', { ...device, id, code, isRevoked: false });
  await saveMasterRecord(context, 'moneyAccount', { ...cashRegister, name: code });
}
