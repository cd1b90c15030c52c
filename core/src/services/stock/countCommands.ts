import { chunk, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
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
} from '../../domain';
import {
  createId,
  defineCommand,
  definePostingCommand,
  getBaseCurrency,
  getMasterRecord,
  loadMasterRecords,
  postDocument,
  removeLocalValue,
} from '../shared';
import {
  COUNT_LINE_ID_PREFIX,
  countDraftSchema,
  createCountDraft,
  findDraftLine,
  listDraftLines,
  listUncountedStockedItemIds,
  removeCountDraft,
  requireCountDraft,
  saveDraftLines,
} from './countDraft';
import { moveLinesToOpenPeriod, reserveCountTime } from './countTime';
import { buildStockLine, getVoidedDocument, itemBatchesInputSchema, loadWarehouseBatches } from './stockLines';
import { getActiveWarehouse } from './warehouses';

export const startCount = defineCommand({
  permission: 'stock.manage',
  inputSchema: countDraftSchema,
  run: createCountDraft,
});

export const discardCount = defineCommand({ permission: 'stock.manage', inputSchema: z.void(), run: removeCountDraft });

/** Starts a draft with the lines of a voided count, each at its original time. */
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
  run: (context, itemId) => removeLocalValue(context, COUNT_LINE_ID_PREFIX + itemId),
});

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
    const itemIds = await listUncountedStockedItemIds(db, await requireCountDraft(db));
    const getItem = await loadMasterRecords(db, 'item', itemIds);
    const baseCurrency = await getBaseCurrency(db);
    const countedAt = await reserveCountTime(context);
    const lines = itemIds.map((itemId) => ({ ...buildStockLine(getItem(itemId), [], baseCurrency), countedAt }));
    await saveDraftLines(context, lines);
  },
});

/** Posts the draft `id` and removes it. A draft over the line limit becomes several documents; this returns the first. */
export const postCount = definePostingCommand({
  documentType: 'stockCount',
  permission: 'stock.manage',
  inputSchema: z.object({ id: idSchema }),
  async run(context, { id }) {
    const { db } = context;
    const { warehouseId } = await requireCountDraft(db);
    await getActiveWarehouse(db, warehouseId);
    const draftLines = sortBy(await listDraftLines(db), ['itemName']);
    const openLines = await moveLinesToOpenPeriod(context, warehouseId, draftLines);
    const [firstLines, ...otherChunks] = chunk(openLines, MAX_STOCK_LINE_COUNT);
    if (!firstLines) throw new BusinessRuleError('stockLinesRequired');

    const document = await postDocument(context, 'stockCount', { id, warehouseId, lines: firstLines, note: '' });
    for (const lines of otherChunks) await postDocument(context, 'stockCount', { warehouseId, lines, note: '' });
    await removeCountDraft(context);
    return document;
  },
});
