import { z } from 'zod';
import type { ProgressListener } from '../../database';
import { defineCommand, findLocalValue, getShopSettings, saveLocalValue, type Session } from '../framework';
import { findBackupPassword, getBackupPassword, requireBackupPermission } from './backupPassword';
import { createLocalBackup, listLocalBackups, type LocalBackup } from './localBackups';

const LAST_EXPORT_ID = 'lastBackupExport';
const MAX_EXPORT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export interface BackupStatus {
  hasPassword: boolean;
  lastBackupAt: number | null;
  /** The `createdAt` of the last backup that was saved or shared outside the app. */
  lastExportAt: number | null;
  isExportOverdue: boolean;
}

export async function getBackupStatus(session: Session): Promise<BackupStatus> {
  await requireBackupPermission(session);
  const db = session.database.reader;
  const lastExportAt = await findLocalValue(db, LAST_EXPORT_ID, z.int());
  const exportAgeStart = lastExportAt ?? (await getShopSettings(db)).createdAt;
  return {
    hasPassword: (await findBackupPassword(session)) !== null,
    lastBackupAt: (await listLocalBackups(session))[0]?.createdAt ?? null,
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
