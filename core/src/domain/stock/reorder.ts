import Big from 'big.js';

export const REORDER_SALES_DAYS = 30;

/** The whole units that cover a deficit. Stock that equals its minimum has no deficit, and still needs one unit. */
export function calculateReorderQuantity(deficitThousandths: number, unitFactor: string): number {
  return Math.max(new Big(deficitThousandths).div(1000).div(unitFactor).round(0, Big.roundUp).toNumber(), 1);
}
