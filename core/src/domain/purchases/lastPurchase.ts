import type { Invoice, InvoiceLine } from '../invoices';
import type { Item, ItemUnit } from '../masterData';
import { getPurchaseVatRate, type DraftTerms } from './draftTotals';
import { restatePrice } from './unitPrices';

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
  terms: DraftTerms,
): string {
  const includedVatRate = terms.pricesIncludeVat ? getPurchaseVatRate(terms, item.taxClass) : '0';
  const target = { currency: terms.currency, unitFactor: unit.factor, includedVatRate };
  // A delivery of free goods does not tell the price.
  if (lastPurchase && lastPurchase.unitPrice !== '0') {
    const { unitPrice, unitFactor, currency, pricesIncludeVat, vatRate } = lastPurchase;
    const source = {
      currency: terms.getCurrency(currency),
      unitFactor,
      includedVatRate: pricesIncludeVat ? vatRate : '0',
    };
    return restatePrice(unitPrice, source, target);
  }
  if (item.cost === null) return '';
  return restatePrice(item.cost, { currency: terms.baseCurrency, unitFactor: '1', includedVatRate: '0' }, target);
}
