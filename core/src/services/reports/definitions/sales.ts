import { difference } from 'es-toolkit';
import type { Expression } from 'kysely';
import { BUSINESS_DOCUMENT_TYPES, hasPermission, SALE_TYPES } from '../../../domain';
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
  selectDailySales,
  selectGroupSales,
  selectInvoiceSales,
  selectItemSales,
  type SalesTotals,
} from './salesTotals';

interface SalesDimension {
  titleColumn: ColumnKey;
  detailColumns: readonly ColumnKey[];
  /** The text key for the name of the row whose `id` is an empty string. */
  defaultName?: keyof typeof reportText.lines;
  selectTotals: (context: ReportContext) => Expression<SalesTotals>;
  buildTarget: (context: ReportContext, record: Pick<SalesTotals, 'id' | 'isService'>) => DrillDownTarget;
}

const INVOICE_COLUMNS = ['invoiceCount', 'returns'] as const;

function addProfit(row: ReportRow): ReportRow {
  const netSales = getCellNumber(row, 'netSales');
  const profit = netSales - getCellNumber(row, 'cost');
  return { ...row, cells: { ...row.cells, profit, margin: calculatePercentTenths(profit, netSales) } };
}

/**
 * A row for the cost of goods sold that belongs to none of `salesRows`, such as the loss on a purchase return. With it,
 * the total `profit` equals the gross profit of the profit and loss report.
 */
async function loadCostAdjustmentRows(
  context: ReportContext,
  titleColumn: ColumnKey,
  salesRows: ReportRow[],
): Promise<ReportRow[]> {
  const { db, range, branch, t } = context;
  if (context.groupId !== undefined || !hasPermission(context.user, 'costs.view')) return [];
  const cost = (await getAccountTotals(db, range, branch)).costOfGoodsSold - sumColumn(salesRows, 'cost');
  const target = buildDocumentsTarget({
    range,
    account: 'costOfGoodsSold',
    types: difference(BUSINESS_DOCUMENT_TYPES, SALE_TYPES),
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
    costSource: 'sales',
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
  selectTotals: selectDailySales,
  buildTarget: (_context, { id: date }) => buildDocumentsTarget({ types: SALE_TYPES, range: { from: date, to: date } }),
});

export const salesByItem = defineSalesReport({
  titleColumn: 'item',
  detailColumns: ['quantity', 'unit'],
  selectTotals: selectItemSales,
  // Invoices are found by their stock moves, and a service has none.
  buildTarget: ({ range }, { id: itemId, isService }) =>
    isService ? { kind: 'item', itemId } : buildDocumentsTarget({ types: SALE_TYPES, range, itemId }),
});

export const salesByGroup = defineSalesReport({
  titleColumn: 'group',
  detailColumns: [],
  defaultName: 'noGroup',
  selectTotals: selectGroupSales,
  buildTarget: ({ range }, { id: groupId }) => ({
    kind: 'report',
    selection: { name: 'sales-by-item', range, groupId },
  }),
});

export const salesByCustomer = defineSalesReport({
  titleColumn: 'customer',
  detailColumns: INVOICE_COLUMNS,
  defaultName: 'walkInCustomers',
  selectTotals: (context) => selectInvoiceSales(context, 'partyId'),
  buildTarget: ({ range }, { id: partyId }) =>
    buildDocumentsTarget({ types: SALE_TYPES, range, partyId: partyId || null }),
});

export const salesByCashier = defineSalesReport({
  titleColumn: 'cashier',
  detailColumns: INVOICE_COLUMNS,
  selectTotals: (context) => selectInvoiceSales(context, 'userId'),
  buildTarget: ({ range }, { id: userId }) => buildDocumentsTarget({ types: SALE_TYPES, range, userId }),
});
