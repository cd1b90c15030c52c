import { z } from 'zod';
import { dateSchema } from '../../domain';
import { MAX_FILE_NAME_LENGTH, sanitizeFileName } from '../../platform';

export const BACKUP_FORMAT_VERSION = 2;
export const BACKUP_EXTENSION = '.retailbackup';
export const BACKUP_MIME_TYPE = 'application/octet-stream';
export const BACKUP_TABLE_NAMES = ['posted_documents', 'master_data', 'local_data'] as const;
export type BackupTableName = (typeof BACKUP_TABLE_NAMES)[number];

export interface BackupFile {
  path: string;
  /** A recovery code or a backup password. */
  password: string;
}

/** A device that was not revoked when the backup was made. */
const backupDeviceSchema = z.object({ id: z.string(), code: z.string(), hasOpenShift: z.boolean() });
export type BackupDevice = z.infer<typeof backupDeviceSchema>;

/** The part of the manifest that every later format keeps. */
export const manifestVersionsSchema = z.object({ formatVersion: z.int(), schemaVersion: z.int() });

export const manifestSchema = manifestVersionsSchema.extend({
  createdAt: z.int(),
  businessId: z.string(),
  businessName: z.string(),
  /** The device that wrote the file. */
  deviceId: z.string(),
  /** The database file on that device, to which the rows' `sequence` values belong. */
  databaseFileName: z.string(),
  devices: z.array(backupDeviceSchema),
  /** Whether that device had sync turned on. */
  isSynced: z.boolean(),
  /** The year whose closing wrote this archive. Null in a backup. */
  fiscalYear: z.object({ from: dateSchema, to: dateSchema }).nullable(),
  /** The rows of all tables. */
  rowCount: z.int(),
  saleCount: z.int(),
  purchaseCount: z.int(),
  itemCount: z.int(),
  partyCount: z.int(),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

/** As much of `businessName` as fits, then `suffix`, which identifies the file. */
export function buildBackupFileName(businessName: string, suffix: string, extension = BACKUP_EXTENSION): string {
  const ending = `-${suffix}${extension}`;
  return sanitizeFileName([...businessName].slice(0, MAX_FILE_NAME_LENGTH - ending.length).join('') + ending);
}
