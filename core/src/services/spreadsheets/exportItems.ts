import type { Language } from '@retail/common/api';
import Big from 'big.js';
import { compact } from 'es-toolkit';
import { parseItemBalanceRow, toSqlList, type Db } from '../../database';
import {
  allocateBatches,
  getToday,
  hasPermission,
  sumQuantities,
  toBaseUnits,
  toMajorUnits,
  type Currency,
  type Item,
  type ItemUnit,
  type Warehouse,
} from '../../domain';
import { getTranslator } from '../../formats/i18n';
import {
  BARCODE_SEPARATOR,
  createTableWriter,
  type ExportRow,
  type Field,
  type TableDestination,
} from '../../formats/spreadsheets';
import { loadBatchesByItem } from '../batches';
import { getBaseCurrency, listMasterRecords, type ServiceContext } from '../framework';
import { visitRecordPages } from './records';

async function loadAverageCosts(
  db: Db,
  itemIds: readonly string[],
  baseCurrency: Currency,
): Promise<Map<string, string | null>> {
  const rows = await db.selectFrom('item_balances').selectAll().where('itemId', 'in', toSqlList(itemIds)).execute();
  return new Map(
    rows.map((row) => {
      const cost = parseItemBalanceRow(row).averageCost;
      return [
        row.itemId,
        cost && toMajorUnits(new Big(cost.value).times(1000).div(cost.quantityThousandths).round(3), baseCurrency),
      ];
    }),
  );
}

/** One row for each batch. A negative batch is netted against the others, since opening stock cannot be negative. */
async function loadStockRows(
  context: ServiceContext,
  itemIds: readonly string[],
  warehouses: readonly Warehouse[],
  language: Language,
): Promise<Map<string, ExportRow[]>> {
  const saleDate = getToday(context.platform.clock);
  const rowsByItem = new Map(itemIds.map((itemId) => [itemId, [] as ExportRow[]]));
  for (const { id, name } of warehouses) {
    for (const [itemId, batches] of await loadBatchesByItem(context.db, id, itemIds)) {
      const quantityThousandths = Math.max(sumQuantities(batches), 0);
      for (const batch of allocateBatches(batches, { quantityThousandths, saleDate }).allocations) {
        rowsByItem.get(itemId)?.push({
          warehouse: name || getTranslator(language, 'spreadsheetText')('mainWarehouse'),
          quantity: { decimal: toBaseUnits(batch.quantityThousandths) },
          lotNumber: batch.lotNumber,
          expiryDate: { date: batch.expiryDate },
        });
      }
    }
  }
  return rowsByItem;
}

function buildUnitRow(unit: ItemUnit): ExportRow {
  return {
    unit: unit.name,
    unitFactor: { decimal: unit.factor },
    barcode: unit.barcodes.join(BARCODE_SEPARATOR),
    retailPrice: { decimal: unit.retailPrice },
    wholesalePrice: { decimal: unit.wholesalePrice },
  };
}

/** Each value is in one row only, so that editing it cannot contradict another row. */
function buildItemRows(
  item: Item,
  details: ExportRow,
  stockRows: readonly ExportRow[],
  language: Language,
): ExportRow[] {
  const t = getTranslator(language, 'spreadsheetText');
  const [baseUnit, ...otherUnits] = item.units;
  const [firstStockRow, ...otherStockRows] = stockRows;
  const firstRow: ExportRow = {
    ...details,
    ...buildUnitRow(baseUnit),
    ...firstStockRow,
    currency: item.priceCurrency,
    minimumStock: { decimal: toBaseUnits(item.minimumStockThousandths) },
    taxClass: t(`choices.${item.taxClass}`),
    isService: t(item.isService ? 'choices.yes' : 'choices.no'),
    isActive: t(item.isActive ? 'choices.yes' : 'choices.no'),
  };
  return [firstRow, ...otherStockRows, ...otherUnits.map(buildUnitRow)].map((row) => ({
    id: item.id,
    name: item.name,
    unit: baseUnit.name,
    ...row,
  }));
}

export async function writeItemTable(context: ServiceContext, destination: TableDestination): Promise<void> {
  const { db, user } = context;
  const { language } = destination;
  const baseCurrency = await getBaseCurrency(db);
  const warehouses = await listMasterRecords(db, 'warehouse');
  const groupNameById = new Map((await listMasterRecords(db, 'itemGroup')).map(({ id, name }) => [id, name]));
  const fields = compact<Field | false>([
    ...(['name', 'barcode', 'group', 'unit', 'unitFactor', 'retailPrice', 'wholesalePrice', 'currency'] as const),
    hasPermission(user, 'costs.view') && 'cost',
    ...(['quantity', 'lotNumber', 'expiryDate'] as const),
    warehouses.length > 1 && 'warehouse',
    ...(['minimumStock', 'taxClass', 'isService', 'isActive', 'id'] as const),
  ]);

  const writer = createTableWriter({ kind: 'items', fields, currencyByField: { cost: baseCurrency.id } }, destination);
  await visitRecordPages(db, 'item', async (items) => {
    const itemIds = items.map(({ id }) => id);
    const averageCosts = await loadAverageCosts(db, itemIds, baseCurrency);
    const stockRows = await loadStockRows(context, itemIds, warehouses, language);
    const rows = items.flatMap((item) => {
      const details = {
        group: groupNameById.get(item.groupId ?? ''),
        cost: { decimal: averageCosts.get(item.id) ?? item.cost },
      };
      return buildItemRows(item, details, stockRows.get(item.id) ?? [], language);
    });
    await writer.writeRows(rows);
  });
  await writer.finishFile();
}
