import { normalizeSearchText } from '@retail/common/text';
import Big from 'big.js';
import { omit, sortBy } from 'es-toolkit';
import { rescaleFactor, rescaleUnitCost } from '../items';
import type { Item, ItemUnit } from '../masterData';
import { getBarcodeKey, rescaleQuantity } from '../values';
import { selectPlainValues, selectPrefixedValues, type FieldValues } from './fieldValues';

// Each value carries the currency or the `unitScale` in which it was entered, since another device can change those.

export const BASE_UNIT_FIELD = 'item:baseUnit';
export const ORDER_FIELD = 'item:order';
const COST_FIELD = 'item:cost';
const MINIMUM_STOCK_FIELD = 'item:minimumStock';
const UNIT_PREFIX = 'unit:';
const BARCODE_PREFIX = 'barcode:';

const PRICE_PROPERTIES = ['retailPrice', 'wholesalePrice'] as const;
const UNIT_PROPERTIES = ['name', 'factor', ...PRICE_PROPERTIES] as const;

export type BaseUnitValue = Pick<Item, 'unitScale' | 'unitConversionHlc'> & { id: string };

interface ScaledValue<Value> {
  value: Value;
  unitScale: number;
}

export interface PriceValue {
  price: string | null;
  currency: string;
}

interface BarcodeValue {
  unitId: string;
  barcode: string;
}

interface OrderValue {
  unitIds: string[];
  barcodeKeys: string[];
}

function getUnitField(unitId: string, property: (typeof UNIT_PROPERTIES)[number]): string {
  return `${property}:${unitId}`;
}

/** Has a value while the item has the unit. */
export function getUnitPresenceField(unitId: string): string {
  return UNIT_PREFIX + unitId;
}

/** The field that also holds the item's `priceCurrency`. */
export function getPriceCurrencyField({ units }: Item): string {
  return getUnitField(units[0].id, 'retailPrice');
}

export function isPriceField(field: string): boolean {
  return PRICE_PROPERTIES.some((property) => field.startsWith(getUnitField('', property)));
}

/** The unit whose property or barcode `field` holds. Undefined for any other field, and for one without a value. */
export function findFieldUnitId(field: string, value: unknown): string | undefined {
  if (value === undefined) return undefined;
  if (field.startsWith(BARCODE_PREFIX)) return (value as BarcodeValue).unitId;
  const prefix = UNIT_PROPERTIES.map((property) => getUnitField('', property)).find((text) => field.startsWith(text));
  return prefix && field.slice(prefix.length);
}

/** Removing a unit leaves these fields as they are, so that it is one edit. */
export function listRemovedUnitFields(previous: Item, edited: Item): string[] {
  return previous.units
    .filter((unit) => !edited.units.some(({ id }) => id === unit.id))
    .flatMap((unit) => UNIT_PROPERTIES.map((property) => getUnitField(unit.id, property)));
}

function splitUnit(unit: ItemUnit, { units, unitScale = 1, priceCurrency: currency }: Item): FieldValues {
  // The base unit's retail price is also where `priceCurrency` is kept.
  const hasRetailPrice = unit.retailPrice !== null || unit === units[0];
  return {
    [getUnitPresenceField(unit.id)]: true,
    [getUnitField(unit.id, 'name')]: unit.name,
    [getUnitField(unit.id, 'factor')]: { value: unit.factor, unitScale },
    ...(hasRetailPrice && { [getUnitField(unit.id, 'retailPrice')]: { price: unit.retailPrice, currency } }),
    ...(unit.wholesalePrice !== null && {
      [getUnitField(unit.id, 'wholesalePrice')]: { price: unit.wholesalePrice, currency },
    }),
    ...Object.fromEntries(
      unit.barcodes.map((barcode) => [BARCODE_PREFIX + getBarcodeKey(barcode), { unitId: unit.id, barcode }]),
    ),
  };
}

/** `content` is `item` without its header. */
export function splitItem(content: FieldValues, item: Item): FieldValues {
  const { units, unitScale, unitConversionHlc, cost, minimumStockThousandths } = item;
  const toScaledValue = (value: unknown): ScaledValue<unknown> => ({ value, unitScale: unitScale ?? 1 });
  return {
    ...omit(content, ['units', 'unitScale', 'unitConversionHlc', 'priceCurrency', 'cost', 'minimumStockThousandths']),
    [BASE_UNIT_FIELD]: { id: units[0].id, unitScale, unitConversionHlc },
    [ORDER_FIELD]: {
      unitIds: units.map(({ id }) => id),
      barcodeKeys: units.flatMap(({ barcodes }) => barcodes.map(getBarcodeKey)),
    },
    ...(cost !== null && { [COST_FIELD]: toScaledValue(cost) }),
    ...(minimumStockThousandths !== 0 && { [MINIMUM_STOCK_FIELD]: toScaledValue(minimumStockThousandths) }),
    ...Object.fromEntries(units.flatMap((unit) => Object.entries(splitUnit(unit, item)))),
  };
}

/** `keys` in the order of `orderedKeys`, followed by those that another device added meanwhile. */
function sortKeys(keys: Iterable<string>, orderedKeys: readonly string[]): string[] {
  const entries = [...keys].map((key) => ({ key, index: orderedKeys.indexOf(key) }));
  return sortBy(entries, [({ index }) => index === -1, 'index', 'key']).map(({ key }) => key);
}

/** Null if the unit is the base unit over again, or is no whole number of thousandths, after a unit conversion. */
function convertFactor(factor: ScaledValue<string>, unitScale: number): string | null {
  const converted = rescaleFactor(factor.value, factor.unitScale, unitScale);
  const isExact = factor.unitScale === unitScale || new Big(converted).round(3).eq(converted);
  return isExact && !new Big(converted).eq(1) ? converted : null;
}

/** Numbers the later of two units that different devices gave one name. */
function makeNamesUnique(units: readonly ItemUnit[]): ItemUnit[] {
  const usedNames = new Set<string>();
  return units.map((unit) => {
    let { name } = unit;
    for (let number = 2; usedNames.has(normalizeSearchText(name)); number++) name = `${unit.name} (${number})`;
    usedNames.add(normalizeSearchText(name));
    return { ...unit, name };
  });
}

function joinUnits(values: FieldValues, baseUnit: BaseUnitValue, priceCurrency: string): ItemUnit[] {
  const order = values[ORDER_FIELD] as OrderValue;
  const barcodeByKey = selectPrefixedValues<BarcodeValue>(values, BARCODE_PREFIX);
  const barcodes = sortKeys(barcodeByKey.keys(), order.barcodeKeys).flatMap((key) => barcodeByKey.get(key) ?? []);

  /** A price in another currency gives way to the derived one. */
  function getPrice(field: string): string | null {
    const value = values[field] as PriceValue | undefined;
    return value?.currency === priceCurrency ? value.price : null;
  }

  const joinUnit = (id: string, factor: string): ItemUnit => ({
    id,
    name: (values[getUnitField(id, 'name')] as string | undefined) ?? '',
    factor,
    retailPrice: getPrice(getUnitField(id, 'retailPrice')),
    wholesalePrice: getPrice(getUnitField(id, 'wholesalePrice')),
    barcodes: barcodes.filter(({ unitId }) => unitId === id).map(({ barcode }) => barcode),
  });

  const otherUnits = sortKeys(selectPrefixedValues(values, UNIT_PREFIX).keys(), order.unitIds).flatMap((id) => {
    const storedFactor = values[getUnitField(id, 'factor')] as ScaledValue<string> | undefined;
    const factor = storedFactor && convertFactor(storedFactor, baseUnit.unitScale ?? 1);
    return factor && id !== baseUnit.id ? [joinUnit(id, factor)] : [];
  });
  return makeNamesUnique([joinUnit(baseUnit.id, '1'), ...otherUnits]);
}

/** The currency of the base unit's retail price, or if another device's write has removed that, of any other. */
function getPriceCurrency(values: FieldValues, baseUnitId: string): string {
  const priceByUnitId = selectPrefixedValues<PriceValue>(values, getUnitField('', 'retailPrice'));
  const [unitId = ''] = sortKeys(priceByUnitId.keys(), [baseUnitId]);
  const price = priceByUnitId.get(unitId);
  if (!price) throw new Error(`An item has no retail price field: baseUnitId=${baseUnitId}`);
  return price.currency;
}

/** The units with only the prices that were entered in `priceCurrency`. */
export function joinItemInCurrency(values: FieldValues, priceCurrency: string): Pick<Item, 'units' | 'priceCurrency'> {
  return {
    units: joinUnits(values, values[BASE_UNIT_FIELD] as BaseUnitValue, priceCurrency) as Item['units'],
    priceCurrency,
  };
}

/** Reverses `splitItem`. The result is a valid item for any mixture of two devices' values. */
export function joinItem(values: FieldValues): FieldValues {
  const baseUnit = values[BASE_UNIT_FIELD] as BaseUnitValue;
  const { unitScale, unitConversionHlc } = baseUnit;
  const cost = values[COST_FIELD] as ScaledValue<string> | undefined;
  const minimum = values[MINIMUM_STOCK_FIELD] as ScaledValue<number> | undefined;
  const convertCost = ({ value, unitScale: sourceScale }: ScaledValue<string>): string =>
    sourceScale === (unitScale ?? 1) ? value : rescaleUnitCost(value, sourceScale, unitScale);
  return {
    ...selectPlainValues(values),
    ...joinItemInCurrency(values, getPriceCurrency(values, baseUnit.id)),
    unitScale,
    unitConversionHlc,
    cost: cost ? convertCost(cost) : null,
    minimumStockThousandths: minimum ? rescaleQuantity(minimum.value, minimum.unitScale, unitScale) : 0,
  };
}
