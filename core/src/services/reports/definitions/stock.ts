import { expressionBuilder, sql } from 'kysely';
import type { Tables } from '../../../database';
import { ALL_DATES, prorate, type Branch, type IsoDate } from '../../../domain';
import { getCellNumber, type DrillDownTarget, type ReportCells, type ReportRow } from '../../../domain/reports';
import { selectShortages, selectSlowMovingItems, type ItemQuantityRow, type SlowMovingItem } from '../../stock';
import { loadInBatches } from '../loadInBatches';
import type { ReportContext, ReportDefinition, ReportSummary } from '../reportDefinition';
import { appendTotal, buildDocumentsTarget } from '../reportRows';
import { listBranchShares, selectBranchQuantities, sortStockedShares, type StockShare } from './branchStock';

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

/** An item's `column` at the end of `date`, for a query on `item_balances`. It is null before the item's first move. */
function selectBalanceOnDate(
  column: 'balanceThousandths' | 'balanceValue' | 'averageValue' | 'averageThousandths',
  date: IsoDate,
) {
  const builder = expressionBuilder<Tables, 'item_balances'>();
  const pastBalance = builder
    .selectFrom('stock_moves')
    .select((move) => move.ref(column).as('balance'))
    .whereRef('itemId', '=', 'item_balances.itemId')
    .where('businessDate', '<=', date)
    .orderBy('businessDate', 'desc')
    .orderBy('hlc', 'desc')
    .orderBy('documentId', 'desc')
    .orderBy('moveIndex', 'desc')
    .limit(builder.lit(1))
    .$asScalar();
  return builder.case().when('businessDate', '<=', date).thenRef(column).else(pastBalance).end();
}

function selectItemValues({ db, range, t }: ReportContext) {
  return (
    db
      // Unless it is materialized, SQLite repeats a subquery of `selectBalanceOnDate` at each use of its column.
      .with(
        (cte) => cte('balances').materialized(),
        (query) =>
          query
            .selectFrom('item_balances')
            .select([
              'itemId',
              selectBalanceOnDate('balanceThousandths', range.to).as('quantityThousandths'),
              selectBalanceOnDate('balanceValue', range.to).as('stockValue'),
            ]),
      )
      .selectFrom('balances')
      .leftJoin('items', 'items.id', 'balances.itemId')
      .selectAll('balances')
      .select(({ fn }) => [
        fn.coalesce('name', sql.val(t('lines.unknownRecord'))).as('itemName'),
        fn.coalesce('baseUnitName', sql.val('')).as('unitName'),
      ])
      .orderBy('stockValue', 'desc')
  );
}

function markTransit({ t }: ReportContext, row: ReportRow, share: ItemStock & { isInTransit: boolean }): ReportRow {
  if (!share.isInTransit) return row;
  return {
    ...row,
    id: `${row.id}:transit`,
    cells: { ...row.cells, item: t('inTransit', { itemName: share.itemName }) },
  };
}

function buildValuationRow(item: ItemStock & StockShare): ReportRow {
  const { stockValue, quantityThousandths } = item;
  return buildItemRow(item, { averageCost: prorate(stockValue, 1000, quantityThousandths), stockValue });
}

async function loadBranchValuationRows(context: ReportContext, branch: Branch): Promise<ReportRow[]> {
  const { db, range } = context;
  const query = selectItemValues(context)
    .innerJoin('item_balances', 'item_balances.itemId', 'balances.itemId')
    .where('quantityThousandths', 'is not', null)
    .select([
      selectBalanceOnDate('averageValue', range.to).as('averageValue'),
      selectBalanceOnDate('averageThousandths', range.to).as('averageThousandths'),
      selectBranchQuantities(branch, range.to).as('branchQuantities'),
    ]);
  const shares = await loadInBatches(db, query, (item) => listBranchShares(item, branch));
  return sortStockedShares(shares.flat()).map((share) => markTransit(context, buildValuationRow(share), share));
}

export const stockValuation: ReportDefinition = {
  columns: ['item', 'quantity', 'unit', 'averageCost', 'stockValue'],
  valueColumn: 'stockValue',
  costSource: 'stock',
  usesSnapshot: true,
  async loadContent(context) {
    const { db, range, branch } = context;
    // A transfer posts nothing to the inventory account, so no list of documents adds up to the stock of a branch.
    if (branch) return addTotalValue(context, await loadBranchValuationRows(context, branch));
    const rows = await loadInBatches(
      db,
      selectItemValues(context).where('quantityThousandths', '<>', 0),
      buildValuationRow,
    );
    const history = { from: ALL_DATES.from, to: range.to };
    return addTotalValue(context, rows, buildDocumentsTarget({ account: 'inventory', range: history }));
  },
};

export const shortages: ReportDefinition = {
  columns: ['item', 'quantity', 'unit', 'minimumQuantity', 'shortfall'],
  usesSnapshot: true,
  async loadContent(context) {
    const query = selectShortages(context, { branch: context.branch });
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

function buildSlowMovingRow(item: SlowMovingItem, stockValue: number): ReportRow {
  return buildItemRow(item, { lastSaleDate: item.lastSaleDate ?? undefined, stockValue });
}

/** A branch has its share of the items that no branch has sold. */
async function loadSlowMovingRows(context: ReportContext): Promise<ReportRow[]> {
  const { db, branch } = context;
  const query = selectSlowMovingItems(context).orderBy('value', 'desc').orderBy('searchText').orderBy('items.id');
  if (!branch) return loadInBatches(db, query, (item) => buildSlowMovingRow(item, item.value ?? 0));
  const branchQuery = query
    .select(['balanceValue as stockValue', 'averageValue', 'averageThousandths'])
    .select(selectBranchQuantities(branch, ALL_DATES.to).as('branchQuantities'));
  const shares = await loadInBatches(db, branchQuery, (item) => listBranchShares(item, branch));
  return sortStockedShares(shares.flat()).map((share) =>
    markTransit(context, buildSlowMovingRow(share, share.stockValue), share),
  );
}

export const slowMovingStock: ReportDefinition = {
  columns: ['item', 'quantity', 'unit', 'lastSaleDate', 'stockValue'],
  valueColumn: 'stockValue',
  usesSnapshot: true,
  loadContent: async (context) => addTotalValue(context, await loadSlowMovingRows(context)),
};
