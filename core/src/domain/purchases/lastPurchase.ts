import type { Invoice, InvoiceLine } from '../invoices';
import type { Item, ItemUnit } from '../masterData';
import { getPurchaseVatRate, type DraftPricing } from './draftTotals';
import { convertPriceBasis } from './unitPrices';

/** An item's line in its latest effective purchase. `unitPrice` is in `currency`, before discounts. */
export interface LastPurchase
  extends
    Pick<Invoice, 'businessDate' | 'party' | 'currency' | 'pricesIncludeVat'>,
    Pick<InvoiceLine, 'itemId' | 'unitId' | 'unitName' | 'unitFactor' | 'unitPrice' | 'vatRate'> {
  documentId: string;
}

/** The price to prefill for `unit`: the last purchase price, else the item's entered cost, else blank. */
export function suggestPurchasePrice(
  item: Pick<Item, 'cost' | 'taxClass'>,
  unit: Pick<ItemUnit, 'factor'>,
  lastPurchase: LastPurchase | null,
  pricing: DraftPricing,
): string {
  const includedVatRate = pricing.pricesIncludeVat ? getPurchaseVatRate(pricing, item.taxClass) : '0';
  const target = { currency: pricing.currency, unitFactor: unit.factor, includedVatRate };
  // A `unitPrice` of 0 means free goods, so it is not suggested.
  if (lastPurchase && lastPurchase.unitPrice !== '0') {
    const { unitPrice, unitFactor, currency, pricesIncludeVat, vatRate } = lastPurchase;
    const source = {
      currency: pricing.getCurrency(currency),
      unitFactor,
      includedVatRate: pricesIncludeVat ? vatRate : '0',
    };
    return convertPriceBasis(unitPrice, source, target);
  }
  if (item.cost === null) return '';
  return convertPriceBasis(
    item.cost,
    { currency: pricing.baseCurrency, unitFactor: '1', includedVatRate: '0' },
    target,
  );
}
