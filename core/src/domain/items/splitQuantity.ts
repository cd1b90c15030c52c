import Big from 'big.js';
import { orderBy } from 'es-toolkit';
import type { Item } from '../masterData';
import { roundToInteger } from '../values';

export interface UnitQuantity {
  unitId: string;
  unitName: string;
  /** Thousandths of the named unit. */
  quantityThousandths: number;
}

/** Splits a base quantity into whole larger units, largest first, and a remainder in the base unit. */
export function splitQuantity({ units }: Pick<Item, 'units'>, quantityThousandths: number): UnitQuantity[] {
  const largerUnits = units
    .map(({ id, name, factor }) => ({ id, name, sizeThousandths: roundToInteger(new Big(factor).times(1000)) }))
    .filter(({ sizeThousandths }) => sizeThousandths > 1000);
  const parts: UnitQuantity[] = [];
  let remainder = quantityThousandths;
  for (const { id, name, sizeThousandths } of orderBy(largerUnits, ['sizeThousandths'], ['desc'])) {
    if (remainder < sizeThousandths) continue;
    parts.push({ unitId: id, unitName: name, quantityThousandths: Math.floor(remainder / sizeThousandths) * 1000 });
    remainder %= sizeThousandths;
  }
  if (remainder !== 0 || parts.length === 0)
    parts.push({ unitId: units[0].id, unitName: units[0].name, quantityThousandths: remainder });
  return parts;
}
