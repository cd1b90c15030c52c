import { differenceBy, groupBy, uniqBy, zip } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import {
  batchIdentitySchema,
  BusinessRuleError,
  expiryDateField,
  getBatchKey,
  idSchema,
  isLotStopped,
  isSameBatch,
  isTrackedBatch,
  listStockMoves,
  lotNumberField,
  normalizeLotNumber,
  type BatchIdentity,
  type DocumentOf,
  type PostedDocument,
} from '../../domain';
import { definePostingCommand, getMasterRecord, postDocument, type CommandContext } from '../framework';
import { loadStoppedLots, saveLotStop } from './stoppedLots';

interface BatchChange {
  itemId: string;
  oldBatch: BatchIdentity;
  newBatch: BatchIdentity;
}

function loadBatchStock(db: Db, itemId: string, { lotNumber, expiryDate }: BatchIdentity) {
  return db
    .selectFrom('batch_balances')
    .select(['warehouseId', 'quantityThousandths'])
    .where((builder) => builder.and({ itemId, lotNumber, expiryDate: expiryDate ?? '' }))
    .where('quantityThousandths', '>', 0)
    .execute();
}

async function postBatchCorrection(
  context: CommandContext,
  { itemId, oldBatch, newBatch }: BatchChange,
  fields: Pick<DocumentOf<'batchCorrection'>, 'stock'> & { id?: string },
): Promise<DocumentOf<'batchCorrection'>> {
  const { name: itemName, units, unitScale } = await getMasterRecord(context.db, 'item', itemId);
  if (isLotStopped(oldBatch, (await loadStoppedLots(context.db))[itemId])) {
    if (newBatch.lotNumber === '') throw new BusinessRuleError('stoppedLotNeedsNumber', { itemName }, 'lotNumber');
    await saveLotStop(context, { itemId, lotNumber: newBatch.lotNumber, isStopped: true });
  }
  const itemFields = { itemId, itemName, unitName: units[0].name, unitScale };
  return postDocument(context, 'batchCorrection', { ...fields, ...itemFields, oldBatch, newBatch });
}

const batchCorrectionInputSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  batch: batchIdentitySchema,
  lotNumber: lotNumberField,
  expiryDate: expiryDateField,
});
export type BatchCorrectionInput = z.input<typeof batchCorrectionInputSchema>;

/** Changes a batch's lot and expiry in every warehouse. Its earlier moves and a stop of its lot follow. */
export const correctBatch = definePostingCommand({
  documentType: 'batchCorrection',
  permission: 'stock.manage',
  inputSchema: batchCorrectionInputSchema,
  async run(context, { id, itemId, batch, ...newBatch }) {
    const oldBatch = { ...batch, lotNumber: normalizeLotNumber(batch.lotNumber) };
    if (isSameBatch(oldBatch, newBatch)) throw new BusinessRuleError('batchUnchanged', {}, 'lotNumber');
    const stock = await loadBatchStock(context.db, itemId, oldBatch);
    if (stock.length === 0) throw new BusinessRuleError('batchNotInStock');
    return postBatchCorrection(context, { itemId, oldBatch, newBatch }, { id, stock });
  },
});

/** The batches that a purchase or an opening stock brought into the books, by item. */
function listReceivedBatches(document: PostedDocument): Partial<Record<string, BatchIdentity[]>> {
  const batches = listStockMoves(document).flatMap(({ kind, countedBatches = [], ...move }) => {
    if (kind === 'opening') return countedBatches.map((batch) => ({ ...move, ...batch }));
    return kind === 'purchase' ? move : [];
  });
  return groupBy(batches, ({ itemId }) => itemId);
}

/** Pairs the batches that only `original` has with those that only `replacement` has, if there are equally many. */
function listChangedBatches(original: PostedDocument, replacement: PostedDocument): BatchChange[] {
  const newBatchesByItem = listReceivedBatches(replacement);
  return Object.entries(listReceivedBatches(original)).flatMap(([itemId, oldBatches = []]) => {
    const newBatches = newBatchesByItem[itemId] ?? [];
    const removed = uniqBy(differenceBy(oldBatches, newBatches, getBatchKey), getBatchKey);
    const added = uniqBy(differenceBy(newBatches, oldBatches, getBatchKey), getBatchKey);
    if (removed.length !== added.length) return [];
    return zip(removed, added).map(([oldBatch, newBatch]) => ({ itemId, oldBatch, newBatch }));
  });
}

async function hasOtherPurchase(db: Db, { itemId, oldBatch }: BatchChange, purchaseId: string): Promise<boolean> {
  const { lotNumber, expiryDate } = oldBatch;
  const move = await db
    .selectFrom('stock_moves')
    .select('documentId')
    .where('kind', '=', sql.lit('purchase'))
    .where((builder) => builder.and({ itemId, lotNumber, expiryDate: expiryDate ?? '' }))
    .where('documentId', '<>', purchaseId)
    .limit(sql.lit(1))
    .executeTakeFirst();
  return move !== undefined;
}

/**
 * Call after `replacement` has replaced the restated `original`. If it changed a lot or an expiry that no other purchase supplied, the
 * sales, counts and returns of that batch follow.
 */
export async function followCorrectedBatches(
  context: CommandContext,
  original: PostedDocument,
  replacement: PostedDocument,
): Promise<void> {
  for (const change of listChangedBatches(original, replacement)) {
    if (!isTrackedBatch(change.oldBatch) || (await hasOtherPurchase(context.db, change, replacement.id))) continue;
    await postBatchCorrection(context, change, {
      stock: await loadBatchStock(context.db, change.itemId, change.newBatch),
    });
  }
}
