import { uniq } from 'es-toolkit';
import { verifyLedger, type LedgerInvariant, type ProgressListener } from '../../database';
import { BusinessRuleError, getLocalDateTime } from '../../domain';
import { scaleProgress, type CorePlatform } from '../../platform';
import { listMasterRecords, runWrite, writeAuditEvent, type Session, type Shop, type WriteContext } from '../framework';
import {
  getDatabaseKey,
  getDeviceId,
  isDatabaseUnreadable,
  removeUnreadableEntries,
  replaceActiveDatabase,
} from '../startup';
import { getDeviceWarehouseId, saveIsRestored, separateCashRegisters } from '../sync';
import type { BackupFile, BackupManifest } from './backupFormat';
import { confirmOwnerPin, storeBackupPassword } from './backupPassword';
import { inheritDeviceState, readDeviceState, type DeviceState } from './deviceState';
import { backupPasswordField, listPasswordCandidates } from './passwordFields';
import { importBackup } from './readBackup';
import { listRecoveryCodes } from './recoveryCodes';
import { renewDraftIds } from './renewDraftIds';
import { assignNewDeviceCode, preserveDeviceRecords } from './restoreDevice';
import { saveRestoreNotice } from './restoreNotice';

export interface RestoreRequest extends BackupFile {
  /** On a device that is new to the business: the device of `manifest.devices` whose register it takes over. */
  replacedDeviceId?: string | null;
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

async function isRecoveryCode({ database }: Shop, password: string): Promise<boolean> {
  const candidates = listPasswordCandidates(backupPasswordField.parse(password));
  return (await listRecoveryCodes(database.reader)).some(({ code }) => candidates.includes(code));
}

/** Keeps this device's password. A device that is new to the business continues with the backup's own. */
async function inheritBackupPassword(shop: Shop, request: BackupFile, state: DeviceState | null): Promise<void> {
  if (state?.backupPassword) await storeBackupPassword(shop, state.backupPassword);
  else if (!state && !(await isRecoveryCode(shop, request.password))) await storeBackupPassword(shop, request.password);
}

interface ImportedBackup {
  manifest: BackupManifest;
  violatedInvariants: LedgerInvariant[];
}

/** Gives the restored database this device's record, local state and backup password, and audits the restore. */
async function initializeRestoredDatabase(
  shop: Shop,
  { manifest, violatedInvariants }: ImportedBackup,
  request: RestoreRequest,
  state: DeviceState | null,
): Promise<void> {
  const sameBusinessState = state?.businessId === manifest.businessId ? state : null;
  await runWrite(shop, async (context) => {
    if (state) await inheritDeviceState(context, shop.database.fileName, state);
    if (sameBusinessState?.records) await preserveDeviceRecords(context, sameBusinessState.records);
    else if (!request.isHostOnly)
      await assignNewDeviceCode(
        context,
        request.replacedDeviceId ?? null,
        await getDeviceWarehouseId(context.db, manifest.deviceId),
      );
    await separateCashRegisters(context, null);
    await renewDraftIds(context);
    await saveIsRestored(context, true);
    const needsPairing = manifest.isSynced || (sameBusinessState?.isPaired ?? false);
    await saveRestoreNotice(context, {
      pinTime: manifest.createdAt,
      violatedInvariants,
      needsPairing,
      needsChangeFiles: true,
    });
    await auditRestore(context, manifest.createdAt);
  });
  await inheritBackupPassword(shop, request, sameBusinessState);
}

async function buildRestoredDatabase(
  platform: CorePlatform,
  fileName: string,
  request: RestoreRequest,
  currentShop?: Shop,
): Promise<LedgerInvariant[]> {
  const { onProgress } = request;
  const deviceId = await getDeviceId(platform);
  const file = { fileName, key: await getDatabaseKey(platform, fileName) };
  const { database, manifest } = await importBackup(platform, request, file, scaleProgress(onProgress, 0, 0.55));
  try {
    const violations = await verifyLedger(database, scaleProgress(onProgress, 0.55, 0.95));
    const violatedInvariants = uniq(violations.map(({ invariant }) => invariant));
    onProgress?.(1);
    // Read last, so that it covers any number issued while the restore ran.
    const state = await findReadableState(currentShop);
    const shop = { platform, database, deviceId };
    await initializeRestoredDatabase(shop, { manifest, violatedInvariants }, request, state);
    return violatedInvariants;
  } finally {
    await database.close();
  }
}

/**
 * Builds and verifies a new database from a backup, then makes it the active one. No existing file is changed. Pass
 * `currentShop` if the active database opens and is set up; afterwards, close it and call `openShop`. Returns the
 * invariants that the restored data violates, which do not stop the restore. Checks no permission.
 */
export async function restoreBackup(
  platform: CorePlatform,
  request: RestoreRequest,
  currentShop?: Shop,
): Promise<LedgerInvariant[]> {
  if (!currentShop) await removeUnreadableEntries(platform);
  return replaceActiveDatabase(platform, (fileName) => buildRestoredDatabase(platform, fileName, request, currentShop));
}

/** Restores over the open business, after checking the owner's PIN. */
export async function restoreBackupWithPin(session: Session, request: RestoreRequest & { pin: string }): Promise<void> {
  await confirmOwnerPin(session, request.pin);
  await restoreBackup(session.platform, request, session);
}
