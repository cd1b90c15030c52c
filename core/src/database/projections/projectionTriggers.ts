import { ALL_DATES } from '../../domain';
import { TOTALS_TABLE_LAYOUTS, type TotalsTableLayout } from './totalsTables';

function buildZeroRowTrigger(tableName: string, { keyColumns, sumColumns }: TotalsTableLayout): string {
  return `AFTER UPDATE ON ${tableName}
    WHEN ${sumColumns.map((column) => `new.${column} = 0`).join(' AND ')}
    BEGIN DELETE FROM ${tableName} WHERE ${keyColumns.map((column) => `${column} = new.${column}`).join(' AND ')}; END`;
}

function buildShortageUpdate(itemId: string): string {
  return `DELETE FROM item_shortages WHERE id = ${itemId};
    INSERT INTO item_shortages SELECT id, searchText FROM items LEFT JOIN item_balances ON itemId = id
    WHERE id = ${itemId} AND isActive AND NOT isDeleted AND NOT isService
      AND coalesce(balanceThousandths, 0) <= minimumStockThousandths;`;
}

function buildOpenAmountUpdate(documentId: string): string {
  return `UPDATE documents SET openAmount = max(0, iif(type = 'sale', 1, -1) * (
      SELECT coalesce(sum(amount), 0) FROM open_items WHERE documentId = ${documentId}
    )) WHERE id = ${documentId} AND type IN ('sale', 'purchase');`;
}

/** Fires `open_item_updated`. An item whose document has not arrived is not due. */
function buildOpenItemUpdate(documentId: string): string {
  return `UPDATE open_items SET (dueDate, invoiceSign) = (
      SELECT coalesce(max(dueDate), max(businessDate), '${ALL_DATES.to}'),
        CASE max(type) WHEN 'sale' THEN 1 WHEN 'purchase' THEN -1 END
      FROM documents WHERE id = ${documentId}
    ) WHERE documentId = ${documentId};`;
}

function buildOldestDebtUpdate(sign: 1 | -1): string {
  const filter = 'partyId = new.partyId AND currency = new.currency';
  return `DELETE FROM oldest_debts WHERE ${filter} AND sign = ${sign};
    INSERT INTO oldest_debts SELECT partyId, currency, ${sign}, dueDate FROM open_items INDEXED BY open_items_by_due_date
    WHERE ${filter} AND sign(amount) = ${sign} ORDER BY dueDate LIMIT 1;`;
}

/** A revalued stock move changes its sale's cost, and only `documents` has that sale's customer and user. */
function buildSaleCostTrigger(event: 'INSERT' | 'UPDATE', costChange: string): string {
  return `AFTER ${event} ON journal_lines WHEN new.account = 'costOfGoodsSold' AND ${costChange} <> 0 BEGIN
    INSERT INTO daily_sale_totals SELECT businessDate, coalesce(partyId, ''), userId, 0, 0, 0, ${costChange}
    FROM documents WHERE id = new.documentId AND type IN ('sale', 'saleReturn')
    ON CONFLICT DO UPDATE SET cost = cost + excluded.cost; END`;
}

export const TRIGGER_DEFINITIONS: Record<string, string> = {
  ...Object.fromEntries(
    Object.entries(TOTALS_TABLE_LAYOUTS).map(([name, layout]) => [
      `${name}_delete_zero`,
      buildZeroRowTrigger(name, layout),
    ]),
  ),
  // Items and their balances are written with REPLACE, which fires insert triggers only.
  item_saved: `AFTER INSERT ON items BEGIN ${buildShortageUpdate('new.id')} END`,
  item_balance_deleted: `AFTER DELETE ON item_balances BEGIN ${buildShortageUpdate('old.itemId')} END`,
  item_balance_saved: `AFTER INSERT ON item_balances BEGIN ${buildShortageUpdate('new.itemId')}
    UPDATE item_balances SET lastSaleDate = (
      SELECT businessDate FROM stock_moves WHERE itemId = new.itemId AND kind = 'sale' ORDER BY businessDate DESC LIMIT 1
    ) WHERE itemId = new.itemId; END`,
  sale_cost_inserted: buildSaleCostTrigger('INSERT', 'new.baseAmount'),
  sale_cost_updated: buildSaleCostTrigger('UPDATE', 'new.baseAmount - old.baseAmount'),
  open_item_inserted: `AFTER INSERT ON open_items BEGIN ${buildOpenItemUpdate('new.documentId')} END`,
  open_item_updated: `AFTER UPDATE ON open_items
    BEGIN ${buildOpenAmountUpdate('new.documentId')} ${buildOldestDebtUpdate(1)} ${buildOldestDebtUpdate(-1)} END`,
  // A payment, and the bounce of its cheque, can sync before their invoice.
  document_inserted: `AFTER INSERT ON documents WHEN EXISTS (SELECT 1 FROM open_items WHERE documentId = new.id)
    BEGIN ${buildOpenItemUpdate('new.id')} END`,
};
