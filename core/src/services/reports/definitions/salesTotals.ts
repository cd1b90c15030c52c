import { sql, type Expression } from 'kysely';
import { buildBranchFilter, createJsonFieldSelector, type Db } from '../../../database';
import { SALE_INVOICE_TYPES, type ItemGroup } from '../../../domain';
import type { ReportContext } from '../reportDefinition';
import { buildDateFilter, selectRecordName } from '../reportRows';

const selectGroupField = createJsonFieldSelector<ItemGroup>('master_data.data');

/** Base-currency amounts without VAT, net of returns. */
export interface SalesTotals {
  /** An empty string for the sales without a customer or group. */
  id: string;
  name: string | null;
  netSales: number;
  cost: number;
  returns?: number;
  invoiceCount?: number;
  quantity?: number;
  unit?: string;
  isService?: number | null;
}

export function selectDailySales({ db, range, branch }: ReportContext): Expression<SalesTotals> {
  return db
    .selectFrom('daily_account_totals as totals')
    .select(['businessDate as id', 'businessDate as name'])
    .select((builder) => [
      sql<number>`-sum(iif(account = 'costOfGoodsSold', 0, baseAmount))`.as('netSales'),
      sql<number>`sum(iif(account = 'salesReturns', baseAmount, 0))`.as('returns'),
      sql<number>`sum(iif(account = 'costOfGoodsSold', baseAmount, 0))`.as('cost'),
      builder
        .selectFrom('daily_document_totals')
        .select(({ fn }) => fn.coalesce(fn.sum<number | null>('documentCount'), sql.lit(0)).as('invoiceCount'))
        .whereRef('businessDate', '=', 'totals.businessDate')
        .where('type', 'in', SALE_INVOICE_TYPES)
        .where(buildBranchFilter(branch))
        .$asScalar()
        .as('invoiceCount'),
    ])
    .where(buildDateFilter(range))
    .where(buildBranchFilter(branch))
    .where('account', 'in', ['sales', 'salesReturns', 'costOfGoodsSold'])
    .groupBy('businessDate')
    .orderBy('businessDate', 'desc');
}

/** The `groupId` of a row of `items`, or an empty string if it has none. A deleted group's ID stays on its items. */
function selectActiveGroupId(db: Db) {
  const deletedGroupIds = db
    .selectFrom('master_data')
    .select('id')
    .where('kind', '=', 'itemGroup')
    .where(selectGroupField('isDeleted'), '=', 1);
  return sql<string>`iif(groupId IS NULL OR groupId IN ${deletedGroupIds}, '', groupId)`;
}

/** One row for each item sold in `range`. Its columns from `items` are null until the item has synced. */
function selectSoldItems({ db, range, branch }: ReportContext) {
  const itemSales = db
    .selectFrom('daily_item_sales')
    .select(({ fn }) => [
      'itemId',
      fn.sum<number>('quantityThousandths').as('quantity'),
      fn.sum<number>('revenue').as('netSales'),
      fn.sum<number>('cost').as('cost'),
    ])
    .where(buildDateFilter(range))
    .where(buildBranchFilter(branch))
    .groupBy('itemId');
  return db.selectFrom(itemSales.as('sales')).leftJoin('items', 'items.id', 'itemId');
}

export function selectItemSales(context: ReportContext): Expression<SalesTotals> {
  const { db, groupId } = context;
  const query = selectSoldItems(context)
    .select(['itemId as id', 'name', 'isService', 'quantity', 'netSales', 'cost'])
    .select(({ fn }) => fn.coalesce('baseUnitName', sql.val('')).as('unit'))
    .orderBy('netSales', 'desc')
    .orderBy('searchText');
  return groupId === undefined ? query : query.where(selectActiveGroupId(db), '=', groupId);
}

export function selectGroupSales(context: ReportContext): Expression<SalesTotals> {
  const { db } = context;
  const soldItems = selectSoldItems(context).select([selectActiveGroupId(db).as('groupId'), 'netSales', 'cost']);
  return db
    .selectFrom(soldItems.as('item'))
    .select(['groupId as id', selectRecordName('groupId').as('name')])
    .select(({ fn }) => [fn.sum<number>('netSales').as('netSales'), fn.sum<number>('cost').as('cost')])
    .groupBy('groupId')
    .orderBy('netSales', 'desc');
}

export function selectInvoiceSales(
  { db, range, branch }: ReportContext,
  idColumn: 'partyId' | 'userId',
): Expression<SalesTotals> {
  return db
    .selectFrom('daily_sale_totals')
    .select((builder) => [
      builder.ref(idColumn).as('id'),
      selectRecordName(idColumn).as('name'),
      builder.fn.sum<number>('invoiceCount').as('invoiceCount'),
      builder.fn.sum<number>(builder('sales', '-', builder.ref('returns'))).as('netSales'),
      builder.fn.sum<number>('returns').as('returns'),
      builder.fn.sum<number>('cost').as('cost'),
    ])
    .where(buildDateFilter(range))
    .where(buildBranchFilter(branch))
    .groupBy(idColumn)
    .orderBy('netSales', 'desc');
}
