import { sortBy, sum } from 'es-toolkit';
import { expressionBuilder, sql, type AliasableExpression, type SqlBool } from 'kysely';
import { OTHER_WAREHOUSE_CONDITION, withIndex, type Tables } from '../../../database';
import { MAIN_WAREHOUSE_ID, prorate, type Branch, type IsoDate } from '../../../domain';

/** A quantity of an item, and its value. */
export interface StockShare {
  quantityThousandths: number;
  stockValue: number;
}

/** An item's whole stock. */
export interface BranchedStock extends StockShare {
  averageValue: number;
  averageThousandths: number;
  /** The result of `selectBranchQuantities`. */
  branchQuantities: string;
}

function selectWarehouseQuantity(warehouseId: string, date: IsoDate): AliasableExpression<number | null> {
  return (
    expressionBuilder<Tables, 'item_balances'>()
      // The primary key would read every later move of the item in the other warehouses.
      .selectFrom(withIndex('stock_moves', 'moves_by_warehouse', 'move'))
      .select('warehouseThousandths')
      .where(sql.raw<SqlBool>(OTHER_WAREHOUSE_CONDITION))
      .whereRef('move.itemId', '=', 'item_balances.itemId')
      .where('warehouseId', '=', warehouseId)
      .where('move.businessDate', '<=', date)
      .orderBy(sql`move.businessDate DESC, move.hlc DESC, documentId DESC, moveIndex DESC`)
      .limit(sql.lit(1))
      .$asScalar()
  );
}

/** For a query on `item_balances`: a JSON array of the item's quantity in each of `otherIds` at the end of `date`. */
export function selectBranchQuantities({ otherIds }: Branch, date: IsoDate): AliasableExpression<string> {
  const quantities = otherIds.map((id) => sql`coalesce(${selectWarehouseQuantity(id, date)}, 0)`);
  return sql<string>`json_array(${sql.join(quantities)})`;
}

/** The value of a part of `stock`. Its whole quantity has exactly its book value. */
function calculateValue(stock: BranchedStock, quantityThousandths: number): number {
  if (stock.quantityThousandths !== 0) return prorate(stock.stockValue, quantityThousandths, stock.quantityThousandths);
  // One branch can hold what another has oversold.
  return stock.averageThousandths === 0
    ? 0
    : prorate(stock.averageValue, quantityThousandths, stock.averageThousandths);
}

/** Values the running total of the branches' quantities, so that the rounded shares add up to the book value. */
export function getBranchShare(stock: BranchedStock, { id, otherIds }: Branch): StockShare {
  const otherQuantities = JSON.parse(stock.branchQuantities) as number[];
  const quantities = [...otherQuantities, stock.quantityThousandths - sum(otherQuantities)];
  const index = [...otherIds, MAIN_WAREHOUSE_ID].indexOf(id);
  const [start, end] = [sum(quantities.slice(0, index)), sum(quantities.slice(0, index + 1))];
  return { quantityThousandths: end - start, stockValue: calculateValue(stock, end) - calculateValue(stock, start) };
}

/** The shares that have a quantity, the most valuable first. */
export function sortStockedShares<Share extends StockShare>(shares: readonly Share[]): Share[] {
  const stockedShares = shares.filter(({ quantityThousandths }) => quantityThousandths !== 0);
  return sortBy(stockedShares, [({ stockValue }) => -stockValue]);
}
