import { calculateCost, type UnitCost } from '../values';

/** An item's quantity and value over all warehouses. `averageCost` is unchanged while the quantity is <= 0. */
export interface ItemBalance {
  quantityThousandths: number;
  value: number;
  averageCost: UnitCost | null;
}

export const EMPTY_ITEM_BALANCE: ItemBalance = { quantityThousandths: 0, value: 0, averageCost: null };

function createBalance(quantityThousandths: number, value: number, lastAverage: UnitCost | null): ItemBalance {
  return {
    quantityThousandths,
    value,
    averageCost: quantityThousandths > 0 ? { value, quantityThousandths } : lastAverage,
  };
}

/** Adds stock at `unitCost`. If the quantity was negative, the whole new quantity is valued at `unitCost`. */
export function receiveStock(balance: ItemBalance, quantityThousandths: number, unitCost: UnitCost): ItemBalance {
  const newQuantity = balance.quantityThousandths + quantityThousandths;
  const newValue =
    balance.quantityThousandths < 0
      ? calculateCost(unitCost, newQuantity)
      : balance.value + calculateCost(unitCost, quantityThousandths);
  return createBalance(newQuantity, newValue, unitCost);
}

/** Removes stock at the average cost, or at `fallbackCost` when the item never had one. */
export function issueStock(balance: ItemBalance, quantityThousandths: number, fallbackCost: UnitCost): ItemBalance {
  const cost = calculateCost(balance.averageCost ?? fallbackCost, quantityThousandths);
  return createBalance(balance.quantityThousandths - quantityThousandths, balance.value - cost, balance.averageCost);
}

/** Removes stock at `purchaseCost`, or at the average cost if no stock or a negative value would remain. */
export function returnStockToSupplier(
  balance: ItemBalance,
  quantityThousandths: number,
  purchaseCost: UnitCost,
): ItemBalance {
  const newQuantity = balance.quantityThousandths - quantityThousandths;
  const newValue = balance.value - calculateCost(purchaseCost, quantityThousandths);
  return newQuantity > 0 && newValue >= 0
    ? createBalance(newQuantity, newValue, balance.averageCost)
    : issueStock(balance, quantityThousandths, purchaseCost);
}

/** Values the whole stock at `unitCost`. */
export function revalueStock({ quantityThousandths }: ItemBalance, unitCost: UnitCost): ItemBalance {
  return createBalance(quantityThousandths, calculateCost(unitCost, quantityThousandths), unitCost);
}

/** The average cost is that of `b` if nothing of value is left. */
export function addBalances(a: ItemBalance, b: ItemBalance): ItemBalance {
  const [quantityThousandths, value] = [a.quantityThousandths + b.quantityThousandths, a.value + b.value];
  const lastAverage = b.averageCost ?? a.averageCost;
  return value < 0
    ? { quantityThousandths, value, averageCost: lastAverage }
    : createBalance(quantityThousandths, value, lastAverage);
}

/** The balance of two items as one. What one of them sold beyond its stock is taken from the other, at its cost. */
export function mergeBalances(a: ItemBalance, b: ItemBalance): ItemBalance {
  const [lower, higher] = a.quantityThousandths < b.quantityThousandths ? [a, b] : [b, a];
  if (lower.quantityThousandths >= 0 || higher.quantityThousandths <= 0) return addBalances(a, b);
  const { quantityThousandths, value } = higher;
  return receiveStock(lower, quantityThousandths, { value, quantityThousandths });
}
