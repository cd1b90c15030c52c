import { getItemUnit, type Item, type ItemUnit } from '../masterData';

/** A copy of `units` in which `unit` replaces the one with its ID, or is appended if there is none. */
export function upsertUnit(units: Item['units'], unit: ItemUnit): Item['units'] {
  const index = units.findIndex(({ id }) => id === unit.id);
  if (index === -1) return [...units, unit];
  const updatedUnits: Item['units'] = [...units];
  updatedUnits[index] = unit;
  return updatedUnits;
}

/** A copy of `item` in which the unit `unitId` also has `barcode`. Throws `recordNotFound` for an unknown unit. */
export function addUnitBarcode(item: Item, unitId: string, barcode: string): Item {
  const unit = getItemUnit(item, unitId);
  return { ...item, units: upsertUnit(item.units, { ...unit, barcodes: [...unit.barcodes, barcode] }) };
}
