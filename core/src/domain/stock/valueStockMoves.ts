import { sortBy } from 'es-toolkit';
import { getBatchKey, mergeBatches, subtractBatches, sumQuantities, type BatchQuantity } from '../batches';
import type { OrderedStockMove } from '../ledger';
import { calculateCost, type UnitCost } from '../values';
import { issueStock, receiveStock, returnStockToSupplier, type ItemBalance } from './movingAverage';

export interface ValuedStockMove extends OrderedStockMove {
  batchChanges: BatchQuantity[];
  /** The change of the item's value. */
  value: number;
  /** The part of `value` that revalues negative stock, which offsets cost of goods sold for every kind of move. */
  costAdjustment: number;
  /** The item's balance after this move. */
  balance: ItemBalance;
}

/** What is known about one item before the first move to value. */
export interface ValuationStart {
  balance: ItemBalance;
  /** Batches by warehouse ID. Only the warehouses that the moves count are needed. */
  batchesByWarehouse: ReadonlyMap<string, BatchQuantity[]>;
  /** The cost at which the item left, by sale ID. Only the sales that the moves return are needed. */
  saleCosts: ReadonlyMap<string, UnitCost>;
}

function deriveBatchChanges(move: OrderedStockMove, batches: readonly BatchQuantity[]): BatchQuantity[] {
  const { lotNumber, expiryDate, quantityThousandths, countedBatches } = move;
  return countedBatches
    ? sortBy(subtractBatches(countedBatches, batches), [getBatchKey])
    : [{ lotNumber, expiryDate, quantityThousandths }];
}

function getInboundCost(
  move: OrderedStockMove,
  balance: ItemBalance,
  saleCosts: ValuationStart['saleCosts'],
): UnitCost {
  if (move.kind === 'purchase' || move.kind === 'opening') return move.unitCost;
  return (move.source && saleCosts.get(move.source.id)) ?? balance.averageCost ?? move.unitCost;
}

function applyMove(
  balance: ItemBalance,
  move: OrderedStockMove,
  quantityThousandths: number,
  saleCosts: ValuationStart['saleCosts'],
): Pick<ValuedStockMove, 'balance' | 'costAdjustment'> {
  if (move.kind === 'transfer' || quantityThousandths === 0) return { balance, costAdjustment: 0 };
  if (quantityThousandths < 0) {
    const removeStock = move.kind === 'purchaseReturn' ? returnStockToSupplier : issueStock;
    return { balance: removeStock(balance, -quantityThousandths, move.unitCost), costAdjustment: 0 };
  }
  const unitCost = getInboundCost(move, balance, saleCosts);
  const newBalance = receiveStock(balance, quantityThousandths, unitCost);
  const costAdjustment = newBalance.value - balance.value - calculateCost(unitCost, quantityThousandths);
  return { balance: newBalance, costAdjustment };
}

/** Derives count differences and moving-average values for the moves of one item, given in move order. */
export function valueStockMoves(start: ValuationStart, moves: readonly OrderedStockMove[]): ValuedStockMove[] {
  const batchesByWarehouse = new Map(start.batchesByWarehouse);
  const saleCosts = new Map(start.saleCosts);
  const valuedMoves: ValuedStockMove[] = [];
  let previousBalance = start.balance;

  for (const move of moves) {
    const batches = batchesByWarehouse.get(move.warehouseId);
    const batchChanges = deriveBatchChanges(move, batches ?? []);
    if (batches) batchesByWarehouse.set(move.warehouseId, mergeBatches([...batches, ...batchChanges]));

    const quantityThousandths = sumQuantities(batchChanges);
    const { balance, costAdjustment } = applyMove(previousBalance, move, quantityThousandths, saleCosts);
    const value = balance.value - previousBalance.value;
    if (move.kind === 'sale') {
      const saleCost = saleCosts.get(move.documentId) ?? { value: 0, quantityThousandths: 0 };
      saleCosts.set(move.documentId, {
        value: saleCost.value - value,
        quantityThousandths: saleCost.quantityThousandths - quantityThousandths,
      });
    }
    valuedMoves.push({ ...move, quantityThousandths, batchChanges, value, costAdjustment, balance });
    previousBalance = balance;
  }
  return valuedMoves;
}
