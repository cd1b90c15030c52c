import { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import type { CorePlatform } from '../../platform';
import { branchLinkSchema, fileMarkSchema } from '../../services/sync';

export const CHANGE_FILE_FORMAT_VERSION = 1;
export const CHANGE_FILE_EXTENSION = '.retailchanges';
export const CHANGE_FILE_MIME_TYPE = 'application/octet-stream';
export const MAX_CHANGE_FILE_MEGABYTES = 500;

export const changeManifestSchema = z.object({
  formatVersion: z.int(),
  schemaVersion: z.int(),
  businessId: z.string(),
  /** Lets a database that was restored from before the link answer. */
  link: branchLinkSchema,
  sender: z.object({ epoch: z.string(), deviceId: z.string(), deviceCode: z.string().nullable() }),
  /** The end of the link that the file is for. */
  destination: z.object({ warehouseId: z.string(), warehouseName: z.string() }),
  mark: fileMarkSchema,
  /** The database whose rows are left out. Null if the file has every row. */
  addressee: z
    .object({
      epoch: z.string(),
      /** The addressee's newest file that the sender has stored. */
      receivedFile: fileMarkSchema,
      /** The number of the sender's newest file that the addressee has acknowledged, or 0. */
      acknowledgedNumber: z.int(),
    })
    .nullable(),
  rowCount: z.int(),
});
export type ChangeManifest = z.infer<typeof changeManifestSchema>;

export async function requireSupportedSize({ files }: CorePlatform, path: string): Promise<void> {
  if ((await files.getSizeBytes(path)) > MAX_CHANGE_FILE_MEGABYTES * 1_000_000)
    throw new BusinessRuleError('changeFileTooLarge', { maxMegabytes: MAX_CHANGE_FILE_MEGABYTES });
}
