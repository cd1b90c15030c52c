import type { ScanFile } from '../../domain/invoiceReading';
import type { Files } from '../../platform';
import { getShopSettings, type WriteContext } from '../shared';
import { listPendingFiles, listStoredReviews } from './reviewStorage';

export const SCAN_MIME_TYPES: Record<ScanFile['type'], string> = { jpeg: 'image/jpeg', pdf: 'application/pdf' };

function getScanDirectory(files: Files, businessId: string): string {
  return `${files.persistentDirectory}/scans/${businessId}`;
}

export function getScanFilePath(files: Files, businessId: string, { id, type }: ScanFile): string {
  return `${getScanDirectory(files, businessId)}/${id}.${type}`;
}

/** Removes the files of finished reviews and removed pages. Commands leave them, since a rollback cannot restore one. */
export async function removeUnusedScanFiles({ db, platform: { files } }: WriteContext): Promise<void> {
  const { businessId } = await getShopSettings(db);
  const usedFiles = [
    ...(await listPendingFiles(db)),
    ...(await listStoredReviews(db)).flatMap((review) => review.files),
  ];
  const usedPaths = usedFiles.map((file) => getScanFilePath(files, businessId, file));
  const directory = getScanDirectory(files, businessId);
  for (const name of await files.listDirectory(directory)) {
    if (!usedPaths.includes(`${directory}/${name}`)) await files.remove(`${directory}/${name}`);
  }
}
