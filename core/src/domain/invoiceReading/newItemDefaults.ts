import Big from 'big.js';
import { compact, differenceBy } from 'es-toolkit';
import { getVatRate } from '../invoices';
import type { Item, ItemUnit, ShopSettings, TaxClass } from '../masterData';
import {
  getPurchaseVatRate,
  parseDecimalOrZero,
  parseDecimalOrNull,
  convertPriceBasis,
  type DraftLine,
  type DraftPricing,
} from '../purchases';
import { toMajorUnits } from '../values';
import { getGoodsKey, type SupplierLine } from './supplierInvoice';

const MAX_NAME_LENGTH = 200;

interface NewItemFields {
  name: string;
  baseUnitName: string;
  barcodes: string[];
  otherUnits: Pick<ItemUnit, 'id' | 'name' | 'factor' | 'barcodes'>[];
  taxClass: TaxClass;
  isService: boolean;
}

function inferTaxClass({ vatRate }: DraftLine): TaxClass {
  return parseDecimalOrNull(vatRate) === '0' ? 'zeroRated' : 'standard';
}

/** The line's unit becomes the base unit, or a pack in `otherUnits` if the line has `baseUnitName` and `unitFactor`. */
export function buildNewItemFields(sourceLine: SupplierLine, line: DraftLine, defaultUnitName: string): NewItemFields {
  const { name, baseUnitName, unitFactor, isService } = sourceLine;
  const unitName = sourceLine.unitName || defaultUnitName;
  const barcodes = compact([sourceLine.barcode]);
  const fields = { name: name.slice(0, MAX_NAME_LENGTH), taxClass: inferTaxClass(line), isService };
  if (!baseUnitName || !unitFactor || new Big(unitFactor).eq(1))
    return { ...fields, baseUnitName: unitName, barcodes, otherUnits: [] };
  return {
    ...fields,
    baseUnitName,
    barcodes: [],
    otherUnits: [{ id: `pack-${unitFactor}`, name: unitName, factor: unitFactor, barcodes }],
  };
}

/** Lines with the same key become one item. A pack has the key of its base unit if the line has a `unitFactor`. */
export function getNewItemKey(line: SupplierLine): string {
  return getGoodsKey({ ...line, unitName: (line.unitFactor && line.baseUnitName) || line.unitName });
}

/** Adds the packs of `other` that `item` lacks. */
export function mergeItemUnits(item: Item, other: Item): Item {
  const packs = differenceBy(other.units, item.units, ({ factor }) => factor);
  return { ...item, units: [...item.units, ...packs] };
}

/** A base unit's cost plus the markup, in the base currency and the shop's VAT basis. Rounded up to `cashIncrement`. */
export function calculateRetailPrice(
  line: DraftLine & { unitFactor: string },
  markupPercent: string,
  pricing: DraftPricing,
  settings: Pick<ShopSettings, 'pricesIncludeVat'>,
): string {
  const { currency, baseCurrency } = pricing;
  const taxClass = inferTaxClass(line);
  const purchaseVatRate = getPurchaseVatRate(pricing, taxClass, parseDecimalOrNull(line.vatRate));
  const sellingVatRate = getVatRate(taxClass, pricing.standardVatRate);
  const price = convertPriceBasis(
    parseDecimalOrZero(line.unitPrice),
    { currency, unitFactor: line.unitFactor, includedVatRate: pricing.pricesIncludeVat ? purchaseVatRate : '0' },
    { currency: baseCurrency, unitFactor: '1', includedVatRate: settings.pricesIncludeVat ? sellingVatRate : '0' },
  );
  const increment = toMajorUnits(baseCurrency.cashIncrement, baseCurrency);
  const markedUpPrice = new Big(markupPercent).plus(100).times(price).div(100);
  return markedUpPrice.div(increment).round(0, Big.roundUp).times(increment).toFixed();
}
