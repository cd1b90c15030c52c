import Big from 'big.js';
import { prorate } from '../values';

export const REORDER_SALES_DAYS = 30;

export interface ItemDemand {
  /** Net of returns, in the last `REORDER_SALES_DAYS` days. */
  soldThousandths: number;
  /** Over all warehouses, expired batches excluded. */
  stockThousandths: number;
  minimumStockThousandths: number;
}

/** The number of whole units to buy so that the stock is not below its minimum after `coverageDays` days of sales. */
export function calculateReorderQuantity(demand: ItemDemand, coverageDays: number, unitFactor = '1'): number {
  const { soldThousandths, minimumStockThousandths } = demand;
  const stockThousandths = Math.max(demand.stockThousandths, 0);
  const expectedSales = prorate(Math.max(soldThousandths, 0), coverageDays, REORDER_SALES_DAYS);
  const deficit = minimumStockThousandths + expectedSales - stockThousandths;
  // Stock that equals its minimum is already a shortage.
  if (deficit <= 0) return minimumStockThousandths > 0 && stockThousandths === minimumStockThousandths ? 1 : 0;
  return new Big(deficit).div(1000).div(unitFactor).round(0, Big.roundUp).toNumber();
}
