import { clamp, difference, sortBy, sumBy, union } from 'es-toolkit';
import { getBatchKey, isSameBatch, subtractBatches, sumQuantities, type BatchQuantity } from '../batches';
import { compareMoveTimes, type DocumentReference, type OrderedStockMove, type StockAmendment } from '../ledger';
import { MAIN_WAREHOUSE_ID } from '../masterData';
import { calculateCost, prorate, type UnitCost } from '../values';
import { amendMove, getCorrectedBatch } from './amendMoves';
import { applyBatchChanges, deriveBatchChanges, getLotKey } from './batchChanges';
import type { MergedStock } from './MergedStock';
import { MOVE_RULES } from './moveRules';
import {
  addBalances,
  issueStock,
  receiveStock,
  returnStockToSupplier,
  revalueStock,
  type ItemBalance,
} from './movingAverage';

/** A move as it took effect: amended, in the batches that it really changed, and with its value. */
export interface ValuedStockMove extends OrderedStockMove {
  /** The move as its document states it. */
  stated: OrderedStockMove;
  batchChanges: BatchQuantity[];
  /** The change of the item's value. */
  value: number;
  /** The part of `value` that revalues negative stock. It is posted to `costOfGoodsSold` for every `kind`. */
  costAdjustment: number;
  /** The item's balance after this move. */
  balance: ItemBalance;
  /** Before a merge: the part of `balance` that belongs to the move's own item. */
  ownBalance?: ItemBalance;
  /** The item's quantity in the move's warehouse after this move. Null in the main warehouse. */
  warehouseThousandths: number | null;
}

/** One item's stock between two moves. */
export interface StockState {
  balance: ItemBalance;
  batchesByWarehouse: ReadonlyMap<string, BatchQuantity[]>;
  /** Required if `needsMergedStock` is true of a move. Valuing the moves adds them to it. */
  mergedStock?: MergedStock;
}

export interface ValuationStart extends StockState {
  /** All amendments of the item, in order of `hlc`. */
  amendments: readonly StockAmendment[];
  /** The earlier moves at the time of each sale that one of the moves returns. */
  sourceMoves: readonly ValuedStockMove[];
  /** The lots that the item has received, by `getLotKey`. Only those that `listUnstockedLots` returns are required. */
  receivedLots: readonly string[];
}

/** What `move` adds to its item's cost of goods sold. */
export function getCostOfSales({ kind, value, costAdjustment }: ValuedStockMove): number {
  return MOVE_RULES[kind].isSale ? -value : -costAdjustment;
}

/** The moves of a sale. A correction replaces the sale with another document at the same time. */
function listSaleMoves(sale: DocumentReference, moves: readonly ValuedStockMove[]): ValuedStockMove[] {
  const candidates = moves.filter((move) => move.kind === 'sale' && compareMoveTimes(move, sale) === 0);
  const ownMoves = candidates.filter((move) => move.documentId === sale.id);
  return ownMoves.length > 0 ? ownMoves : candidates;
}

/** The outbound moves whose goods `move` brings back, or brings to another warehouse. */
function listOriginMoves(move: OrderedStockMove, earlierMoves: readonly ValuedStockMove[]): ValuedStockMove[] {
  if (move.source) {
    const saleMoves = listSaleMoves(move.source, earlierMoves);
    const ownMoves = saleMoves.filter(({ statedItemId }) => statedItemId === move.statedItemId);
    return ownMoves.length > 0 ? ownMoves : saleMoves;
  }
  const isTransferReceipt = move.kind === 'transfer' && move.quantityThousandths > 0;
  if (!isTransferReceipt) return [];
  return earlierMoves.filter((other) => other.documentId === move.documentId && compareMoveTimes(other, move) === 0);
}

/** If the goods left another batch than their document states, they enter that one. */
function followOrigin(
  move: OrderedStockMove,
  stated: OrderedStockMove,
  originMoves: readonly ValuedStockMove[],
): OrderedStockMove {
  const origin = originMoves.find((candidate) => isSameBatch(candidate.stated, stated));
  if (!origin || origin.batchChanges.some((change) => isSameBatch(change, move))) return move;
  return { ...move, lotNumber: origin.lotNumber, expiryDate: origin.expiryDate };
}

/** The cost at which a sale's goods left. What it sold beyond the stock was revalued by the next receipt. */
function getReturnCost(saleMoves: readonly ValuedStockMove[], oversoldCost: UnitCost | null): UnitCost {
  const value = sumBy(saleMoves, (move) => {
    const soldThousandths = -move.quantityThousandths;
    const oversoldThousandths = clamp(-(move.ownBalance ?? move.balance).quantityThousandths, 0, soldThousandths);
    if (!oversoldCost || oversoldThousandths === 0) return -move.value;
    const stockedValue = prorate(-move.value, soldThousandths - oversoldThousandths, soldThousandths);
    return stockedValue + calculateCost(oversoldCost, oversoldThousandths);
  });
  return { value, quantityThousandths: Math.max(-sumQuantities(saleMoves), 1) };
}

function getReceiptCost(move: OrderedStockMove, balance: ItemBalance, saleMoves: readonly ValuedStockMove[]): UnitCost {
  if (MOVE_RULES[move.kind].valuation === 'receipt') return move.unitCost;
  if (saleMoves.length > 0) return getReturnCost(saleMoves, move.repricesOversold ? balance.averageCost : null);
  return balance.averageCost ?? move.unitCost;
}

function applyValue(
  balance: ItemBalance,
  move: OrderedStockMove,
  quantityThousandths: number,
  originMoves: readonly ValuedStockMove[],
): Pick<ValuedStockMove, 'balance' | 'costAdjustment'> {
  const { valuation } = MOVE_RULES[move.kind];
  if (valuation === 'revaluation') return { balance: revalueStock(balance, move.unitCost), costAdjustment: 0 };
  if (valuation === 'none' || quantityThousandths === 0) return { balance, costAdjustment: 0 };
  if (quantityThousandths < 0) {
    const removeStock = valuation === 'issue' ? returnStockToSupplier : issueStock;
    return { balance: removeStock(balance, -quantityThousandths, move.unitCost), costAdjustment: 0 };
  }
  const unitCost = getReceiptCost(move, balance, originMoves);
  const newBalance = receiveStock(balance, quantityThousandths, unitCost);
  const costAdjustment = newBalance.value - balance.value - calculateCost(unitCost, quantityThousandths);
  return { balance: newBalance, costAdjustment };
}

/** Like `applyValue`, for a move that can precede a merge or be one. `balance` is that of all merged items. */
function applyMergedValue(
  balance: ItemBalance,
  mergedStock: MergedStock | undefined,
  move: OrderedStockMove,
  applyTo: (balance: ItemBalance) => ReturnType<typeof applyValue>,
): Pick<ValuedStockMove, 'balance' | 'costAdjustment' | 'ownBalance'> {
  const merged = mergedStock?.findMergedBalances(move);
  const before = merged?.before ?? mergedStock?.findBalance(move);
  if (!before) return applyTo(balance);
  const { balance: ownBalance, costAdjustment } = merged
    ? { balance: merged.after, costAdjustment: merged.after.value - before.value }
    : applyTo(before);
  const otherBalance = {
    ...balance,
    quantityThousandths: balance.quantityThousandths - before.quantityThousandths,
    value: balance.value - before.value,
  };
  return { balance: addBalances(otherBalance, ownBalance), ownBalance, costAdjustment };
}

/** One count of two merged items has a move for each at the same time, and an adjustment applies to only one. */
function listCountAdjustments(count: OrderedStockMove, moves: readonly OrderedStockMove[]): OrderedStockMove[] {
  const sameTimeMoves = moves.filter(
    (move) => move.warehouseId === count.warehouseId && compareMoveTimes(move, count) === 0,
  );
  const countedItemIds = sameTimeMoves.filter((move) => move.countedBatches).map((move) => move.statedItemId);
  return sameTimeMoves.filter(
    ({ statedItemId }) =>
      count.statedItemId === (countedItemIds.includes(statedItemId) ? statedItemId : countedItemIds[0]),
  );
}

/** What a count found, plus the `countAdjustment` moves among `moves` that have its time. All are amended. */
export function adjustCountedBatches(
  count: Pick<OrderedStockMove, 'businessDate' | 'hlc' | 'warehouseId'>,
  countedBatches: BatchQuantity[],
  moves: readonly OrderedStockMove[],
): BatchQuantity[] {
  const adjustments = moves.filter(
    (move) =>
      move.kind === 'countAdjustment' && move.warehouseId === count.warehouseId && compareMoveTimes(move, count) === 0,
  );
  const receivedLots = new Set(adjustments.map(getLotKey));
  const context = { amendments: [], otherMoves: adjustments, receivedLots };
  return adjustments.reduce(
    (batches, move) => applyBatchChanges(batches, deriveBatchChanges(batches, move, context)),
    countedBatches,
  );
}

function listPositiveLots(batches: readonly BatchQuantity[]): string[] {
  return batches.filter((batch) => batch.quantityThousandths > 0).map(getLotKey);
}

function listStockedLots({ batchesByWarehouse }: Pick<StockState, 'batchesByWarehouse'>): string[] {
  return [...batchesByWarehouse.values()].flatMap(listPositiveLots);
}

/** The lots that `statedMoves` can take from or settle, and that are not in stock at `start`. A plain sale has none. */
export function listUnstockedLots(
  start: Pick<ValuationStart, 'batchesByWarehouse' | 'amendments'>,
  statedMoves: readonly OrderedStockMove[],
): string[] {
  const issuedLots = statedMoves
    .filter((move) => move.quantityThousandths < 0)
    .map((move) => getLotKey(getCorrectedBatch(amendMove(move, start.amendments), start.amendments)));
  const knownLots = [...start.batchesByWarehouse.values()].flatMap((batches) => batches.map(getLotKey));
  return difference(union(issuedLots, knownLots), ['', ...listStockedLots(start)]);
}

/**
 * Derives the batches and moving-average values of one item's moves. `statedMoves` are in move order, and include every
 * move that has the time of one of them.
 */
export function valueStockMoves(
  start: ValuationStart,
  statedMoves: readonly OrderedStockMove[],
): { valuedMoves: ValuedStockMove[]; end: StockState } {
  const { amendments, mergedStock } = start;
  const amendedMoves = statedMoves.map((move) => amendMove(move, amendments));
  const batchesByWarehouse = new Map(start.batchesByWarehouse);
  const knownMoves = [...start.sourceMoves];
  const receivedLots = new Set([...start.receivedLots, ...listStockedLots(start)]);
  const batchContext = { amendments, otherMoves: amendedMoves, receivedLots };
  let previousBalance = start.balance;

  for (const [index, stated] of statedMoves.entries()) {
    const originMoves = listOriginMoves(stated, knownMoves);
    const move = followOrigin(amendedMoves[index] ?? stated, stated, originMoves);
    const warehouseBatches = batchesByWarehouse.get(move.warehouseId) ?? [];
    const batches = mergedStock?.getBatches(move) ?? warehouseBatches;
    const countedBatches =
      move.countedBatches && adjustCountedBatches(move, move.countedBatches, listCountAdjustments(move, amendedMoves));
    let batchChanges: BatchQuantity[] = [];
    if (countedBatches) batchChanges = sortBy(subtractBatches(countedBatches, batches), [getBatchKey]);
    else if (move.kind !== 'countAdjustment') batchChanges = deriveBatchChanges(batches, move, batchContext);
    batchesByWarehouse.set(move.warehouseId, applyBatchChanges(warehouseBatches, batchChanges));
    for (const lotKey of listPositiveLots(batchChanges)) receivedLots.add(lotKey);

    const quantityThousandths = sumQuantities(batchChanges);
    const valuation = applyMergedValue(previousBalance, mergedStock, move, (balance) =>
      applyValue(balance, move, quantityThousandths, originMoves),
    );
    const { lotNumber, expiryDate } = countedBatches || move.kind === 'merge' ? move : (batchChanges[0] ?? move);
    const value = valuation.balance.value - previousBalance.value;
    const derivedFields = { lotNumber, expiryDate, quantityThousandths, countedBatches, batchChanges };
    const warehouseThousandths =
      move.warehouseId === MAIN_WAREHOUSE_ID ? null : sumQuantities(warehouseBatches) + quantityThousandths;
    const valuedMove = { ...move, ...derivedFields, ...valuation, stated, value, warehouseThousandths };
    knownMoves.push(valuedMove);
    mergedStock?.addMove(valuedMove);
    previousBalance = valuation.balance;
  }
  const valuedMoves = knownMoves.slice(start.sourceMoves.length);
  return { valuedMoves, end: { balance: previousBalance, batchesByWarehouse, mergedStock } };
}
