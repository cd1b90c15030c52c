import Big from 'big.js';

export const REORDER_SALES_DAYS = 30;

/** The number of whole units that covers the deficit. At least 1, since stock at its minimum is also reordered. */
export function calculateReorderQuantity(deficitThousandths: number, unitFactor: string): number {
  return Math.max(new Big(deficitThousandths).div(1000).div(unitFactor).round(0, Big.roundUp).toNumber(), 1);
}
