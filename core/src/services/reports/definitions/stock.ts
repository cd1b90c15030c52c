import { sql } from 'kysely';
import { prorate } from '../../../domain';
import { sumColumn, type ReportCells, type ReportRow } from '../../../domain/reports';
import {
  selectSlowMovingItems,
  SHORTAGES_QUERY,
  type ItemQuantityRow,
  type Shortage,
  type SlowMovingItem,
} from '../../stock';
import type { ReportContext, ReportDefinition, ReportSummary } from '../reportDefinition';
import { appendTotal } from '../reportRows';

type ItemStock = Omit<ItemQuantityRow, 'searchText'>;

function buildItemRow({ itemId, itemName, unitName, quantityThousandths }: ItemStock, cells: ReportCells): ReportRow {
  return {
    id: itemId,
    cells: { item: itemName, quantity: quantityThousandths, unit: unitName, ...cells },
    target: { kind: 'item', itemId },
  };
}

function addTotalValue(context: ReportContext, rows: ReportRow[]): ReportSummary & { rows: ReportRow[] } {
  return {
    headline: { label: context.labels.columns.stockValue, amount: sumColumn(rows, 'stockValue') },
    rows: appendTotal(context, rows, 'item', ['stockValue']),
  };
}

export const stockValuation: ReportDefinition = {
  columns: ['item', 'quantity', 'unit', 'averageCost', 'stockValue'],
  valueColumn: 'stockValue',
  isScan: true,
  async loadContent(context) {
    const { db, range, labels } = context;
    const selectBalance = (column: 'balanceThousandths' | 'balanceValue') => sql`
      iif(latest.businessDate <= ${range.to}, ${sql.ref(`latest.${column}`)}, (
        SELECT ${sql.ref(column)} FROM stock_moves WHERE itemId = latest.itemId AND businessDate <= ${range.to}
        ORDER BY businessDate DESC, hlc DESC, documentId DESC, moveIndex DESC LIMIT 1))`;
    const { rows: items } = await sql<ItemStock & { stockValue: number }>`
      SELECT itemId, coalesce(name, ${labels.lines.unknownRecord}) AS itemName, coalesce(baseUnitName, '') AS unitName,
        ${selectBalance('balanceThousandths')} AS quantityThousandths, ${selectBalance('balanceValue')} AS stockValue
      FROM item_balances AS latest LEFT JOIN items ON items.id = itemId
      WHERE quantityThousandths <> 0 ORDER BY stockValue DESC`.execute(db);
    const rows = items.map((item) =>
      buildItemRow(item, {
        averageCost: prorate(item.stockValue, 1000, item.quantityThousandths),
        stockValue: item.stockValue,
      }),
    );
    return addTotalValue(context, rows);
  },
};

export const shortages: ReportDefinition = {
  columns: ['item', 'quantity', 'unit', 'minimumQuantity', 'shortfall'],
  async loadContent(context) {
    const { rows: items } = await sql<Shortage>`${SHORTAGES_QUERY} ORDER BY searchText, items.id`.execute(context.db);
    return {
      rows: items.map((item) =>
        buildItemRow(item, {
          minimumQuantity: item.minimumStockThousandths,
          shortfall: item.minimumStockThousandths - item.quantityThousandths,
        }),
      ),
    };
  },
};

export const slowMovingStock: ReportDefinition = {
  columns: ['item', 'quantity', 'unit', 'lastSaleDate', 'stockValue'],
  valueColumn: 'stockValue',
  isScan: true,
  async loadContent(context) {
    const query = sql<SlowMovingItem>`${selectSlowMovingItems(context)} ORDER BY value DESC, searchText, items.id`;
    const { rows: items } = await query.execute(context.db);
    const rows = items.map((item) =>
      buildItemRow(item, { lastSaleDate: item.lastSaleDate ?? undefined, stockValue: item.value ?? 0 }),
    );
    return addTotalValue(context, rows);
  },
};
