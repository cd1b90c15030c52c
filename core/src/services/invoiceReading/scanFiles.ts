import { base64 } from '@scure/base';
import type { ScanFile } from '../../domain/invoiceReading';
import type { Files } from '../../platform';
import { createId, getShopSettings, type WriteContext } from '../framework';
import { listPendingFiles, listStoredReviews } from './reviewStorage';

export const SCAN_MIME_TYPES: Record<ScanFile['type'], string> = { jpeg: 'image/jpeg', pdf: 'application/pdf' };

function getScanDirectory(files: Files, businessId: string): string {
  return `${files.persistentDirectory}/scans/${businessId}`;
}

export function getScanFilePath(files: Files, businessId: string, { id, type }: ScanFile): string {
  return `${getScanDirectory(files, businessId)}/${id}.${type}`;
}

/** Stores the pages that the server rendered from a PDF. `pageImages` are JPEG files in base64. */
export async function writePageImages({ db, platform }: WriteContext, pageImages: string[]): Promise<ScanFile[]> {
  const { businessId } = await getShopSettings(db);
  const pages: ScanFile[] = [];
  for (const pageImage of pageImages) {
    const bytes = base64.decode(pageImage);
    const page: ScanFile = { id: createId(platform), type: 'jpeg', name: '', sizeBytes: bytes.length };
    await platform.files.writeFile(getScanFilePath(platform.files, businessId, page), bytes);
    pages.push(page);
  }
  return pages;
}

/**
 * Removes the files that no pending scan or stored review refers to. The commands that end a review or remove a page do
 * not delete files themselves, since a rollback could not restore them.
 */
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
