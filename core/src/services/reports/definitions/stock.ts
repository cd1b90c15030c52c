import { sql } from 'kysely';
import { ALL_DATES, prorate } from '../../../domain';
import { getCellNumber, type DrillDownTarget, type ReportCells, type ReportRow } from '../../../domain/reports';
import { selectShortages, selectSlowMovingItems, type ItemQuantityRow } from '../../stock';
import { loadInBatches } from '../loadInBatches';
import type { ReportContext, ReportDefinition, ReportSummary } from '../reportDefinition';
import { appendTotal, buildDocumentsTarget } from '../reportRows';

type ItemStock = Omit<ItemQuantityRow, 'searchText'>;

function buildItemRow({ itemId, itemName, unitName, quantityThousandths }: ItemStock, cells: ReportCells): ReportRow {
  return {
    id: itemId,
    cells: { item: itemName, quantity: quantityThousandths, unit: unitName, ...cells },
    target: { kind: 'item', itemId },
  };
}

function addTotalValue(
  context: ReportContext,
  itemRows: ReportRow[],
  target?: DrillDownTarget,
): ReportSummary & { rows: ReportRow[] } {
  const rows = appendTotal(context, itemRows, 'item', ['stockValue'], target);
  return {
    headline: { label: context.t('columns.stockValue'), amount: getCellNumber(rows.at(-1), 'stockValue') },
    rows,
  };
}

export const stockValuation: ReportDefinition = {
  columns: ['item', 'quantity', 'unit', 'averageCost', 'stockValue'],
  valueColumn: 'stockValue',
  usesSnapshot: true,
  async loadContent(context) {
    const { db, range, t } = context;
    const selectBalance = (column: 'balanceThousandths' | 'balanceValue') => sql`
      iif(latest.businessDate <= ${range.to}, ${sql.ref(`latest.${column}`)}, (
        SELECT ${sql.ref(column)} FROM stock_moves WHERE itemId = latest.itemId AND businessDate <= ${range.to}
        ORDER BY businessDate DESC, hlc DESC, documentId DESC, moveIndex DESC LIMIT 1))`;
    const query = sql<ItemStock & { stockValue: number }>`
      WITH balances AS MATERIALIZED (
        SELECT itemId, ${selectBalance('balanceThousandths')} AS quantityThousandths,
          ${selectBalance('balanceValue')} AS stockValue
        FROM item_balances AS latest)
      SELECT balances.*, coalesce(name, ${t('lines.unknownRecord')}) AS itemName, coalesce(baseUnitName, '') AS unitName
      FROM balances LEFT JOIN items ON items.id = itemId WHERE quantityThousandths <> 0 ORDER BY stockValue DESC`;
    const rows = await loadInBatches(db, query, (item) =>
      buildItemRow(item, {
        averageCost: prorate(item.stockValue, 1000, item.quantityThousandths),
        stockValue: item.stockValue,
      }),
    );
    const history = { from: ALL_DATES.from, to: range.to };
    return addTotalValue(context, rows, buildDocumentsTarget({ account: 'inventory', range: history }));
  },
};

export const shortages: ReportDefinition = {
  columns: ['item', 'quantity', 'unit', 'minimumQuantity', 'shortfall'],
  usesSnapshot: true,
  async loadContent(context) {
    const query = selectShortages(context.db);
    return {
      rows: await loadInBatches(context.db, query, (item) =>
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
  usesSnapshot: true,
  async loadContent(context) {
    const query = selectSlowMovingItems(context).orderBy('value', 'desc').orderBy('searchText').orderBy('items.id');
    const rows = await loadInBatches(context.db, query, (item) =>
      buildItemRow(item, { lastSaleDate: item.lastSaleDate ?? undefined, stockValue: item.value ?? 0 }),
    );
    return addTotalValue(context, rows);
  },
};
