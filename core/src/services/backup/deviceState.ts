import { mergeWith } from 'es-toolkit';
import { z } from 'zod';
import { HLC_MARK_NAME, type Db, type LocalRecord } from '../../database';
import type { Device, MoneyAccount, Warehouse } from '../../domain';
import {
  findLocalValue,
  findMasterRecord,
  getMasterRecord,
  getNumberFloors,
  getShopSettings,
  listLocalRecords,
  listMasterRecords,
  saveLocalValue,
  saveMasterRecord,
  saveNumberFloors,
  type NumberFloors,
  type Shop,
  type WriteContext,
} from '../framework';
import { loadPrinterSettings, savePrinterSettings, type PrinterSettings } from '../printing';
import {
  loadBranchLinks,
  mergeBranchLinks,
  type BranchLink,
  listPeers,
  removeRevokedPeers,
  REVOCATION_PROOF_ID_PREFIX,
} from '../sync';
import { findBackupPassword } from './backupPassword';
import { EXTERNAL_DIRECTORY_ID } from './externalCopies';
import { listRecoveryCodes, mergeRecoveryCodes, type RecoveryCode } from './recoveryCodes';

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
  recoveryCodes: RecoveryCode[];
  branchLinks: BranchLink[];
  revokedDevices: Device[];
  /** The backup directory and the revocation proofs. */
  localRecords: LocalRecord[];
  isPaired: boolean;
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
    recoveryCodes: await listRecoveryCodes(db),
    branchLinks: await loadBranchLinks(db),
    revokedDevices: (await listMasterRecords(db, 'device')).filter(({ isRevoked }) => isRevoked),
    localRecords: [
      ...(await listLocalRecords(db, EXTERNAL_DIRECTORY_ID)),
      ...(await listLocalRecords(db, REVOCATION_PROOF_ID_PREFIX)),
    ],
    isPaired: (await listPeers(db)).length > 0,
    numberFloors: mergeNumberFloors(await getNumberFloors(db), { [businessId]: issuedSequences }),
    printerSettings: await loadPrinterSettings(db),
    replacedDatabases: [
      { fileName, businessName, replacedAt: shop.platform.clock.now() },
      ...(await loadReplacedDatabases(db)),
    ],
  };
}

/** What must not go back in time with the data: revocations, replaced recovery codes, branch links and the backup directory. */
async function inheritBusinessState(context: WriteContext, state: DeviceState): Promise<void> {
  await context.transaction.write('local_data', state.localRecords);
  await mergeRecoveryCodes(context, state.recoveryCodes);
  await mergeBranchLinks(context, state.branchLinks);
  for (const revoked of state.revokedDevices) {
    const stored = await findMasterRecord(context.db, 'device', revoked.id);
    if (!stored?.isRevoked) await saveMasterRecord(context, 'device', { ...(stored ?? revoked), isRevoked: true });
  }
  await removeRevokedPeers(context);
}

/** Stores `state` in the database `fileName`, which `context` writes to. */
export async function inheritDeviceState(context: WriteContext, fileName: string, state: DeviceState): Promise<void> {
  if ((await getShopSettings(context.db)).businessId === state.businessId) await inheritBusinessState(context, state);
  await saveNumberFloors(context, mergeNumberFloors(await getNumberFloors(context.db), state.numberFloors));
  await savePrinterSettings(context, state.printerSettings);
  await saveReplacedDatabases(
    context,
    state.replacedDatabases.filter((replaced) => replaced.fileName !== fileName),
  );
}
