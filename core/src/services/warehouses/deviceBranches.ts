import { z } from 'zod';
import { getToday, idSchema, type Device } from '../../domain';
import {
  defineCommand,
  getCurrentDevice,
  getMasterRecord,
  getNextHlc,
  requirePermission,
  saveMasterRecord,
  type WriteContext,
} from '../framework';
import { getActiveWarehouse, listActiveDevices } from './warehouses';

/** What the device has posted stays with its former branch. The cash in its register moves with it. */
export async function moveDevice(context: WriteContext, device: Device, warehouseId: string): Promise<void> {
  await getActiveWarehouse(context.db, warehouseId);
  if (warehouseId === device.warehouseId) return;
  const { formerBranches = [] } = device;
  const today = getToday(context.platform.clock);
  // The periods must not overlap if the previous move was made on a device whose date is ahead.
  const previousDate = formerBranches.at(-1)?.businessDate ?? today;
  const businessDate = previousDate > today ? previousDate : today;
  const formerBranch = { warehouseId: device.warehouseId, businessDate, hlc: await getNextHlc(context) };
  await saveMasterRecord(context, 'device', {
    ...device,
    warehouseId,
    formerBranches: [...formerBranches, formerBranch],
  });
}

/** Makes any device part of a warehouse's branch. */
export const assignDeviceBranch = defineCommand({
  permission: 'sync.manage',
  inputSchema: z.object({ deviceId: idSchema, warehouseId: idSchema }),
  async run(context, { deviceId, warehouseId }) {
    await moveDevice(context, await getMasterRecord(context.db, 'device', deviceId), warehouseId);
  },
});

/** Sets the warehouse that this device sells from and buys into. With several devices, that assigns its branch. */
export const setDefaultWarehouse = defineCommand({
  permission: 'stock.manage',
  inputSchema: idSchema,
  async run(context, warehouseId) {
    if ((await listActiveDevices(context.db)).length > 1) requirePermission(context.user, 'sync.manage');
    await moveDevice(context, await getCurrentDevice(context), warehouseId);
  },
});
