import { verifyLedger, type ProgressListener } from '../../database';
import { BusinessRuleError, getLocalDateTime } from '../../domain';
import { scaleProgress, type CorePlatform } from '../../platform';
import { listMasterRecords, runWrite, writeAuditEvent, type Session, type Shop, type WriteContext } from '../framework';
import {
  createDatabaseFileName,
  deleteDatabaseFile,
  deleteDisposableDatabases,
  getDatabaseKey,
  getDeviceId,
  isDatabaseUnreadable,
  markDatabaseDisposable,
  removeUnreadableEntries,
  setActiveDatabaseFileName,
} from '../startup';
import type { BackupFile, BackupManifest } from './backupFormat';
import { confirmOwnerPin, storeBackupPassword } from './backupPassword';
import { inheritDeviceState, readDeviceState, type DeviceState } from './deviceState';
import { importBackup } from './readBackup';
import { assignNewDeviceCode, preserveDeviceRecords } from './restoreDevice';

export interface RestoreRequest extends BackupFile {
  /** On a device that is new to the business: take over the register of the device that wrote the backup. */
  replacesSourceDevice?: boolean;
  /** A computer that only hosts sync needs no device code and no register. */
  isHostOnly?: boolean;
  /** Throwing from it cancels the restore. */
  onProgress?: ProgressListener;
}

/** Records, in the owner's name, that the data was replaced with its state at the instant `dataTime`. */
export async function auditRestore(context: WriteContext, dataTime: number): Promise<void> {
  const user = (await listMasterRecords(context.db, 'user')).find(({ role }) => role === 'owner');
  if (!user) throw new BusinessRuleError('backupInconsistent');
  const { date, time } = getLocalDateTime(context.platform.clock, dataTime);
  await writeAuditEvent({ ...context, user }, { event: 'restore', subject: `${date} ${time}`, details: {} });
}

async function findReadableState(shop: Shop | undefined): Promise<DeviceState | null> {
  try {
    return shop ? await readDeviceState(shop) : null;
  } catch (error) {
    if (isDatabaseUnreadable(error)) return null;
    throw error;
  }
}

/** Gives the restored database this device's record, local state and backup password, and audits the restore. */
async function initializeRestoredDatabase(
  shop: Shop,
  manifest: BackupManifest,
  request: RestoreRequest,
  state: DeviceState | null,
): Promise<void> {
  const sameBusinessState = state?.businessId === manifest.businessId ? state : null;
  await runWrite(shop, async (context) => {
    if (state) await inheritDeviceState(context, shop.database.fileName, state);
    if (sameBusinessState?.records) await preserveDeviceRecords(context, sameBusinessState.records);
    else if (!request.isHostOnly)
      await assignNewDeviceCode(context, request.replacesSourceDevice ? manifest.deviceId : null);
    await auditRestore(context, manifest.createdAt);
  });
  await storeBackupPassword(shop, sameBusinessState?.backupPassword ?? request.password);
}

/**
 * Builds and verifies a new database from a backup, then makes it the active one. No existing file is changed. Pass
 * `currentShop` if the active database opens and is set up; afterwards, close it and call `openShop`. Checks no
 * permission.
 */
export async function restoreBackup(
  platform: CorePlatform,
  request: RestoreRequest,
  currentShop?: Shop,
): Promise<void> {
  const { onProgress } = request;
  if (!currentShop) await removeUnreadableEntries(platform);
  const fileName = createDatabaseFileName(platform);
  const deviceId = await getDeviceId(platform);
  await deleteDisposableDatabases(platform);
  await markDatabaseDisposable(platform, fileName);
  try {
    const file = { fileName, key: await getDatabaseKey(platform, fileName) };
    const { database, manifest } = await importBackup(platform, request, file, scaleProgress(onProgress, 0, 0.55));
    try {
      const violations = await verifyLedger(database, scaleProgress(onProgress, 0.55, 0.95));
      if (violations.length > 0) throw new BusinessRuleError('backupInconsistent');
      onProgress?.(1);
      // Read last, so that it covers any number issued while the restore ran.
      const state = await findReadableState(currentShop);
      await initializeRestoredDatabase({ platform, database, deviceId }, manifest, request, state);
    } finally {
      await database.close();
    }
  } catch (error) {
    await deleteDatabaseFile(platform, fileName);
    throw error;
  }
  await setActiveDatabaseFileName(platform, fileName);
}

/** Restores over the open business, after checking the owner's PIN. */
export async function restoreBackupWithPin(session: Session, request: RestoreRequest & { pin: string }): Promise<void> {
  await confirmOwnerPin(session, request.pin);
  await restoreBackup(session.platform, request, session);
}
