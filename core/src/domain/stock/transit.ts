import { differenceBy, pick } from 'es-toolkit';
import { z } from 'zod';
import { rescaleBatches, subtractBatches, sumQuantities, takeQuantity, UNTRACKED_BATCH } from '../batches';
import { compareMoveTimes, documentHeaderSchema, documentReferenceSchema, type StockMove } from '../ledger';
import { idSchema, parseStoredCost } from '../values';
import { buildTransferMoves, stockLineSchema, type StockLine } from './stockLine';

// Goods between two branches are in a warehouse of their transfer's own, which has no master record and sells nothing.

export const TRANSIT_ID_PREFIX = 'transit:';

/** `transferId` is that of the transfer's first version. */
export function getTransitId(transferId: string): string {
  return TRANSIT_ID_PREFIX + transferId;
}

export function isTransitId(warehouseId: string): boolean {
  return warehouseId.startsWith(TRANSIT_ID_PREFIX);
}

export const transferReceiptSchema = documentHeaderSchema.extend({
  type: z.literal('transferReceipt'),
  /** The version that was received, under the `id` of the first version. */
  transfer: documentReferenceSchema.extend({ warehouseId: idSchema, lines: z.array(stockLineSchema) }),
  warehouseId: idSchema,
  /** What arrived of each line of the transfer, in that line's item, unit and batch names. */
  lines: z.array(stockLineSchema),
  note: z.string(),
});
export type TransferReceipt = z.infer<typeof transferReceiptSchema>;

/** `receipt` as it applies to another version of its transfer. With null, no version counts. */
export function applyTransferVersion(
  receipt: TransferReceipt,
  version: TransferReceipt['transfer'] | null,
): TransferReceipt {
  if (!version) return { ...receipt, transfer: { ...receipt.transfer, lines: [] } };
  const addedLines = differenceBy(version.lines, receipt.lines, ({ itemId }) => itemId);
  return {
    ...receipt,
    transfer: { ...receipt.transfer, ...pick(version, ['businessDate', 'hlc', 'warehouseId', 'lines']) },
    lines: [...receipt.lines, ...addedLines.map((line) => ({ ...line, batches: [] }))],
  };
}

/** What arrived beyond what the transfer states. That happens if another device voids or reduces the transfer. */
export function listSurplusLines({ transfer, lines }: TransferReceipt): StockLine[] {
  const sentLineByItem = new Map(transfer.lines.map((line) => [line.itemId, line]));
  return lines.flatMap((line) => {
    const sentLine = sentLineByItem.get(line.itemId);
    const sentBatches = sentLine ? rescaleBatches(sentLine.batches, sentLine.unitScale, line.unitScale) : [];
    const surplusThousandths = sumQuantities(line.batches) - sumQuantities(sentBatches);
    if (surplusThousandths <= 0) return [];
    const unsentBatches = subtractBatches(line.batches, sentBatches).filter((batch) => batch.quantityThousandths > 0);
    return { ...line, batches: takeQuantity(unsentBatches, surplusThousandths) };
  });
}

/** Whatever arrived has left the sender with the transfer, and whatever then remains in transit is lost. */
export function buildReceiptMoves(receipt: TransferReceipt): StockMove[] {
  const { transfer, warehouseId, lines } = receipt;
  const transitId = getTransitId(transfer.id);
  const dispatchTime = pick(transfer, ['businessDate', 'hlc']);
  // The receiving device's date can be behind the sender's.
  const arrivalTime =
    compareMoveTimes(receipt, dispatchTime) > 0 ? undefined : { ...dispatchTime, hlc: transfer.hlc + 1 };
  const surplusMoves = buildTransferMoves(listSurplusLines(receipt), transfer.warehouseId, transitId);
  const lossMoves = lines.map(({ itemId, unitCost, unitScale }): StockMove => ({
    ...UNTRACKED_BATCH,
    kind: 'transitLoss',
    itemId,
    warehouseId: transitId,
    quantityThousandths: 0,
    unitCost: parseStoredCost(unitCost),
    unitScale,
    countedBatches: [],
  }));
  return [
    ...surplusMoves.map((move) => ({ ...move, countedAt: dispatchTime })),
    ...[...buildTransferMoves(lines, transitId, warehouseId), ...lossMoves].map((move) => ({
      ...move,
      countedAt: arrivalTime,
    })),
  ];
}
