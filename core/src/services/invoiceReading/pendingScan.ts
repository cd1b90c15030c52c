import {
  hasScanLines,
  languageSchema,
  MAX_SCAN_UPLOAD_BYTES,
  SCAN_FILE_FIELD,
  SCAN_LIMITS,
  SCAN_TIMEOUT_MS,
} from '@retail/common/api';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { BusinessRuleError, idSchema } from '../../domain';
import { convertScan, scanFileSchema, type ScanFile } from '../../domain/invoiceReading';
import { callServerWithToken, defineServerCommand, requireActivation } from '../licensing';
import { createId, defineCommand, defineQuery, getShopSettings, requirePermission, runWrite } from '../framework';
import { buildReview } from './reviews';
import { listPendingFiles, removePendingFiles, writePendingFiles, writeReview } from './reviewStorage';
import { getScanFilePath, removeUnusedScanFiles, SCAN_MIME_TYPES, writePageImages } from './scanFiles';

function requireScanLimits(files: Omit<ScanFile, 'id'>[]): void {
  if (files.length > 1 && files.some(({ type }) => type === 'pdf')) throw new BusinessRuleError('scanFileUnsupported');
  if (files.length > SCAN_LIMITS.pageCount)
    throw new BusinessRuleError('scanHasTooManyPages', { limit: SCAN_LIMITS.pageCount });
  if (sumBy(files, ({ sizeBytes }) => sizeBytes) > MAX_SCAN_UPLOAD_BYTES)
    throw new BusinessRuleError('scanTooLarge', { limit: SCAN_LIMITS.uploadMegabytes });
}

export const listScanFiles = defineQuery({ permission: 'ai.scan', run: ({ db }) => listPendingFiles(db) });

/** Moves picked files out of the temporary directory, so that the scan survives process death. */
export const addScanFiles = defineCommand({
  permission: 'ai.scan',
  inputSchema: z.array(scanFileSchema.omit({ id: true }).extend({ path: z.string() })),
  async run(context, pickedFiles): Promise<void> {
    const { db, platform } = context;
    const files = await listPendingFiles(db);
    requireScanLimits([...files, ...pickedFiles]);
    await removeUnusedScanFiles(context);

    const { businessId } = await getShopSettings(db);
    for (const { path, ...fields } of pickedFiles) {
      const file = { ...fields, id: createId(platform) };
      await platform.files.moveFile(path, getScanFilePath(platform.files, businessId, file));
      files.push(file);
    }
    await writePendingFiles(context, files);
  },
});

export const removeScanFile = defineCommand({
  permission: 'ai.scan',
  inputSchema: idSchema,
  run: (context, id) => removePendingFiles(context, [{ id }]),
});

/** Uploads the captured pages and returns the ID of their review. After a failure the pages remain. */
export const readInvoice = defineServerCommand({
  permission: 'ai.scan',
  inputSchema: languageSchema.default('ar'),
  async run(context, language): Promise<string> {
    requirePermission(context.user, 'purchases.manage');
    await requireActivation(context);
    const files = await listPendingFiles(context.db);
    if (files.length === 0) throw new BusinessRuleError('scanFileUnsupported');
    const { businessId, baseCurrency } = await getShopSettings(context.db);
    const uploads = files.map((file) => ({
      fieldName: SCAN_FILE_FIELD,
      path: getScanFilePath(context.platform.files, businessId, file),
      mimeType: SCAN_MIME_TYPES[file.type],
    }));

    const scan = await callServerWithToken(
      context,
      'scan',
      {},
      { files: uploads, queryString: `?currency=${baseCurrency}`, serverTimeoutMs: SCAN_TIMEOUT_MS },
    );
    if (!hasScanLines(scan)) throw new BusinessRuleError('scanHasNoLines');
    const review = await buildReview(context, convertScan(scan, language), files);
    await runWrite(context.session, async (writeContext) => {
      const pages = await writePageImages(writeContext, scan.pageImages ?? []);
      await writeReview(writeContext, { ...review, files: [...files, ...pages] });
      await removePendingFiles(writeContext, files);
    });
    return review.draft.id;
  },
});
