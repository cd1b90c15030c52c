import { sortBy } from 'es-toolkit';
import { getBatchKey, mergeBatches, subtractBatches, sumQuantities, type BatchQuantity } from '../batches';
import type { OrderedStockMove, StockMoveKind } from '../ledger';
import { calculateCost, type UnitCost } from '../values';
import { issueStock, receiveStock, returnStockToSupplier, type ItemBalance } from './movingAverage';

export interface ValuedStockMove extends OrderedStockMove {
  batchChanges: BatchQuantity[];
  /** The change of the item's value. */
  value: number;
  /** The part of `value` that revalues negative stock. It is posted to `costOfGoodsSold` for every `kind`. */
  costAdjustment: number;
  /** The item's balance after this move. */
  balance: ItemBalance;
}

/** One item's state before the first of the moves to value. */
export interface ValuationStart {
  balance: ItemBalance;
  /** Batches by warehouse ID. Required only for the warehouses of count moves. */
  batchesByWarehouse: ReadonlyMap<string, BatchQuantity[]>;
  /** The item's cost of goods sold, by sale ID. Required only for the `source` of each sale return move. */
  saleCosts: ReadonlyMap<string, UnitCost>;
}

interface ValuationRule {
  /** True if an inbound move is valued at its `unitCost`. Otherwise `getDerivedCost` applies. */
  receivesAtOwnCost: boolean;
  /** True if an outbound move is valued at its `unitCost`. Otherwise it takes the average cost. */
  issuesAtOwnCost: boolean;
}

/** Null for a kind that does not change the item's value. */
const VALUATION_RULES: Record<StockMoveKind, ValuationRule | null> = {
  sale: { receivesAtOwnCost: false, issuesAtOwnCost: false },
  saleReturn: { receivesAtOwnCost: false, issuesAtOwnCost: false },
  purchase: { receivesAtOwnCost: true, issuesAtOwnCost: false },
  purchaseReturn: { receivesAtOwnCost: false, issuesAtOwnCost: true },
  transfer: null,
  writeOff: { receivesAtOwnCost: false, issuesAtOwnCost: false },
  count: { receivesAtOwnCost: false, issuesAtOwnCost: false },
  opening: { receivesAtOwnCost: true, issuesAtOwnCost: false },
};

function deriveBatchChanges(move: OrderedStockMove, batches: readonly BatchQuantity[]): BatchQuantity[] {
  const { lotNumber, expiryDate, quantityThousandths, countedBatches } = move;
  return countedBatches
    ? sortBy(subtractBatches(countedBatches, batches), [getBatchKey])
    : [{ lotNumber, expiryDate, quantityThousandths }];
}

function getDerivedCost(
  move: OrderedStockMove,
  balance: ItemBalance,
  saleCosts: ValuationStart['saleCosts'],
): UnitCost {
  return (move.source && saleCosts.get(move.source.id)) ?? balance.averageCost ?? move.unitCost;
}

function applyMove(
  balance: ItemBalance,
  move: OrderedStockMove,
  quantityThousandths: number,
  saleCosts: ValuationStart['saleCosts'],
): Pick<ValuedStockMove, 'balance' | 'costAdjustment'> {
  const rule = VALUATION_RULES[move.kind];
  if (!rule || quantityThousandths === 0) return { balance, costAdjustment: 0 };
  if (quantityThousandths < 0) {
    const removeStock = rule.issuesAtOwnCost ? returnStockToSupplier : issueStock;
    return { balance: removeStock(balance, -quantityThousandths, move.unitCost), costAdjustment: 0 };
  }
  const unitCost = rule.receivesAtOwnCost ? move.unitCost : getDerivedCost(move, balance, saleCosts);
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
