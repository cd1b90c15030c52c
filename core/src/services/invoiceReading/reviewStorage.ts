import { differenceBy } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import { invoiceReviewSchema, scanFileSchema, type InvoiceReview, type ScanFile } from '../../domain/invoiceReading';
import {
  AUTOSAVE_ID_PREFIX,
  findLocalValue,
  listLocalValues,
  removeLocalValue,
  saveLocalValue,
  type WriteContext,
} from '../framework';

// A review is saved on every edit. The app does not reload its queries after a write with `AUTOSAVE_ID_PREFIX`.
const REVIEW_ID_PREFIX = `${AUTOSAVE_ID_PREFIX}invoiceReview:`;
const PENDING_FILES_ID = 'pendingScanFiles';

export function findStoredReview(db: Db, id: string): Promise<InvoiceReview | null> {
  return findLocalValue(db, REVIEW_ID_PREFIX + id, invoiceReviewSchema);
}

export function listStoredReviews(db: Db): Promise<InvoiceReview[]> {
  return listLocalValues(db, REVIEW_ID_PREFIX, invoiceReviewSchema);
}

export function writeReview(context: WriteContext, review: InvoiceReview): Promise<void> {
  return saveLocalValue(context, REVIEW_ID_PREFIX + review.draft.id, review);
}

export function removeReview(context: WriteContext, id: string): Promise<void> {
  return removeLocalValue(context, REVIEW_ID_PREFIX + id);
}

/** The pages that were captured and not yet read. */
export async function listPendingFiles(db: Db): Promise<ScanFile[]> {
  return (await findLocalValue(db, PENDING_FILES_ID, z.array(scanFileSchema))) ?? [];
}

export function writePendingFiles(context: WriteContext, files: ScanFile[]): Promise<void> {
  return saveLocalValue(context, PENDING_FILES_ID, files);
}

export async function removePendingFiles(context: WriteContext, files: Pick<ScanFile, 'id'>[]): Promise<void> {
  const remainingFiles = differenceBy(await listPendingFiles(context.db), files, ({ id }) => id);
  await writePendingFiles(context, remainingFiles);
}
