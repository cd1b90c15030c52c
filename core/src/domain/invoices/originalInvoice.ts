import { unionBy, uniqBy } from 'es-toolkit';
import { getBatchKey } from '../batches';
import type { Currency, Item, ItemUnit, ShopSettings } from '../masterData';
import { toMajorUnits, type CurrencyScale, type IsoDate } from '../values';
import type { Discount } from './calculateInvoiceTotals';
import type { Invoice, InvoiceLine } from './invoice';

// A replacement is calculated with the master data that its original was, whatever has changed since.

/** The discount of an invoice or of a line, as it was entered. */
export function getEnteredDiscount(
  { discount, discountPercent }: Pick<InvoiceLine, 'discount' | 'discountPercent'>,
  currency: CurrencyScale,
): Discount | null {
  if (discountPercent !== undefined) return { kind: 'percent', value: discountPercent };
  return discount === 0 ? null : { kind: 'amount', value: toMajorUnits(discount, currency) };
}

/** `item` with the tax class and the units that it has in `original`, even if it is no longer for sale. */
export function applyOriginalItem(item: Item, original: Pick<Invoice, 'lines'> | null | undefined): Item {
  const lines = original?.lines.filter(({ itemId }) => itemId === item.id) ?? [];
  if (!lines[0]) return item;
  const originalUnits = uniqBy(lines, (line) => line.unitId).map(({ unitId, unitName, unitFactor }): ItemUnit => {
    const unit = item.units.find(({ id }) => id === unitId) ?? {
      retailPrice: null,
      wholesalePrice: null,
      barcodes: [],
    };
    return { ...unit, id: unitId, name: unitName, factor: unitFactor };
  });
  const currentUnits = item.units.map((unit) => originalUnits.find(({ id }) => id === unit.id) ?? unit);
  const units = unionBy(currentUnits, originalUnits, ({ id }) => id) as Item['units'];
  return { ...item, units, taxClass: lines[0].taxClass, isActive: true };
}

/** `settings` with the VAT rate and basis of `original`, which the shop issued. */
export function applyOriginalVat<Settings extends Pick<ShopSettings, 'vatRate' | 'pricesIncludeVat'>>(
  settings: Settings,
  original: Invoice | null | undefined,
): Settings {
  if (!original) return settings;
  const { vatRate } = original.lines.find(({ taxClass }) => taxClass === 'standard') ?? settings;
  return { ...settings, vatRate, pricesIncludeVat: original.pricesIncludeVat };
}

/** `original`, if an invoice of `businessDate` keeps its exchange rates. On another date it takes that date's. */
export function findRateSource(original: Invoice | null | undefined, businessDate: IsoDate | null): Invoice | null {
  return original?.businessDate === businessDate ? original : null;
}

/** `currency` at the rate of `original`. For a currency that only a payment has, that payment's amounts give the rate. */
export function applyOriginalRate(
  currency: Currency,
  original: Invoice | null | undefined,
  baseCurrency: Currency,
): Currency {
  if (!original || currency.id === baseCurrency.id) return currency;
  if (currency.id === original.currency) return { ...currency, exchangeRate: original.exchangeRate };
  const payment = original.payments.find(
    (entry) => entry.currency === currency.id && entry.amount * entry.baseAmount > 0,
  );
  if (!payment) return currency;
  const foreign = toMajorUnits(Math.abs(payment.amount), currency);
  return { ...currency, exchangeRate: { foreign, base: toMajorUnits(Math.abs(payment.baseAmount), baseCurrency) } };
}

/** From the closest kind of match to the loosest. */
const LINE_KEY_BUILDERS: ((line: InvoiceLine) => unknown[])[] = [
  (line) => [line.itemId, line.unitId, line.unitPrice, line.quantity, line.allocations.map(getBatchKey)],
  (line) => [line.itemId, line.unitId, line.allocations.map(getBatchKey)],
  (line) => [line.itemId, line.unitId, line.unitPrice],
  (line) => [line.itemId],
];

/** For each of `oldLines`, the index of the one of `newLines` that continues it, or undefined if it was removed. */
export function matchInvoiceLines(
  oldLines: readonly InvoiceLine[],
  newLines: readonly InvoiceLine[],
): (number | undefined)[] {
  const newIndexes: (number | undefined)[] = oldLines.map(() => undefined);
  for (const buildKey of LINE_KEY_BUILDERS) {
    const matchedIndexes = new Set(newIndexes);
    const freeIndexesByKey = new Map<string, number[]>();
    for (const [index, line] of newLines.entries()) {
      const key = JSON.stringify(buildKey(line));
      if (!matchedIndexes.has(index)) freeIndexesByKey.set(key, [...(freeIndexesByKey.get(key) ?? []), index]);
    }
    for (const [index, line] of oldLines.entries())
      newIndexes[index] ??= freeIndexesByKey.get(JSON.stringify(buildKey(line)))?.shift();
  }
  return newIndexes;
}
