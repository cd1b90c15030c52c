import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { ProgressListener } from '../../database';
import {
  BusinessRuleError,
  formatQuantity,
  idSchema,
  MAX_STOCK_LINE_COUNT,
  parseBatchEntries,
  sumQuantities,
  type DocumentOf,
} from '../../domain';
import {
  confirmPlausibleQuantity,
  createId,
  defineCommand,
  definePostingCommand,
  getBaseCurrency,
  getMasterRecord,
  loadMasterRecords,
  postDocument,
  requireConfirmation,
  saveMasterRecord,
  type CommandContext,
} from '../framework';
import { getActiveWarehouse } from '../warehouses';
import {
  countDraftSchema,
  createCountDraft,
  findDraftLine,
  HAS_DRAFT_LINE,
  LINE_CHUNK_SIZE,
  listCountedItemIds,
  listUncountedStockedItemIds,
  loadCountDraft,
  loadDraftLines,
  removeCountDraft,
  removeDraftLines,
  requireCountDraft,
  saveDraftLines,
  type CountDraft,
} from './countDraft';
import { moveLinesToOpenPeriod, reserveCountTime } from './countTime';
import { buildStockLine, getStockDocument, itemBatchesInputSchema } from './stockLines';

export const startCount = defineCommand({
  permission: 'stock.manage',
  inputSchema: countDraftSchema,
  run: createCountDraft,
});

export const discardCount = defineCommand({ permission: 'stock.manage', inputSchema: z.void(), run: removeCountDraft });

/** Starts a draft with the lines of a count, each with its original `countedAt`, or continues that draft. */
export const startCountCorrection = defineCommand({
  permission: 'stock.manage',
  inputSchema: idSchema,
  async run(context, documentId): Promise<CountDraft> {
    const current = await loadCountDraft(context.db);
    if (current?.corrects?.id === documentId) return current;
    const { id, number, warehouseId, lines } = await getStockDocument(context, documentId, 'stockCount');
    const draft = { id: createId(context.platform), warehouseId, groupId: null, corrects: { id, number } };
    await createCountDraft(context, draft);
    await saveDraftLines(context, lines);
    return draft;
  },
});

/** Records an item's batches as counted now, replacing its previous line. A correction keeps that line's time. */
export const saveCountLine = defineCommand({
  permission: 'stock.manage',
  inputSchema: itemBatchesInputSchema.omit({ warehouseId: true }),
  async run(context, { itemId, batches }) {
    const { db } = context;
    const { corrects } = await requireCountDraft(db);
    const item = await getMasterRecord(db, 'item', itemId);
    const line = buildStockLine(item, parseBatchEntries(item, batches), await getBaseCurrency(db));
    await confirmPlausibleQuantity(context, itemId, sumQuantities(line.batches));
    const correctedLine = corrects && (await findDraftLine(db, itemId));
    await saveDraftLines(context, [
      { ...line, countedAt: correctedLine?.countedAt ?? (await reserveCountTime(context)) },
    ]);
  },
});

export const removeCountLine = defineCommand({
  permission: 'stock.manage',
  inputSchema: idSchema,
  run: (context, itemId) => removeDraftLines(context, [itemId]),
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

/** Restores each item that was deleted after some of it was counted, since no list would show its stock. */
async function restoreDeletedItems(context: CommandContext): Promise<void> {
  const { db } = context;
  const deletedRows = await db
    .selectFrom('items')
    .select('id')
    .where('isDeleted', '=', 1)
    .where(HAS_DRAFT_LINE)
    .execute();
  const lines = await loadDraftLines(
    db,
    deletedRows.map((row) => row.id),
  );
  for (const line of lines.filter(({ batches }) => batches.length > 0)) {
    const item = await getMasterRecord(db, 'item', line.itemId);
    // An item that was merged away is not listed either, and the kept one shows its stock.
    if (!item.isDeleted) continue;
    const quantity = formatQuantity(sumQuantities(line.batches));
    requireConfirmation(context, 'countedItemDeleted', { itemName: item.name, quantity, unitName: item.units[0].name });
    await saveMasterRecord(context, 'item', { ...item, isActive: true, isDeleted: false });
  }
}

/**
 * Posts the draft `id` and removes it. A draft over the line limit becomes several documents; this returns the first.
 */
export const postCount = definePostingCommand({
  documentType: 'stockCount',
  permission: 'stock.manage',
  inputSchema: z.object({ id: idSchema, onProgress: z.custom<ProgressListener>().optional() }),
  async run(context, { id: draftId, onProgress }) {
    const { db } = context;
    const { warehouseId, corrects } = await requireCountDraft(db);
    if (corrects?.id !== context.correction?.original.id) throw new BusinessRuleError('notCorrectable');
    await getActiveWarehouse(db, warehouseId);
    await restoreDeletedItems(context);
    const itemIdChunks = chunk(await listCountedItemIds(db), MAX_STOCK_LINE_COUNT);
    const documents: DocumentOf<'stockCount'>[] = [];
    for (const itemIds of itemIdChunks) {
      const id = documents.length === 0 ? draftId : createId(context.platform);
      const lines = await moveLinesToOpenPeriod(context, warehouseId, await loadDraftLines(db, itemIds));
      documents.push(
        await postDocument(context, 'stockCount', { id, warehouseId, lines, note: '', firstPartId: documents[0]?.id }),
      );
      await removeDraftLines(context, itemIds);
      onProgress?.(documents.length / itemIdChunks.length);
    }
    if (!documents[0]) throw new BusinessRuleError('stockLinesRequired');
    await removeCountDraft(context);
    return documents[0];
  },
});
