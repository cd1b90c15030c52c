import type { Language } from '@retail/common/api';
import Big from 'big.js';
import { memoize } from 'es-toolkit';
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
  type UnitCost,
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
import { loadAverageCosts } from '../items';
import { visitRecordPages } from './records';

type Choice = Item['taxClass'] | 'yes' | 'no';

const ITEM_FIELDS: Field[] = [
  'name',
  'barcode',
  'group',
  'unit',
  'unitFactor',
  'retailPrice',
  'wholesalePrice',
  'currency',
  'cost',
  'quantity',
  'lotNumber',
  'expiryDate',
  'warehouse',
  'minimumStock',
  'taxClass',
  'isService',
  'isActive',
  'id',
];

/** The cost of one base unit in major units, with three more decimals than `baseCurrency` has. */
function formatUnitCost({ value, quantityThousandths }: UnitCost, baseCurrency: Currency): string {
  return toMajorUnits(new Big(value).times(1000).div(quantityThousandths).round(3), baseCurrency);
}

/** One row for each batch. A negative batch is netted against the others, since opening stock cannot be negative. */
async function loadStockRows(
  context: ServiceContext,
  itemIds: readonly string[],
  warehouses: readonly Warehouse[],
  language: Language,
): Promise<Map<string, ExportRow[]>> {
  const saleDate = getToday(context.platform.clock);
  const rowsByItem = new Map<string, ExportRow[]>(itemIds.map((itemId) => [itemId, []]));
  for (const { id, name } of warehouses) {
    const warehouseName = name || getTranslator(language, 'spreadsheetText')('mainWarehouse');
    for (const [itemId, batches] of await loadBatchesByItem(context.db, id, itemIds)) {
      const quantityThousandths = Math.max(sumQuantities(batches), 0);
      for (const batch of allocateBatches(batches, { quantityThousandths, saleDate }).allocations) {
        rowsByItem.get(itemId)?.push({
          warehouse: warehouseName,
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
  translateChoice: (choice: Choice) => string,
): ExportRow[] {
  const [baseUnit, ...otherUnits] = item.units;
  const [firstStockRow, ...otherStockRows] = stockRows;
  const firstRow: ExportRow = {
    ...details,
    ...buildUnitRow(baseUnit),
    ...firstStockRow,
    currency: item.priceCurrency,
    minimumStock: { decimal: toBaseUnits(item.minimumStockThousandths) },
    taxClass: translateChoice(item.taxClass),
    isService: translateChoice(item.isService ? 'yes' : 'no'),
    isActive: translateChoice(item.isActive ? 'yes' : 'no'),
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
  const fields = ITEM_FIELDS.filter((field) => {
    if (field === 'cost') return hasPermission(user, 'costs.view');
    if (field === 'warehouse') return warehouses.length > 1;
    return true;
  });
  const t = getTranslator(language, 'spreadsheetText');
  // Translating three cells for every item would slow a large export by a third.
  const translateChoice = memoize((choice: Choice) => t(`choices.${choice}`));

  const writer = createTableWriter({ kind: 'items', fields, currencyByField: { cost: baseCurrency.id } }, destination);
  await visitRecordPages(db, 'item', async (items) => {
    const itemIds = items.map(({ id }) => id);
    const averageCosts = await loadAverageCosts(db, itemIds);
    const stockRows = await loadStockRows(context, itemIds, warehouses, language);
    const rows = items.flatMap((item) => {
      const averageCost = averageCosts.get(item.id);
      const details = {
        group: groupNameById.get(item.groupId ?? ''),
        cost: { decimal: averageCost ? formatUnitCost(averageCost, baseCurrency) : item.cost },
      };
      return buildItemRows(item, details, stockRows.get(item.id) ?? [], translateChoice);
    });
    await writer.writeRows(rows);
  });
  await writer.finishFile();
}
