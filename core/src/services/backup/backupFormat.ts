import { z } from 'zod';
import { dateSchema } from '../../domain';

export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_EXTENSION = '.retailbackup';
export const BACKUP_MIME_TYPE = 'application/octet-stream';
export const BACKUP_TABLE_NAMES = ['master_data', 'posted_documents'] as const;

export interface BackupFile {
  path: string;
  password: string;
}

/** The part of the manifest that every later format keeps. */
export const manifestVersionsSchema = z.object({ formatVersion: z.int(), schemaVersion: z.int() });

export const manifestSchema = manifestVersionsSchema.extend({
  createdAt: z.int(),
  businessId: z.string(),
  businessName: z.string(),
  /** The device that wrote the file. */
  deviceId: z.string(),
  hasOpenShift: z.boolean(),
  /** The year whose closing wrote this archive. Null in a backup. */
  fiscalYear: z.object({ from: dateSchema, to: dateSchema }).nullable(),
  /** The rows of both tables. */
  rowCount: z.int(),
  saleCount: z.int(),
  purchaseCount: z.int(),
  itemCount: z.int(),
  partyCount: z.int(),
});
export type BackupManifest = z.infer<typeof manifestSchema>;
