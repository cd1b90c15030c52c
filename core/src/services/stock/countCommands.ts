import { chunk, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { ProgressListener } from '../../database';
import {
  BASE_UNIT_ID,
  batchQuantitySchema,
  BusinessRuleError,
  getBatchKey,
  getItemUnit,
  idSchema,
  MAX_STOCK_LINE_COUNT,
  parseBatchEntries,
  parseQuantity,
  positiveDecimalField,
  sumQuantities,
  UNTRACKED_BATCH,
  type BatchIdentity,
  type BatchQuantity,
  type DocumentOf,
} from '../../domain';
import {
  createId,
  defineCommand,
  definePostingCommand,
  getBaseCurrency,
  getMasterRecord,
  loadMasterRecords,
  postDocument,
} from '../framework';
import { getActiveWarehouse } from '../warehouses';
import {
  countDraftSchema,
  createCountDraft,
  findDraftLine,
  LINE_CHUNK_SIZE,
  listCountedItemIds,
  listUncountedStockedItemIds,
  loadDraftLines,
  removeCountDraft,
  removeDraftLines,
  requireCountDraft,
  saveDraftLines,
} from './countDraft';
import { moveLinesToOpenPeriod, reserveCountTime } from './countTime';
import { buildStockLine, getVoidedDocument, itemBatchesInputSchema, loadWarehouseBatches } from './stockLines';

export const startCount = defineCommand({
  permission: 'stock.manage',
  inputSchema: countDraftSchema,
  run: createCountDraft,
});

export const discardCount = defineCommand({ permission: 'stock.manage', inputSchema: z.void(), run: removeCountDraft });

/** Starts a draft with the lines of a voided count, each with its original `countedAt`. */
export const reissueCount = defineCommand({
  permission: 'stock.manage',
  inputSchema: idSchema,
  async run(context, documentId) {
    const { warehouseId, lines } = await getVoidedDocument(context, documentId, 'stockCount');
    await createCountDraft(context, { id: createId(context.platform), warehouseId, groupId: null });
    await saveDraftLines(context, lines);
  },
});

/** Records an item's batches as counted now, replacing its previous line. */
export const saveCountLine = defineCommand({
  permission: 'stock.manage',
  inputSchema: itemBatchesInputSchema.omit({ warehouseId: true }),
  async run(context, { itemId, batches }) {
    const { db } = context;
    await requireCountDraft(db);
    const item = await getMasterRecord(db, 'item', itemId);
    const line = buildStockLine(item, parseBatchEntries(item, batches), await getBaseCurrency(db));
    await saveDraftLines(context, [{ ...line, countedAt: await reserveCountTime(context) }]);
  },
});

export const removeCountLine = defineCommand({
  permission: 'stock.manage',
  inputSchema: idSchema,
  run: (context, itemId) => removeDraftLines(context, [itemId]),
});

/** The batch of a scan that has no lot. Throws `batchRequired` if several of `batches` have stock. */
function getOnlyBatch(batches: BatchQuantity[]): BatchIdentity {
  const candidates = uniqBy(
    batches.filter((batch) => batch.quantityThousandths > 0),
    getBatchKey,
  );
  if (candidates.length > 1) throw new BusinessRuleError('batchRequired');
  return candidates[0] ?? UNTRACKED_BATCH;
}

/** Adds one scanned pack to an item's line, which keeps the time of its first scan. Returns the line's quantity. */
export const addCountScan = defineCommand({
  permission: 'stock.manage',
  inputSchema: z.object({
    itemId: idSchema,
    unitId: idSchema.default(BASE_UNIT_ID),
    quantity: positiveDecimalField.default('1'),
    batch: batchQuantitySchema.omit({ quantityThousandths: true }).nullish(),
  }),
  async run(context, { itemId, unitId, quantity, batch }) {
    const { db } = context;
    const { warehouseId } = await requireCountDraft(db);
    const item = await getMasterRecord(db, 'item', itemId);
    const previousLine = await findDraftLine(db, itemId);
    const countedBatches = previousLine?.batches ?? [];
    const recordedBatches = await loadWarehouseBatches(context, { itemId, warehouseId });
    const scannedBatch = {
      ...(batch ?? getOnlyBatch([...countedBatches, ...recordedBatches])),
      quantityThousandths: parseQuantity(quantity, getItemUnit(item, unitId).factor),
    };
    const line = buildStockLine(item, [...countedBatches, scannedBatch], await getBaseCurrency(db));
    const countedAt = previousLine?.countedAt ?? (await reserveCountTime(context));
    await saveDraftLines(context, [{ ...line, countedAt }]);
    return sumQuantities(line.batches);
  },
});

export const zeroUncountedItems = defineCommand({
  permission: 'stock.manage',
  inputSchema: z.void(),
  async run(context) {
    const { db } = context;
    const uncountedItemIds = await listUncountedStockedItemIds(db, await requireCountDraft(db));
    const baseCurrency = await getBaseCurrency(db);
    const countedAt = await reserveCountTime(context);
    for (const itemIds of chunk(uncountedItemIds, LINE_CHUNK_SIZE)) {
      const getItem = await loadMasterRecords(db, 'item', itemIds);
      const lines = itemIds.map((itemId) => ({ ...buildStockLine(getItem(itemId), [], baseCurrency), countedAt }));
      await saveDraftLines(context, lines);
    }
  },
});

/**
 * Posts the draft `id` and removes it. A draft over the line limit becomes several documents; this returns the first.
 */
export const postCount = definePostingCommand({
  documentType: 'stockCount',
  permission: 'stock.manage',
  inputSchema: z.object({ id: idSchema, onProgress: z.custom<ProgressListener>().optional() }),
  async run(context, { id: draftId, onProgress }) {
    const { db } = context;
    const { warehouseId } = await requireCountDraft(db);
    await getActiveWarehouse(db, warehouseId);
    const itemIdChunks = chunk(await listCountedItemIds(db), MAX_STOCK_LINE_COUNT);
    const documents: DocumentOf<'stockCount'>[] = [];
    for (const itemIds of itemIdChunks) {
      const id = documents.length === 0 ? draftId : createId(context.platform);
      const lines = await moveLinesToOpenPeriod(context, warehouseId, await loadDraftLines(db, itemIds));
      documents.push(await postDocument(context, 'stockCount', { id, warehouseId, lines, note: '' }));
      await removeDraftLines(context, itemIds);
      onProgress?.(documents.length / itemIdChunks.length);
    }
    if (!documents[0]) throw new BusinessRuleError('stockLinesRequired');
    await removeCountDraft(context);
    return documents[0];
  },
});
