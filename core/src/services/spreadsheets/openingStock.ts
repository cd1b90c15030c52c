import { normalizeSearchText } from '@retail/common/text';
import Big from 'big.js';
import { groupBy } from 'es-toolkit';
import { toSqlList, type Db } from '../../database';
import {
  checkAmountLimit,
  convertPrice,
  getToday,
  MAIN_WAREHOUSE_ID,
  mergeBatches,
  parseQuantity,
  sumQuantities,
  toMinorUnits,
  toStoredCost,
  type BatchQuantity,
  type Currency,
  type Item,
  type StockLine,
  type Warehouse,
} from '../../domain';
import { listTranslators } from '../../formats/i18n';
import type { ItemRow } from '../../formats/spreadsheets';
import { buildIdenticalCopyKey } from '../documents';
import {
  getBaseCurrency,
  getCurrentDevice,
  getNextHlc,
  listMasterRecords,
  postDocument,
  type CommandContext,
  type ServiceContext,
} from '../framework';
import { checkCell, getRowCurrency, RowRefusal, type ImportNotice } from './importer';
import { findUnit } from './mergeItemUnits';

const COST_DECIMAL_COUNT = 6;
const MAIN_WAREHOUSE_KEYS = listTranslators('spreadsheetText').map((t) => normalizeSearchText(t('mainWarehouse')));

type StockedItem = Pick<Item, 'id' | 'name' | 'units' | 'unitScale' | 'cost'>;
export type OpeningLine = StockLine & { warehouseId: string };

export interface StockImportContext {
  baseCurrency: Currency;
  currencies: Currency[];
  warehouses: Warehouse[];
  defaultWarehouseId: string;
  /** The `getHistoryKey` of each item and warehouse that have stock moves. */
  historyKeys: Set<string>;
}

function getHistoryKey(itemId: string, warehouseId: string): string {
  return `${itemId}|${warehouseId}`;
}

async function loadHistoryKeys(db: Db, itemIds: readonly string[]): Promise<Set<string>> {
  // EXISTS stops at the first move in each warehouse, whereas DISTINCT would read every move of an item.
  const rows = await db
    .selectFrom(['item_balances as item', 'master_data as warehouse'])
    .select(['item.itemId', 'warehouse.id as warehouseId'])
    .where('item.itemId', 'in', toSqlList(itemIds))
    .where('warehouse.kind', '=', 'warehouse')
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom('stock_moves as move')
          .select('move.itemId')
          .whereRef('move.itemId', '=', 'item.itemId')
          .whereRef('move.warehouseId', '=', 'warehouse.id'),
      ),
    )
    .execute();
  return new Set(rows.map(({ itemId, warehouseId }) => getHistoryKey(itemId, warehouseId)));
}

export async function loadStockImportContext(
  context: ServiceContext,
  itemIds: readonly string[],
): Promise<StockImportContext> {
  const { db } = context;
  return {
    baseCurrency: await getBaseCurrency(db),
    currencies: await listMasterRecords(db, 'currency'),
    warehouses: await listMasterRecords(db, 'warehouse'),
    defaultWarehouseId: (await getCurrentDevice(context)).warehouseId,
    historyKeys: await loadHistoryKeys(db, itemIds),
  };
}

export function getRowFactor(units: Item['units'], row: ItemRow): string {
  return findUnit(units, row.unit)?.factor ?? '1';
}

/** The row's cost for one base unit, in the base currency. */
export function calculateBaseCost(
  units: Item['units'],
  row: ItemRow,
  { currencies, baseCurrency }: StockImportContext,
): string | null {
  if (row.cost === null) return null;
  if (row.costCurrency === null && row.currency !== null && row.currency !== baseCurrency.id)
    throw new RowRefusal(row, 'cost', 'rowCostCurrencyAmbiguous', { value: row.currency });
  const cost = convertPrice(
    row.cost,
    getRowCurrency(currencies, row.costCurrency ?? baseCurrency.id, row),
    baseCurrency,
  );
  const factor = getRowFactor(units, row);
  return factor === '1' ? cost : new Big(cost).div(factor).round(COST_DECIMAL_COUNT).toFixed();
}

function getWarehouseId(row: ItemRow, { warehouses, defaultWarehouseId }: StockImportContext): string {
  if (row.warehouse === null) return defaultWarehouseId;
  const nameKey = normalizeSearchText(row.warehouse);
  const warehouse = warehouses.find(({ name }) => normalizeSearchText(name) === nameKey);
  if (!warehouse && !MAIN_WAREHOUSE_KEYS.includes(nameKey))
    throw new RowRefusal(row, 'warehouse', 'rowWarehouseMissing', { value: row.warehouse });
  return warehouse?.id ?? MAIN_WAREHOUSE_ID;
}

/**
 * One line at the weighted average cost of `rows`. A row without a cost takes the first row's that has one, or else
 * `item.cost`. Returns null if there is no cost at all.
 */
function buildStockLine(
  item: StockedItem,
  rows: readonly ItemRow[],
  importContext: StockImportContext,
): StockLine | null {
  const costs = rows.map((row) => calculateBaseCost(item.units, row, importContext));
  const defaultCost = costs.find((cost) => cost !== null) ?? item.cost;
  if (defaultCost === null) return null;
  let totalValue = new Big(0);
  const batches: BatchQuantity[] = [];
  for (const [index, row] of rows.entries()) {
    const quantity = row.quantity ?? '0';
    const factor = getRowFactor(item.units, row);
    const quantityThousandths = checkCell(row, 'quantity', () => parseQuantity(quantity, factor));
    totalValue = totalValue.plus(new Big(costs[index] ?? defaultCost).times(quantity).times(factor));
    checkCell(row, 'cost', () => checkAmountLimit(toMinorUnits(totalValue, importContext.baseCurrency)));
    batches.push({ lotNumber: row.lotNumber ?? '', expiryDate: row.expiryDate, quantityThousandths });
  }
  const averageCost = rows.length === 1 ? defaultCost : totalValue.times(1000).div(sumQuantities(batches)).toFixed();
  const unitCost = toStoredCost(averageCost, importContext.baseCurrency);
  return {
    itemId: item.id,
    itemName: item.name,
    unitName: item.units[0].name,
    unitScale: item.unitScale,
    batches: mergeBatches(batches),
    unitCost,
  };
}

/** Skips a warehouse in which the item has moves: opening stock replaces the quantity, and would undo its sales. */
export function buildOpeningLines(
  item: StockedItem,
  rows: readonly ItemRow[],
  importContext: StockImportContext,
): { lines: OpeningLine[]; notice: ImportNotice | null } {
  const lines: OpeningLine[] = [];
  let notice: ImportNotice | null = null;
  const rowsByWarehouse = groupBy(rows, (row) => getWarehouseId(row, importContext));
  for (const [warehouseId, warehouseRows] of Object.entries(rowsByWarehouse)) {
    const hasHistory = importContext.historyKeys.has(getHistoryKey(item.id, warehouseId));
    const line = hasHistory ? null : buildStockLine(item, warehouseRows, importContext);
    if (line) lines.push({ ...line, warehouseId });
    else notice = hasHistory ? 'stockHasHistory' : 'costMissing';
  }
  return { lines, notice };
}

export async function postOpeningLines(context: CommandContext, openingLines: readonly OpeningLine[]): Promise<void> {
  for (const [warehouseId, warehouseLines] of Object.entries(groupBy(openingLines, (line) => line.warehouseId))) {
    const countedAt = { businessDate: getToday(context.platform.clock), hlc: await getNextHlc(context) };
    const lines = warehouseLines.map((line) => ({ ...line, countedAt }));
    const deduplicationKey = await buildIdenticalCopyKey(context.db, 'openingStock', warehouseLines);
    await postDocument(context, 'openingStock', { deduplicationKey, warehouseId, lines, note: '' });
  }
}
