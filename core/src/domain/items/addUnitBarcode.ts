import { getItemUnit, type Item, type ItemUnit } from '../masterData';

/** A copy of `item` in which the unit `unitId` also has `barcode`. Throws `recordNotFound` for an unknown unit. */
export function addUnitBarcode(item: Item, unitId: string, barcode: string): Item {
  const targetUnit = getItemUnit(item, unitId);
  const updateUnit = (unit: ItemUnit): ItemUnit =>
    unit === targetUnit ? { ...unit, barcodes: [...unit.barcodes, barcode] } : unit;
  const [baseUnit, ...otherUnits] = item.units;
  return { ...item, units: [updateUnit(baseUnit), ...otherUnits.map(updateUnit)] };
}
