import { normalizeSearchText } from '@retail/common/text';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { loadOpenTransfers, type Db } from '../../database';
import { BusinessRuleError, idSchema, MAIN_WAREHOUSE_ID, nameField, type Device, type Warehouse } from '../../domain';
import { defineCommand, defineQuery, findMasterRecord, listMasterRecords, saveMasterRecord } from '../framework';

export interface WarehouseSummary {
  warehouse: Warehouse;
  /** The number of items with a non-zero batch in the warehouse. */
  itemCount: number;
  /** The devices that sell from it. */
  devices: Device[];
}

export async function getActiveWarehouse(db: Db, id: string, field = 'warehouseId'): Promise<Warehouse> {
  const warehouse = await findMasterRecord(db, 'warehouse', id);
  if (!warehouse || warehouse.isDeleted) throw new BusinessRuleError('recordNotFound', { id }, field);
  return warehouse;
}

export async function listActiveDevices(db: Db): Promise<Device[]> {
  return (await listMasterRecords(db, 'device')).filter(({ isRevoked }) => !isRevoked);
}

async function countItemsByWarehouse(db: Db): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('batch_balances')
    .select(({ fn }) => ['warehouseId', fn.count<number>('itemId').distinct().as('itemCount')])
    .groupBy('warehouseId')
    .execute();
  return new Map(rows.map((row) => [row.warehouseId, row.itemCount]));
}

/** Includes a deleted warehouse into which a void or a late sync has put stock. Saving it restores it. */
export const listWarehouses = defineQuery({
  permission: 'stock.manage',
  async run({ db }): Promise<WarehouseSummary[]> {
    const itemCounts = await countItemsByWarehouse(db);
    const warehouses = await listMasterRecords(db, 'warehouse', { includeDeleted: true });
    const devices = await listActiveDevices(db);
    return sortBy(warehouses, [({ id }) => id !== MAIN_WAREHOUSE_ID])
      .map((warehouse) => ({
        warehouse,
        itemCount: itemCounts.get(warehouse.id) ?? 0,
        devices: devices.filter(({ warehouseId }) => warehouseId === warehouse.id),
      }))
      .filter(({ warehouse, itemCount }) => !warehouse.isDeleted || itemCount > 0);
  },
});

export const saveWarehouse = defineCommand({
  permission: 'stock.manage',
  inputSchema: z.object({ id: idSchema, name: nameField }),
  async run(context, { id, name }) {
    const warehouses = await listMasterRecords(context.db, 'warehouse');
    if (warehouses.some((other) => other.id !== id && normalizeSearchText(other.name) === normalizeSearchText(name)))
      throw new BusinessRuleError('warehouseNameInUse', {}, 'name');
    return saveMasterRecord(context, 'warehouse', { id, name });
  },
});

export const deleteWarehouse = defineCommand({
  permission: 'stock.manage',
  inputSchema: idSchema,
  async run(context, warehouseId) {
    const { db } = context;
    // Every new device starts with the main warehouse as its default.
    if (warehouseId === MAIN_WAREHOUSE_ID) throw new BusinessRuleError('mainWarehouseRequired');
    const warehouse = await getActiveWarehouse(db, warehouseId);
    if ((await countItemsByWarehouse(db)).has(warehouseId)) throw new BusinessRuleError('warehouseNotEmpty');
    const transfer = (await loadOpenTransfers(db)).find(({ targetWarehouseId }) => targetWarehouseId === warehouseId);
    if (transfer) throw new BusinessRuleError('warehouseAwaitsTransfer', { number: transfer.number ?? '' });
    const device = (await listActiveDevices(db)).find((candidate) => candidate.warehouseId === warehouseId);
    if (device) throw new BusinessRuleError('warehouseIsDefault', { deviceCode: device.code });
    await saveMasterRecord(context, 'warehouse', { ...warehouse, isDeleted: true });
  },
});
