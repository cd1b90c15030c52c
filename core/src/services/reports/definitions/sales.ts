import type { RawBuilder } from 'kysely';
import { hasPermission } from '../../../domain';
import {
  calculatePercentTenths,
  getCellNumber,
  sumColumn,
  type ColumnKey,
  type DrillDownTarget,
  type ReportRow,
} from '../../../domain/reports';
import type { reportText } from '../../../formats/i18n/en';
import { getAccountTotals } from '../../ledger';
import { loadInBatches } from '../loadInBatches';
import type { ReportContext, ReportDefinition } from '../reportDefinition';
import { appendTotal, buildDocumentsTarget } from '../reportRows';
import { buildCreditTrend } from '../trends';
import {
  SALE_TYPES,
  selectDailySales,
  selectGroupSales,
  selectInvoiceSales,
  selectItemSales,
  type SalesTotals,
} from './salesTotals';

interface SalesDimension {
  titleColumn: ColumnKey;
  detailColumns: readonly ColumnKey[];
  /** Names the row whose ID is empty. */
  defaultName?: keyof typeof reportText.lines;
  selectTotals: (context: ReportContext) => RawBuilder<SalesTotals>;
  buildTarget: (context: ReportContext, record: Pick<SalesTotals, 'id' | 'isService'>) => DrillDownTarget;
}

const INVOICE_COLUMNS = ['invoiceCount', 'returns'] as const;

function addProfit(row: ReportRow): ReportRow {
  const netSales = getCellNumber(row, 'netSales');
  const profit = netSales - getCellNumber(row, 'cost');
  return { ...row, cells: { ...row.cells, profit, margin: calculatePercentTenths(profit, netSales) } };
}

/** The cost of goods sold that no row has, such as the loss on a purchase return. With it, profit is gross profit. */
async function loadCostAdjustmentRows(
  context: ReportContext,
  titleColumn: ColumnKey,
  salesRows: ReportRow[],
): Promise<ReportRow[]> {
  const { db, range, t } = context;
  if (context.groupId !== undefined || !hasPermission(context.user, 'costs.view')) return [];
  const cost = (await getAccountTotals(db, range)).costOfGoodsSold - sumColumn(salesRows, 'cost');
  const target = buildDocumentsTarget({
    range,
    account: 'costOfGoodsSold',
    types: ['purchase', 'purchaseReturn', 'openingStock', 'stockCount'],
  });
  return cost === 0
    ? []
    : [{ id: 'costAdjustments', cells: { [titleColumn]: t('lines.costAdjustments'), cost }, target }];
}

function defineSalesReport(dimension: SalesDimension): ReportDefinition {
  const { titleColumn, detailColumns, defaultName = 'unknownRecord' } = dimension;
  const summedColumns = INVOICE_COLUMNS.filter((key) => detailColumns.includes(key));
  return {
    columns: [titleColumn, ...detailColumns, 'netSales', 'cost', 'profit', 'margin'],
    valueColumn: 'netSales',
    isComparable: titleColumn !== 'date',
    usesSnapshot: true,
    trend: buildCreditTrend(['sales', 'salesReturns'], (t) => t('columns.netSales')),
    async loadContent(context) {
      const { db, range, groupId, t } = context;
      const rows = await loadInBatches(db, dimension.selectTotals(context), ({ id, name, isService, ...cells }) =>
        addProfit({
          id,
          cells: { ...cells, [titleColumn]: name ?? t(`lines.${id === '' ? defaultName : 'unknownRecord'}`) },
          target: dimension.buildTarget(context, { id, isService }),
        }),
      );
      rows.push(...(await loadCostAdjustmentRows(context, titleColumn, rows)).map(addProfit));
      // Documents cannot be listed by item group.
      const target = groupId === undefined ? buildDocumentsTarget({ types: SALE_TYPES, range }) : undefined;
      const totalledRows = appendTotal(context, rows, titleColumn, [...summedColumns, 'netSales', 'cost'], target);
      return { rows: totalledRows.map((row) => (row.emphasis ? addProfit(row) : row)) };
    },
  };
}

export const salesByDay = defineSalesReport({
  titleColumn: 'date',
  detailColumns: INVOICE_COLUMNS,
  selectTotals: ({ range }) => selectDailySales(range),
  buildTarget: (_context, { id: date }) => buildDocumentsTarget({ types: SALE_TYPES, range: { from: date, to: date } }),
});

export const salesByItem = defineSalesReport({
  titleColumn: 'item',
  detailColumns: ['quantity', 'unit'],
  selectTotals: ({ range, groupId }) => selectItemSales(range, groupId),
  // Invoices are found by their stock moves, and a service has none.
  buildTarget: ({ range }, { id: itemId, isService }) =>
    isService ? { kind: 'item', itemId } : buildDocumentsTarget({ types: SALE_TYPES, range, itemId }),
});

export const salesByGroup = defineSalesReport({
  titleColumn: 'group',
  detailColumns: [],
  defaultName: 'noGroup',
  selectTotals: ({ range }) => selectGroupSales(range),
  buildTarget: ({ range }, { id: groupId }) => ({
    kind: 'report',
    selection: { name: 'sales-by-item', range, groupId },
  }),
});

export const salesByCustomer = defineSalesReport({
  titleColumn: 'customer',
  detailColumns: INVOICE_COLUMNS,
  defaultName: 'walkInCustomers',
  selectTotals: ({ range }) => selectInvoiceSales(range, 'partyId'),
  buildTarget: ({ range }, { id: partyId }) =>
    buildDocumentsTarget({ types: SALE_TYPES, range, partyId: partyId || null }),
});

export const salesByCashier = defineSalesReport({
  titleColumn: 'cashier',
  detailColumns: INVOICE_COLUMNS,
  selectTotals: ({ range }) => selectInvoiceSales(range, 'userId'),
  buildTarget: ({ range }, { id: userId }) => buildDocumentsTarget({ types: SALE_TYPES, range, userId }),
});
