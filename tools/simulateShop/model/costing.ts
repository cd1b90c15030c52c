import { clamp } from 'es-toolkit';
import { scaleAmount } from './arithmetic';
import type { RealShop } from './RealShop';
import type { StockMove, Transaction } from './transaction';

/** A cost as a fraction, so that a unit's cost is never rounded. */
interface Cost {
  value: number;
  quantityThousandths: number;
}

/** Where the money that was spent on an item has gone. `value` is that of the stock. */
export interface ItemCosts extends Cost {
  openingValue: number;
  costOfGoodsSold: number;
  stockLosses: number;
}

/** `oversoldThousandths` of the goods were not in the books yet. */
interface SoldCost extends Cost {
  oversoldThousandths: number;
}

const NO_COST: Cost = { value: 0, quantityThousandths: 1 };

function applyCost(cost: Cost, quantityThousandths: number): number {
  return scaleAmount(cost.value, quantityThousandths, cost.quantityThousandths);
}

/** The moving average of one item over all warehouses, as docs/accounting.md defines it. */
class MovingAverage {
  readonly costs: ItemCosts = { quantityThousandths: 0, value: 0, openingValue: 0, costOfGoodsSold: 0, stockLosses: 0 };
  private average = NO_COST;
  private readonly costBySale = new Map<Transaction, SoldCost>();

  applyMove(transaction: Transaction, { cause, quantityThousandths }: StockMove): void {
    const { costs } = this;
    switch (cause.kind) {
      case 'opening':
        costs.openingValue += this.receive(quantityThousandths, { value: cause.cost, quantityThousandths });
        break;
      case 'purchase':
        this.receive(quantityThousandths, { value: cause.cost, quantityThousandths });
        break;
      case 'sale':
        this.sell(transaction, -quantityThousandths);
        break;
      case 'saleReturn': {
        const value = this.receive(quantityThousandths, this.getSoldCost(cause.sale));
        costs.costOfGoodsSold -= value;
        break;
      }
      case 'purchaseReturn':
        costs.costOfGoodsSold += this.returnToSupplier(-quantityThousandths, cause.cost) - cause.cost;
        break;
      case 'loss':
        costs.stockLosses +=
          quantityThousandths < 0 ? this.issue(-quantityThousandths) : -this.receive(quantityThousandths, this.average);
        break;
      case 'transfer':
        break;
    }
  }

  private changeStock(quantityThousandths: number, value: number): void {
    const { costs } = this;
    costs.quantityThousandths += quantityThousandths;
    costs.value += value;
    if (costs.quantityThousandths > 0) this.average = { ...costs };
  }

  /** Returns the value of the received goods. Goods that were sold before their entry turn out to have had `cost`. */
  private receive(quantityThousandths: number, cost: Cost): number {
    const { costs } = this;
    const receivedValue = applyCost(cost, quantityThousandths);
    const addedValue =
      costs.quantityThousandths < 0
        ? applyCost(cost, costs.quantityThousandths + quantityThousandths) - costs.value
        : receivedValue;
    costs.costOfGoodsSold += receivedValue - addedValue;
    this.average = cost;
    this.changeStock(quantityThousandths, addedValue);
    return receivedValue;
  }

  private issue(quantityThousandths: number, value = applyCost(this.average, quantityThousandths)): number {
    this.changeStock(-quantityThousandths, -value);
    return value;
  }

  /** A sale has one line for each item. */
  private sell(sale: Transaction, quantityThousandths: number): void {
    const value = this.issue(quantityThousandths);
    const oversoldThousandths = clamp(-this.costs.quantityThousandths, 0, quantityThousandths);
    this.costs.costOfGoodsSold += value;
    this.costBySale.set(sale, { value, quantityThousandths, oversoldThousandths });
  }

  /** Goods that were sold before their entry left at a guess, which that entry has replaced. */
  private getSoldCost(sale: Transaction): Cost {
    const sold = this.costBySale.get(sale);
    if (!sold) return this.average;
    const { quantityThousandths, oversoldThousandths } = sold;
    const value =
      applyCost(sold, quantityThousandths - oversoldThousandths) + applyCost(this.average, oversoldThousandths);
    return { value, quantityThousandths };
  }

  private returnToSupplier(quantityThousandths: number, purchaseCost: number): number {
    const leavesStock = this.costs.quantityThousandths > quantityThousandths && this.costs.value >= purchaseCost;
    return leavesStock ? this.issue(quantityThousandths, purchaseCost) : this.issue(quantityThousandths);
  }
}

export function calculateItemCosts(shop: RealShop, itemId: string, date: string): ItemCosts {
  const movingAverage = new MovingAverage();
  for (const transaction of shop.listTransactions(date)) {
    for (const move of transaction.stockMoves) if (move.itemId === itemId) movingAverage.applyMove(transaction, move);
  }
  return movingAverage.costs;
}
