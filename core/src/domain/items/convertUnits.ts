import { normalizeSearchText } from '@retail/common/text';
import Big from 'big.js';
import { getItemUnit, type Item, type ItemUnit } from '../masterData';
import { rescaleQuantity } from '../values';

const COST_DECIMAL_COUNT = 6;

type ConvertedFields = Pick<Item, 'units' | 'cost' | 'minimumStockThousandths'> & { unitScale: number };

function multiplyPrice(price: string | null, factor: string): string | null {
  return price === null ? null : new Big(price).times(factor).toFixed();
}

/** Stores the prices that `unit` derives from `baseUnit`, so that they do not follow another base unit. */
function fixPrices(unit: ItemUnit, baseUnit: ItemUnit): ItemUnit {
  return {
    ...unit,
    retailPrice: unit.retailPrice ?? multiplyPrice(baseUnit.retailPrice, unit.factor),
    wholesalePrice: unit.wholesalePrice ?? multiplyPrice(baseUnit.wholesalePrice, unit.factor),
  };
}

/** Converts a factor, or any other decimal quantity of base units, between two values of `unitScale`. */
export function rescaleFactor(factor: string, sourceScale = 1, targetScale = 1): string {
  return sourceScale === targetScale ? factor : new Big(factor).times(targetScale).div(sourceScale).toFixed();
}

/** Converts the cost of one base unit between two values of `unitScale`. */
export function rescaleUnitCost(cost: string, sourceScale = 1, targetScale = 1): string {
  return new Big(rescaleFactor(cost, targetScale, sourceScale)).round(COST_DECIMAL_COUNT).toFixed();
}

/** `baseUnit` becomes the first unit. `otherUnits` keep their IDs, prices and barcodes. */
function convertUnits(item: Item, baseUnit: ItemUnit, otherUnits: ItemUnit[], unitScale: number): ConvertedFields {
  const convertedUnits = otherUnits.map((unit) => ({
    ...fixPrices(unit, item.units[0]),
    factor: rescaleFactor(unit.factor, item.unitScale, unitScale),
  }));
  return {
    unitScale,
    units: [{ ...baseUnit, factor: '1' }, ...convertedUnits],
    cost: item.cost === null ? null : rescaleUnitCost(item.cost, item.unitScale, unitScale),
    minimumStockThousandths: rescaleQuantity(item.minimumStockThousandths, item.unitScale, unitScale),
  };
}

/** Adds a base unit of which the present one holds `count`. It replaces a fractional unit with the same name. */
export function splitBaseUnit(
  item: Item,
  { count, ...fields }: Pick<ItemUnit, 'id' | 'name' | 'retailPrice'> & { count: number },
): ConvertedFields {
  const fractionalUnit = item.units.find(
    ({ name, factor }) => new Big(factor).lt(1) && normalizeSearchText(name) === normalizeSearchText(fields.name),
  );
  const baseUnit = { factor: '1', wholesalePrice: null, barcodes: [], ...fractionalUnit, ...fields };
  const otherUnits = item.units.filter((unit) => unit !== fractionalUnit);
  return convertUnits(
    item,
    { ...baseUnit, id: fractionalUnit?.id ?? fields.id },
    otherUnits,
    (item.unitScale ?? 1) * count,
  );
}

/** Reverses `splitBaseUnit`: removes the base unit, and makes `oldUnit` the base unit again. */
export function restoreBaseUnit(item: Item, oldUnit: { id: string; unitScale: number }): ConvertedFields {
  const baseUnit = fixPrices(getItemUnit(item, oldUnit.id), item.units[0]);
  const otherUnits = item.units.slice(1).filter(({ id }) => id !== oldUnit.id);
  return convertUnits(item, baseUnit, otherUnits, oldUnit.unitScale);
}
