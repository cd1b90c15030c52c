import { normalizeSearchText } from '@retail/common/text';
import { compact, mapValues } from 'es-toolkit';
import { getBarcodeKey, normalizeLotNumber, taxClassSchema, type IsoDate, type TaxClass } from '../../domain';
import { getUnitKey } from '../../domain/units';
import type { JobControl } from '../../platform';
import { parseBarcodes, parseCode, parseCurrency, parseText } from './cellValues';
import type { Attribute, RecordKey, RecordRow } from './groupRows';
import { readTable, type TableContent } from './readTable';
import type { RowReader } from './RowReader';
import type { Sheet } from './sheet';
import { locateTable, type ReadOptions } from './table';

// Null is a blank cell or a missing column, and numbers are decimal strings.

export interface UnitValues {
  name: string | null;
  factor: string | null;
  barcodes: string[];
  retailPrice: string | null;
  wholesalePrice: string | null;
}

interface ItemValues {
  /** `quantity`, `cost` and `minimumStock` are in this unit. */
  unit: UnitValues;
  /** A larger unit in the same row. Its `factor` is the number of `unit` that it contains. */
  pack: UnitValues | null;
  group: string | null;
  currency: string | null;
  cost: string | null;
  costCurrency: string | null;
  quantity: string | null;
  lotNumber: string | null;
  expiryDate: IsoDate | null;
  warehouse: string | null;
  minimumStock: string | null;
  taxClass: TaxClass | null;
  isService: boolean | null;
  isActive: boolean | null;
}
export type ItemRow = ItemValues & RecordRow;

const ITEM_ATTRIBUTES = ['group', 'currency', 'taxClass', 'isService', 'isActive'] as const;

function readItemValues(reader: RowReader): ItemValues {
  const prices = {
    retailPrice: reader.readNumber('retailPrice'),
    wholesalePrice: reader.readNumber('wholesalePrice'),
    packRetailPrice: reader.readNumber('packRetailPrice'),
    packWholesalePrice: reader.readNumber('packWholesalePrice'),
  };
  const { retailPrice, wholesalePrice } = prices;
  const cost = reader.readNumber('cost');
  const quantity = reader.readNumber('quantity');
  const minimumStock = reader.readNumber('minimumStock');
  const rowCurrency = reader.readValue('currency', parseCurrency);
  const cellCurrencies = mapValues(prices, (price) => price?.currency);
  const cellUnits = mapValues({ quantity, retailPrice, wholesalePrice, cost, minimumStock }, (number) => number?.unit);

  const pack = {
    name: reader.readValue('packUnit', parseText),
    factor: reader.readNumber('packFactor')?.value ?? null,
    barcodes: reader.readValue('packBarcode', parseBarcodes) ?? [],
    retailPrice: prices.packRetailPrice?.value ?? null,
    wholesalePrice: prices.packWholesalePrice?.value ?? null,
  };
  // Other programs export a pack size of 0 or 1 for an item without a pack.
  const hasPack = pack.factor !== '0' && pack.factor !== '1' && Object.values(pack).flat().some(Boolean);

  return {
    unit: {
      name: reader.requireEqualValues(
        'cellUnitDiffers',
        { unit: reader.readValue('unit', parseText), ...cellUnits },
        getUnitKey,
      ),
      factor: reader.readNumber('unitFactor')?.value ?? null,
      barcodes: reader.readValue('barcode', parseBarcodes) ?? [],
      retailPrice: retailPrice?.value ?? null,
      wholesalePrice: wholesalePrice?.value ?? null,
    },
    pack: hasPack ? pack : null,
    group: reader.readValue('group', parseText),
    currency: reader.requireEqualValues('cellCurrencyDiffers', { currency: rowCurrency, ...cellCurrencies }),
    cost: cost?.value ?? null,
    costCurrency: cost?.currency ?? rowCurrency,
    quantity: quantity?.value ?? null,
    lotNumber: reader.readValue('lotNumber', (cell) => normalizeLotNumber(parseCode(cell))),
    expiryDate: reader.readExpiryDate(),
    warehouse: reader.readValue('warehouse', parseText),
    minimumStock: minimumStock?.value ?? null,
    taxClass: reader.readChoice('taxClass', taxClassSchema.options),
    isService: reader.readBoolean('isService'),
    isActive: reader.readBoolean('isActive'),
  };
}

function getUnitScope(row: ItemRow, unit: UnitValues): string {
  return normalizeSearchText(unit.name ?? (unit === row.pack ? '#pack' : ''));
}

function listItemKeys(row: ItemRow): RecordKey[] {
  return compact([row.unit, row.pack]).flatMap((unit) =>
    unit.barcodes.map((barcode): RecordKey => ({
      field: unit === row.pack ? 'packBarcode' : 'barcode',
      scope: getUnitScope(row, unit),
      value: getBarcodeKey(barcode),
    })),
  );
}

function listItemAttributes(row: ItemRow): Attribute[] {
  const { unit, pack } = row;
  const scope = getUnitScope(row, unit);
  const attributes: Attribute[] = [
    ...ITEM_ATTRIBUTES.map((field) => ({ field, value: row[field] })),
    { field: 'unitFactor', scope, value: unit.factor },
    { field: 'retailPrice', scope, value: unit.retailPrice },
    { field: 'wholesalePrice', scope, value: unit.wholesalePrice },
    { field: 'minimumStock', scope, value: row.minimumStock },
  ];
  if (!pack) return attributes;
  const packScope = getUnitScope(row, pack);
  return [
    ...attributes,
    { field: 'packFactor', scope: `${scope}|${packScope}`, value: pack.factor },
    { field: 'packRetailPrice', scope: packScope, value: pack.retailPrice },
    { field: 'packWholesalePrice', scope: packScope, value: pack.wholesalePrice },
  ];
}

export async function readItemTable(
  sheets: readonly Sheet[],
  options: ReadOptions = {},
  control: JobControl = {},
): Promise<TableContent<ItemRow>> {
  return readTable(await locateTable(sheets, 'items', options), options, control, {
    readValues: readItemValues,
    listKeys: listItemKeys,
    listAttributes: listItemAttributes,
  });
}
