import { mergeWith } from 'es-toolkit';
import { z } from 'zod';
import { HLC_MARK_NAME, type Db } from '../../database';
import type { Device, MoneyAccount, Warehouse } from '../../domain';
import {
  findLocalValue,
  findMasterRecord,
  getMasterRecord,
  getNumberFloors,
  getShopSettings,
  saveLocalValue,
  saveNumberFloors,
  type NumberFloors,
  type Shop,
  type WriteContext,
} from '../framework';
import { loadPrinterSettings, savePrinterSettings, type PrinterSettings } from '../printing';
import { findBackupPassword } from './backupPassword';

const REPLACED_DATABASES_ID = 'replacedDatabases';

const replacedDatabaseSchema = z.object({ fileName: z.string(), businessName: z.string(), replacedAt: z.int() });
export type ReplacedDatabase = z.infer<typeof replacedDatabaseSchema>;

export interface DeviceRecords {
  device: Device;
  cashRegister: MoneyAccount;
  warehouse: Warehouse;
}

/** The local state that a restore or an undo copies from the replaced database to the new active one. */
export interface DeviceState {
  businessId: string;
  records: DeviceRecords | null;
  backupPassword: string | null;
  numberFloors: NumberFloors;
  printerSettings: PrinterSettings;
  /** Starts with the database that the state was read from. */
  replacedDatabases: ReplacedDatabase[];
}

/** Newest first. */
export async function loadReplacedDatabases(db: Db): Promise<ReplacedDatabase[]> {
  return (await findLocalValue(db, REPLACED_DATABASES_ID, z.array(replacedDatabaseSchema))) ?? [];
}

export function saveReplacedDatabases(context: WriteContext, databases: ReplacedDatabase[]): Promise<void> {
  return saveLocalValue(context, REPLACED_DATABASES_ID, databases);
}

function mergeNumberFloors(first: NumberFloors, second: NumberFloors): NumberFloors {
  const merged = { ...first };
  for (const [businessId, floors] of Object.entries(second)) {
    merged[businessId] = mergeWith({ ...first[businessId] }, floors, (a: number | undefined, b: number) =>
      Math.max(a ?? 0, b),
    );
  }
  return merged;
}

export async function findDeviceRecords(db: Db, deviceId: string): Promise<DeviceRecords | null> {
  const device = await findMasterRecord(db, 'device', deviceId);
  if (!device) return null;
  return {
    device,
    cashRegister: await getMasterRecord(db, 'moneyAccount', device.cashRegisterId),
    warehouse: await getMasterRecord(db, 'warehouse', device.warehouseId),
  };
}

export async function readDeviceState(shop: Shop): Promise<DeviceState> {
  const { reader: db, fileName } = shop.database;
  const { businessId, businessName } = await getShopSettings(db);
  const marks = await db.selectFrom('high_water_marks').selectAll().where('name', '<>', HLC_MARK_NAME).execute();
  const issuedSequences = Object.fromEntries(marks.map(({ name, value }) => [name, value]));
  return {
    businessId,
    records: await findDeviceRecords(db, shop.deviceId),
    backupPassword: await findBackupPassword(shop),
    numberFloors: mergeNumberFloors(await getNumberFloors(db), { [businessId]: issuedSequences }),
    printerSettings: await loadPrinterSettings(db),
    replacedDatabases: [
      { fileName, businessName, replacedAt: shop.platform.clock.now() },
      ...(await loadReplacedDatabases(db)),
    ],
  };
}

/** Stores the number floors, the printers and the undo list in the database `fileName`, which `context` writes to. */
export async function inheritDeviceState(context: WriteContext, fileName: string, state: DeviceState): Promise<void> {
  await saveNumberFloors(context, mergeNumberFloors(await getNumberFloors(context.db), state.numberFloors));
  await savePrinterSettings(context, state.printerSettings);
  await saveReplacedDatabases(
    context,
    state.replacedDatabases.filter((replaced) => replaced.fileName !== fileName),
  );
}
