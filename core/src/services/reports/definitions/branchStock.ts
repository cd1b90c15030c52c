import { sortBy, sum } from 'es-toolkit';
import { expressionBuilder, sql, type AliasableExpression, type SqlBool } from 'kysely';
import { IS_IN_TRANSIT, OTHER_WAREHOUSE_CONDITION, withIndex, type Tables } from '../../../database';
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

function selectOtherWarehouseMoves(date: IsoDate) {
  return (
    expressionBuilder<Tables, 'item_balances'>()
      // The primary key would also read the item's moves in every other warehouse.
      .selectFrom(withIndex('stock_moves', 'moves_by_warehouse', 'move'))
      .where(sql.raw<SqlBool>(OTHER_WAREHOUSE_CONDITION))
      .whereRef('move.itemId', '=', 'item_balances.itemId')
      .where('move.businessDate', '<=', date)
  );
}

function selectWarehouseQuantity(warehouseId: string, date: IsoDate): AliasableExpression<number | null> {
  return selectOtherWarehouseMoves(date)
    .select('warehouseThousandths')
    .where('warehouseId', '=', warehouseId)
    .orderBy(sql`move.businessDate DESC, move.hlc DESC, documentId DESC, moveIndex DESC`)
    .limit(sql.lit(1))
    .$asScalar();
}

function selectTransitQuantity(date: IsoDate): AliasableExpression<number | null> {
  return selectOtherWarehouseMoves(date)
    .select(({ fn }) => fn.sum<number | null>('quantityThousandths').as('quantityThousandths'))
    .where(IS_IN_TRANSIT)
    .$asScalar();
}

/**
 * For a query on `item_balances`: a JSON array of the item's quantity at the end of `date` in each of `otherIds`, and then
 * in transit.
 */
export function selectBranchQuantities({ otherIds }: Branch, date: IsoDate): AliasableExpression<string> {
  const quantities = [...otherIds.map((id) => selectWarehouseQuantity(id, date)), selectTransitQuantity(date)];
  return sql<string>`json_array(${sql.join(quantities.map((quantity) => sql`coalesce(${quantity}, 0)`))})`;
}

/** The value of a part of `stock`. Its whole quantity has exactly its book value. */
function calculateValue(stock: BranchedStock, quantityThousandths: number): number {
  if (stock.quantityThousandths !== 0) return prorate(stock.stockValue, quantityThousandths, stock.quantityThousandths);
  // One branch can hold what another has oversold.
  return stock.averageThousandths === 0
    ? 0
    : prorate(stock.averageValue, quantityThousandths, stock.averageThousandths);
}

/**
 * The branch's own share of `stock`, and for the main branch also the share in transit. Values the running total of the
 * quantities, so that the rounded shares add up to the book value.
 */
export function listBranchShares<Stock extends BranchedStock>(
  stock: Stock,
  { id, otherIds }: Branch,
): (Stock & { isInTransit: boolean })[] {
  const otherQuantities = JSON.parse(stock.branchQuantities) as number[];
  const quantities = [...otherQuantities, stock.quantityThousandths - sum(otherQuantities)];
  const transitIndex = otherIds.length;
  const indexes = id === MAIN_WAREHOUSE_ID ? [transitIndex + 1, transitIndex] : [otherIds.indexOf(id)];
  return indexes.map((index) => {
    const [start, end] = [sum(quantities.slice(0, index)), sum(quantities.slice(0, index + 1))];
    const stockValue = calculateValue(stock, end) - calculateValue(stock, start);
    return { ...stock, quantityThousandths: end - start, stockValue, isInTransit: index === transitIndex };
  });
}

/** The shares that have a quantity, the most valuable first. */
export function sortStockedShares<Share extends StockShare>(shares: readonly Share[]): Share[] {
  const stockedShares = shares.filter(({ quantityThousandths }) => quantityThousandths !== 0);
  return sortBy(stockedShares, [({ stockValue }) => -stockValue]);
}
