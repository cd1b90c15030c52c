import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import {
  applyLaterMoves,
  batchQuantitySchema,
  BusinessRuleError,
  findCountedBatch,
  getBatchKey,
  getItemUnit,
  idSchema,
  mergeBatches,
  parseQuantity,
  positiveDecimalField,
  resolveScannedCount,
  sumQuantities,
  UNTRACKED_BATCH,
  type BatchIdentity,
  type BatchQuantity,
  type MoveTime,
} from '../../domain';
import { confirmPlausibleQuantity, defineCommand, getBaseCurrency, getMasterRecord } from '../framework';
import { findDraftLine, requireCountDraft, saveDraftLines, type DraftScans } from './countDraft';
import { loadLaterMoves, reserveCountTime } from './countTime';
import { buildStockLine, loadWarehouseBatches, type ItemLocation } from './stockLines';

/** The batch of a scan that has no lot. Throws `batchRequired` if several of `batches` have stock. */
function getOnlyBatch(batches: BatchQuantity[]): BatchIdentity {
  const candidates = uniqBy(batches, getBatchKey);
  if (candidates.length > 1) throw new BusinessRuleError('batchRequired');
  return candidates[0] ?? UNTRACKED_BATCH;
}

/** The item's scans so far, and its stock changes since the first. A typed line counts as scanned `now`. */
async function loadScans(
  db: Db,
  { itemId, warehouseId }: ItemLocation,
  now: MoveTime,
): Promise<Omit<DraftScans, 'hasMoves'> & { changes: BatchQuantity[] }> {
  const line = await findDraftLine(db, itemId);
  if (!line) return { startedAt: now, batches: [], changes: [] };
  const countedAt = line.scans?.startedAt ?? line.countedAt;
  const moves = (await loadLaterMoves(db, warehouseId, [{ ...line, countedAt }]))(itemId);
  return line.scans
    ? { ...line.scans, changes: moves.flatMap((move) => move.batchChanges) }
    : { startedAt: now, batches: applyLaterMoves(line.batches, moves), changes: [] };
}

/** Adds one scanned pack to an item's line, which takes the time of this scan. Returns the scanned quantity so far. */
export const addCountScan = defineCommand({
  permission: 'stock.manage',
  inputSchema: z.object({
    itemId: idSchema,
    /** Defaults to the base unit. */
    unitId: idSchema.optional(),
    quantity: positiveDecimalField.default('1'),
    batch: batchQuantitySchema.omit({ quantityThousandths: true }).nullish(),
  }),
  async run(context, { itemId, unitId, quantity, batch }) {
    const { db } = context;
    const location = { itemId, warehouseId: (await requireCountDraft(db)).warehouseId };
    const item = await getMasterRecord(db, 'item', itemId);
    const unit = unitId ? getItemUnit(item, unitId) : item.units[0];
    const countedAt = await reserveCountTime(context);
    const { startedAt, batches: previousBatches, changes } = await loadScans(db, location, countedAt);
    const recordedBatches = await loadWarehouseBatches(context, location);

    const knownBatches = [...previousBatches, ...recordedBatches].filter((known) => known.quantityThousandths > 0);
    const scannedBatch = batch ? findCountedBatch(knownBatches, batch) : getOnlyBatch(knownBatches);
    const scan = { ...scannedBatch, quantityThousandths: parseQuantity(quantity, unit.factor) };
    await confirmPlausibleQuantity(context, itemId, scan.quantityThousandths);
    const scannedBatches = mergeBatches([...previousBatches, scan]);

    const shelfBatches = resolveScannedCount({ scannedBatches, recordedBatches, changes });
    const line = buildStockLine(item, shelfBatches, await getBaseCurrency(db));
    const scans = { startedAt, batches: scannedBatches, hasMoves: changes.length > 0 };
    await saveDraftLines(context, [{ ...line, countedAt, scans }]);
    return sumQuantities(scannedBatches);
  },
});
