import { normalizeSearchText } from '@retail/common/text';
import Big from 'big.js';
import { BASE_UNIT_ID, type Item, type ItemUnit } from '../masterData';
import { getBarcodeKey } from '../values';
import type { ItemLink } from './invoiceReview';
import type { SupplierLine } from './supplierInvoice';

/** Each entry lists the Arabic and English names and the UN/ECE codes of one unit. */
const UNIT_SYNONYMS = [
  'قطعة قطع حبة عدد piece pieces pc pcs each ea unit pce h87 c62',
  'كرتون كارتون كرتونة كارتونة كراتين carton cartons ctn case ct cs xct',
  'علبة علب box boxes bx xbx',
  'باكيت باكت رزمة شدة pack packs packet pkt pk xpk',
  'كيس أكياس شوال bag bags sack bg xbg',
  'قنينة قارورة زجاجة bottle bottles btl bo xbo',
  'درزن دزينة دستة dozen doz dzn',
  'شريط أشرطة strip strips',
  'كغ كغم كجم كيلو كيلوغرام kg kgs kilo kilogram kgm',
  'لتر ليتر litre liter l ltr',
].map((names) => normalizeSearchText(names).split(' '));

function normalizeUnitName(name: string): string {
  const text = normalizeSearchText(name).replace(/\.$/, '');
  return UNIT_SYNONYMS.find((names) => names.includes(text))?.[0] ?? text;
}

/** The barcode comes last, because suppliers print a piece's barcode on a line of cartons. */
export function findLineUnit({ units }: Item, line: SupplierLine): ItemUnit | undefined {
  const findByName = (unitName: string | null): ItemUnit | undefined =>
    units.find(({ name }) => unitName && normalizeUnitName(name) === normalizeUnitName(unitName));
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
  return { itemId: item.id, unitId: findLineUnit(item, line)?.id ?? BASE_UNIT_ID };
}

/** True when the invoice names a unit that is not evidently the line's, which could multiply the stock. */
export function isUnitDoubtful(item: Item, unitId: string, line: SupplierLine): boolean {
  return line.unitName !== null && findLineUnit(item, { ...line, barcode: null })?.id !== unitId;
}
