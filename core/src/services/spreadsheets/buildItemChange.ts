import { normalizeSearchText } from '@retail/common/text';
import { isEqual, pick, pickBy, sumBy } from 'es-toolkit';
import {
  convertUnitPrices,
  getBarcodeKey,
  hasPermission,
  parseQuantity,
  sumQuantities,
  type Item,
  type ItemUnit,
  type User,
} from '../../domain';
import type { Field, ItemRow } from '../../formats/spreadsheets';
import type { MasterFields } from '../framework';
import { checkPriceLimit } from '../items';
import {
  checkCell,
  findFirstValue,
  getRowCurrency,
  RowRefusal,
  summarizeChange,
  type ChangeSummary,
  type ImportEntry,
} from './importer';
import { mergeItemUnits, type UnitImportContext } from './mergeItemUnits';
import {
  buildOpeningLines,
  calculateBaseCost,
  getRowFactor,
  type OpeningLine,
  type StockImportContext,
} from './openingStock';
import { mergeText } from './records';

type ItemFields = MasterFields<'item'>;

/** The stored data that `buildItemChange` needs, loaded once for a batch of items. */
export interface ItemImportContext extends StockImportContext, Omit<UnitImportContext, 'currency'> {
  user: User;
  itemById: Map<string, Item>;
  groupIdByName: Map<string, string>;
  storedBarcodes: { barcodeKey: string; itemId: string; name: string }[];
  itemIdsWithAverageCost: Set<string>;
  itemIdsWithLockedType: Set<string>;
}

export interface ItemChange {
  previous: Item | undefined;
  item: ItemFields;
  openingLines: OpeningLine[];
  summary: ChangeSummary;
}

/** The column under which the preview reports a change of each key. An import skips an item with no such change. */
const FIELD_BY_ITEM_KEY: Record<
  Exclude<keyof ItemFields, 'id' | 'isDeleted' | 'units' | 'unitScale' | 'unitConversionHlc'>,
  Field
> = {
  name: 'name',
  groupId: 'group',
  priceCurrency: 'currency',
  cost: 'cost',
  minimumStockThousandths: 'minimumStock',
  taxClass: 'taxClass',
  isService: 'isService',
  isActive: 'isActive',
};
const FIELD_BY_UNIT_KEY: Record<Exclude<keyof ItemUnit, 'id' | 'name'>, Field> = {
  factor: 'unit',
  barcodes: 'barcode',
  retailPrice: 'retailPrice',
  wholesalePrice: 'wholesalePrice',
};

export function listBarcodeKeys({ units }: Pick<Item, 'units'>): string[] {
  return units.flatMap(({ barcodes }) => barcodes.map(getBarcodeKey));
}

/** An existing item's `cost` changes only if the user has `costs.view` and the item has no average cost yet. */
function mergeCost(
  units: Item['units'],
  { id, rows }: ImportEntry<ItemRow>,
  importContext: ItemImportContext,
): string | null {
  const previous = importContext.itemById.get(id);
  const row = rows.find(({ cost }) => cost !== null);
  const isEditable =
    !previous || (hasPermission(importContext.user, 'costs.view') && !importContext.itemIdsWithAverageCost.has(id));
  if (!row || !isEditable) return previous?.cost ?? null;
  const cost = calculateBaseCost(units, row, importContext);
  checkCell(row, 'cost', () => checkPriceLimit(cost, importContext.baseCurrency, 'cost'));
  return cost;
}

function parseMinimumStock(units: Item['units'], rows: readonly ItemRow[]): number | undefined {
  const row = rows.find(({ minimumStock }) => minimumStock !== null);
  return row && checkCell(row, 'minimumStock', () => parseQuantity(row.minimumStock ?? '0', getRowFactor(units, row)));
}

function mergeItem(
  entry: ImportEntry<ItemRow>,
  previous: Item | undefined,
  importContext: ItemImportContext,
): ItemFields {
  const { id, rows } = entry;
  const previousCurrency = getRowCurrency(
    importContext.currencies,
    previous?.priceCurrency ?? importContext.baseCurrency.id,
    rows[0],
  );
  const currency = getRowCurrency(
    importContext.currencies,
    findFirstValue(rows, 'currency') ?? previousCurrency.id,
    rows[0],
  );
  const units = mergeItemUnits(previous && convertUnitPrices(previous, previousCurrency, currency), rows, {
    ...importContext,
    currency,
  });
  if (units[0].retailPrice === null) throw new RowRefusal(rows[0], 'retailPrice', 'cellRequired');
  const groupName = findFirstValue(rows, 'group');
  const groupId = groupName ? importContext.groupIdByName.get(normalizeSearchText(groupName)) : undefined;
  return {
    id,
    units,
    ...(previous && pick(previous, ['unitScale', 'unitConversionHlc'])),
    name: mergeText(previous?.name, rows[0].name),
    groupId: groupId ?? previous?.groupId ?? null,
    priceCurrency: currency.id,
    cost: mergeCost(units, entry, importContext),
    minimumStockThousandths: parseMinimumStock(units, rows) ?? previous?.minimumStockThousandths ?? 0,
    taxClass: findFirstValue(rows, 'taxClass') ?? previous?.taxClass ?? 'standard',
    isService: findFirstValue(rows, 'isService') ?? previous?.isService ?? false,
    isActive: findFirstValue(rows, 'isActive') ?? previous?.isActive ?? true,
  };
}

function checkBarcodes(
  item: ItemFields,
  previous: Item | undefined,
  row: ItemRow,
  { storedBarcodes }: ItemImportContext,
): void {
  const keys = listBarcodeKeys(item);
  if (new Set(keys).size < keys.length) throw new RowRefusal(row, 'barcode', 'barcodeRepeated');
  const previousKeys = previous ? listBarcodeKeys(previous) : [];
  const addedKeys = keys.filter((key) => !previousKeys.includes(key));
  const conflict = storedBarcodes.find(
    ({ barcodeKey, itemId }) => itemId !== item.id && addedKeys.includes(barcodeKey),
  );
  if (conflict) throw new RowRefusal(row, 'barcode', 'barcodeInUse', { itemName: conflict.name });
}

function listChangedFields(previous: Item, item: ItemFields): Field[] {
  const listUnitValues = ({ units }: ItemFields, key: keyof ItemUnit): unknown[] =>
    units.flatMap((unit) => unit[key] ?? []);
  return [
    ...Object.values(pickBy(FIELD_BY_ITEM_KEY, (_field, key) => !isEqual(previous[key], item[key]))),
    ...Object.values(
      pickBy(FIELD_BY_UNIT_KEY, (_field, key) => !isEqual(listUnitValues(previous, key), listUnitValues(item, key))),
    ),
  ];
}

export function buildItemChange(entry: ImportEntry<ItemRow>, importContext: ItemImportContext): ItemChange {
  const { id, rows } = entry;
  if (importContext.itemIdsWithLockedType.has(id)) throw new RowRefusal(rows[0], 'isService', 'serviceTypeLocked');
  const previous = importContext.itemById.get(id);
  const item = mergeItem(entry, previous, importContext);
  checkBarcodes(item, previous, rows[0], importContext);

  const stockRows = item.isService ? [] : rows.filter(({ quantity }) => (quantity ?? '0') !== '0');
  const opening = buildOpeningLines(item, stockRows, importContext);
  const isOpeningDenied = opening.lines.length > 0 && !hasPermission(importContext.user, 'stock.manage');
  const openingLines = isOpeningDenied ? [] : opening.lines;
  const quantityThousandths = sumBy(openingLines, ({ batches }) => sumQuantities(batches));

  const changedFields = previous ? listChangedFields(previous, item) : [];
  const summary: ChangeSummary = {
    ...summarizeChange(entry, previous, quantityThousandths > 0 ? [...changedFields, 'quantity'] : changedFields),
    notice: isOpeningDenied ? 'openingNotPermitted' : opening.notice,
    price: { value: item.units[0].retailPrice ?? '0', currency: item.priceCurrency },
    openingStock: quantityThousandths > 0 ? { quantityThousandths, unitName: item.units[0].name } : undefined,
  };
  return { previous, item, openingLines, summary };
}
