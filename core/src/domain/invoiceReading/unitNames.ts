import Big from 'big.js';
import type { Item, ItemUnit } from '../masterData';
import { getUnitKey } from '../units';
import { getBarcodeKey } from '../values';
import type { ItemLink } from './invoiceReview';
import type { SupplierLine } from './supplierInvoice';

/** Matches by factor, then name, then barcode. Suppliers often print a piece's barcode on a line of cartons. */
export function findLineUnit({ units }: Item, line: SupplierLine): ItemUnit | undefined {
  const findByName = (unitName: string | null): ItemUnit | undefined =>
    units.find(({ name }) => unitName && getUnitKey(name) === getUnitKey(unitName));
  const containedUnit = findByName(line.baseUnitName);
  if (containedUnit && line.unitFactor) {
    // The supplier's carton can hold another number of pieces than the shop's.
    const expectedFactor = new Big(containedUnit.factor).times(line.unitFactor);
    return units.find(({ factor }) => expectedFactor.eq(factor));
  }
  const barcodeKey = getBarcodeKey(line.barcode ?? '');
  return findByName(line.unitName) ?? units.find(({ barcodes }) => barcodes.map(getBarcodeKey).includes(barcodeKey));
}

export function buildItemLink(item: Item, line: SupplierLine): ItemLink {
  return { itemId: item.id, unitId: findLineUnit(item, line)?.id ?? item.units[0].id };
}

/** True if the line names a unit whose factor or name does not match `unitId`. A wrong unit multiplies the stock. */
export function isUnitUnmatched(item: Item, unitId: string, line: SupplierLine): boolean {
  return line.unitName !== null && findLineUnit(item, { ...line, barcode: null })?.id !== unitId;
}
