import Big from 'big.js';
import type { Invoice, InvoiceLine } from '../invoices';
import type { Currency } from '../masterData';

/** An item's line in its latest effective purchase. `unitPrice` is in `currency`, before discounts. */
export interface LastPurchase
  extends
    Pick<Invoice, 'businessDate' | 'party' | 'currency' | 'pricesIncludeVat'>,
    Pick<InvoiceLine, 'itemId' | 'unitId' | 'unitName' | 'unitFactor' | 'unitPrice' | 'vatRate'> {
  documentId: string;
}

/** What a unit price refers to. */
export interface PriceBasis {
  currency: Currency;
  unitFactor: string;
  /** The VAT rate that the price contains: 0 for a net price. */
  includedVatRate: string;
}

/** A derived unit price keeps more decimals than its currency, so that a large quantity still gives the right amount. */
const EXTRA_PRICE_DECIMALS = 2;

/** Restates a unit price for another unit, currency or VAT basis. An unchanged basis returns `price` unrounded. */
export function restatePrice(price: string, source: PriceBasis, target: PriceBasis): string {
  const numerator = new Big(target.unitFactor)
    .times(new Big(target.includedVatRate).plus(100))
    .times(source.currency.exchangeRate.base)
    .times(target.currency.exchangeRate.foreign);
  const denominator = new Big(source.unitFactor)
    .times(new Big(source.includedVatRate).plus(100))
    .times(source.currency.exchangeRate.foreign)
    .times(target.currency.exchangeRate.base);
  if (numerator.eq(denominator)) return price;
  return numerator
    .times(price)
    .div(denominator)
    .round(target.currency.decimals + EXTRA_PRICE_DECIMALS)
    .toFixed();
}
