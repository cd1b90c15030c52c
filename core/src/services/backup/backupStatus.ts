import { z } from 'zod';
import type { Db, ProgressListener } from '../../database';
import { isFutureTime } from '../../domain/clock';
import { defineCommand, findLocalValue, getShopSettings, saveLocalValue, type Session } from '../framework';
import { findBackupPassword, getBackupPassword, requireBackupPermission } from './backupPassword';
import { findExternalDirectory, LAST_EXPORT_ID } from './externalCopies';
import { createLocalBackup, listLocalBackups, type LocalBackup } from './localBackups';
import { findRecoveryCode } from './recoveryCodes';

const MAX_EXPORT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export interface BackupStatus {
  /** True if this device encrypts its backups with a password instead of the recovery code. */
  hasPassword: boolean;
  /** `unused` if every backup so far has a password. */
  recoveryCodeState: 'unused' | 'unwritten' | 'written';
  externalDirectory: { name: string; isRemote: boolean; hasFailed: boolean } | null;
  lastBackupAt: number | null;
  /** The `createdAt` of the last backup that was saved, shared or copied to a remote directory. */
  lastExportAt: number | null;
  isExportOverdue: boolean;
}

async function getRecoveryCodeState(db: Db, hasPassword: boolean): Promise<BackupStatus['recoveryCodeState']> {
  const recoveryCode = await findRecoveryCode(db);
  if (!recoveryCode && hasPassword) return 'unused';
  return recoveryCode?.isWrittenDown ? 'written' : 'unwritten';
}

export async function getBackupStatus(session: Session): Promise<BackupStatus> {
  await requireBackupPermission(session);
  const db = session.database.reader;
  const lastExportAt = await findLocalValue(db, LAST_EXPORT_ID, z.int());
  const exportAgeStart = lastExportAt ?? (await getShopSettings(db)).createdAt;
  const hasPassword = (await findBackupPassword(session)) !== null;
  return {
    hasPassword,
    recoveryCodeState: await getRecoveryCodeState(db, hasPassword),
    externalDirectory: await findExternalDirectory(db),
    lastBackupAt:
      (await listLocalBackups(session)).find(({ createdAt }) => !isFutureTime(session.platform.clock, createdAt))
        ?.createdAt ?? null,
    lastExportAt,
    // `Math.abs`, so that a `lastExportAt` from a clock that was far ahead does not suppress the warning.
    isExportOverdue: Math.abs(session.platform.clock.now() - exportAgeStart) >= MAX_EXPORT_AGE_MS,
  };
}

export async function createManualBackup(session: Session, onProgress?: ProgressListener): Promise<LocalBackup> {
  await requireBackupPermission(session);
  return createLocalBackup(session, await getBackupPassword(session), onProgress);
}

/** Records that the backup written at `createdAt` was saved or shared outside the app. */
export const recordBackupExport = defineCommand({
  permission: 'backup.manage',
  inputSchema: z.object({ createdAt: z.int() }),
  run: (context, { createdAt }) => saveLocalValue(context, LAST_EXPORT_ID, createdAt),
});
