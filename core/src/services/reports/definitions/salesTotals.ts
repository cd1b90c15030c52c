import { sql, type RawBuilder } from 'kysely';
import type { DateRange, DocumentType } from '../../../domain';
import { buildDateFilter, selectRecordName } from '../reportRows';

export const SALE_TYPES: DocumentType[] = ['sale', 'saleReturn'];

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

export function selectDailySales(range: DateRange): RawBuilder<SalesTotals> {
  return sql`
    SELECT businessDate AS id, businessDate AS name,
      -sum(iif(account = 'costOfGoodsSold', 0, baseAmount)) AS netSales,
      sum(iif(account = 'salesReturns', baseAmount, 0)) AS returns,
      sum(iif(account = 'costOfGoodsSold', baseAmount, 0)) AS cost,
      (SELECT coalesce(sum(documentCount), 0) FROM daily_document_totals
        WHERE businessDate = totals.businessDate AND type = 'sale') AS invoiceCount
    FROM daily_account_totals AS totals
    WHERE ${buildDateFilter(range)} AND account IN ('sales', 'salesReturns', 'costOfGoodsSold')
    GROUP BY businessDate ORDER BY businessDate DESC`;
}

/** A deleted group's ID stays on its items, which then count as ungrouped. */
const GROUP_ID = sql`iif(groupId IS NULL OR groupId IN (
  SELECT id FROM master_data WHERE kind = 'itemGroup' AND data ->> 'isDeleted'), '', groupId)`;

function buildItemSalesSource(range: DateRange): RawBuilder<unknown> {
  return sql`(
    SELECT itemId, sum(quantityThousandths) AS quantity, sum(revenue) AS netSales, sum(cost) AS cost
    FROM daily_item_sales WHERE ${buildDateFilter(range)} GROUP BY itemId
  ) LEFT JOIN items ON items.id = itemId`;
}

export function selectItemSales(range: DateRange, groupId: string | undefined): RawBuilder<SalesTotals> {
  return sql`
    SELECT itemId AS id, name, coalesce(baseUnitName, '') AS unit, isService, quantity, netSales, cost
    FROM ${buildItemSalesSource(range)}
    WHERE ${groupId === undefined ? sql`true` : sql`${GROUP_ID} = ${groupId}`}
    ORDER BY netSales DESC, searchText`;
}

export function selectGroupSales(range: DateRange): RawBuilder<SalesTotals> {
  return sql`
    SELECT recordId AS id, ${selectRecordName('recordId')} AS name, sum(netSales) AS netSales, sum(cost) AS cost
    FROM (SELECT ${GROUP_ID} AS recordId, netSales, cost FROM ${buildItemSalesSource(range)})
    GROUP BY recordId ORDER BY netSales DESC`;
}

export function selectInvoiceSales(range: DateRange, idColumn: 'partyId' | 'userId'): RawBuilder<SalesTotals> {
  return sql`
    SELECT ${sql.ref(idColumn)} AS id, ${selectRecordName(idColumn)} AS name, sum(invoiceCount) AS invoiceCount,
      sum(sales - returns) AS netSales, sum(returns) AS returns, sum(cost) AS cost
    FROM daily_sale_totals WHERE ${buildDateFilter(range)} GROUP BY ${sql.ref(idColumn)} ORDER BY netSales DESC`;
}
